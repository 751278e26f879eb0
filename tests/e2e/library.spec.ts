import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';

const MAX_MOUNTED_ROW_COUNT = 80;
/** A drag starts only after the pointer has moved this far. */
const DRAG_SLOP_PX = 15;

async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).click();
}

async function importBookmarks(page: Page, titles: string[]) {
  const links = titles.map((title, index) => `<DT><A HREF="https://example.com/${index}">${title}</A>`);
  const buffer = Buffer.from(`<!DOCTYPE NETSCAPE-Bookmark-file-1><DL>${links.join('\n')}</DL>`);
  await page.goto('/');
  await pressButton(page, 'Import bookmarks');
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Choose a file')]);
  await fileChooser.setFiles({ name: 'bookmarks.html', mimeType: 'text/html', buffer });
  await pressButton(page, 'Preview import');
  await pressButton(page, 'Add to profile');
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
  await pressButton(page, 'Select');

  await dragRowDown(page, 'Alpha', 2);
  await expect(page.getByText('Reordered 1 bookmark')).toBeVisible();
  await pressButton(page, 'End selection');
  await page.reload();
  await pressButton(page, 'Export');
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Export and share')]);

  const html = await readFile(await download.path(), 'utf8');
  expect(html.match(/\w+(?=<\/A>)/g)).toEqual(['Beta', 'Gamma', 'Alpha', 'Delta']);
});

test('a folder of 5,000 bookmarks mounts only the rows near the screen', async ({ page }) => {
  const rows = page.getByRole('button', { name: /^Page \d+$/ });
  await importBookmarks(
    page,
    Array.from({ length: 5_000 }, (_, index) => `Page ${index}`),
  );
  await expect(rows.first()).toBeInViewport();
  expect(await rows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);

  await page.getByRole('searchbox').fill('4000');
  await pressButton(page, 'Options for Page 4000');
  await pressButton(page, 'Show in folder');

  await expect(rows.filter({ hasText: 'Page 4001' })).toBeInViewport();
  expect(await rows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
