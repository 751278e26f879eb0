import { chooseMenuItem, getButton } from './support/browserFlows';
import { expect, test } from './support/fixtures';
import { upgradeFromSettings } from './support/upgradeFlows';

// The dev panel needs a wide window.
test.use({ viewport: { width: 1200, height: 950 } });

test('a purchase lasts through a relaunch, until it is refunded', async ({ page }) => {
  await page.goto('/');
  await upgradeFromSettings(page);

  await page.reload();
  await chooseMenuItem(page, 'Settings');

  await expect(page.getByText('Pro is active')).toBeVisible();

  await getButton(page, 'Refund the subscription').click();

  await expect(getButton(page, 'Upgrade to Pro')).toBeVisible();
});
