import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '../theme/theme';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SIZE } from '../theme/tokens';
import { useStyles } from '../theme/useStyles';
import type { Action } from './action';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ActionBarItem extends Action {
  readonly icon: LucideIcon;
  readonly isDisabled?: boolean;
  readonly isDestructive?: boolean;
}

/** The floating bar of a screen's main actions. Pass it as the `footer` of a `Screen`. */
export function ActionBar({ items }: { items: readonly ActionBarItem[] }) {
  const styles = useStyles(createStyles);
  return (
    <View role="toolbar" style={styles.bar}>
      {items.map(({ icon, label, onPress, isDisabled, isDestructive }) => {
        const color = isDestructive ? 'error' : 'text';
        return (
          <Touchable key={label} aria-label={label} isDisabled={isDisabled} onPress={onPress} style={styles.item}>
            <Icon icon={icon} size={22} color={color} />
            <AppText
              variant="caption"
              color={color}
              isCentered
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

function createStyles({ colors, shadows }: Theme) {
  return StyleSheet.create({
    bar: {
      flexDirection: 'row',
      paddingHorizontal: 10,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surface,
      ...shadows.floating,
    },
    item: {
      flexGrow: 1,
      flexShrink: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 1,
      minWidth: SIZE.touchTarget,
      minHeight: 64,
      paddingTop: 2,
    },
    label: { alignSelf: 'stretch', fontSize: 11 },
  });
}
