import Monitor from 'lucide-react-native/icons/monitor';
import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { PRESET_EMULATIONS, type Emulation } from '../../domain/browser/emulation';
import { useAppSelector } from '../../hooks/useStore';
import { formatEmulationSize, getEmulationName } from '../../i18n/emulationNames';
import type { ScreenProps } from '../../navigation/routes';
import { selectCustomEmulations } from '../../redux/emulations/emulationsSlice';

const MIN_TABLET_WIDTH_PX = 600;
const MIN_DESKTOP_WIDTH_PX = 1_200;

export function EmulationsScreen({ navigation }: ScreenProps<'Emulations'>) {
  const { t } = useTranslation();
  const customEmulations = useAppSelector(selectCustomEmulations);
  const openEditor = (emulationId?: string) => navigation.navigate('EmulationEditor', { emulationId });
  return (
    <Screen
      title={t('emulations.title')}
      footer={<Button label={t('emulations.add')} icon={Plus} onPress={openEditor} />}
    >
      <AppText color="textMuted">{t('emulations.intro')}</AppText>
      <Section title={t('emulations.builtIn')}>
        {PRESET_EMULATIONS.map(emulation => (
          <EmulationRow key={emulation.id} emulation={emulation} />
        ))}
      </Section>
      <Section title={t('emulations.custom')}>
        {customEmulations.map(emulation => (
          <EmulationRow key={emulation.id} emulation={emulation} onPress={() => openEditor(emulation.id)} />
        ))}
        {customEmulations.length === 0 && (
          <ListRow title={t('emulations.emptyTitle')} subtitle={t('emulations.emptyMessage')} />
        )}
      </Section>
    </Screen>
  );
}

function EmulationRow({ emulation, onPress }: { emulation: Emulation; onPress?: () => void }) {
  return (
    <ListRow
      icon={getDeviceIcon(emulation.width)}
      title={getEmulationName(emulation)}
      subtitle={formatEmulationSize(emulation)}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}

function getDeviceIcon(width: number) {
  if (width < MIN_TABLET_WIDTH_PX) {
    return Smartphone;
  }
  return width < MIN_DESKTOP_WIDTH_PX ? Tablet : Monitor;
}
