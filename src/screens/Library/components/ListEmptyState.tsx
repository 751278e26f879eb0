import type { ComponentProps } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { styles } from '../LibraryScreen.styles';

/** An `EmptyState` in place of a list. It scrolls when the keyboard or a small screen leaves too little space. */
export function ListEmptyState(props: ComponentProps<typeof EmptyState>) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.emptyContent}>
      <EmptyState {...props} />
    </ScrollView>
  );
}
