import { useEffect, useState } from 'react';
import { Keyboard, Platform, type KeyboardEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns how much of the window's height the software keyboard covers, or 0 while it is hidden. */
export function useKeyboardHeight(): number {
  const insets = useSafeAreaInsets();
  const [metrics, setMetrics] = useState(() => (Keyboard.isVisible() ? Keyboard.metrics() : undefined));

  useEffect(() => {
    const handleShow = (event: KeyboardEvent) => setMetrics(event.endCoordinates);
    const handleHide = () => setMetrics(undefined);
    // Only iOS sends the `Will` events, and a component that mounts during the keyboard's animation misses them.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', handleShow),
      Keyboard.addListener('keyboardDidShow', handleShow),
      Keyboard.addListener('keyboardWillHide', handleHide),
      Keyboard.addListener('keyboardDidHide', handleHide),
      Keyboard.addListener('keyboardWillChangeFrame', event => Keyboard.scheduleLayoutAnimation(event)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  if (metrics === undefined) {
    return 0;
  }
  // Android subtracts the navigation bar from `height`.
  return Platform.OS === 'android' ? metrics.height + insets.bottom : metrics.height;
}
