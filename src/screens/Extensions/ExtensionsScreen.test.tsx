import { fireEvent, screen } from '@testing-library/react-native';
import { createArchive } from '../../../tests/support/extensionArchives';
import { renderWithProviders } from '../../../tests/support/renderWithProviders';
import { pressButton, pressButtons } from '../../../tests/support/screenActions';
import { ExtensionsScreen } from './ExtensionsScreen';

let services;

beforeEach(() => {
  ({ services } = renderWithProviders(<ExtensionsScreen />));
});

function pickArchive(overrides?) {
  services.files.pickFile.mockResolvedValueOnce({ byteCount: 1, readBytes: async () => createArchive(overrides) });
  return pressButton('Install from a file');
}

async function installExtension() {
  await pickArchive();
  await pressButton('Install');
}

test('the review lists the sites, and Cancel installs nothing', async () => {
  await pickArchive();
  expect(screen.getByText('example.com')).toBeOnTheScreen();

  await pressButton('Cancel');

  expect(screen.getByText('No extensions yet')).toBeOnTheScreen();
});

test('the review of an update marks only the added site as new', async () => {
  await installExtension();

  await pickArchive({ contentScript: { matches: ['https://example.com/*', 'https://bank.example/*'] } });

  expect(screen.getAllByText(/^(New|bank\.example|example\.com)$/).map(text => text.props.children)).toEqual([
    'bank.example',
    'New',
    'example.com',
  ]);
});

test('an update replaces the installed version and keeps its switch off', async () => {
  await installExtension();
  fireEvent.press(screen.getByRole('switch', { name: 'Highlighter' }));

  await pickArchive({ manifest: { version: '2.0' } });
  await pressButton('Update');

  expect(screen.getByText('Version 2.0 · 1 site')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Highlighter' })).not.toBeChecked();
});

test('a confirmed removal empties the list', async () => {
  await installExtension();

  await pressButtons('Remove Highlighter', 'Remove');

  expect(screen.getByText('No extensions yet')).toBeOnTheScreen();
});

test('an incompatible extension is refused with what it needs', async () => {
  await pickArchive({ manifest: { background: { service_worker: 'worker.js' }, permissions: ['storage', 'tabs'] } });

  expect(screen.getByRole('heading', { name: 'Not compatible' })).toBeOnTheScreen();
  expect(screen.getByText('A background worker')).toBeOnTheScreen();
  expect(screen.getByText('storage, tabs')).toBeOnTheScreen();
});
