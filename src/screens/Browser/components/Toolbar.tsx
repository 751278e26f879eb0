import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectCanGoBack } from '../../../redux/browser/browserSelectors';
import { goBackInActiveTab } from '../../../redux/browser/browserThunks';
import { selectTabs } from '../../../redux/tabs/tabsSlice';
import type { Theme } from '../../../theme/theme';
import { RADIUS, SIZE } from '../../../theme/tokens';
import { useStyles } from '../../../theme/useStyles';
import { AddressPill } from './AddressPill';
import { BrowserMenu } from './BrowserMenu';

/** In a narrower window the button would truncate most hosts, and the menu leads to the Library. */
const MIN_WIDTH_WITH_LIBRARY_BUTTON = 360;

const BUTTON_APPEARANCE = { variant: 'plain', color: 'text' } as const;

export function Toolbar() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { navigate } = useNavigation();
  const styles = useStyles(createStyles);
  const { width } = useWindowDimensions();
  const canGoBack = useAppSelector(selectCanGoBack);
  const tabCount = useAppSelector(state => selectTabs(state).length);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <View role="toolbar" style={styles.toolbar}>
      <IconButton
        {...BUTTON_APPEARANCE}
        icon={ChevronLeft}
        label={t('general.back')}
        isDisabled={!canGoBack}
        onPress={() => dispatch(goBackInActiveTab())}
      />
      <AddressPill />
      {width >= MIN_WIDTH_WITH_LIBRARY_BUTTON && (
        <IconButton
          {...BUTTON_APPEARANCE}
          icon={LibraryBig}
          label={t('browser.showLibrary')}
          onPress={() => navigate('Library')}
        />
      )}
      <Touchable
        aria-label={t('browser.tabs.show', { count: tabCount })}
        onPress={() => navigate('Tabs')}
        style={styles.tabsButton}
      >
        <View style={styles.tabCount}>
          <AppText variant="caption" allowFontScaling={false}>
            {tabCount}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        {...BUTTON_APPEARANCE}
        icon={EllipsisVertical}
        label={t('browser.menu.title')}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && <BrowserMenu onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
}

function createStyles({ colors, shadows }: Theme) {
  return StyleSheet.create({
    toolbar: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: 6,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surface,
      ...shadows.floating,
    },
    tabsButton: { alignItems: 'center', justifyContent: 'center', width: SIZE.touchTarget, height: SIZE.touchTarget },
    tabCount: {
      alignItems: 'center',
      minWidth: 22,
      paddingHorizontal: 3,
      borderRadius: 7,
      borderWidth: 2,
      borderColor: colors.text,
    },
  });
}
