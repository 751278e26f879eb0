import type { Locator, Page } from '@playwright/test';
import { chooseMenuItem } from './support/browserFlows';
import { expect, test } from './support/fixtures';

const ENGLISH = { back: 'Back', language: 'Language' };
const ARABIC = { back: 'رجوع', language: 'اللغة' };

async function openSettings(page: Page) {
  await page.goto('/');
  await chooseMenuItem(page, 'Settings');
}

async function switchToArabic(page: Page) {
  await page.getByRole('button', { name: ENGLISH.language }).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect(page.getByRole('heading', { name: 'الإعدادات' })).toBeVisible();
}

/** Returns the distance, in whole pixels, from the viewport's `edge` to the content of the element. */
function measureInset(locator: Locator, edge: 'left' | 'right') {
  return locator.evaluate((element, isLeftEdge) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    const { left, right } = range.getBoundingClientRect();
    return Math.round(isLeftEdge ? left : window.innerWidth - right);
  }, edge === 'left');
}

async function measureSettings(page: Page, labels: typeof ENGLISH, edge: 'left' | 'right') {
  const row = page.getByRole('button', { name: labels.language });
  return {
    backButton: await measureInset(page.getByRole('button', { name: labels.back }), edge),
    rowIcon: await measureInset(row.locator('div:has(> svg)').first(), edge),
    rowTitle: await measureInset(row.getByText(labels.language), edge),
    rowChevron: await measureInset(row.locator('div:has(> svg)').last(), edge),
  };
}

test('Arabic puts each element as far from the right edge as it was from the left', async ({ page }) => {
  await openSettings(page);
  const expectedInsets = await measureSettings(page, ENGLISH, 'left');

  await switchToArabic(page);

  await expect.poll(() => measureSettings(page, ARABIC, 'right')).toEqual(expectedInsets);
});

test('Arabic flips the Back arrow', async ({ page }) => {
  await openSettings(page);

  await switchToArabic(page);

  const arrow = page.getByRole('button', { name: ARABIC.back }).locator('div:has(> svg)');
  await expect(arrow).toHaveCSS('transform', 'matrix(-1, 0, 0, 1, 0, 0)');
});
