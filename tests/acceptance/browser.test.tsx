import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { chooseMenuItem, listTabTitles, openAddress } from '../support/browserFlows';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton, pressButtons } from '../support/screenActions';

const ARTICLE_URL = 'https://rail.example/';
const BANK_URL = 'https://bank.example/';

beforeEach(() => {
  jest.useFakeTimers();
});

describe('with 5 tabs open on the free tier', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await renderApp());
    await pressButtons('New tab', 'New tab', 'New tab', 'New tab');
  });

  test('opening a sixth shows the Upgrade sheet', async () => {
    await pressButton('New tab');

    expect(screen.getByText('You have all 5 free tabs open.')).toBeOnTheScreen();
    await pressButton('Close');
    expect(listTabTitles()).toHaveLength(5);
  });

  test('a link that needs a sixth can open in the current tab instead', async () => {
    await openAddress(ARTICLE_URL);
    await act(async () => services.pages.getView(ARTICLE_URL).openWindow(BANK_URL));

    await pressButton('Open in this tab instead');

    expect(services.pages.listViewUrls()).toEqual([BANK_URL]);
    expect(listTabTitles()).toHaveLength(5);
  });
});

describe('with a rule that sends one host to the other browser', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await renderApp());
    await chooseMenuItem('Settings');
    await pressButtons('Routing rules', 'Add rule');
    fillField('Site', 'bank.example');
    await pressButtons('Save', 'Back', 'Back');
  });

  test('a link to that host opens in the external browser', async () => {
    await openAddress(ARTICLE_URL);

    await act(async () => services.pages.getView(ARTICLE_URL).tapLink(BANK_URL));

    expect(services.links.openInExternalBrowser.mock.calls).toEqual([[BANK_URL]]);
    expect(services.pages.loadedUrls).toEqual([ARTICLE_URL]);
  });

  test('a typed address of that host opens in the external browser', async () => {
    await openAddress('bank.example');

    expect(services.links.openInExternalBrowser.mock.calls).toEqual([[BANK_URL]]);
    expect(services.pages.loadedUrls).toEqual([]);
  });

  test('a bookmark of that host opens in the external browser', async () => {
    await pressButtons('Open library', 'Add a bookmark');
    fillField('Address', BANK_URL);
    fillField('Title', 'Bank');
    await pressButton('Save');

    await pressButton('Bank');

    expect(services.links.openInExternalBrowser.mock.calls).toEqual([[BANK_URL]]);
  });

  test('a phone with no other browser says so', async () => {
    services.links.openInExternalBrowser.mockResolvedValue(false);

    await openAddress(BANK_URL);

    expect(screen.getByText(/but none could be opened/)).toBeOnTheScreen();
  });
});

test('text goes to the search engine that Settings names', async () => {
  const { services } = await renderApp();
  await chooseMenuItem('Settings');
  await pressButton('Search engine');
  await fireEventAsync.press(screen.getByRole('radio', { name: 'Ecosia' }));
  await pressButton('Back');

  await openAddress('bed & breakfast');

  expect(services.pages.loadedUrls).toEqual(['https://www.ecosia.org/search?q=bed%20%26%20breakfast']);
});
