import type { Tab } from '../domain/browser/tab';
import { getDisplayHost } from '../domain/url';
import { i18n } from './i18n';

/** Returns the title of `tab`. If that is empty, returns its host or "New tab". */
export function getTabTitle(tab: Pick<Tab, 'title' | 'url'>): string {
  return tab.title || getDisplayHost(tab.url) || i18n.t('browser.newTab');
}
