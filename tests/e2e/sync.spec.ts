import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { getButton } from './support/browserFlows';
import { expect, test } from './support/fixtures';
import { submitCredentials } from './support/upgradeFlows';

const SAMPLE_FILE_PATH = 'dev/preview/samples/bookmarks.html';

let email: string;

test.beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});

function waitUntilSynced(page: Page) {
  return expect(getButton(page, /^Sync: Synced/)).toBeVisible();
}

async function startSession(page: Page, submitLabel: 'Sign in' | 'Create account') {
  await page.goto('/');
  await getButton(page, 'Show library').click();
  await getButton(page, 'Sign in to sync').click();
  await submitCredentials(page, submitLabel, email);
  await waitUntilSynced(page);
}

async function importSampleFile(page: Page) {
  await getButton(page, 'Import bookmarks').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await fileChooser).setFiles(SAMPLE_FILE_PATH);
  await getButton(page, 'Preview import').click();
  await getButton(page, 'Add to profile').click();
}

async function renameBookmark(page: Page, title: string, newTitle: string) {
  await getButton(page, `Options for ${title}`).click();
  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Title' }).fill(newTitle);
  await getButton(page, 'Save').click();
}

test('an import and an edit on one phone arrive on the other', async ({ page, otherPage }) => {
  await startSession(otherPage, 'Create account');
  await startSession(page, 'Sign in');

  await importSampleFile(otherPage);

  await getButton(page, 'Bookmarks bar').click();
  await expect(getButton(page, 'Team handbook')).toBeVisible();

  await getButton(otherPage, 'Bookmarks bar').click();
  await renameBookmark(otherPage, 'Team handbook', 'Company handbook');

  await expect(getButton(page, 'Company handbook')).toBeVisible();
  await expect(getButton(page, 'Team handbook')).toBeHidden();
});

test('the account stays signed in after a relaunch', async ({ page }) => {
  await startSession(page, 'Create account');

  await page.reload();
  await getButton(page, 'Show library').click();

  await waitUntilSynced(page);
});

test.describe('an edit that the Firestore rules reject', () => {
  // The dev panel needs a wide window.
  test.use({ viewport: { width: 1200, height: 950 }, expectedConsoleError: /403|permission-denied/ });

  test('is rolled back until Retry sends it again', async ({ page }) => {
    await startSession(page, 'Create account');
    await importSampleFile(page);
    await getButton(page, 'Bookmarks bar').click();
    await waitUntilSynced(page);
    await getButton(page, 'Reject the next write').click();

    await renameBookmark(page, 'Team handbook', 'Company handbook');

    await expect(page.getByRole('alert')).toContainText('“Edit 1 bookmark” did not sync.');
    await expect(getButton(page, 'Team handbook')).toBeVisible();

    await getButton(page, 'Retry').click();

    await waitUntilSynced(page);
    await expect(getButton(page, 'Company handbook')).toHaveCount(1);
    await expect(getButton(page, 'Team handbook')).toBeHidden();
  });
});
