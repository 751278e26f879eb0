import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { ACTIVATION_KEYS, KEYS } from '../../domain/shortcuts/keyCombo';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { hidePrivacyCover, recordActivity, selectIsPrivacyCoverShown } from '../../redux/privacy/privacySlice';
import { captureCombos } from '../../redux/shortcuts/captureCombos';
import type { Theme } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useStyles } from '../../theme/useStyles';
import { CenteredMessage } from '../CenteredMessage';

const MIN_BLUR_API_LEVEL = 31;
/** The combos that type, move the focus or press the focused control. */
const INPUT_COMBOS = [...KEYS, ...ACTIVATION_KEYS].flatMap(key => [key, `Shift+${key}`]);

/** React Native ignores `filter: blur` on iOS and before Android 12. */
function isBlurSupported(): boolean {
  return Platform.OS === 'android' ? Platform.Version >= MIN_BLUR_API_LEVEL : Platform.OS !== 'ios';
}

/** Records every touch in `children` as activity, and hides them while the privacy cover is shown. */
export function PrivacyBoundary({ children }: PropsWithChildren) {
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const isCoverShown = useAppSelector(selectIsPrivacyCoverShown);

  /** Returns `false`, which leaves the touch to the view under it. */
  function recordTouch(): boolean {
    dispatch(recordActivity());
    return false;
  }

  return (
    <>
      <View
        testID="privacyContent"
        collapsable={false}
        aria-hidden={isCoverShown}
        onStartShouldSetResponderCapture={recordTouch}
        onMoveShouldSetResponderCapture={recordTouch}
        style={[styles.content, isCoverShown && isBlurSupported() && styles.blurred]}
      >
        {children}
      </View>
      {isCoverShown && <PrivacyCover />}
    </>
  );
}

function PrivacyCover() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const { controls } = useServices().window;
  // The keyboard would lie above the cover, with the typed word in its suggestions.
  useEffect(() => Keyboard.dismiss(), []);
  // Neither Back nor a hardware key may act on a screen that the user cannot see.
  useHardwareBack(() => controls?.hide());
  useEffect(() => dispatch(captureCombos(INPUT_COMBOS, () => dispatch(hidePrivacyCover()))), [dispatch]);
  return (
    <Pressable
      role="button"
      aria-label={t('privacy.coverTitle')}
      accessibilityHint={t('privacy.coverMessage')}
      onPress={() => dispatch(hidePrivacyCover())}
      style={styles.cover}
    >
      <View testID="privacyBackdrop" style={[styles.backdrop, isBlurSupported() && styles.translucent]} />
      <View style={styles.message}>
        <CenteredMessage icon={EyeOff} title={t('privacy.coverTitle')} message={t('privacy.coverMessage')} />
      </View>
    </Pressable>
  );
}

function createStyles({ colors, shadows }: Theme) {
  return StyleSheet.create({
    content: { flex: 1 },
    blurred: { filter: 'blur(24px)' },
    cover: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', padding: SPACING.gutter },
    backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.background },
    translucent: { opacity: 0.5 },
    message: { padding: 28, borderRadius: RADIUS.sheet, backgroundColor: colors.surface, ...shadows.card },
  });
}
