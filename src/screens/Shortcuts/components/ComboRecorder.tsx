import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { listAllCombos } from '../../../domain/shortcuts/keyCombo';
import type { ShortcutFailure } from '../../../domain/shortcuts/shortcuts';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useKeyCombos } from '../../../hooks/useKeyCombos';
import { i18n } from '../../../i18n/i18n';
import { getShortcutPlatform } from '../../../redux/shortcuts/shortcutSelectors';
import { TYPOGRAPHY } from '../../../theme/tokens';
import { getKeyLabel, listKeyLabels } from '../keyLabels';
import { Keycaps } from './Keycaps';

/** These keys move the focus, so that a keyboard can still reach Save. */
const FOCUS_COMBO_PATTERN = /^(?:Tab|Shift\+Tab|Arrow\w+)$/;
const RECORDED_COMBOS = listAllCombos().filter(combo => !FOCUS_COMBO_PATTERN.test(combo));

interface ComboRecorderProps {
  combo: string;
  failure: ShortcutFailure | undefined;
  /** Called with each combo that is pressed on a hardware keyboard. */
  onChange(combo: string): void;
}

export function ComboRecorder({ combo, failure, onChange }: ComboRecorderProps) {
  const { t } = useTranslation();
  const error = failure && describeFailure(failure);
  useKeyCombos(RECORDED_COMBOS, onChange);
  useAnnouncement(error ?? listKeyLabels(combo).join(' '));
  return (
    <Card isPadded>
      <Keycaps combo={combo} isLarge />
      <View style={styles.note}>
        <AppText
          role={error ? 'alert' : undefined}
          variant="secondary"
          color={error ? 'error' : 'textMuted'}
          isCentered
        >
          {error ?? t('shortcuts.available')}
        </AppText>
      </View>
    </Card>
  );
}

function describeFailure(failure: ShortcutFailure): string {
  if (failure.reason === 'conflict') {
    return i18n.t('shortcuts.failures.conflict', { action: i18n.t(`shortcuts.actions.${failure.action}`) });
  }
  const modifier = getKeyLabel(getShortcutPlatform() === 'ios' ? 'Meta' : 'Ctrl');
  return i18n.t(`shortcuts.failures.${failure.reason}`, { modifier });
}

const styles = StyleSheet.create({
  // Two lines are reserved, so that the picker's keys stay under the finger when an error appears.
  note: { justifyContent: 'center', minHeight: 2 * TYPOGRAPHY.secondary.lineHeight, marginVertical: -6 },
});
