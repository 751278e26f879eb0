import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Emulation } from '../../domain/browser/emulation';
import { useAppDispatch } from '../../hooks/useStore';
import { joinDetails } from '../../i18n/bidi';
import { formatEmulationSize, getEmulationName } from '../../i18n/emulationNames';
import { requestTabEmulation } from '../../redux/browser/browserThunks';
import { SIZE } from '../../theme/tokens';
import { Chip } from '../Chip';
import { Touchable } from '../Touchable';

export function EmulationChip({ tabId, emulation }: { tabId: string; emulation: Emulation }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const name = getEmulationName(emulation);
  return (
    <Touchable
      aria-label={t('page.turnOffEmulation', { name })}
      style={styles.target}
      onPress={() => dispatch(requestTabEmulation(tabId, null))}
    >
      <Chip icon={X} label={joinDetails([name, formatEmulationSize(emulation)])} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'center', justifyContent: 'center', maxWidth: '100%', minHeight: SIZE.touchTarget },
});
