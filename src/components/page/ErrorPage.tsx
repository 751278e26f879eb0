import type { LucideIcon } from 'lucide-react-native';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { LoadFailure } from '../../domain/page/pageLoad';
import { getDisplayHost } from '../../domain/url';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { isolateLeftToRight } from '../../i18n/bidi';
import { retryInExternalBrowser } from '../../redux/pages/externalBrowser';
import { selectPage, selectPageLoad } from '../../redux/pages/pageSelectors';
import { goBack, reloadTab } from '../../redux/pages/pageThunks';
import { SPACING } from '../../theme/tokens';
import type { Tone } from '../../theme/tones';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

const FAILURE_TILES: Record<LoadFailure, { icon: LucideIcon; tone: Tone }> = {
  offline: { icon: WifiOff, tone: 'warning' },
  hostNotFound: { icon: SearchX, tone: 'warning' },
  certificate: { icon: ShieldAlert, tone: 'error' },
  timeout: { icon: Hourglass, tone: 'warning' },
  network: { icon: CloudOff, tone: 'warning' },
  stopped: { icon: CircleSlash, tone: 'neutral' },
  blocked: { icon: ShieldAlert, tone: 'error' },
  redirectBlocked: { icon: CornerUpRight, tone: 'warning' },
  crashed: { icon: TriangleAlert, tone: 'warning' },
};

/** Another browser may save the file, sign in or accept the certificate. Android reports an empty 401 as `network`. */
const EXTERNAL_BROWSER_FAILURES: readonly LoadFailure[] = ['certificate', 'network', 'stopped', 'blocked', 'crashed'];

export function ErrorPage({ tabId, failure }: { tabId: string; failure: LoadFailure }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openUrl = useOpenUrl();
  const { url, canGoBack } = useAppSelector(state => selectPage(state, tabId));
  const redirectUrl = useAppSelector(state => selectPageLoad(state, tabId)?.redirectUrl);
  const [host, redirectHost] = [url, redirectUrl ?? ''].map(pageUrl => isolateLeftToRight(getDisplayHost(pageUrl)));
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        {...FAILURE_TILES[failure]}
        title={t(`page.failures.${failure}.title`)}
        message={t(`page.failures.${failure}.message`, { host, redirectHost })}
      >
        {redirectUrl ? (
          <Button label={t('page.followRedirect')} onPress={() => openUrl(redirectUrl, { tabId })} />
        ) : (
          <Button label={t('general.retry')} onPress={() => dispatch(reloadTab(tabId))} />
        )}
        {canGoBack && <Button label={t('page.goBack')} variant="outline" onPress={() => dispatch(goBack(tabId))} />}
        {EXTERNAL_BROWSER_FAILURES.includes(failure) && (
          <Button
            label={t('page.openInExternalBrowser')}
            variant="text"
            onPress={() => dispatch(retryInExternalBrowser(url))}
          />
        )}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter },
});
