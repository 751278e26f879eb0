import { screen } from '@testing-library/react-native';
import { openUrl } from '../../src/redux/tabs/openUrl';
import { chooseMenuItem, listTabTitles } from '../support/browserFlows';
import { createProPhone, createSignedInPhone, SUBSCRIBER } from '../support/createSignedInPhone';
import { createTestServices } from '../support/createTestServices';
import { launchTestStore, waitUntilSaved } from '../support/createTestStore';
import { seedProfile } from '../support/libraryFixtures';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton, pressButtons } from '../support/screenActions';

const TAB_HOSTS = ['a.example', 'b.example', 'c.example', 'd.example', 'e.example'];
const BOOKMARK_HOST = 'example.com';
const TAB_LIMIT_TEXT = 'You have all 5 free tabs open.';
const SUPPORT_EMAIL = 'support@example.com';

/** Launches with five tabs, each titled by its host, and the bookmark "Six" on `BOOKMARK_HOST`. */
async function renderAppAtTabLimit(services) {
  const store = await launchTestStore(services);
  for (const host of TAB_HOSTS) {
    await store.dispatch(openUrl(`https://${host}/`, 'newTab'));
  }
  seedProfile(store, ['Six']);
  await waitUntilSaved(store);
  await renderApp(services);
}

async function openSixthPage() {
  await chooseMenuItem('Library');
  await pressButtons('Options for Six', 'Open in new tab');
}

async function renderSettings(services) {
  await renderApp(services);
  await chooseMenuItem('Settings');
}

async function signIn() {
  fillField('Email', SUBSCRIBER.email);
  fillField('Password', SUBSCRIBER.password);
  await pressButton('Sign in');
}

describe('at the tab limit', () => {
  test('a sixth tab opens the Upgrade sheet, which names the limit', async () => {
    const { services } = await createSignedInPhone();
    await renderAppAtTabLimit(services);

    await pressButton('New tab');

    expect(screen.getByText(TAB_LIMIT_TEXT)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Open in this tab instead' })).not.toBeOnTheScreen();
  });

  test('the sheet returns after sign-in, and the purchase opens the blocked page', async () => {
    const { services } = await createSignedInPhone();
    await services.cloud.auth.signOut();
    await renderAppAtTabLimit(services);
    await openSixthPage();

    await pressButton('Sign in to upgrade');
    await signIn();
    await pressButton('Upgrade to Pro');

    expect(await screen.findByText('Welcome to Peekmark Pro')).toBeOnTheScreen();
    expect(listTabTitles()).toEqual([...TAB_HOSTS, BOOKMARK_HOST]);
  });

  test('signing in to a Pro account opens the blocked page without a purchase', async () => {
    const { services } = await createProPhone();
    await services.cloud.auth.signOut();
    await renderAppAtTabLimit(services);
    await openSixthPage();

    await pressButton('Sign in to upgrade');
    await signIn();

    expect(listTabTitles()).toEqual([...TAB_HOSTS, BOOKMARK_HOST]);
  });

  test('leaving the sign-in screen returns to the sheet', async () => {
    const { services } = await createSignedInPhone();
    await services.cloud.auth.signOut();
    await renderAppAtTabLimit(services);

    await pressButtons('New tab', 'Sign in to upgrade', 'Back');

    expect(screen.getByText(TAB_LIMIT_TEXT)).toBeOnTheScreen();
  });

  test('the blocked page can replace the current one, also in a build without a store', async () => {
    await renderAppAtTabLimit(createTestServices());
    await openSixthPage();

    await pressButton('Open in this tab instead');

    expect(listTabTitles()).toEqual([...TAB_HOSTS.slice(0, -1), BOOKMARK_HOST]);
  });
});

describe('in Settings', () => {
  test.each([
    ['cancelled', 'Cancelled. You were not charged.'],
    ['storeFailed', /^The store could not finish this/],
  ])('the sheet explains the outcome %s and allows another attempt', async (outcome, expectedMessage) => {
    const { services } = await createSignedInPhone();
    services.billing.setOutcome(outcome);
    await renderSettings(services);

    await pressButtons('Upgrade to Pro', 'Upgrade to Pro');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Upgrade to Pro', busy: false })).toBeEnabled();
  });

  test('Restore purchase brings back Pro', async () => {
    const { services } = await createSignedInPhone();
    await services.billing.purchase();
    await renderSettings(services);

    await pressButton('Restore purchase');

    expect(await screen.findByText('Pro is active')).toBeOnTheScreen();
  });

  test.each([
    ['a store', { billing: null }],
    ['a cloud', { cloud: null }],
  ])('a build without %s says that purchases are unavailable', async (_description, overrides) => {
    const { services } = await createSignedInPhone(overrides);
    await renderSettings(services);

    await pressButton('About Pro');

    expect(screen.getByText('Purchases are unavailable')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /upgrade|restore/i })).not.toBeOnTheScreen();
  });

  test('priority support writes to the configured address', async () => {
    const { services } = await createProPhone({ supportEmail: SUPPORT_EMAIL });
    const openInApp = jest.spyOn(services.links, 'openInApp');
    await renderSettings(services);

    await pressButton('Priority support');

    expect(openInApp).toHaveBeenCalledWith('mailto:support@example.com?subject=Peekmark%20Pro%20support');
  });

  test('priority support copies the address on a phone without a mail app', async () => {
    const { services } = await createProPhone({ supportEmail: SUPPORT_EMAIL });
    jest.spyOn(services.links, 'openInApp').mockResolvedValue(false);
    await renderSettings(services);

    await pressButton('Priority support');

    expect(services.sharing.copyText).toHaveBeenCalledWith(SUPPORT_EMAIL);
  });

  test('a free account has no priority support', async () => {
    const { services } = await createSignedInPhone({ supportEmail: SUPPORT_EMAIL });

    await renderSettings(services);

    expect(screen.queryByRole('button', { name: 'Priority support' })).not.toBeOnTheScreen();
  });
});
