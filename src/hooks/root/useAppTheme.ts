import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { getDirection } from '../../i18n/i18n';
import type { Language } from '../../i18n/languages';
import { selectSettings } from '../../redux/settings/settingsSlice';
import { createTheme, type Theme } from '../../theme/theme';
import { useAppSelector } from '../useStore';

/** Returns the theme for the appearance setting and `language`. Components read it with `useTheme`. */
export function useAppTheme(language: Language): Theme {
  const setting = useAppSelector(state => selectSettings(state).theme);
  const systemScheme = useColorScheme();
  const isDark = (setting === 'system' ? systemScheme : setting) === 'dark';
  return useMemo(() => createTheme(isDark, getDirection(language)), [isDark, language]);
}
