import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { chooseMenuItem, listTabTitles, openAddress, typeAddress } from '../../../tests/support/browserFlows';
import { renderApp } from '../../../tests/support/renderApp';
import { renderWithProviders } from '../../../tests/support/renderWithProviders';
import { fillField, pressButton } from '../../../tests/support/screenActions';
import { showPrivacyCover } from '../../redux/privacy/privacySlice';
import { ApprovalDialog } from '../prompts/ApprovalDialog';
import { KeyboardShortcuts } from './KeyboardShortcuts';

let services;

async function pressCombos(...combos) {
  for (const combo of combos) {
    await act(async () => services.keyboard.press(combo));
  }
}

function getActiveTabTitle() {
  return screen.getByRole('tab', { selected: true }).props.accessibilityLabel;
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
});

afterEach(() => jest.restoreAllMocks());

describe('with a page open', () => {
  beforeEach(async () => {
    ({ services } = await renderApp());
    await openAddress('a.example');
  });

  test('Close tab closes the tab', async () => {
    await pressCombos('Ctrl+KeyW');

    expect(listTabTitles()).toEqual(['New tab']);
  });

  test.each([
    ['Ctrl+Tab', 'a.example'],
    ['Ctrl+Shift+Tab', 'b.example'],
  ])('from a new last tab, %s goes to %s', async (combo, expectedTitle) => {
    await pressButton('New tab');
    await openAddress('b.example');

    await pressCombos('Ctrl+KeyT', combo);

    expect(getActiveTabTitle()).toBe(expectedTitle);
  });

  test('Address bar returns from Settings to edit the address', async () => {
    await chooseMenuItem('Settings');

    await pressCombos('Ctrl+KeyL');

    expect(screen.getByDisplayValue('https://a.example/')).toBeOnTheScreen();
  });

  test('Reload loads the page again', async () => {
    await pressCombos('Ctrl+KeyR');

    expect(services.pages.loadedUrls).toEqual(['https://a.example/', 'https://a.example/']);
  });

  test.each([
    ['Library', 'Ctrl+Shift+KeyO'],
    ['Page Brief', 'Ctrl+Shift+KeyS'],
  ])('%s opens with %s', async (title, combo) => {
    await pressCombos(combo);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  test('Hide hides the window', async () => {
    await pressCombos('Ctrl+Shift+KeyH');

    expect(services.window.getState().isVisible).toBe(false);
  });

  test('Close tab does nothing while the tab is not on screen', async () => {
    await chooseMenuItem('Settings');

    await pressCombos('Ctrl+KeyW');

    await pressButton('Back');
    expect(listTabTitles()).toEqual(['a.example']);
  });

  test.each([
    ['Keep editing', 'a.example'],
    ['Discard', 'New tab'],
  ])('Close tab asks about text typed in the page, and %s leaves %s', async (answer, expectedTitle) => {
    const view = services.pages.getView('https://a.example/');
    act(() => view.sendMessage({ type: 'typedTextChanged', hasTypedText: true }));

    await pressCombos('Ctrl+KeyW');
    await pressButton(answer);

    expect(listTabTitles()).toEqual([expectedTitle]);
  });

  test('shortcuts keep a typed address', async () => {
    await typeAddress('night trains');

    await pressCombos('Ctrl+KeyT', 'Ctrl+KeyL', 'Ctrl+KeyW', 'Ctrl+Shift+KeyH');

    expect(screen.getByDisplayValue('night trains')).toBeOnTheScreen();
  });

  test('shortcuts keep the text of a form', async () => {
    // The first press adds the bookmark, and the second opens its editor.
    await pressCombos('Ctrl+KeyD', 'Ctrl+KeyD');
    fillField('Title', 'Unsaved title');

    await pressCombos('Ctrl+KeyT', 'Ctrl+KeyL', 'Ctrl+Shift+KeyO');

    expect(screen.getByDisplayValue('Unsaved title')).toBeOnTheScreen();
  });
});

test('no shortcut is bound behind the privacy cover', () => {
  const rendered = renderWithProviders(<KeyboardShortcuts />);

  act(() => {
    rendered.store.dispatch(showPrivacyCover());
  });

  expect(rendered.services.keyboard.press('Ctrl+KeyT')).toBe(false);
});

test('no shortcut is bound behind a prompt', () => {
  const rendered = renderWithProviders(
    <>
      <KeyboardShortcuts />
      <ApprovalDialog title="Delete?" message="An agent asks." onAnswer={jest.fn()} />
    </>,
  );

  expect(rendered.services.keyboard.press('Ctrl+KeyT')).toBe(false);
});
