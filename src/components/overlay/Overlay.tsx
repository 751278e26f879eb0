import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeOut, useAnimatedStyle } from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useEnterProgress } from '../../hooks/useEnterProgress';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useAppSelector } from '../../hooks/useStore';
import { useIsTopmost } from '../../hooks/useIsTopmost';
import { selectActiveToast } from '../../redux/toast/toastSlice';
import { useTheme } from '../../theme/ThemeContext';
import { TRANSITION_MS } from '../../theme/tokens';
import { KeyboardSafeArea, useSafePadding } from '../KeyboardSafeArea';
import { Toast } from '../Toast';
import { Portal } from './Portal';

export const FADE_OUT = FadeOut.duration(TRANSITION_MS);

interface OverlayProps {
  /** Announced to screen readers when the overlay opens. */
  title: string;
  /** Called for Android Back and the VoiceOver escape gesture. */
  onClose(): void;
  /** Defaults to `onClose`. */
  onScrimPress?: () => void;
  children: ReactNode;
}

/** The base of sheets and dialogs. It is open while it is mounted and its screen, if it has one, is focused. */
export function Overlay(props: OverlayProps) {
  const isFocused = useIsFocused();
  return (
    isFocused && (
      <Portal>
        <OverlayContent {...props} />
      </Portal>
    )
  );
}

function OverlayContent({ title, onClose, onScrimPress = onClose, children }: OverlayProps) {
  const { colors } = useTheme();
  const progress = useEnterProgress();
  const enterStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  useHardwareBack(onClose);
  useAnnouncement(title);
  return (
    <View collapsable={false} onAccessibilityEscape={() => onClose()} style={StyleSheet.absoluteFill}>
      <Animated.View exiting={FADE_OUT} style={StyleSheet.absoluteFill}>
        <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, enterStyle]} />
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="scrim"
          onPress={() => onScrimPress()}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardSafeArea>{children}</KeyboardSafeArea>
      <OverlayToast />
    </View>
  );
}

/** Shows the toasts raised since the overlay opened, at the top, where they cover none of its buttons. */
function OverlayToast() {
  const { paddingTop } = useSafePadding();
  const isTopmost = useIsTopmost();
  const toast = useAppSelector(selectActiveToast);
  const [initialToast] = useState(toast);
  return isTopmost && toast !== initialToast && <Toast style={{ top: paddingTop }} />;
}
