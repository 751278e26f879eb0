export const LANGUAGES = ['en', 'ar'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Resolves `system` to the phone's language, or to English if the app lacks that language. */
export function resolveLanguage(setting: Language | 'system'): Language {
  if (setting !== 'system') {
    return setting;
  }
  const [systemLanguage] = new Intl.DateTimeFormat().resolvedOptions().locale.split('-');
  return LANGUAGES.find(language => language === systemLanguage) ?? 'en';
}
