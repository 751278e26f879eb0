import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE_PX = 44;

/** Returns the controls of the topmost screen. */
function getControls(page: Page) {
  return (['switch', 'radio', 'checkbox', 'tab', 'textbox', 'searchbox'] as const).reduce(
    (controls, role) => controls.or(page.getByRole(role)),
    page.getByRole('button'),
  );
}

export function listUnlabelledControls(page: Page) {
  return getControls(page).evaluateAll(controls =>
    controls.filter(control => !control.ariaLabel).map(control => control.outerHTML),
  );
}

export function listUndersizedControls(page: Page) {
  return getControls(page).evaluateAll(
    (controls, minSize) =>
      controls
        .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map(control => `${control.ariaLabel}: ${control.offsetWidth} x ${control.offsetHeight}`),
    MIN_TARGET_SIZE_PX,
  );
}

/** Lists the texts that are truncated or that cross a side of the viewport. */
export function listClippedTexts(page: Page) {
  // react-native-web gives each outermost `Text` this attribute.
  return page.locator('div[dir="auto"]:visible').evaluateAll(texts =>
    texts
      .filter(text => {
        const { left, right } = text.getBoundingClientRect();
        return left < 0 || right > window.innerWidth || text.scrollWidth > text.clientWidth;
      })
      .map(text => text.textContent),
  );
}
