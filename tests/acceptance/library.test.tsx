import { fireEvent, screen } from '@testing-library/react-native';
import { MIN_BUSY_RECORD_COUNT } from '../../src/redux/busy/busyThunks';
import { createBookmarkHtml, createPickedFile, wrapBookmarkMarkup } from '../support/bookmarkFiles';
import { createTestServices } from '../support/createTestServices';
import { launchTestStore, waitUntilSaved } from '../support/createTestStore';
import { seedProfile } from '../support/libraryFixtures';
import { renderAppAtLibrary } from '../support/renderApp';
import { listRowTitles, pressButton } from '../support/screenActions';

jest.useFakeTimers();

const FIREFOX_HTML = '<H1>Bookmarks Menu</H1><DL><DT><A HREF="https://b.example/">Beta</A></DL>';

function createTitles(count) {
  return Array.from({ length: count }, (_, index) => `Page ${index + 1}`);
}

/** Launches the app with one stored profile that holds `tree`. */
async function renderAppWithProfile(tree) {
  const services = createTestServices();
  const store = await launchTestStore(services);
  seedProfile(store, tree);
  await waitUntilSaved(store);
  return renderAppAtLibrary(services);
}

/** Starts on the Library and ends on the Import screen. */
async function chooseImportFile(services, html) {
  services.files.pickFile.mockResolvedValueOnce(createPickedFile(html));
  await pressButton(/^Import/);
  await pressButton('Choose a file');
}

async function openPreview() {
  await screen.findByRole('button', { name: 'Change file' });
  await pressButton('Preview import');
  await screen.findByRole('tab', { name: 'Added' });
}

describe('acceptance checks', () => {
  test('an import into an empty library shows the bookmarks that the preview counted', async () => {
    const { services } = await renderAppAtLibrary();
    await chooseImportFile(services, createBookmarkHtml(['Alpha', { News: ['Beta', 'Alpha'] }, 'Gamma']));
    await openPreview();
    expect(screen.getByLabelText('Added: 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Duplicates: 1')).toBeOnTheScreen();

    await pressButton('Add to profile');

    expect(screen.getByRole('button', { name: /Personal.*Chrome.*3 bookmarks/ })).toBeOnTheScreen();
    expect(listRowTitles()).toEqual(['Alpha', 'News', 'Gamma']);
    await pressButton('News');
    expect(listRowTitles()).toEqual(['Beta']);
  });

  test('a Replace preview shows 8 added and 10 removed, and Cancel leaves all 10', async () => {
    const { services } = await renderAppWithProfile(createTitles(10));
    await chooseImportFile(services, createBookmarkHtml(createTitles(8)));
    fireEvent.press(screen.getByRole('radio', { name: 'Replace' }));
    await openPreview();
    expect(screen.getByLabelText('Added: 8')).toBeOnTheScreen();
    expect(screen.getByLabelText('Removed: 10')).toBeOnTheScreen();
    expect(screen.getByText('2 of your bookmarks are not in this file.')).toBeOnTheScreen();

    await pressButton('Cancel');
    await pressButton('Back');

    expect(listRowTitles()).toEqual(createTitles(10));
  });

  test('Undo returns 3 deleted bookmarks in their original order', async () => {
    await renderAppWithProfile(createTitles(5));
    await pressButton('Select');
    ['Page 4', 'Page 1', 'Page 3'].forEach(name => fireEvent.press(screen.getByRole('checkbox', { name })));
    await pressButton('Delete');
    expect(listRowTitles()).toEqual(['Page 2', 'Page 5']);

    await pressButton('Undo');

    expect(listRowTitles()).toEqual(createTitles(5));
  });
});

describe('import', () => {
  test('an unrecognized file names the cause and cannot be previewed', async () => {
    const { services } = await renderAppAtLibrary();

    await chooseImportFile(services, '<!doctype html><p>Hello');

    expect(await screen.findByText('File not recognized')).toBeOnTheScreen();
    expect(screen.getByText(/ordinary web page/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Preview import' })).toBeDisabled();
  });

  test('the preview lists a skipped link with its reason', async () => {
    const { services } = await renderAppAtLibrary();
    await chooseImportFile(services, createBookmarkHtml([['Most visited', 'place:sort=8']]));
    await openPreview();

    fireEvent.press(screen.getByRole('tab', { name: 'Skipped' }));

    expect(screen.getByText('Most visited')).toBeOnTheScreen();
    expect(screen.getByText('A Firefox smart folder (place:), not a web page')).toBeOnTheScreen();
  });

  test('the preview says that tags are not kept', async () => {
    const { services } = await renderAppAtLibrary();
    await chooseImportFile(services, wrapBookmarkMarkup('<DT><A HREF="https://a.example/" TAGS="news">Alpha</A>'));

    await openPreview();

    expect(screen.getByText('This file has tags or notes. They are not kept.')).toBeOnTheScreen();
  });

  test('the preview names the encoding as the cause of unreadable letters', async () => {
    const { services } = await renderAppAtLibrary();
    await chooseImportFile(services, Buffer.from(createBookmarkHtml(['Café']), 'latin1'));

    await openPreview();

    expect(screen.getByText(/old Windows text encoding.*save the file as UTF-8/)).toBeOnTheScreen();
  });

  test('a Replace with unreadable letters asks before it changes the profile', async () => {
    const { services } = await renderAppWithProfile(['Café']);
    await chooseImportFile(services, Buffer.from(createBookmarkHtml(['Café']), 'latin1'));
    fireEvent.press(screen.getByRole('radio', { name: 'Replace' }));
    await openPreview();

    await pressButton('Replace profile');

    expect(screen.getByText('Replace with unreadable letters?')).toBeOnTheScreen();
    await pressButton('Replace anyway');
    expect(listRowTitles()).toEqual(['Caf\ufffd']);
  });

  test('a Firefox file goes to Firefox while a Chrome profile is open', async () => {
    const { services } = await renderAppWithProfile(['Alpha']);
    await chooseImportFile(services, FIREFOX_HTML);

    await openPreview();

    expect(screen.getByText('Firefox · Personal')).toBeOnTheScreen();
  });

  test('a Firefox file goes to the open Chrome profile while that is empty', async () => {
    const { services } = await renderAppWithProfile([]);
    await chooseImportFile(services, FIREFOX_HTML);

    await openPreview();

    expect(screen.getByText('Chrome · Work')).toBeOnTheScreen();
  });

  test('a file picked after choosing Replace does not change the target', async () => {
    const { services } = await renderAppWithProfile(['Alpha']);
    services.files.pickFile.mockResolvedValueOnce(createPickedFile(FIREFOX_HTML));
    await pressButton('Import');
    fireEvent.press(screen.getByRole('radio', { name: 'Replace' }));

    await pressButton('Choose a file');
    await openPreview();

    expect(screen.getByText('Chrome · Work')).toBeOnTheScreen();
  });

  test('a large import shows the busy dialog until it is applied', async () => {
    const { services } = await renderAppAtLibrary();
    await chooseImportFile(services, createBookmarkHtml([{ News: createTitles(MIN_BUSY_RECORD_COUNT) }]));
    await openPreview();

    await pressButton('Add to profile');

    expect(screen.getByText('Updating your library')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'News' })).toBeOnTheScreen();
  });

  test('the switch in the preview imports duplicates too', async () => {
    const { services } = await renderAppWithProfile(['Alpha']);
    await chooseImportFile(services, createBookmarkHtml(['Alpha']));
    await openPreview();

    fireEvent.press(screen.getByRole('switch', { name: 'Import duplicates too' }));
    await screen.findByLabelText('Added: 1');
    await pressButton('Add to profile');

    expect(listRowTitles()).toEqual(['Alpha', 'Alpha']);
  });
});

describe('export', () => {
  test('shares the open profile as an HTML file', async () => {
    const { services } = await renderAppWithProfile(['Alpha']);
    await pressButton('Export');

    await pressButton('Export and share');

    expect(await screen.findByText('Bookmarks exported')).toBeOnTheScreen();
    expect(services.files.shareFiles).toHaveBeenCalledWith(
      [
        {
          name: expect.stringMatching(/^peekmark-work-.*\.html$/),
          text: expect.stringContaining('>Alpha</A>'),
        },
      ],
      'text/html',
    );
  });

  test('shows a failed write', async () => {
    const { services } = await renderAppWithProfile(['Alpha']);
    services.files.shareFiles.mockRejectedValue(new Error('ENOSPC'));
    await pressButton('Export');

    await pressButton('Export and share');

    expect(await screen.findByText('The file could not be exported')).toBeOnTheScreen();
  });
});
