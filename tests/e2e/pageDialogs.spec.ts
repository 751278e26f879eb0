import { createDialogBlockScript, MAX_CONSECUTIVE_DIALOG_COUNT } from '../../src/domain/page/scripts/dialogScripts';
import { expect, test } from './support/fixtures';
import { openMarkup } from './support/scriptHarness';

const COUNT_CONFIRMATIONS_SCRIPT = '{ let count = 0; while (confirm("Again?")) count++; count }';

test.beforeEach(async ({ page }) => {
  page.on('dialog', dialog => dialog.accept('Ada'));
  await openMarkup(page, '<button>Continue</button>');
});

for (const { isBlocked, expectedAnswers } of [
  { isBlocked: false, expectedAnswers: [true, 'Ada'] },
  { isBlocked: true, expectedAnswers: [false, null] },
]) {
  test(`with isBlocked ${isBlocked}, confirm and prompt return ${JSON.stringify(expectedAnswers)}`, async ({
    page,
  }) => {
    await page.evaluate(createDialogBlockScript(isBlocked));

    expect(await page.evaluate('[confirm("Delete?"), prompt("Name?")]')).toEqual(expectedAnswers);
  });
}

test('an endless series of dialogs ends at the limit', async ({ page }) => {
  expect(await page.evaluate(COUNT_CONFIRMATIONS_SCRIPT)).toBe(MAX_CONSECUTIVE_DIALOG_COUNT);
});

test('a click allows dialogs again', async ({ page }) => {
  await page.evaluate(COUNT_CONFIRMATIONS_SCRIPT);

  await page.getByRole('button').click();

  expect(await page.evaluate('confirm("Delete?")')).toBe(true);
});

test('a document that was left while blocked may show dialogs when it returns', async ({ page }) => {
  await page.evaluate(createDialogBlockScript(true));

  await page.evaluate('dispatchEvent(new PageTransitionEvent("pagehide", { persisted: true }))');

  expect(await page.evaluate('confirm("Delete?")')).toBe(true);
});
