import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** Fills its parent. It hides by opacity, because `display: 'none'` would destroy a native WebView and its page. */
export function HideableLayer({ isHidden, children }: PropsWithChildren<{ isHidden: boolean }>) {
  return (
    <View collapsable={false} aria-hidden={isHidden} style={[StyleSheet.absoluteFill, isHidden && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
});
