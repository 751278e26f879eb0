import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { ChoicePickerRow } from '../../../components/ChoicePickerRow';
import { Section } from '../../../components/Section';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { LANGUAGES } from '../../../i18n/languages';
import { changeSettings, selectSettings } from '../../../redux/settings/settingsSlice';

const THEMES = ['light', 'dark'] as const;

export function GeneralSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const systemOption = { value: 'system', label: t('settings.followSystem') } as const;
  const languageOptions = LANGUAGES.map(value => ({ value, label: t('settings.languageName', { lng: value }) }));
  const themeOptions = THEMES.map(value => ({ value, label: t(`settings.themes.${value}`) }));
  return (
    <Section title={t('settings.general')}>
      <ChoicePickerRow
        icon={Languages}
        title={t('settings.language')}
        options={[systemOption, ...languageOptions]}
        value={settings.language}
        onChange={language => dispatch(changeSettings({ language }))}
      />
      <ChoicePickerRow
        icon={SunMoon}
        title={t('settings.appearance')}
        options={[systemOption, ...themeOptions]}
        value={settings.theme}
        onChange={theme => dispatch(changeSettings({ theme }))}
      />
    </Section>
  );
}
