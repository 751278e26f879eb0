import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { ORDER_GAP } from '../../src/domain/library/ordering';
import { getButton } from './support/browserFlows';
import { expect, test } from './support/fixtures';
import { waitUntilStored } from './support/waitUntilStored';

const MAX_MOUNTED_ROW_COUNT = 80;
/** A drag starts only after the pointer has moved this far. */
const DRAG_SLOP_PX = 15;

function createTitles(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `Page ${index}`);
}

async function importBookmarks(page: Page, titles: string[]) {
  const links = titles.map((title, index) => `<DT><A HREF="https://example.com/${index}">${title}</A>`);
  const buffer = Buffer.from(`<!DOCTYPE NETSCAPE-Bookmark-file-1><DL>${links.join('\n')}</DL>`);
  await page.goto('/');
  await getButton(page, 'Import bookmarks').click();
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, 'Choose a file').click()]);
  await fileChooser.setFiles({ name: 'bookmarks.html', mimeType: 'text/html', buffer });
  await getButton(page, 'Preview import').click();
  await getButton(page, 'Add to profile').click();
}

async function dragRowDown(page: Page, title: string, rowCount: number) {
  const handle = page.getByRole('button', { name: `Reorder ${title}` });
  await handle.hover();
  const { x, y, width, height } = (await handle.boundingBox())!;
  await page.mouse.down();
  // The row is scaled up once it is lifted.
  await expect.poll(async () => (await handle.boundingBox())?.height).toBeGreaterThan(height);
  await page.mouse.move(x + width / 2, y + height * (rowCount + 0.5) + DRAG_SLOP_PX, { steps: 30 });
  await page.mouse.up();
}

test('a dragged row keeps its position after a reload and in the export', async ({ page }) => {
  await importBookmarks(page, ['Alpha', 'Beta', 'Gamma', 'Delta']);
  await getButton(page, 'Select').click();

  await dragRowDown(page, 'Alpha', 2);
  await expect(page.getByText('Reordered 1 bookmark')).toBeVisible();
  await getButton(page, 'End selection').click();
  // Alpha's new `order` is halfway between those of the third and fourth rows.
  await waitUntilStored(page, String(3.5 * ORDER_GAP));
  await page.reload();
  await getButton(page, 'Show library').click();
  await getButton(page, 'Export').click();
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Export and share').click()]);

  const html = await readFile(await download.path(), 'utf8');
  expect(html.match(/\w+(?=<\/A>)/g)).toEqual(['Beta', 'Gamma', 'Alpha', 'Delta']);
});

test('a folder of 5,000 bookmarks mounts only the rows near the screen', async ({ page }) => {
  const rows = page.getByRole('button', { name: /^Page \d+$/ });
  await importBookmarks(page, createTitles(5_000));
  await expect(rows.first()).toBeInViewport();
  expect(await rows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);

  await page.getByRole('searchbox').fill('4000');
  await getButton(page, 'Options for Page 4000').click();
  await getButton(page, 'Show in folder').click();

  await expect(rows.filter({ hasText: 'Page 4001' })).toBeInViewport();
  expect(await rows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('search results with short and long titles have the same height', async ({ page }) => {
  const rows = page.getByRole('button', { name: /^Train/ });
  await importBookmarks(page, ['Train', 'Train timetable '.repeat(10)]);

  await page.getByRole('searchbox').fill('train');

  await expect(page.getByText('2 results')).toBeVisible();
  expect((await rows.first().boundingBox())?.height).toBe((await rows.last().boundingBox())?.height);
});

test('the search field keeps the focus when a keystroke scrolls the results to the top', async ({ page }) => {
  await importBookmarks(page, createTitles(50));
  await page.getByRole('searchbox').fill('pag');
  await expect(page.getByText('50 results')).toBeVisible();
  await getButton(page, 'Page 12').scrollIntoViewIfNeeded();

  await page.keyboard.press('e');

  await expect(getButton(page, 'Page 0')).toBeInViewport();
  await expect(page.getByRole('searchbox')).toBeFocused();
});
