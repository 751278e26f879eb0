// Hermes has no Intl.PluralRules, which i18next needs to choose a plural form.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import { createInstance } from 'i18next';
import { isolateInDirection } from './isolation';
import { RESOURCES } from './resources';

/** The Arabic texts use Latin digits, which Arabic groups and separates as English does. */
export const NUMBER_FORMAT = new Intl.NumberFormat('en');

export const i18n = createInstance();

i18n.init({
  resources: RESOURCES,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Texts are rendered by <Text>, never as HTML.
  interpolation: { escapeValue: false },
});

i18n.services.formatter?.add('number', value => NUMBER_FORMAT.format(value));
i18n.services.formatter?.add('isolate', (value, language) => isolateInDirection(String(value), getDirection(language)));

export function getDirection(language: string = i18n.language): 'ltr' | 'rtl' {
  return language === 'ar' ? 'rtl' : 'ltr';
}
