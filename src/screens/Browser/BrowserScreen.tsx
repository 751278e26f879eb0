import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardSafeArea, useSafePadding } from '../../components/KeyboardSafeArea';
import { PageStack } from '../../components/page/PageStack';
import { Toast } from '../../components/Toast';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useIsTopmost } from '../../hooks/useIsTopmost';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectActivePage, selectCanGoBack } from '../../redux/browser/browserSelectors';
import { endAddressEditing, selectIsEditingAddress } from '../../redux/browser/browserSlice';
import { goBackInActiveTab } from '../../redux/browser/browserThunks';
import { selectSettings } from '../../redux/settings/settingsSlice';
import { useStyles } from '../../theme/useStyles';
import { createStyles } from './BrowserScreen.styles';
import { AddressEditor } from './components/AddressEditor';
import { BlankTab } from './components/BlankTab';
import { Suggestions } from './components/Suggestions';
import { TabStrip } from './components/TabStrip';
import { Toolbar } from './components/Toolbar';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

export function BrowserScreen() {
  const dispatch = useAppDispatch();
  const styles = useStyles(createStyles);
  const safePadding = useSafePadding();
  const insets = useSafeAreaInsets();
  const isTopmost = useIsTopmost();
  const isKeyboardVisible = useIsKeyboardVisible();
  const layout = useAppSelector(state => selectSettings(state).layout);
  const isBlank = useAppSelector(state => selectActivePage(state).url === '');
  const isEditingAddress = useAppSelector(selectIsEditingAddress);
  const canGoBack = useAppSelector(selectCanGoBack);
  useHardwareBack(() => dispatch(endAddressEditing()), isEditingAddress);
  useHardwareBack(() => dispatch(goBackInActiveTab()), canGoBack && !isEditingAddress);

  const isPageCovered = isEditingAddress || isBlank;
  const isOnTop = layout === 'top';
  const bars = (
    <View style={[isOnTop ? styles.topBars : styles.bottomBars, isPageCovered && styles.undivided]}>
      {layout !== 'compact' && !isEditingAddress && !isKeyboardVisible && <TabStrip />}
      <View style={styles.bar}>{isEditingAddress ? <AddressEditor /> : <Toolbar />}</View>
    </View>
  );
  return (
    <View style={styles.screen}>
      <KeyboardSafeArea>
        <View style={[styles.fill, safePadding, { paddingTop: insets.top }]}>
          {isOnTop && bars}
          <View style={styles.fill}>
            {/* The pages would reload if `PageStack` were unmounted or reparented. */}
            <View collapsable={false} aria-hidden={isPageCovered} style={styles.fill}>
              <PageStack />
            </View>
            {isPageCovered && <View style={styles.pageCover}>{isEditingAddress ? <Suggestions /> : <BlankTab />}</View>}
            {isTopmost && <Toast style={styles.toast} />}
          </View>
          {!isOnTop && bars}
        </View>
      </KeyboardSafeArea>
    </View>
  );
}
