import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { NETWORK_TIMEOUT_MS } from '../../../src/services/timeout';
import { chooseMenuItem, getButton } from './browserFlows';

/** A purchase makes two function calls, then reads the entitlement document. */
const PURCHASE_TIMEOUT_MS = 3 * NETWORK_TIMEOUT_MS;

export function getUpgradeSheet(page: Page) {
  return page.getByRole('dialog', { name: 'Peekmark Pro' });
}

/** Starts on the sign-in screen. */
export async function submitCredentials(page: Page, submitLabel: 'Sign in' | 'Create account', email: string) {
  if (submitLabel === 'Create account') {
    await getButton(page, 'Create an account').click();
  }
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill('test-password');
  await getButton(page, submitLabel).click();
}

/** Starts signed out, with the Upgrade sheet open. Returns the address of the new Pro account. */
export async function upgradeWithNewAccount(page: Page) {
  const email = `${randomUUID()}@example.com`;
  await getButton(page, 'Sign in to upgrade').click();
  await submitCredentials(page, 'Create account', email);
  await getUpgradeSheet(page).getByRole('button', { name: 'Upgrade to Pro' }).click();
  await expect(getUpgradeSheet(page)).toBeHidden({ timeout: PURCHASE_TIMEOUT_MS });
  return email;
}

/** Starts signed out on the Browser screen, and ends on Settings. Returns the address of the new Pro account. */
export async function upgradeFromSettings(page: Page) {
  await chooseMenuItem(page, 'Settings');
  await getButton(page, 'Upgrade to Pro').click();
  const email = await upgradeWithNewAccount(page);
  await expect(page.getByText('Pro is active')).toBeVisible();
  return email;
}
