import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Starts on the Browser screen. */
export async function openAddress(page: Page, text: string) {
  await getButton(page, /^Search or address/).click();
  const field = page.getByRole('textbox', { name: 'Search or address' });
  await field.fill(text);
  await field.press('Enter');
}

/** Starts on the Browser screen. */
export async function chooseMenuItem(page: Page, name: string) {
  await getButton(page, 'Menu').click();
  await getButton(page, name).click();
}
