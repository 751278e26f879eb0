import { StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY } from '../theme/tokens';
import { LayerPressable } from './overlay/LayerPressable';

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled' | 'onPress'> {
  onPress?: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every button: it dims while pressed or disabled. */
export function Touchable({ onPress, isDisabled, role = 'button', style, ...pressableProps }: TouchableProps) {
  return (
    <LayerPressable
      {...pressableProps}
      role={role}
      disabled={isDisabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
