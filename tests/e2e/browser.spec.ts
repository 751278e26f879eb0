import type { Page } from '@playwright/test';
import { getSiteUrl } from '../../dev/sites/sampleSites';
import { chooseMenuItem, getButton, openAddress } from './support/browserFlows';
import { expect, test } from './support/fixtures';
import { upgradeFromSettings } from './support/upgradeFlows';
import { waitUntilStored } from './support/waitUntilStored';

const ARTICLE_TITLE = 'Night trains across Europe';
const LIFT_TIMEOUT_MS = 3_000;

test.beforeEach(async ({ page, baseURL }) => {
  await page.goto('/');
  await openAddress(page, getSiteUrl(baseURL!, 'rail'));
  await expect(page.getByRole('tab', { name: ARTICLE_TITLE })).toBeVisible();
});

async function dragArticleTab(page: Page, targetIndex: number) {
  const tab = page.getByRole('tab', { name: ARTICLE_TITLE });
  const targetTab = page.getByRole('tab').nth(targetIndex);
  await tab.hover();
  const { x, y, width, height } = (await targetTab.boundingBox())!;
  // A lifted tab is scaled up. A press is ignored until the sortable layout has measured its cells.
  await expect(async () => {
    await page.mouse.up();
    await page.mouse.down();
    await expect
      .poll(async () => (await tab.boundingBox())?.height, { timeout: LIFT_TIMEOUT_MS })
      .toBeGreaterThan(height + 2);
  }).toPass();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 20 });
  await expect.poll(async () => Math.abs((await targetTab.boundingBox())!.x - x)).toBeGreaterThan(width / 2);
  await page.mouse.up();
}

test('a starred page is suggested after a relaunch, and typing sends no request', async ({ page }) => {
  await getButton(page, 'Bookmark this page').click();
  await getButton(page, `Close ${ARTICLE_TITLE}`).click();
  await waitUntilStored(page, '"tombstones":[{');
  await page.reload();
  await getButton(page, /^Search or address/).click();
  const requestUrls: string[] = [];
  page.on('request', request => requestUrls.push(request.url()));

  await page.keyboard.type('europe');

  await expect(page.getByRole('heading', { name: 'Bookmarks' })).toBeVisible();
  await expect(getButton(page, ARTICLE_TITLE)).toBeVisible();
  expect(requestUrls).toEqual([]);
});

test('the strip scrolls to a new tab', async ({ page }) => {
  for (let index = 0; index < 4; index++) {
    await getButton(page, 'New tab').click();
  }

  await expect(page.getByRole('tab', { selected: true })).toBeInViewport({ ratio: 1 });
});

for (const { language, back, showTabs } of [
  { language: 'English', back: 'Back', showTabs: 'Show 2 tabs' },
  { language: 'العربية', back: 'رجوع', showTabs: 'عرض تبويبين' },
]) {
  test(`the paid tier drags a tab in the strip and in the grid, in ${language}`, async ({ page }) => {
    await getButton(page, 'New tab').click();
    await upgradeFromSettings(page);
    await getButton(page, 'Language').click();
    await page.getByRole('radio', { name: language }).click();
    await getButton(page, back).click();

    await dragArticleTab(page, 1);

    await expect(page.getByRole('tab').last()).toHaveAccessibleName(ARTICLE_TITLE);

    await getButton(page, showTabs).click();
    await dragArticleTab(page, 0);

    await expect(page.getByRole('tab').first()).toHaveAccessibleName(ARTICLE_TITLE);
  });
}

test('the Top layout puts the address bar above the page', async ({ page }) => {
  await chooseMenuItem(page, 'Settings');
  await getButton(page, 'Layout').click();

  await page.getByRole('radio', { name: 'Top' }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();

  const toolbarBox = (await page.getByRole('toolbar').boundingBox())!;
  const pageBox = (await page.locator('iframe').boundingBox())!;
  expect(toolbarBox.y + toolbarBox.height).toBeLessThan(pageBox.y);
});

test('Enter does not press a button behind a sheet', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Menu').click();

  await page.getByRole('button', { name: 'Show library', includeHidden: true }).press('Enter');

  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Menu')).toBeVisible();
});
