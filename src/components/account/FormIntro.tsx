import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Logo } from '../Logo';

const LOGO_SIZE = 52;

/** Compact, so that the fields below it stay above the keyboard. */
export function FormIntro({ title, message }: { title: string; message: string }) {
  return (
    <View style={styles.intro}>
      <Logo size={LOGO_SIZE} />
      <View accessible style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        <AppText color="textMuted">{message}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, paddingVertical: 8 },
  texts: { flex: 1, gap: 2 },
});
