import type { Page } from '@playwright/test';
import { getSiteUrl } from '../../dev/sites/sampleSites';
import { FREE_TAB_LIMIT } from '../../src/domain/tier';
import { chooseMenuItem, getButton, openAddress } from './support/browserFlows';
import { expect, test } from './support/fixtures';
import { getUpgradeSheet, submitCredentials, upgradeWithNewAccount } from './support/upgradeFlows';

// The dev panel needs a wide window.
test.use({ viewport: { width: 1200, height: 950 } });

function getSyncSwitch(page: Page) {
  return page.getByRole('switch', { name: 'Sync tabs and settings' });
}

test('an upgrade at the sixth tab syncs a setting and a tab to a second phone, until the tier is lost', async ({
  page,
  otherPage,
  baseURL,
}) => {
  test.slow();

  const email = await test.step('upgrade at the sixth tab', async () => {
    await page.goto('/');
    await openAddress(page, getSiteUrl(baseURL, 'rail'));
    for (let tabCount = 1; tabCount <= FREE_TAB_LIMIT; tabCount++) {
      await getButton(page, 'New tab').click();
    }
    await expect(getUpgradeSheet(page)).toContainText('You have all 5 free tabs open.');
    return upgradeWithNewAccount(page);
  });

  await test.step('the sixth tab opens', async () => {
    await getButton(page, 'New tab').click();

    await expect(page.getByRole('tab')).toHaveCount(FREE_TAB_LIMIT + 1);
  });

  await test.step('the tab arrives behind the page that the second phone shows', async () => {
    await otherPage.goto('/');
    await openAddress(otherPage, getSiteUrl(baseURL, 'oven'));
    await chooseMenuItem(otherPage, 'Settings');
    await getButton(otherPage, 'Account and sync').click();
    await getButton(otherPage, 'Sign in').click();
    await submitCredentials(otherPage, 'Sign in', email);
    await expect(getSyncSwitch(otherPage)).toContainText('Up to date');
    await getButton(otherPage, 'Back').click();
    await getButton(otherPage, 'Back').click();

    await expect(otherPage.getByRole('tab')).toHaveCount(2);
    await expect(otherPage.getByRole('tab', { name: 'Night trains', selected: false })).toBeAttached();
    await expect(otherPage.frameLocator('iframe').getByRole('heading', { name: 'Sourdough' })).toBeVisible();
  });

  await test.step('a setting arrives', async () => {
    await chooseMenuItem(otherPage, 'Settings');
    await chooseMenuItem(page, 'Settings');
    await getButton(page, 'Search engine').click();
    await page.getByRole('radio', { name: 'Ecosia' }).click();

    await expect(getButton(otherPage, 'Search engine')).toContainText('Ecosia');
  });

  await test.step('a refund stops sync and blocks new tabs, but keeps the open ones', async () => {
    await getButton(page, 'Refund the subscription').click();

    await expect(getSyncSwitch(page)).not.toBeChecked();
    await expect(getSyncSwitch(otherPage)).not.toBeChecked();

    await getButton(page, 'Back').click();
    await expect(page.getByRole('tab')).toHaveCount(FREE_TAB_LIMIT + 2);
    await getButton(page, 'New tab').click();

    await expect(getUpgradeSheet(page)).toBeVisible();
  });
});
