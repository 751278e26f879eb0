import { arabicTexts } from './ar/texts';
import { englishTexts } from './en/texts';

export const RESOURCES = { en: { translation: englishTexts }, ar: { translation: arabicTexts } };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof RESOURCES.en;
  }
}
