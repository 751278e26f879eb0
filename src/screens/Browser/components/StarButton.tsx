import Star from 'lucide-react-native/icons/star';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/Touchable';
import { findDuplicateBookmark } from '../../../domain/library/duplicateBookmark';
import { useBookmarkPage } from '../../../hooks/useBookmarkPage';
import { useTheme } from '../../../theme/ThemeContext';
import { SIZE } from '../../../theme/tokens';
import { useLibraryWhileFocused } from '../useLibraryWhileFocused';

export function StarButton({ url }: { url: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bookmarkPage = useBookmarkPage();
  const library = useLibraryWhileFocused();
  const isBookmarked = useMemo(() => findDuplicateBookmark(library, url) !== undefined, [library, url]);
  return (
    <Touchable
      aria-label={t(isBookmarked ? 'browser.star.edit' : 'browser.star.add')}
      onPress={bookmarkPage}
      style={styles.button}
    >
      <Star size={18} color={colors.accent} fill={isBookmarked ? colors.accent : 'none'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', width: SIZE.touchTarget },
});
