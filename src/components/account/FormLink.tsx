import { StyleSheet, View } from 'react-native';
import type { Action } from '../action';
import { AppText } from '../AppText';
import { Button } from '../Button';

/** Leads to another form. It sits at the bottom of the screen's content. */
export function FormLink({ question, ...action }: Action & { question: string }) {
  return (
    <View style={styles.row}>
      <AppText color="textMuted">{question}</AppText>
      <Button {...action} variant="text" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', marginTop: 'auto' },
});
