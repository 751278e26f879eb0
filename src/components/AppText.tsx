import { Text, type TextProps, type TextStyle } from 'react-native';
import type { ColorName } from '../theme/palette';
import { useTheme } from '../theme/ThemeContext';
import { TYPOGRAPHY, type TextVariant } from '../theme/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({ variant = 'body', color = 'text', isCentered, style, ...textProps }: AppTextProps) {
  const { colors } = useTheme();
  const paragraphStyle: TextStyle = {
    color: colors[color],
    // On Text, 'left' means the start of the layout direction. The text's first letter sets its reading order.
    textAlign: isCentered ? 'center' : 'left',
  };
  return <Text {...textProps} style={[TYPOGRAPHY[variant], paragraphStyle, style]} />;
}
