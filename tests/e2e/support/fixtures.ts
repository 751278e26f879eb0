import { test as baseTest, expect, type Page } from '@playwright/test';

interface Fixtures {
  /** Matches the console errors that a test provokes on purpose. */
  expectedConsoleError: RegExp | null;
  /** A second phone, with its own storage and session. */
  otherPage: Page;
}

/** Playwright's `test`, which also fails on an uncaught error or on a console error or warning. */
export const test = baseTest.extend<Fixtures>({
  expectedConsoleError: [null, { option: true }],
  async page({ page, expectedConsoleError }, runTest) {
    const messages: string[] = [];
    page.on('pageerror', error => messages.push(error.message));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type()) && !expectedConsoleError?.test(message.text())) {
        messages.push(message.text());
      }
    });
    await runTest(page);
    expect(messages).toEqual([]);
  },
  async otherPage({ browser }, runTest) {
    const otherPage = await browser.newPage();
    await runTest(otherPage);
    await otherPage.close();
  },
});

export { expect };
