import { createContext, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

export const IsInButtonRowContext = createContext(false);

/** Lays buttons side by side, the main one last. If their labels do not fit, they stack with the main one on top. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <View style={styles.row}>
      <IsInButtonRowContext value>{children}</IsInButtonRowContext>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 10 },
});
