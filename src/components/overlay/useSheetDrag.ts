import { useWindowDimensions } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useEnterProgress } from '../../hooks/useEnterProgress';

const DRAG_ACTIVATION_POINTS = 8;
const DISMISS_DISTANCE_POINTS = 90;
const DISMISS_VELOCITY_POINTS_PER_SECOND = 800;

/** Returns the style that slides a sheet in and follows `gesture`, which calls `onDismiss` after a long or fast drag. */
export function useSheetDrag(onDismiss: () => void) {
  const { height: windowHeight } = useWindowDimensions();
  const enterProgress = useEnterProgress();
  const dragOffset = useSharedValue(0);

  const gesture = usePanGesture({
    activeOffsetY: DRAG_ACTIVATION_POINTS,
    onUpdate: event => {
      'worklet';
      dragOffset.set(Math.max(event.translationY, 0));
    },
    onDeactivate: event => {
      'worklet';
      const isPastThreshold =
        event.translationY > DISMISS_DISTANCE_POINTS || event.velocityY > DISMISS_VELOCITY_POINTS_PER_SECOND;
      if (isPastThreshold && !event.canceled) {
        scheduleOnRN(onDismiss);
      }
      // Also after `onDismiss`, since the owner may keep the sheet open.
      dragOffset.set(withTiming(0));
    },
  });

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - enterProgress.get()) * windowHeight + dragOffset.get() }],
  }));
  return { gesture, slideStyle };
}
