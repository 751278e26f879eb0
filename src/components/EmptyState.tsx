import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { CenteredMessage, type CenteredMessageProps } from './CenteredMessage';

interface EmptyStateProps extends CenteredMessageProps {
  icon: LucideIcon;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ children, ...messageProps }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <CenteredMessage {...messageProps} />
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: 26, paddingTop: 24, paddingBottom: 56 },
  actions: { gap: SPACING.gap },
});
