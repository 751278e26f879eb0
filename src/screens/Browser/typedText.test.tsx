import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { chooseMenuItem, listTabTitles, openAddress } from '../../../tests/support/browserFlows';
import { renderBrowser } from '../../../tests/support/renderBrowser';
import { pressButton, pressButtons } from '../../../tests/support/screenActions';
import { emulationAdded } from '../../redux/emulations/emulationsSlice';
import { selectActiveTab, tabUpdated } from '../../redux/tabs/tabsSlice';

const FORM_URL = 'https://form.example/';
const PROMPT_TITLE = 'Discard what you typed?';

let services;
let store;

jest.useFakeTimers();

beforeEach(async () => {
  ({ services, store } = await renderBrowser());
  services.pages.setSite(FORM_URL, { title: 'Form' });
  await openAddress(FORM_URL);
  act(() => services.pages.getView(FORM_URL).sendMessage({ type: 'typedTextChanged', hasTypedText: true }));
});

test.each([
  ['Close in the strip', ['Close Form']],
  ['Close in the grid', ['Show 1 tab', 'Close Form']],
  ['Reload', ['Menu', 'Reload']],
  ['Back from the first page', ['Back']],
])('%s asks before it unloads a page with typed text', async (_description, buttonNames) => {
  await pressButtons(...buttonNames);

  expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
  expect(services.pages.listViewUrls()).toEqual([FORM_URL]);
});

test('a change of emulation asks before it reloads the page', async () => {
  await chooseMenuItem('Emulate');

  await fireEventAsync.press(screen.getByRole('radio', { name: 'Desktop' }));

  expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
  expect(services.pages.loadedUrls).toEqual([FORM_URL]);
});

describe('in the editor of the emulated device', () => {
  beforeEach(async () => {
    await act(async () => {
      store.dispatch(emulationAdded({ id: 'kiosk', name: 'Kiosk', width: 720, height: 1_280, userAgent: '' }));
      store.dispatch(tabUpdated({ tabId: selectActiveTab(store.getState()).id, emulationId: 'kiosk' }));
    });
    await pressButtons('Menu', 'Settings', 'Device emulation', 'Kiosk');
  });

  test('saving another width asks first', async () => {
    await fireEventAsync.changeText(screen.getByDisplayValue('720'), '800');

    await pressButton('Save');

    expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
  });

  test('saving another name does not ask', async () => {
    await fireEventAsync.changeText(screen.getByDisplayValue('Kiosk'), 'Lobby');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Lobby' })).toBeOnTheScreen();
  });

  test('Delete device asks first', async () => {
    await pressButton('Delete device');

    expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
  });
});

test.each([
  ['Keep editing', 1],
  ['Discard', 2],
])('after Reload and %s, the load count is %i', async (answer, expectedLoadCount) => {
  await chooseMenuItem('Reload');

  await pressButton(answer);

  expect(services.pages.loadedUrls).toHaveLength(expectedLoadCount);
});

test('an address opens in a new tab', async () => {
  await openAddress('other.example');

  expect(listTabTitles()).toEqual(['Form', 'other.example']);
});

test('Close all warns about the typed text', async () => {
  await pressButtons('New tab', 'Show 2 tabs', 'Close all');

  expect(screen.getByText(/The text that you typed/)).toBeOnTheScreen();
});
