import { act, fireEvent, screen } from '@testing-library/react-native';
import { findItemByTitle } from '../../../tests/support/libraryFixtures';
import { renderLibrary } from '../../../tests/support/renderLibrary';
import { pressButton } from '../../../tests/support/screenActions';
import { SiteTile } from '../../components/SiteTile';
import { editBookmark } from '../../redux/library/itemThunks';

jest.useFakeTimers();

// Each render of a bookmark's row renders one `SiteTile`.
jest.mock('../../components/SiteTile', () => ({ SiteTile: jest.fn(() => null) }));

const BOOKMARKS = ['alpha', 'beta', 'gamma'].map(name => [name, `https://${name}.example/`]);

function listRenderedHosts() {
  return SiteTile.mock.calls.map(([props]) => props.host);
}

test('an edit renders only the edited row', () => {
  const { store } = renderLibrary({ Work: BOOKMARKS });
  SiteTile.mockClear();

  act(() => {
    store.dispatch(editBookmark({ bookmarkId: findItemByTitle(store, 'beta').id, title: 'Edited' }));
  });

  expect(listRenderedHosts()).toEqual(['beta.example']);
});

test('a selection tap renders only the tapped row', async () => {
  renderLibrary({ Work: BOOKMARKS });
  await pressButton('Select');
  SiteTile.mockClear();

  fireEvent.press(screen.getByRole('checkbox', { name: 'beta' }));

  expect(listRenderedHosts()).toEqual(['beta.example']);
});
