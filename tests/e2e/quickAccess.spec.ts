import { getSiteUrl } from '../../dev/sites/sampleSites';
import { getButton } from './support/browserFlows';
import { expect, test } from './support/fixtures';

// Wide enough to show the dev panel.
test.use({ viewport: { width: 1200, height: 950 } });

test.beforeEach(({ page }) => page.goto('/'));

test('text shared by another app opens the page that it names', async ({ page, baseURL }) => {
  await page.getByLabel('Link or shared text').fill(`Book here (${getSiteUrl(baseURL, 'rail', '/booking')}).`);

  await getButton(page, 'Send from another app').click();

  await expect(page.frameLocator('iframe[title$="/booking"]').getByRole('heading', { level: 1 })).toBeVisible();
});

test('the widget shows the app after the Hide shortcut has hidden it', async ({ page }) => {
  const hiddenNotice = page.getByText('Peekmark is hidden.');
  await expect(getButton(page, 'Menu')).toBeVisible();
  await page.keyboard.press('Control+Shift+KeyH');
  await expect(hiddenNotice).toBeVisible();

  await getButton(page, 'Tap the widget').click();

  await expect(hiddenNotice).toBeHidden();
});
