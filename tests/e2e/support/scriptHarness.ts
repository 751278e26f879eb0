import type { Page } from '@playwright/test';
import { getSiteUrl } from '../../../dev/sites/sampleSites';
import { parsePageMessage, type TextQuery } from '../../../src/domain/page/pageMessage';
import { createPageScript } from '../../../src/domain/page/scripts/pageScript';
import { createReadTextScript } from '../../../src/domain/page/scripts/readTextScript';
import { test } from './fixtures';

const CHANNEL_ID = 'channel';

const BRIDGE_SCRIPT = `
  window.postedData = [];
  if (window === top) window.ReactNativeWebView = { postMessage: data => postedData.push(data) };
`;

/** Opens a sample site as the top frame, with the page script in every frame as on iOS. */
export async function openSite(page: Page, siteName: string, path?: string) {
  await page.addInitScript(BRIDGE_SCRIPT + createPageScript(CHANNEL_ID));
  await page.goto(getSiteUrl(test.info().project.use.baseURL, siteName, path));
}

/** Runs the page script after the page's own scripts, as Android may. */
export async function injectPageScript(page: Page) {
  await page.evaluate(BRIDGE_SCRIPT + createPageScript(CHANNEL_ID));
}

export async function openMarkup(page: Page, bodyHtml: string) {
  await openSite(page, 'oven');
  await page.evaluate(html => document.body.setHTMLUnsafe(html), bodyHtml);
}

/** Returns the messages that the page has posted and that the app would accept. */
export async function listMessages(page: Page, type: string) {
  const postedData: string[] = await page.evaluate('postedData');
  return postedData.map(data => parsePageMessage(data, CHANNEL_ID)).filter(message => message?.type.startsWith(type));
}

export async function readText(page: Page, query: TextQuery) {
  await page.evaluate(createReadTextScript(CHANNEL_ID, 'request', query));
  return (await listMessages(page, 'text')).at(-1);
}
