import { act, fireEventAsync, screen } from '@testing-library/react-native';
import {
  AMIRA,
  BEN,
  createPhone,
  findSyncChip,
  openAccountScreen,
  renderSyncedApp,
  STORED_TITLES,
  submitCredentials,
} from '../support/accountFlows';
import { renderAppAtLibrary } from '../support/renderApp';
import { listRowTitles, pressButton, pressDialogButton } from '../support/screenActions';

beforeEach(() => {
  jest.useFakeTimers();
});

/** A copy is a new record, so a change that is applied twice would be visible. */
async function copyBookmark(title) {
  await pressButton(`Options for ${title}`);
  await pressButton('Copy to folder');
  await pressButton('Copy here');
}

function listLoggedTitles(log) {
  return log.entries.flatMap(entry => entry.data.bookmarks.map(bookmark => bookmark.title)).sort();
}

async function renderAppWithUnsentCopy() {
  const phone = await renderSyncedApp();
  act(() => phone.services.network.setOnline(false));
  await copyBookmark('Beta');
  return phone;
}

describe('rejected sync write', () => {
  const BANNER_TITLE = '“Copy 1 bookmark” did not sync.';
  let phone;

  beforeEach(async () => {
    phone = await renderSyncedApp();
    phone.services.cloud.libraryTransport.rejectNextWrite();
    await copyBookmark('Beta');
    await screen.findByText(BANNER_TITLE);
  });

  test('the library returns to its state before the change', () => {
    expect(listRowTitles()).toEqual(STORED_TITLES);
  });

  test('a toast about the rejection replaces the toast about the change', () => {
    expect(screen.getByText('A change did not sync. You can retry it in the Library.')).toBeOnTheScreen();
    expect(screen.queryByText('Copied 1 bookmark')).not.toBeOnTheScreen();
  });

  test('Retry applies the change once, on the phone and on the server', async () => {
    await pressButton('Retry');
    await findSyncChip('Synced just now');

    expect(listRowTitles()).toEqual(['Alpha', 'Beta', 'Beta']);
    expect(listLoggedTitles(phone.log)).toEqual(['Alpha', 'Beta', 'Beta']);
  });

  test('Discard drops the change', async () => {
    await pressButton('Discard');
    await pressDialogButton('Discard “Copy 1 bookmark”?', 'Discard');
    await findSyncChip('Synced just now');

    expect(listRowTitles()).toEqual(STORED_TITLES);
    expect(listLoggedTitles(phone.log)).toEqual(STORED_TITLES);
  });

  test('the banner survives a relaunch', async () => {
    screen.unmount();

    await renderAppAtLibrary(phone.services);

    expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
  });
});

test('a rejected first upload keeps the library and cannot be discarded', async () => {
  const { services } = await createPhone();
  await services.cloud.auth.signIn(AMIRA.email, AMIRA.password);
  services.cloud.libraryTransport.rejectNextWrite();

  await renderAppAtLibrary(services);

  expect(await screen.findByText('Everything is still on this phone.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Discard' })).not.toBeOnTheScreen();
  expect(listRowTitles()).toEqual(STORED_TITLES);
});

describe('an offline change', () => {
  test('is counted in the Library', async () => {
    await renderAppWithUnsentCopy();

    expect(await findSyncChip('Offline · 1 change waiting')).toHaveTextContent('1 waiting');
  });

  test('is counted before a sign-out', async () => {
    await renderAppWithUnsentCopy();
    await openAccountScreen();

    await pressButton('Sign out');

    expect(screen.getByText('1 change has not been sent yet.')).toBeOnTheScreen();
  });
});

test('with the switch in Settings off, a change stays on the phone', async () => {
  const { log } = await renderSyncedApp();
  await pressButton('More options');
  await pressButton('Settings');

  await fireEventAsync.press(screen.getByRole('switch', { name: 'Sync library' }));
  await pressButton('Back');
  await copyBookmark('Beta');

  expect(await findSyncChip('Library sync is off')).toBeOnTheScreen();
  expect(listLoggedTitles(log)).toEqual(STORED_TITLES);
});

describe('when another account signs in', () => {
  let services;
  let otherLog;

  beforeEach(async () => {
    const phone = await renderAppWithUnsentCopy();
    services = phone.services;
    otherLog = phone.server.getLog(phone.server.addAccount(BEN.email, BEN.password).uid);
    await act(() => services.cloud.auth.signOut());
    act(() => services.network.setOnline(true));
    await openAccountScreen();
    await submitCredentials('Sign in', BEN);
  });

  test('nothing is uploaded while the choice is deferred', async () => {
    await pressButton('Decide later');
    await pressButton('Back');

    expect(screen.getByText('This phone last synced with a different account.')).toBeOnTheScreen();
    expect(otherLog.entries).toEqual([]);
  });

  test('Add uploads the library, also after the choice was deferred', async () => {
    await pressButton('Decide later');

    await pressButton('Choose');
    await pressButton('Add to this account');
    await screen.findByRole('heading', { name: 'Synced just now' });

    expect(listLoggedTitles(otherLog)).toEqual(['Alpha', 'Beta', 'Beta']);
  });

  test('Replace first counts the unsent changes and offers an export', async () => {
    await pressButton('Replace this phone’s data');

    await pressButton('Export bookmarks first');
    await screen.findByText('Bookmarks exported');

    expect(screen.getByText('1 change was never sent to the previous account.')).toBeOnTheScreen();
    expect(services.files.shareFiles).toHaveBeenCalledWith(
      [expect.objectContaining({ text: expect.stringContaining('Alpha') })],
      'text/html',
    );
  });

  test('Replace removes the library and uploads none of it', async () => {
    await pressButton('Replace this phone’s data');

    await pressButton('Replace');
    await screen.findByRole('heading', { name: 'Synced just now' });
    await pressButton('Back');

    expect(listRowTitles()).toEqual([]);
    expect(otherLog.entries).toEqual([]);
  });
});
