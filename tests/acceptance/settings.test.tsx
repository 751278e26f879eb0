import { fireEvent, screen } from '@testing-library/react-native';
import { chooseMenuItem, listTabTitles, openAddress } from '../support/browserFlows';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton, pressButtons } from '../support/screenActions';

let services;

function chooseOption(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

async function addRule(site, targetName) {
  await pressButton('Add rule');
  fillField('Site', site);
  chooseOption(targetName);
  await pressButton('Save');
}

beforeEach(async () => {
  ({ services } = await renderApp());
  await chooseMenuItem('Settings');
});

test('the compact layout removes the tab strip', async () => {
  await pressButton('Layout');

  chooseOption('Compact');
  await pressButtons('Done', 'Back');

  expect(listTabTitles()).toEqual([]);
});

test('the chosen search engine gets the next search', async () => {
  await pressButton('Search engine');
  chooseOption('Ecosia');
  await pressButton('Back');

  await openAddress('trains');

  expect(services.pages.loadedUrls).toEqual(['https://www.ecosia.org/search?q=trains']);
});

describe('routing rules', () => {
  beforeEach(() => pressButton('Routing rules'));

  test('moving a rule up makes it decide a tried address', async () => {
    await addRule('*.example.com', 'Your other browser');
    await addRule('docs.example.com', 'Peekmark');
    fillField('Try an address', 'docs.example.com/guide');
    expect(screen.getByText('First match: *.example.com')).toBeOnTheScreen();

    await pressButtons('Reorder docs.example.com', 'Move up');

    expect(screen.getByText('First match: docs.example.com')).toBeOnTheScreen();
  });

  test('a pasted link is widened to its whole site', async () => {
    await pressButton('Add rule');
    fillField('Site', 'https://WWW.Example.com/login');

    fireEvent.press(screen.getByRole('switch', { name: 'Include subdomains' }));

    expect(screen.getByLabelText('Site')).toHaveDisplayValue('*.example.com');
  });

  test('a refused site is explained beside its field', async () => {
    await addRule('youtube', 'Your other browser');

    expect(screen.getByRole('alert')).toHaveTextContent(/Add the site’s ending/);
  });

  test('Undo restores a deleted rule', async () => {
    await addRule('example.com', 'Your other browser');

    await pressButtons('example.com', 'Delete rule', 'Undo');

    expect(screen.getByRole('button', { name: 'example.com' })).toBeOnTheScreen();
  });
});

test('the device form shows each error at once', async () => {
  await pressButtons('Device emulation', 'Add device');
  fillField('Width in pixels', '1080');
  fillField('Height in pixels', '9');

  await pressButton('Save');

  expect(screen.getAllByRole('alert').map(alert => alert.props.children)).toEqual([
    'Give the device a name.',
    'Enter a whole number from 200 to 3840.',
  ]);
});

test.each([
  ['Routing rules', 'Add rule', 'Site'],
  ['Device emulation', 'Add device', 'Name'],
])('the form of %s asks before it discards typed text', async (rowName, buttonName, fieldLabel) => {
  await pressButtons(rowName, buttonName);
  fillField(fieldLabel, 'unsaved');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
