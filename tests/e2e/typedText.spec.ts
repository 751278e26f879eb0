import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { listMessages, openMarkup } from './support/scriptHarness';

async function listReports(page: Page) {
  return (await listMessages(page, 'typedTextChanged')).map(message => message.hasTypedText);
}

const EDITOR_HANDLER = 'event.preventDefault(); this.append(event.data)';

for (const [description, markup] of Object.entries({
  'a text area': '<textarea id="field"></textarea>',
  'a shadow tree': '<div><template shadowrootmode="open"><input id="field"></template></div>',
  'an editor that inserts the text itself': `<p id="field" contenteditable onbeforeinput="${EDITOR_HANDLER}"></p>`,
})) {
  test(`text typed in ${description} is reported once`, async ({ page }) => {
    await openMarkup(page, markup);

    await page.locator('#field').pressSequentially('Ada');

    await expect.poll(() => listReports(page)).toEqual([false, true]);
  });
}

for (const script of ['field.value = ""', 'field.remove()']) {
  test(`no typed text remains after the page runs ${script}`, async ({ page }) => {
    await openMarkup(page, '<input id="field">');
    await page.getByRole('textbox').pressSequentially('Ada');

    await page.evaluate(script);

    await expect.poll(() => listReports(page)).toEqual([false, true, false]);
  });
}

test('a search does not count as typed text', async ({ page }) => {
  await openMarkup(page, '<form role="search"><input></form>');

  await page.getByRole('textbox').pressSequentially('Venice');

  expect(await listReports(page)).toEqual([false]);
});

test.describe('in a same-origin iframe', () => {
  test.beforeEach(async ({ page }) => {
    await openMarkup(page, '<iframe id="frame" srcdoc="<input>"></iframe>');
    await page.frameLocator('#frame').getByRole('textbox').click();
    // Lets the timer of the page's blur listener run.
    await page.evaluate('new Promise(resolve => setTimeout(resolve))');
  });

  test('typed text is reported', async ({ page }) => {
    await page.keyboard.type('Ada');

    await expect.poll(() => listReports(page)).toEqual([false, true]);
  });

  test('no typed text remains after the iframe is removed', async ({ page }) => {
    await page.keyboard.type('Ada');

    await page.evaluate('frame.remove()');

    await expect.poll(() => listReports(page)).toEqual([false, true, false]);
  });

  test('typing counts as activity', async ({ page }) => {
    await page.keyboard.type('A');

    await expect.poll(() => listMessages(page, 'keyPressed')).toHaveLength(1);
  });
});
