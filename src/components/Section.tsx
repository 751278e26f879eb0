import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { SectionTitle } from './SectionTitle';

interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A titled card of rows. */
export function Section({ title, footnote, children }: SectionProps) {
  return (
    <View>
      {title ? <SectionTitle title={title} /> : null}
      <Card>{children}</Card>
      {footnote ? (
        <AppText variant="secondary" color="textMuted" style={styles.footnote}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: 4, paddingTop: 8 },
});
