import { useContext } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { IsCoveredContext } from './overlayContexts';

/** Ignores presses while an overlay covers it. The scrim blocks touches, but not a hardware keyboard's Enter. */
export function LayerPressable({ onPress, ...pressableProps }: PressableProps) {
  const isCovered = useContext(IsCoveredContext);
  return <Pressable {...pressableProps} onPress={isCovered ? undefined : onPress} />;
}
