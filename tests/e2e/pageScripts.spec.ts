import type { Page } from '@playwright/test';
import { getSiteUrl } from '../../dev/sites/sampleSites';
import { createEmulationScript } from '../../src/domain/page/scripts/emulationScript';
import { PAUSE_MEDIA_SCRIPT, RELEASE_FOCUS_SCRIPT } from '../../src/domain/page/scripts/mediaScripts';
import { DOCUMENT_SIGNAL } from '../../src/domain/page/scripts/pageScript';
import { expect, test } from './support/fixtures';
import { injectPageScript, listMessages, openMarkup, openSite } from './support/scriptHarness';

const LINK_NAME = 'Bread for the journey';

for (const clickOptions of [
  { modifiers: ['Control'] },
  { modifiers: ['Meta'] },
  { button: 'middle' },
  { button: 'right' },
]) {
  test(`a click with ${JSON.stringify(clickOptions)} reports the link and does not follow it`, async ({
    page,
    baseURL,
  }) => {
    await openSite(page, 'rail');

    await page.getByRole('link', { name: LINK_NAME }).click(clickOptions);

    expect(await listMessages(page, 'backgroundLink')).toMatchObject([
      { url: getSiteUrl(baseURL, 'oven'), title: LINK_NAME },
    ]);
    expect(page.context().pages()).toHaveLength(1);
  });
}

test('an event that a script dispatches reports no link', async ({ page }) => {
  await openSite(page, 'rail');

  await page.getByRole('link', { name: LINK_NAME }).dispatchEvent('contextmenu');

  expect(await listMessages(page, 'backgroundLink')).toEqual([]);
});

test('a page with a global variable named confirm still reports links', async ({ page, baseURL }) => {
  await page.goto(getSiteUrl(baseURL, 'rail'));
  await page.addScriptTag({ content: 'var confirm = document.querySelector("button");' });
  await injectPageScript(page);

  await page.getByRole('link', { name: LINK_NAME }).click({ button: 'right' });

  expect(await listMessages(page, 'backgroundLink')).toHaveLength(1);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, isMobile: true });

  /** Touches the link, moves by `dragDistancePx`, and releases it after `durationMs` of the page's clock. */
  async function pressLink(page: Page, { durationMs, dragDistancePx = 0 }) {
    await page.clock.install({ time: 0 });
    await openSite(page, 'rail');
    const link = page.getByRole('link', { name: LINK_NAME });
    await link.scrollIntoViewIfNeeded();
    const box = await link.boundingBox();
    const [x, y] = [box.x + 20, box.y + 20];
    await page.clock.pauseAt(3_600_000);
    const session = await page.context().newCDPSession(page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y: y - dragDistancePx }] });
    await expect(link).toHaveCSS('user-select', 'none');
    await page.clock.runFor(durationMs);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  test('a long press reports the link once and does not follow it', async ({ page }) => {
    await pressLink(page, { durationMs: 1_000 });

    await expect(page.getByRole('link', { name: LINK_NAME })).toHaveCSS('user-select', 'auto');
    expect(await listMessages(page, 'backgroundLink')).toHaveLength(1);
  });

  test('a tap follows the link', async ({ page }) => {
    await openSite(page, 'rail');

    await page.getByRole('link', { name: LINK_NAME }).tap();

    await expect(page).toHaveTitle('Sourdough starter guide');
  });

  test('a scroll that starts on a link reports nothing', async ({ page }) => {
    await pressLink(page, { durationMs: 1_000, dragDistancePx: 80 });

    expect(await listMessages(page, 'backgroundLink')).toEqual([]);
  });

  test('an emulated page sees the emulated width and screen', async ({ page }) => {
    await page.addInitScript(createEmulationScript({ width: 1280, height: 800 }));

    await openSite(page, 'device');

    await expect(page.locator('#screen')).toHaveText('1280 × 800');
    await expect(page.locator('html')).toHaveJSProperty('clientWidth', 1280);
  });
});

test.describe('the pause script', () => {
  const PLAYER_EXPRESSIONS = {
    'a player in the document': `document.querySelector('audio')`,
    'a player outside the document': `new Audio(document.querySelector('audio').src)`,
  };

  for (const [description, expression] of Object.entries(PLAYER_EXPRESSIONS)) {
    test(`pauses ${description}`, async ({ page }) => {
      await openSite(page, 'radio');
      await page.evaluate(`(window.player = ${expression}).play()`);

      await page.evaluate(PAUSE_MEDIA_SCRIPT);

      await expect.poll(() => page.evaluate('player.paused')).toBe(true);
    });
  }

  test('pauses a player in a cross-origin frame that has the page script', async ({ page, baseURL }) => {
    await openMarkup(page, `<iframe allow="autoplay" src="${getSiteUrl(baseURL, 'radio')}"></iframe>`);
    const player = page.frameLocator('iframe').locator('audio[src]');
    await player.evaluate(audio => audio.play());

    await page.evaluate(PAUSE_MEDIA_SCRIPT);

    await expect(player).toHaveJSProperty('paused', true);
  });
});

test('typing is reported without the keys, and not once per key', async ({ page }) => {
  await openSite(page, 'rail', '/booking');

  await page.getByLabel('Passenger name').pressSequentially('Ada Lovelace');

  const messages = await listMessages(page, 'keyPressed');
  expect(messages[0]).toEqual({ type: 'keyPressed' });
  expect(messages.length).toBeLessThan('Ada Lovelace'.length);
});

test('releasing the focus keeps the typed text', async ({ page }) => {
  await openSite(page, 'rail', '/booking');
  const field = page.getByLabel('Passenger name');
  await field.fill('Ada');

  await page.evaluate(RELEASE_FOCUS_SCRIPT);

  await expect(field).not.toBeFocused();
  await expect(field).toHaveValue('Ada');
});

test('a title change posts the document signal', async ({ page }) => {
  await openSite(page, 'oven');

  await page.evaluate(`postedData.length = 0; document.title = 'Rye'`);

  await expect.poll(() => page.evaluate('postedData')).toEqual([DOCUMENT_SIGNAL]);
});

test('the download of a generated file is reported, even from a detached link', async ({ page }) => {
  await openSite(page, 'oven');

  await page.evaluate(() => {
    const href = URL.createObjectURL(new Blob(['Rye']));
    Object.assign(document.createElement('a'), { href, download: 'recipe.txt' }).click();
  });

  await expect.poll(() => listMessages(page, 'fileGenerated')).toHaveLength(1);
});
