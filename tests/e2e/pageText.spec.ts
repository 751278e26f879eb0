import { MAX_PAGE_TEXT_LENGTH } from '../../src/domain/page/pageMessage';
import { expect, test } from './support/fixtures';
import { openMarkup, openSite, readText } from './support/scriptHarness';

const PRIVATE_MARKUP = `
  <p>Public</p>
  <input value="secret"><textarea>secret</textarea><select><option>secret</option></select>
  <div contenteditable><b>secret</b><i contenteditable="false">secret</i></div>
  <div role="textbox">secret</div>
  <div hidden><b>secret</b></div>
  <p style="visibility: hidden">secret</p>
  <p style="opacity: 0"><b>secret</b></p>
  <p style="font-size: 0">secret</p>
  <p style="position: absolute; left: -9999px">secret</p>
  <p style="width: 1px; height: 1px; overflow: hidden">secret</p>
  <details><summary></summary><b>secret</b></details>
  <script type="application/json" style="display: block">"secret"</script>`;

test('the main text has the article and none of the navigation', async ({ page }) => {
  await openSite(page, 'rail');

  const { text } = await readText(page, { source: 'main' });

  expect(text).toMatch(/^Night trains across Europe\nLeave Vienna at dusk/);
  expect(text).toContain('get the best fares.\nFares from Vienna\nVenice €49\nHamburg €59');
  expect(text).not.toMatch(/The Sleeper|Book a berth|Links to try/);
});

test('a page without a main element is read without its header and footer', async ({ page }) => {
  await openSite(page, 'oven');

  const { text } = await readText(page, { source: 'main' });

  expect(text).toMatch(/^Sourdough starter guide\n.*within six hours\.$/s);
});

test('text in a shadow tree is read in display order', async ({ page }) => {
  await openMarkup(page, '<div><template shadowrootmode="open">One <slot></slot> three</template>two</div>');

  expect(await readText(page, { source: 'main' })).toMatchObject({ text: 'One two three' });
});

for (const query of [{ source: 'main' }, { source: 'selection' }, { selector: 'p, b, i, textarea, option' }] as const) {
  test(`${JSON.stringify(query)} reads no form field, hidden text or editable text`, async ({ page }) => {
    await openMarkup(page, PRIVATE_MARKUP);
    await page.evaluate('getSelection().selectAllChildren(document.body)');

    expect(await readText(page, query)).toMatchObject({ text: 'Public' });
  });
}

test('a selector gives the text of each match once, or a failure', async ({ page }) => {
  await openSite(page, 'rail');

  expect(await readText(page, { selector: '.fare, td' })).toMatchObject({
    text: 'Venice €49\nHamburg €59\nAmsterdam €79',
  });
  expect(await readText(page, { selector: '.missing' })).toMatchObject({ failure: 'noMatch' });
  expect(await readText(page, { selector: 'p >> a' })).toMatchObject({ failure: 'invalidSelector' });
});

test('a selector with quotes stays text', async ({ page }) => {
  await openSite(page, 'rail');

  const reply = await readText(page, { selector: `"'\`}}; document.title = 'changed'; //\n` });

  expect(reply).toMatchObject({ failure: 'invalidSelector' });
  await expect(page).toHaveTitle('Night trains across Europe');
});

test('a long page is cut one character past the limit', async ({ page }) => {
  await openMarkup(page, '<p>A sleeper train.</p>'.repeat(5_000));

  expect((await readText(page, { source: 'main' })).text).toHaveLength(MAX_PAGE_TEXT_LENGTH + 1);
});

test.describe('a selected word', () => {
  test.beforeEach(async ({ page }) => {
    await page.clock.install();
    await openMarkup(page, '<p>Breakfast in <b>Venice</b> tomorrow</p><h1>Other</h1>');
    await page.getByText('Venice', { exact: true }).dblclick();
    await page.evaluate('new Promise(requestAnimationFrame)');
  });

  test('is still read after the page loses the focus and its selection', async ({ page }) => {
    await page.evaluate('document.hasFocus = () => false; getSelection().removeAllRanges()');
    await page.clock.runFor(1_000);

    expect(await readText(page, { source: 'selection' })).toMatchObject({ text: 'Venice' });
  });

  test('is not read after the user clears it', async ({ page }) => {
    await page.getByRole('heading').click();

    await expect.poll(() => readText(page, { source: 'selection' })).toMatchObject({ text: '' });
  });
});
