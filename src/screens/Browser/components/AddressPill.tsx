import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { HostText } from '../../../components/tabs/HostText';
import { Touchable } from '../../../components/Touchable';
import { getDisplayHost } from '../../../domain/url';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectActivePage, selectConnectionSecurity } from '../../../redux/browser/browserSelectors';
import { startAddressEditing } from '../../../redux/browser/browserSlice';
import type { Theme } from '../../../theme/theme';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SIZE } from '../../../theme/tokens';
import { useStyles } from '../../../theme/useStyles';
import { StarButton } from './StarButton';

/** Shows that a load has started before the page reports any progress. */
const MIN_PROGRESS_PERCENT = 20;

const SECURITY_ICONS = {
  secure: { icon: Lock, color: 'textMuted' },
  insecure: { icon: TriangleAlert, color: 'warning' },
  unknown: { icon: Globe, color: 'textMuted' },
} as const;

/** The address bar while it is not being edited. */
export function AddressPill() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const styles = useStyles(createStyles);
  const { url, status, progress } = useAppSelector(selectActivePage);
  const security = useAppSelector(selectConnectionSecurity);
  const label = t('browser.address.label');
  const percent = Math.max(Math.round(progress * 100), MIN_PROGRESS_PERCENT);
  return (
    <View style={styles.pill}>
      {status === 'loading' && (
        <View
          accessible
          role="progressbar"
          aria-label={t('browser.address.loading')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.progress, { width: `${percent}%` }]}
        />
      )}
      <Touchable
        aria-label={url ? [label, getDisplayHost(url), t(`browser.connection.${security}`)].join(', ') : label}
        onPress={() => dispatch(startAddressEditing())}
        style={styles.button}
      >
        {url ? (
          <>
            <Icon {...SECURITY_ICONS[security]} size={14} />
            <HostText url={url} style={styles.host} />
          </>
        ) : (
          <>
            <Icon icon={Search} size={18} color="textMuted" />
            <AppText
              color="textMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={styles.placeholder}
            >
              {label}
            </AppText>
          </>
        )}
      </Touchable>
      {url ? <StarButton url={url} /> : null}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    pill: {
      flex: 1,
      flexDirection: 'row',
      overflow: 'hidden',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.background,
    },
    button: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 5,
      minHeight: SIZE.touchTarget,
      paddingStart: 12,
    },
    // The host may extend into the padding of the star's touch target.
    host: { marginEnd: -8, fontSize: 14 },
    placeholder: { flexShrink: 1 },
    progress: {
      position: 'absolute',
      start: 0,
      top: 0,
      bottom: 0,
      borderBottomWidth: 2,
      borderColor: colors.accentBright,
      backgroundColor: colors.accentContainer,
    },
  });
}
