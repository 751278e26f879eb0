import type { Page } from '@playwright/test';
import { getSiteUrl } from '../../dev/sites/sampleSites';
import { chooseMenuItem, getButton, openAddress } from './support/browserFlows';
import { expect, test } from './support/fixtures';

function getSiteFrame(page: Page, siteName: string) {
  return page.frameLocator(`iframe[title^="http://${siteName}."]`);
}

test.beforeEach(({ page }) => page.goto('/'));

test('typed text in a page survives a visit to a background tab', async ({ page, baseURL }) => {
  await openAddress(page, getSiteUrl(baseURL, 'rail', '/booking'));
  const bookingFrame = page.frameLocator('iframe[title$="/booking"]');
  await bookingFrame.getByLabel('Passenger name').fill('Ada');

  await bookingFrame.getByRole('link', { name: 'Night trains' }).click({ modifiers: ['Control'] });
  await page.getByRole('tab', { name: 'Night trains' }).click();
  await expect(page.getByRole('tab', { name: 'Night trains across Europe' })).toBeVisible();
  await page.getByRole('tab', { name: 'Book a berth' }).click();
  await bookingFrame.getByRole('button', { name: 'Hold my berth' }).click();

  await expect(bookingFrame.getByLabel('Passenger name')).toHaveValue('Ada');
});

test('media in a new window pauses when its tab is left', async ({ page, baseURL }) => {
  await openAddress(page, getSiteUrl(baseURL, 'rail'));
  await getSiteFrame(page, 'rail').getByRole('link', { name: 'Night radio' }).click();
  await getSiteFrame(page, 'radio').getByRole('heading').click();
  const player = getSiteFrame(page, 'radio').locator('audio[src]');
  await player.evaluate(audio => audio.play());

  await page.getByRole('tab', { name: 'Night trains' }).click();

  await expect(player).toHaveJSProperty('paused', true);
});

test('a page sees the emulated device until the chip turns it off', async ({ page, baseURL }) => {
  await openAddress(page, getSiteUrl(baseURL, 'device'));
  const frame = getSiteFrame(page, 'device');

  await chooseMenuItem(page, 'Emulate');
  await page.getByRole('radio', { name: 'Desktop' }).click();
  await expect(frame.locator('#viewport')).toHaveText('1280 × 800');
  await expect(frame.locator('#user-agent')).toContainText('Windows');
  await getButton(page, /^Turn off emulation/).click();

  await expect(frame.locator('#viewport')).toHaveText(/^390 /);
  await expect(frame.locator('#user-agent')).toHaveText(await page.evaluate('navigator.userAgent'));
});
