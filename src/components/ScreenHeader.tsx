import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, SIZE, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** A longer title is truncated instead. React Native ignores `minimumFontScale`, and would shrink it to 4 points. */
const MAX_SHRINKABLE_TITLE_LENGTH = 24;

export interface ScreenHeaderProps {
  title: string;
  /** Replaces the Back button, which every screen but the first has. */
  leading?: ReactNode;
  actions?: ReactNode;
}

export function ScreenHeader({ title, leading, actions }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      {leading || <BackButton />}
      <AppText
        role="heading"
        variant="screenTitle"
        numberOfLines={1}
        adjustsFontSizeToFit={title.length <= MAX_SHRINKABLE_TITLE_LENGTH}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstRoute = useNavigationState(state => state.routes[0].key === route.key);
  return isFirstRoute ? null : <IconButton icon={ChevronLeft} label={t('general.back')} onPress={navigation.goBack} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: SIZE.touchTarget,
    marginBottom: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
  },
  title: { flex: 1 },
});
