import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useStore';
import { selectSettings } from '../../redux/settings/settingsSlice';
import { DisplayChoiceSection } from './components/DisplayChoiceSection';
import { PositionSection } from './components/PositionSection';
import { useKnownDisplays } from './useKnownDisplays';

export function DisplaysScreen() {
  const { t } = useTranslation();
  const displays = useKnownDisplays();
  const isSplit = useAppSelector(state => selectSettings(state).windowLevel === 'split');
  return (
    <Screen title={t('quickAccess.displays.title')}>
      {displays && (
        <>
          <DisplayChoiceSection displays={displays} />
          <Banner
            tone={isSplit ? 'warning' : 'accent'}
            icon={Info}
            message={t(isSplit ? 'quickAccess.displays.splitHint' : 'quickAccess.displays.positionHint')}
          />
          {displays.map(display => (
            <PositionSection key={display.id} display={display} />
          ))}
        </>
      )}
    </Screen>
  );
}
