import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/palette';
import type { Theme } from '../theme/theme';
import { RADIUS, SIZE } from '../theme/tokens';
import { useStyles } from '../theme/useStyles';
import type { Action } from './action';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Action {
  icon: LucideIcon;
  /** `raised` is for headers, and `plain` for rows and fields. */
  variant?: 'raised' | 'plain';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'raised', color, isDisabled }: IconButtonProps) {
  const styles = useStyles(createStyles);
  const isRaised = variant === 'raised';
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isRaised && styles.raised]}
    >
      <Icon icon={icon} color={color ?? (isRaised ? 'text' : 'textMuted')} />
    </Touchable>
  );
}

function createStyles({ colors, shadows }: Theme) {
  return StyleSheet.create({
    button: {
      width: SIZE.touchTarget,
      height: SIZE.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
    },
    raised: { backgroundColor: colors.surface, ...shadows.card },
  });
}
