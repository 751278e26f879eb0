import { act, screen } from '@testing-library/react-native';
import { chooseMenuItem, listTabTitles, openAddress, typeAddress } from '../../../tests/support/browserFlows';
import { getLibraryTree } from '../../../tests/support/libraryFixtures';
import { mockAndroidBack } from '../../../tests/support/mockAndroidBack';
import { renderBrowser } from '../../../tests/support/renderBrowser';
import { pressButton, pressButtons } from '../../../tests/support/screenActions';
import { changeSettings } from '../../redux/settings/settingsSlice';

const ALPHA_URL = 'https://alpha.example/';

jest.useFakeTimers();

afterEach(() => jest.restoreAllMocks());

function getAddressBar() {
  return screen.getByRole('button', { name: /^Search or address/ });
}

async function renderWithHistory() {
  const { services } = await renderBrowser({ tabTitles: ['Alpha'] });
  await act(async () => services.pages.getView(ALPHA_URL).tapLink('https://beta.example/'));
}

describe('address bar', () => {
  test.each([
    ['example.com', 'example.com, Secure connection'],
    ['http://example.com', 'example.com, Not secure'],
    ['https://bank.example@other.example/', 'other.example, Secure connection'],
    ['bücher.example', 'xn--bcher-kva.example, Secure connection'],
  ])('%s is shown as "%s"', async (address, expectedText) => {
    await renderBrowser();

    await openAddress(address);

    expect(getAddressBar()).toHaveAccessibleName(`Search or address, ${expectedText}`);
  });

  test('with no page and no bookmarks, it says what to type', async () => {
    await renderBrowser();

    await pressButton('Search or address');

    expect(screen.getByRole('heading', { name: 'Type a search or an address' })).toBeOnTheScreen();
  });

  test('editing shows a long page title shortened', async () => {
    const { services } = await renderBrowser();
    services.pages.setSite(ALPHA_URL, { title: 'a'.repeat(300) });
    await openAddress(ALPHA_URL);

    await pressButton(/^Search or address/);

    expect(screen.getByText(/^a+…$/)).toBeOnTheScreen();
  });

  test('a failed https page is not called secure', async () => {
    const { services } = await renderBrowser();
    services.pages.setSite(ALPHA_URL, { response: 'fail' });

    await openAddress(ALPHA_URL);

    expect(getAddressBar()).toHaveAccessibleName(/Not connected$/);
  });

  test('a malformed address is refused and stays in the field', async () => {
    await renderBrowser();

    await openAddress('https://example.com:99999');

    expect(screen.getByText(/cannot be opened/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('https://example.com:99999')).toBeOnTheScreen();
  });

  test('typing suggests a bookmark and loads nothing', async () => {
    const { services } = await renderBrowser({ bookmarks: ['Night trains', 'Sourdough'] });

    await typeAddress('train');

    expect(screen.getByRole('button', { name: 'Night trains' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Sourdough' })).not.toBeOnTheScreen();
    expect(services.pages.loadedUrls).toEqual([]);
  });

  test('a suggested tab is switched to', async () => {
    await renderBrowser({ tabTitles: ['Alpha', 'Beta'] });
    await typeAddress('alp');

    await pressButton('Switch to Alpha');

    expect(screen.getByRole('tab', { name: 'Alpha' })).toBeSelected();
  });
});

describe('star', () => {
  test('bookmarks the page, also into an empty library', async () => {
    const { store } = await renderBrowser({ tabTitles: ['Alpha'] });

    await pressButton('Bookmark this page');

    expect(getLibraryTree(store, 'My bookmarks')).toEqual(['Alpha']);
  });

  test('opens the editor for a bookmarked page, and clears once the bookmark is deleted', async () => {
    await renderBrowser({ tabTitles: ['Alpha'], bookmarks: [['Saved', 'https://alpha.example']] });

    await pressButtons('Edit bookmark', 'Delete bookmark');

    expect(screen.getByRole('button', { name: 'Bookmark this page' })).toBeOnTheScreen();
  });
});

describe('page actions', () => {
  test('Forward undoes Back', async () => {
    await renderWithHistory();
    await pressButton('Back');
    expect(getAddressBar()).toHaveTextContent('alpha.example');

    await chooseMenuItem('Forward');

    expect(getAddressBar()).toHaveTextContent('beta.example');
  });

  test('Reload loads the page again', async () => {
    const { services } = await renderBrowser({ tabTitles: ['Alpha'] });

    await chooseMenuItem('Reload');

    expect(services.pages.loadedUrls).toEqual([ALPHA_URL, ALPHA_URL]);
  });

  test('Stop ends a load in progress', async () => {
    const { services } = await renderBrowser();
    services.pages.setSite(ALPHA_URL, { response: 'partial' });
    await openAddress(ALPHA_URL);
    const progressBar = screen.getByRole('progressbar', { name: 'Loading page' });

    await chooseMenuItem('Stop');

    expect(progressBar).not.toBeOnTheScreen();
  });

  test('Share passes on the address', async () => {
    const { services } = await renderBrowser({ tabTitles: ['Alpha'] });

    await chooseMenuItem('Share');

    expect(services.sharing.shareText).toHaveBeenCalledWith(ALPHA_URL);
  });
});

describe('Android Back', () => {
  test('goes to the previous page', async () => {
    const pressBack = mockAndroidBack();
    await renderWithHistory();

    await act(async () => pressBack());

    expect(getAddressBar()).toHaveTextContent('alpha.example');
  });

  test('closes the address editor first', async () => {
    const pressBack = mockAndroidBack();
    await renderWithHistory();
    await typeAddress('trains');

    pressBack();

    expect(getAddressBar()).toHaveTextContent('beta.example');
  });
});

describe('layout', () => {
  test('compact has no tab strip', async () => {
    const { store } = await renderBrowser({ tabTitles: ['Alpha'] });

    await act(async () => store.dispatch(changeSettings({ layout: 'compact' })));

    expect(listTabTitles()).toEqual([]);
  });

  test('a change does not reload the page', async () => {
    const { store, services } = await renderBrowser({ tabTitles: ['Alpha'] });

    await act(async () => store.dispatch(changeSettings({ layout: 'top' })));

    expect(services.pages.loadedUrls).toEqual([ALPHA_URL]);
  });
});

describe('a bookmark', () => {
  test('opens from the blank tab', async () => {
    const { services } = await renderBrowser({ bookmarks: [['Alpha', ALPHA_URL]] });

    await pressButton('Alpha');

    expect(services.pages.loadedUrls).toEqual([ALPHA_URL]);
  });

  test.each([
    ['replaces the page of the active tab', ['Show library', 'Alpha'], 1],
    ['leaves a pinned tab as it is', ['Menu', 'Pin', 'Show library', 'Alpha'], 2],
    ['opens in a new tab from its menu', ['Show library', 'Options for Alpha', 'Open in new tab'], 2],
  ])('in the Library %s', async (_description, buttonNames, expectedTabCount) => {
    await renderBrowser({ tabTitles: ['Beta'], bookmarks: [['Alpha', ALPHA_URL]] });

    await pressButtons(...buttonNames);

    expect(getAddressBar()).toHaveTextContent('alpha.example');
    expect(listTabTitles()).toHaveLength(expectedTabCount);
  });
});
