import { useLayoutEffect, useMemo } from 'react';
import { i18n } from '../../i18n/i18n';
import { resolveLanguage, type Language } from '../../i18n/languages';
import { selectSettings } from '../../redux/settings/settingsSlice';
import { useAppSelector } from '../useStore';

/** Returns the chosen language and applies it before the next frame, so that texts and direction change together. */
export function useLanguageSetting(): Language {
  const setting = useAppSelector(state => selectSettings(state).language);
  const language = useMemo(() => resolveLanguage(setting), [setting]);
  useLayoutEffect(() => {
    if (i18n.language !== language) {
      i18n.changeLanguage(language);
    }
  }, [language]);
  return language;
}
