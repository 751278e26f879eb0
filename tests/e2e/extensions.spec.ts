import type { Page } from '@playwright/test';
import { getSiteUrl } from '../../dev/sites/sampleSites';
import { buildExtensionScript } from '../../src/domain/extensions/extensionScript';
import { createExtensionPackage } from '../support/extensionArchives';
import { chooseMenuItem, getButton, openAddress } from './support/browserFlows';
import { expect, test } from './support/fixtures';

test.describe('the sample extension', () => {
  // The dev panel needs a wide window.
  test.use({ viewport: { width: 1200, height: 950 } });

  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    const download = page.waitForEvent('download');
    await page.getByRole('link', { name: 'Download reading-time.zip' }).click();
    await chooseMenuItem(page, 'Settings');
    await getButton(page, 'Extensions').click();
    const fileChooser = page.waitForEvent('filechooser');
    await getButton(page, 'Install from a file').click();
    await (await fileChooser).setFiles(await (await download).path());
    await expect(page.getByRole('dialog', { name: 'Reading Time' })).toContainText('rail.localhost');
    await getButton(page, 'Install').click();
  });

  async function returnToBrowser(page: Page) {
    await getButton(page, 'Back').click();
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
    await getButton(page, 'Back').click();
  }

  /** Returns the locator of the extension's badge once the page with `title` has loaded. */
  async function findBadge(page: Page, url: string, title: string) {
    await openAddress(page, url);
    await expect(page.getByRole('tab', { name: title })).toBeVisible();
    return page.frameLocator('iframe').getByText('min read');
  }

  test('changes a matching page, and neither an excluded page nor another site', async ({ page, baseURL }) => {
    await returnToBrowser(page);

    const badge = await findBadge(page, getSiteUrl(baseURL, 'rail'), 'Night trains');

    await expect(badge).toHaveCSS('background-color', 'rgb(253, 230, 138)');
    await expect(await findBadge(page, getSiteUrl(baseURL, 'rail', '/booking'), 'Book a berth')).toHaveCount(0);
    await expect(await findBadge(page, getSiteUrl(baseURL, 'oven'), 'Sourdough')).toHaveCount(0);
  });

  test('changes nothing while it is switched off', async ({ page, baseURL }) => {
    await page.getByRole('switch', { name: 'Reading Time' }).click();
    await returnToBrowser(page);

    await expect(await findBadge(page, getSiteUrl(baseURL, 'rail'), 'Night trains')).toHaveCount(0);
  });
});

test.describe('the injected script', () => {
  /** Injects an extension at document start, as a WebView does, into a page that the test serves itself. */
  async function openPageWithExtension(page: Page, overrides, headers = {}) {
    const { contentScript, files } = overrides;
    const extension = createExtensionPackage({ contentScript: { matches: ['<all_urls>'], ...contentScript }, files });
    await page.addInitScript(buildExtensionScript([{ ...extension, isEnabled: true }]));
    await page.route('**/*', route => route.fulfill({ contentType: 'text/html', headers, body: '<h1>Original</h1>' }));
    await page.goto('/');
  }

  for (const [runAt, expectedResult] of [
    ['document_start', 'no heading'],
    ['document_end', 'Original'],
    ['document_idle', 'Original'],
  ]) {
    test(`at ${runAt} finds ${expectedResult}`, async ({ page }) => {
      const files = { 'content.js': 'window.result = document.querySelector("h1")?.textContent ?? "no heading"' };

      await openPageWithExtension(page, { contentScript: { run_at: runAt }, files });

      await expect.poll(() => page.evaluate('window.result')).toBe(expectedResult);
    });
  }

  test('applies scripts and styles under a Content Security Policy that forbids both', async ({ page }) => {
    const files = {
      'content.js': 'document.querySelector("h1").textContent = "</script> `changed`"',
      'style.css': 'h1 { color: rgb(1, 2, 3) } /* </style> `"\\ */',
    };
    const headers = { 'Content-Security-Policy': "default-src 'none'; require-trusted-types-for 'script'" };

    await openPageWithExtension(page, { contentScript: { css: ['style.css'] }, files }, headers);

    await expect(page.getByText('</script> `changed`')).toHaveCSS('color', 'rgb(1, 2, 3)');
  });
});
