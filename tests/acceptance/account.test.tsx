import { act, screen } from '@testing-library/react-native';
import { NETWORK_TIMEOUT_MS } from '../../src/services/timeout';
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
import { fillField, listRowTitles, pressButton, pressDialogButton } from '../support/screenActions';

beforeEach(() => {
  jest.useFakeTimers();
});

async function renderSignedOutAccountScreen() {
  const phone = await createPhone();
  await renderAppAtLibrary(phone.services);
  await openAccountScreen();
  return phone;
}

describe('signing in', () => {
  test('creating an account signs it in', async () => {
    await renderSignedOutAccountScreen();

    await submitCredentials('Create account', BEN);

    expect(await screen.findByText(BEN.email)).toBeOnTheScreen();
  });

  test('returns to the screen that opened it, also after switching forms', async () => {
    await renderSignedOutAccountScreen();
    await pressButton('Create account');

    await submitCredentials('Sign in', AMIRA);

    expect(await screen.findByRole('heading', { name: 'Account' })).toBeOnTheScreen();
  });

  test.each([
    ['Sign in', { ...AMIRA, email: 'amira' }, 'Enter an email address like name@example.com.'],
    ['Sign in', { ...AMIRA, password: 'wrong' }, 'The email or password is not right.'],
    ['Create account', { ...BEN, password: 'short' }, 'Use at least 8 characters.'],
    ['Create account', AMIRA, 'This email already has an account. Sign in instead.'],
  ])('%s with %j shows "%s"', async (formName, credentials, expectedMessage) => {
    await renderSignedOutAccountScreen();

    await submitCredentials(formName, credentials);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('a request with no response leaves the library local, with a banner', async () => {
    const { services } = await renderSignedOutAccountScreen();
    jest.spyOn(services.cloud.auth, 'signIn').mockReturnValue(new Promise(() => {}));
    await submitCredentials('Sign in', AMIRA);

    await act(() => jest.advanceTimersByTimeAsync(NETWORK_TIMEOUT_MS));
    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByText('Sign-in got no answer.')).toBeOnTheScreen();
    expect(listRowTitles()).toEqual(STORED_TITLES);
  });

  test('a password reset goes to the address that was typed', async () => {
    const { services } = await renderSignedOutAccountScreen();
    const sendPasswordReset = jest.spyOn(services.cloud.auth, 'sendPasswordReset');
    await pressButton('Sign in');
    fillField('Email', AMIRA.email);

    await pressButton('Forgot password?');
    await pressButton('Send reset link');

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
    expect(sendPasswordReset).toHaveBeenCalledWith(AMIRA.email);
  });
});

test('launch does not wait for the stored session', async () => {
  const { services } = await createPhone();
  jest.spyOn(services.cloud.auth, 'watchAccount').mockReturnValue(() => {});

  await renderAppAtLibrary(services);

  expect(listRowTitles()).toEqual(STORED_TITLES);
});

test('signing out keeps the library', async () => {
  await renderSyncedApp();
  await openAccountScreen();

  await pressButton('Sign out');
  await pressDialogButton('Sign out?', 'Sign out');
  await pressButton('Back');

  expect(await findSyncChip('Not signed in')).toBeOnTheScreen();
  expect(listRowTitles()).toEqual(STORED_TITLES);
});

describe('deleting the account', () => {
  async function submitDeletion(password) {
    await openAccountScreen();
    await pressButton('Delete account');
    fillField('Password', password);
    await pressButton('Delete my account');
  }

  test('erases the account and keeps the library on the phone', async () => {
    const { server } = await renderSyncedApp();

    await submitDeletion(AMIRA.password);
    await pressButton('Back');

    expect(server.accountsByEmail.has(AMIRA.email)).toBe(false);
    expect(listRowTitles()).toEqual(STORED_TITLES);
  });

  test('is refused for a wrong password', async () => {
    const { server } = await renderSyncedApp();

    await submitDeletion('wrong');

    expect(await screen.findByRole('alert')).toHaveTextContent('This password is not right.');
    expect(server.accountsByEmail.has(AMIRA.email)).toBe(true);
  });
});

test('a build without Firebase settings says that it has no accounts', async () => {
  await renderAppAtLibrary();

  await pressButton('More options');
  await pressButton('Settings');
  await pressButton('Account and sync');

  expect(screen.getByRole('heading', { name: 'This version has no accounts' })).toBeOnTheScreen();
});
