import { StyleSheet } from 'react-native';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/useStyles';
import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }) {
  const styles = useStyles(createStyles);
  return (
    <AppText role="heading" variant="secondary" color="accent" numberOfLines={2} style={styles.title}>
      {title}
    </AppText>
  );
}

function createStyles({ isRtl }: Theme) {
  return StyleSheet.create({
    title: {
      paddingHorizontal: 4,
      paddingTop: 2,
      marginBottom: 6,
      fontWeight: '800',
      textTransform: 'uppercase',
      // Letter spacing breaks the joins of Arabic script.
      letterSpacing: isRtl ? 0 : 1.2,
    },
  });
}
