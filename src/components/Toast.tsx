import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useEnterProgress } from '../hooks/useEnterProgress';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { hideToast, selectActiveToast, type ToastContent } from '../redux/toast/toastSlice';
import type { Theme } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { useStyles } from '../theme/useStyles';
import { AppText } from './AppText';
import { Button } from './Button';

/** Draws the active toast at the vertical position in `style`. The topmost screen or overlay renders it. */
export function Toast({ style }: { style: StyleProp<ViewStyle> }) {
  const styles = useStyles(createStyles);
  const toast = useAppSelector(selectActiveToast);
  return (
    toast && (
      <View style={[styles.container, style]}>
        <ToastBar key={toast.id} message={toast.message} action={toast.action} />
      </View>
    )
  );
}

function ToastBar({ message, action }: ToastContent) {
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const progress = useEnterProgress();
  const enterStyle = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - progress.get()) * 12 }] }));
  return (
    <Animated.View role="status" style={[styles.bar, enterStyle]}>
      <AppText color="inverseText" numberOfLines={3} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          label={action.label}
          variant="text"
          color="inverseAccent"
          onPress={() => {
            dispatch(hideToast());
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    container: { position: 'absolute', start: SPACING.gutter, end: SPACING.gutter },
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: 8,
      borderRadius: RADIUS.banner,
      backgroundColor: colors.inverseSurface,
    },
    message: { flex: 1, marginHorizontal: 10, marginVertical: 14, fontSize: 14 },
  });
}
