import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../tests/support/renderWithProviders';
import { AgentApprovalPrompt } from './AgentApprovalPrompt';

const BOOKMARK = { title: 'Handbook', url: 'https://wiki.example/team', path: 'Chrome · Work' };
const FOLDER = {
  title: 'Health',
  path: 'Chrome · Home',
  bookmarkCount: 11,
  folderCount: 1,
  firstTitles: ['Running', 'Plans'],
};
const TAB = { id: 'tab', url: 'https://rail.example/', isPinned: true };

test.each([
  [
    'the location of deleted bookmarks',
    { type: 'deleteItems', items: [BOOKMARK] },
    ['Delete 1 bookmark?', /from Chrome · Work\.$/, 'Handbook', 'wiki.example'],
  ],
  [
    'the content of a deleted folder',
    { type: 'deleteItems', items: [BOOKMARK, FOLDER] },
    [
      'Delete 2 folders and 12 bookmarks?',
      'With 1 folder and 11 bookmarks inside: Running, Plans, and 10 more In Chrome · Home',
    ],
  ],
  [
    'the source and destination of a move',
    { type: 'moveItems', items: [BOOKMARK], destinationPath: 'Chrome · Home' },
    [/to Chrome · Home\.$/, /In Chrome · Work$/],
  ],
  [
    'the old and the new URL of an edit',
    { type: 'editBookmark', item: BOOKMARK, editedItem: { ...BOOKMARK, url: 'https://wiki.example/new' } },
    ['https://wiki.example/team', 'https://wiki.example/new'],
  ],
  [
    'the real host of a URL with credentials',
    { type: 'openTab', url: 'https://bank.example@other.example/' },
    ['Open other.example?', 'https://bank.example@other.example/'],
  ],
  [
    'the other browser that a routing rule opens',
    { type: 'openExternally', url: 'https://oven.example/' },
    ['Open oven.example in another browser?'],
  ],
  [
    'the pinned page that a navigation replaces',
    { type: 'navigateTab', tab: TAB, url: 'https://oven.example/bread' },
    ['Go to oven.example?', 'rail.example', 'Pinned', 'https://oven.example/bread'],
  ],
  ['the host of an untitled tab once', { type: 'closeTab', tab: { ...TAB, isPinned: false } }, ['rail.example']],
])('the prompt names %s', (_description, action, expectedTexts) => {
  renderWithProviders(<AgentApprovalPrompt action={action} onAnswer={jest.fn()} />);

  expectedTexts.forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());
});
