import { fireEvent, screen } from '@testing-library/react-native';
import { getLibraryTree } from '../../../tests/support/libraryFixtures';
import { renderLibrary } from '../../../tests/support/renderLibrary';
import { listRowTitles, pressButtons } from '../../../tests/support/screenActions';

jest.useFakeTimers();

afterEach(() => jest.restoreAllMocks());

function typeQuery(query) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}

test('title matches of every profile come before address matches', () => {
  renderLibrary({ Work: [['Tickets', 'https://train.example/'], 'Recipes'], Home: ['Night trains'] });

  typeQuery('train');
  fireEvent.press(screen.getByRole('tab', { name: 'All profiles' }));

  expect(listRowTitles()).toEqual(['Night trains', 'Tickets']);
});

test('a result shows its profile and folder', () => {
  renderLibrary({ Work: [{ Travel: ['Night trains'] }] });

  typeQuery('train');

  expect(screen.getByRole('heading', { name: 'Chrome · Work' })).toBeOnTheScreen();
  expect(screen.getByText('Travel · example.com')).toBeOnTheScreen();
});

test('Show in folder opens the folder of a result in another profile', async () => {
  renderLibrary({ Work: [], Home: [{ Travel: ['Hotels', 'Night trains'] }] });
  typeQuery('train');

  await pressButtons('Search all profiles', 'Options for Night trains', 'Show in folder');

  expect(listRowTitles()).toEqual(['Hotels', 'Night trains']);
  expect(screen.getByRole('button', { name: 'Night trains' })).toBeSelected();
});

test('moving a result starts at the folder of that result', async () => {
  renderLibrary({ Work: [{ Travel: ['Night trains'] }] });
  typeQuery('night');

  await pressButtons('Options for Night trains', 'Move to folder');

  expect(screen.getByRole('radio', { name: 'Travel' })).toBeChecked();
});

test('results from several folders are deleted together', async () => {
  const { store } = renderLibrary({ Work: ['Model trains', { Travel: ['Hotels', 'Night trains'] }] });
  typeQuery('train');

  await pressButtons('More options', 'Select', 'Select all', 'Delete');

  expect(getLibraryTree(store)).toEqual([{ Travel: ['Hotels'] }]);
});

test('a query waits for a search cache that takes several time slices', async () => {
  let nowMs = Date.now();
  // Each reading of the clock ends a time slice.
  jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 100));
  renderLibrary({ Work: ['Night trains'] });

  typeQuery('train');

  expect(screen.getByText('Getting search ready')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Night trains' })).toBeOnTheScreen();
});
