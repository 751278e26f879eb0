import type { FrameLocator, Page } from '@playwright/test';
import { getSiteUrl } from '../../dev/sites/sampleSites';
import { chooseMenuItem, getButton, openAddress } from './support/browserFlows';
import { expect, test } from './support/fixtures';
import { waitUntilStored } from './support/waitUntilStored';

async function openSite(page: Page, siteName: string) {
  await openAddress(page, getSiteUrl(page.url(), siteName));
  // While a page reloads, a second iframe without a title holds the incoming document.
  const site = page.frameLocator('iframe[title]');
  await expect(site.getByRole('heading', { level: 1 })).toBeVisible();
  return site;
}

/** Resolves once the app has the report of the touch, which an iframe posts asynchronously. */
async function touchSite(page: Page, site: FrameLocator) {
  await page.evaluate(
    `addEventListener('message', ({ data }) => (window.isTouched ||= data?.event?.type === 'touched'))`,
  );
  await site.getByRole('heading', { level: 1 }).click();
  await expect.poll(() => page.evaluate('window.isTouched')).toBe(true);
}

test.describe('privacy mode, with an idle time of five minutes', () => {
  test.beforeEach(async ({ page }) => {
    await page.clock.install();
    await page.goto('/');
    await chooseMenuItem(page, 'Settings');
    await page.getByRole('switch', { name: 'Privacy mode' }).click();
    await getButton(page, 'Hide after').click();
    await page.getByRole('radio', { name: '5 minutes', exact: true }).click();
    await getButton(page, 'Back').click();
  });

  test('blurs an open sheet until a tap, which does not reach the sheet', async ({ page }) => {
    await getButton(page, 'Menu').click();

    await page.clock.fastForward('05:00');
    await expect(page.getByTestId('privacyContent')).toHaveCSS('filter', /blur/);
    await expect(page.getByRole('dialog')).toHaveCount(0);

    // Without the cover, a tap here would close the sheet.
    await page.mouse.click(20, 20);
    await expect(getButton(page, 'Settings')).toBeVisible();
  });

  test('Enter removes the cover and does not press the focused button', async ({ page }) => {
    await getButton(page, 'New tab').focus();
    await page.clock.fastForward('05:00');
    await expect(getButton(page, 'Hidden for privacy')).toBeVisible();

    await page.keyboard.press('Enter');

    await expect(page.getByRole('tab')).toHaveCount(1);
  });

  test('counts a touch in the app and a touch in a page as activity', async ({ page }) => {
    const site = await openSite(page, 'rail');

    await page.clock.fastForward('03:00');
    await page.getByRole('tab').click();
    await page.clock.fastForward('03:00');
    await touchSite(page, site);
    await page.clock.fastForward('03:00');
    await expect(getButton(page, 'Hidden for privacy')).toHaveCount(0);

    await page.clock.fastForward('05:00');
    await expect(getButton(page, 'Hidden for privacy')).toBeVisible();
  });
});

test('a page sees the size and user agent of a custom device, after a restart too', async ({ page }) => {
  await page.goto('/');
  const site = await openSite(page, 'device');

  await chooseMenuItem(page, 'Emulate');
  await getButton(page, 'Add device').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Kiosk');
  await page.getByRole('textbox', { name: 'Width' }).fill('1080');
  await page.getByRole('textbox', { name: 'Height' }).fill('1920');
  await page.getByRole('textbox', { name: 'User agent' }).fill('Kiosk/1.0');
  await getButton(page, 'Save').click();
  await expect(site.locator('#user-agent')).toHaveText('Kiosk/1.0');
  await waitUntilStored(page, '"emulationId":"');

  await page.reload();
  await expect(site.locator('#viewport')).toHaveText('1080 × 1920');
});

test('a changed shortcut runs its action, with an Arabic keyboard layout too', async ({ page }) => {
  await page.goto('/');
  await chooseMenuItem(page, 'Settings');
  await getButton(page, 'Shortcuts').click();
  await getButton(page, 'New tab').click();
  await expect(page.getByText('Press the keys')).toBeVisible();
  await page.keyboard.press('Control+Alt+KeyK');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.keyboard.press('Control+Alt+KeyK');
  await page.locator('body').dispatchEvent('keydown', { key: 'ن', code: 'KeyK', ctrlKey: true, altKey: true });
  await getButton(page, 'Cancel').click();

  await expect(page.getByRole('tab')).toHaveCount(3);
});

test('dragging a routing rule to the top makes it the first match', async ({ page }) => {
  await page.goto('/');
  await chooseMenuItem(page, 'Settings');
  await getButton(page, 'Routing rules').click();
  for (const pattern of ['*.example.com', 'docs.example.com']) {
    await getButton(page, 'Add rule').click();
    await page.getByRole('textbox', { name: 'Site' }).fill(pattern);
    await getButton(page, 'Save').click();
  }
  await page.getByRole('textbox', { name: 'Try an address' }).fill('docs.example.com');
  const firstHandle = getButton(page, 'Reorder *.example.com');
  const secondHandle = getButton(page, 'Reorder docs.example.com');
  await secondHandle.hover();
  const { x, y, height } = await firstHandle.boundingBox();

  await page.mouse.down();
  // The rule is scaled up once it is lifted.
  await expect.poll(async () => (await secondHandle.boundingBox()).height).toBeGreaterThan(height + 1);
  await page.mouse.move(x, y, { steps: 20 });
  await expect.poll(async () => (await firstHandle.boundingBox()).y).toBeGreaterThan(y);
  await page.mouse.up();

  await expect(page.getByText('First match: docs.example.com')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
