import { arabicTexts } from '../../src/i18n/ar/texts';
import { englishTexts } from '../../src/i18n/en/texts';
import { getButton } from './support/browserFlows';
import { expect, test } from './support/fixtures';
import { listClippedTexts, listUndersizedControls, listUnlabelledControls } from './support/layoutChecks';

/** Returns, for each screen, the labels of the buttons that lead to it from the Browser. */
function getButtonPaths(texts) {
  const settingsPath = [texts.browser.menu.title, texts.settings.title];
  return {
    Browser: [],
    Library: [texts.browser.blankTab.openLibrary],
    BookmarkEditor: [texts.browser.blankTab.openLibrary, texts.library.empty.add],
    Settings: settingsPath,
    Account: [...settingsPath, texts.account.settingsRow],
    Import: [...settingsPath, texts.settings.import],
    Export: [...settingsPath, texts.settings.export],
    RecentlyDeleted: [...settingsPath, texts.settings.recentlyDeleted],
    RoutingRules: [...settingsPath, texts.routing.title],
    Extensions: [...settingsPath, texts.browsing.extensions],
    Emulations: [...settingsPath, texts.emulations.title],
    Shortcuts: [...settingsPath, texts.shortcuts.title],
    Displays: [...settingsPath, texts.quickAccess.displays.setting],
    Workflows: [texts.browser.menu.title, texts.browser.menu.workflows],
  };
}

for (const [locale, texts] of Object.entries({ en: englishTexts, ar: arabicTexts })) {
  test.describe(`on a 320 px phone with locale ${locale}`, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } });

    for (const [screenName, buttonLabels] of Object.entries(getButtonPaths(texts))) {
      test(`${screenName} is legible and operable`, async ({ page }) => {
        await page.goto('/');
        await expect(getButton(page, texts.browser.menu.title)).toBeVisible();

        for (const label of buttonLabels) {
          await getButton(page, label).click();
        }

        await expect.poll(() => listClippedTexts(page)).toEqual([]);
        await expect.poll(() => listUnlabelledControls(page)).toEqual([]);
        await expect.poll(() => listUndersizedControls(page)).toEqual([]);
      });
    }
  });
}
