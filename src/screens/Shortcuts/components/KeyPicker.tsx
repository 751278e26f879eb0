import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { formatCombo, KEYS, MODIFIERS, splitCombo, type Modifier } from '../../../domain/shortcuts/keyCombo';
import { isolateLeftToRight } from '../../../i18n/bidi';
import { getShortcutPlatform } from '../../../redux/shortcuts/shortcutSelectors';
import type { Theme } from '../../../theme/theme';
import { RADIUS, SIZE } from '../../../theme/tokens';
import { useStyles } from '../../../theme/useStyles';
import { getKeyLabel } from '../keyLabels';

const KEY_MARGIN = 3;

/** Composes a combo by touch. */
export function KeyPicker({ combo, onChange }: { combo: string; onChange(combo: string): void }) {
  const styles = useStyles(createStyles);
  // Android keeps the Meta key for itself.
  const offeredModifiers = MODIFIERS.filter(modifier => modifier !== 'Meta' || getShortcutPlatform() === 'ios');
  const { key, modifiers: comboModifiers } = splitCombo(combo);
  const modifiers = comboModifiers.filter(modifier => offeredModifiers.includes(modifier));

  function toggleModifier(modifier: Modifier) {
    const nextModifiers = modifiers.includes(modifier)
      ? modifiers.filter(name => name !== modifier)
      : [...modifiers, modifier];
    onChange(formatCombo({ modifiers: nextModifiers, key }));
  }

  return (
    <>
      <View style={styles.keys}>
        {offeredModifiers.map(modifier => (
          <KeyButton
            key={modifier}
            name={modifier}
            isModifier
            isChecked={modifiers.includes(modifier)}
            onPress={() => toggleModifier(modifier)}
          />
        ))}
      </View>
      <View style={styles.keys}>
        {KEYS.map(name => (
          <KeyButton
            key={name}
            name={name}
            isChecked={name === key}
            onPress={() => onChange(formatCombo({ modifiers, key: name }))}
          />
        ))}
      </View>
    </>
  );
}

interface KeyButtonProps {
  name: string;
  isModifier?: boolean;
  isChecked: boolean;
  onPress(): void;
}

function KeyButton({ name, isModifier, isChecked, onPress }: KeyButtonProps) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role={isModifier ? 'checkbox' : 'radio'}
      aria-label={getKeyLabel(name)}
      aria-checked={isChecked}
      onPress={onPress}
      style={isModifier ? styles.modifierCell : styles.keyCell}
    >
      <View style={[styles.key, isChecked && styles.checkedKey]}>
        <AppText
          variant="bodyStrong"
          color={isChecked ? 'onAccent' : 'text'}
          isCentered
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {isolateLeftToRight(getKeyLabel(name))}
        </AppText>
      </View>
    </Touchable>
  );
}

function createStyles({ colors, isRtl }: Theme) {
  return StyleSheet.create({
    // A keyboard does not mirror in Arabic.
    keys: {
      flexDirection: isRtl ? 'row-reverse' : 'row',
      flexWrap: 'wrap',
      marginHorizontal: -KEY_MARGIN,
    },
    modifierCell: { flex: 1 },
    keyCell: { width: '16.66%' },
    key: {
      justifyContent: 'center',
      height: SIZE.touchTarget,
      margin: KEY_MARGIN,
      borderRadius: RADIUS.tile,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    checkedKey: { borderColor: colors.accent, backgroundColor: colors.accent },
  });
}
