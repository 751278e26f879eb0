import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { findModelRequests } from '../../dev/ai/modelEndpoint';
import { getSiteUrl } from '../../dev/sites/sampleSites';
import { buildMessages } from '../../functions/src/ai/prompts';
import { chooseMenuItem, getButton } from './support/browserFlows';
import { expect, test } from './support/fixtures';

async function openWorkflows(page: Page) {
  await page.goto('/');
  await chooseMenuItem(page, 'Workflows');
}

async function createWorkflow(page: Page, name: string) {
  await openWorkflows(page);
  await getButton(page, 'New').click();
  await fillField(page, 'Name', name);
}

function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

async function addStep(page: Page, name: string, fillForm?: () => Promise<void>) {
  await getButton(page, 'Add step').click();
  await getButton(page, name).click();
  await fillForm?.();
  await page.getByRole('dialog', { name }).getByRole('button', { name: 'Add', exact: true }).click();
}

/** Appends `marker` to the heading of each sample page, so that the test can find its own model request. */
function markSamplePages(page: Page, marker: string) {
  return page.addInitScript(text => {
    if (window !== window.top) {
      document.addEventListener('DOMContentLoaded', () => document.querySelector('h1')?.append(` ${text}`));
    }
  }, marker);
}

test('all five step types run, and the endpoint receives the consented text and no other page data', async ({
  page,
}) => {
  const marker = randomUUID();
  await markSamplePages(page, marker);
  await createWorkflow(page, 'Digest');
  await addStep(page, 'Open a page', () => fillField(page, 'Address', getSiteUrl(page.url(), 'rail')));
  await addStep(page, 'Wait', () => fillField(page, 'Seconds', '1'));
  await addStep(page, 'Extract text', async () => {
    await page.getByRole('tab', { name: 'Part of it' }).click();
    await fillField(page, 'CSS selector', 'h1, .fare');
  });
  await addStep(page, 'Summarize', () => page.getByRole('tab', { name: 'Cloud' }).click());
  await addStep(page, 'Add a bookmark');
  await getButton(page, 'Save').click();

  await getButton(page, 'Run Digest').click();
  await getButton(page, 'Allow').click();
  const consentedText = await page.getByTestId('longText').innerText();
  expect(await findModelRequests(marker)).toEqual([]);
  await getButton(page, 'Send').click();

  await expect(page.getByRole('progressbar', { name: 'All steps done' })).toBeVisible();
  await expect(page.getByText(/^Stand-in model: Night trains/)).toBeVisible();
  await expect(page.getByText(/^Saved rail\.localhost:\d+ to My bookmarks$/)).toBeVisible();
  const requests = await findModelRequests(marker);
  expect(consentedText).toContain('Venice');
  expect(requests.map(({ body }) => body.messages)).toEqual([buildMessages('summarize', consentedText, 'en')]);
  expect(JSON.stringify(requests)).not.toMatch(/Vienna|earplugs|The Sleeper|rail\.localhost|Digest/);
});

test('a page that redirects to another site is bookmarked only after approval', async ({ page }) => {
  await createWorkflow(page, 'Digest');
  await addStep(page, 'Open a page', () => fillField(page, 'Address', getSiteUrl(page.url(), 'rail', '/dining-car')));
  await addStep(page, 'Add a bookmark');
  await getButton(page, 'Save').click();
  await getButton(page, 'Run Digest').click();
  await getButton(page, 'Allow').click();

  await page.getByLabel('Continue to another site?').getByRole('button', { name: 'Allow' }).click();

  await expect(page.getByText(/^Saved oven\.localhost:\d+ to My bookmarks$/)).toBeVisible();
});

test('dragging an extraction above a summary resolves the order problem', async ({ page }) => {
  await createWorkflow(page, 'Digest');
  await addStep(page, 'Summarize');
  await addStep(page, 'Extract text');
  await expect(page.getByRole('alert')).toContainText('There is no text to summarize yet');

  const handle = getButton(page, 'Reorder Step 2: Extract text');
  await handle.hover();
  const target = await getButton(page, 'Reorder Step 1: Summarize').boundingBox();
  await page.mouse.down();
  // The step is scaled up once it is lifted.
  await expect.poll(async () => (await handle.boundingBox()).height).toBeGreaterThan(target.height + 1);
  await page.mouse.move(target.x + target.width / 2, target.y, { steps: 20 });
  await expect.poll(async () => (await getButton(page, 'Step 1: Summarize').boundingBox()).y).toBeGreaterThan(target.y);
  await page.mouse.up();

  await expect(getButton(page, 'Step 2: Summarize')).toContainText('Text from step 1');
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a draft from the cloud opens in review', async ({ page }) => {
  await openWorkflows(page);
  await getButton(page, 'Draft with AI').click();
  await fillField(page, 'What should it do?', 'Summarize https://rail.example/news');
  await page.getByRole('tab', { name: 'Cloud' }).click();

  await getButton(page, 'Write draft').click();
  await getButton(page, 'Send').click();

  await expect(getButton(page, 'Accept draft')).toBeVisible();
  await expect(getButton(page, 'Step 1: Open a page')).toContainText('rail.example/news');
});
