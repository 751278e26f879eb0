import { expect, type Page } from '@playwright/test';

/** Runs in the page. Returns every value of the preview's AsyncStorage, which is an IndexedDB database. */
function readStoredText(): Promise<string> {
  return new Promise(resolve => {
    const openRequest = indexedDB.open('peekmark');
    openRequest.onsuccess = () => {
      const database = openRequest.result;
      const storeName = database.objectStoreNames[0];
      const readRequest = database.transaction(storeName).objectStore(storeName).getAll();
      readRequest.onsuccess = () => resolve(readRequest.result.join('\n'));
      database.close();
    };
  });
}

/** Waits until a stored JSON document contains `text`. A reload before that would abort the write. */
export async function waitUntilStored(page: Page, text: string) {
  await expect.poll(() => page.evaluate(readStoredText)).toContain(text);
}
