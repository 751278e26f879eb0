import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { findModelRequests } from '../../dev/ai/modelEndpoint';
import { AUTH_PORT, FUNCTIONS_PORT } from '../../dev/firebase/emulatorSettings';
import { getSiteUrl } from '../../dev/sites/sampleSites';
import { buildMessages } from '../../functions/src/ai/prompts';
import { chooseMenuItem, getButton, openAddress } from './support/browserFlows';
import { expect, test } from './support/fixtures';

/** Opens the booking form, and appends `marker` to its heading so that the test can find its own model request. */
async function openBookingPage(page: Page, marker: string) {
  await page.goto('/');
  await openAddress(page, getSiteUrl(page.url(), 'rail', '/booking'));
  const site = page.frameLocator('iframe');
  await site.getByRole('heading').evaluate((heading, text) => heading.append(` ${text}`), marker);
  return site;
}

function chooseOption(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

test('the endpoint receives the consented text and no other page data', async ({ page }) => {
  const marker = randomUUID();
  const site = await openBookingPage(page, marker);
  await site.getByLabel('Passenger name').fill('Ada Lovelace');
  await chooseMenuItem(page, 'Page Brief');
  await chooseOption(page, 'Cloud');
  await getButton(page, 'Summarize this page').click();
  const consentedText = await page.getByTestId('longText').innerText();

  await getButton(page, 'Send').click();

  await expect(page.getByText(/^Stand-in model: We hold your bed/)).toBeVisible();
  const requests = await findModelRequests(marker);
  expect(requests.map(({ body }) => body.messages)).toEqual([buildMessages('summarize', consentedText, 'en')]);
  expect(JSON.stringify(requests)).not.toMatch(/Ada Lovelace|lower bunk|Venice|The Sleeper|rail\.localhost|booking/);
});

test('denying consent contacts neither the sign-in service nor the function', async ({ page }) => {
  const contactedPorts: number[] = [];
  page.on('request', request => contactedPorts.push(Number(new URL(request.url()).port)));
  await openBookingPage(page, randomUUID());
  await chooseMenuItem(page, 'Page Brief');
  await chooseOption(page, 'Cloud');
  await getButton(page, 'Summarize this page').click();

  await getButton(page, 'Don’t send').click();

  await expect(getButton(page, 'Summarize this page')).toBeVisible();
  expect(contactedPorts.filter(port => port === AUTH_PORT || port === FUNCTIONS_PORT)).toEqual([]);
});

test('the on-device model reads only the selection', async ({ page }) => {
  const marker = randomUUID();
  const site = await openBookingPage(page, marker);
  await site.getByRole('heading').selectText();
  await chooseMenuItem(page, 'Page Brief');
  await chooseOption(page, 'Selection');

  await getButton(page, 'Summarize the selection').click();

  await expect(page.getByText(`Stand-in model: Book a berth ${marker}`, { exact: true })).toBeVisible();
});
