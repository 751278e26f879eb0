import EyeOff from 'lucide-react-native/icons/eye-off';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { ChoicePickerRow } from '../../../components/ChoicePickerRow';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { changeSettings, selectSettings } from '../../../redux/settings/settingsSlice';

const IDLE_SECONDS_OPTIONS = [15, 30, 60, 120, 300, 900];

export function PrivacySection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const idleOptions = IDLE_SECONDS_OPTIONS.map(seconds => ({
    value: String(seconds),
    label:
      seconds < 60 ? t('privacy.secondCount', { count: seconds }) : t('privacy.minuteCount', { count: seconds / 60 }),
  }));
  return (
    <Section title={t('privacy.title')} footnote={t('privacy.footnote')}>
      <SwitchRow
        icon={EyeOff}
        title={t('privacy.mode')}
        value={settings.privacyBlur}
        onValueChange={privacyBlur => dispatch(changeSettings({ privacyBlur }))}
      />
      {settings.privacyBlur && (
        <ChoicePickerRow
          icon={Timer}
          title={t('privacy.idleTime')}
          options={idleOptions}
          value={String(settings.idleSeconds)}
          onChange={value => dispatch(changeSettings({ idleSeconds: Number(value) }))}
        />
      )}
    </Section>
  );
}
