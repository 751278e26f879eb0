import { act, screen } from '@testing-library/react-native';
import { renderLibrary } from '../../../tests/support/renderLibrary';
import { pressButtons } from '../../../tests/support/screenActions';
import { accountChanged } from '../../redux/account/accountSlice';
import { transferProgressed } from '../../redux/sync/syncSlice';

jest.useFakeTimers();

test('the menu opens the profile picker', async () => {
  renderLibrary();

  await pressButtons('More options', 'Profiles');

  expect(screen.getByRole('button', { name: 'New profile' })).toBeOnTheScreen();
});

test("a download of the account's library shows its progress and offers no import", () => {
  const { store } = renderLibrary();

  act(() => {
    store.dispatch(accountChanged({ uid: 'amira', email: 'amira@example.com' }));
    store.dispatch(transferProgressed(0.4));
  });

  expect(screen.getByRole('progressbar', { name: 'Getting your library' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import bookmarks' })).not.toBeOnTheScreen();
});
