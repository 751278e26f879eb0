import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Folder from 'lucide-react-native/icons/folder';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ItemSnapshot, TabSnapshot } from '../../domain/agent/agentAction';
import { MAX_AGENT_TITLE_LENGTH, MAX_AGENT_URL_LENGTH } from '../../domain/agent/limits';
import { shortenText } from '../../domain/unicode';
import { getDisplayHost } from '../../domain/url';
import { useAppSelector } from '../../hooks/useStore';
import { isolateLeftToRight, joinDetails } from '../../i18n/bidi';
import { getTabTitle } from '../../i18n/tabNames';
import { selectPage } from '../../redux/pages/pageSelectors';
import { Chip } from '../Chip';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { SiteTile } from '../SiteTile';
import { describeFolderContent } from './actionTexts';

export function TabRow({ tab }: { tab: TabSnapshot }) {
  const { t } = useTranslation();
  const title = useAppSelector(state => selectPage(state, tab.id).title);
  const host = getDisplayHost(tab.url);
  return (
    <ListRow
      leading={host ? <SiteTile host={host} /> : <IconTile icon={Globe} tone="neutral" />}
      title={shortenText(getTabTitle({ title, url: tab.url }), MAX_AGENT_TITLE_LENGTH)}
      subtitle={joinDetails([title ? host : '', tab.isPinned ? t('agent.promptDetails.pinned') : ''])}
    />
  );
}

interface SnapshotRowProps {
  item: ItemSnapshot;
  showsFullUrl?: boolean;
  showsPath?: boolean;
}

export function SnapshotRow({ item, showsFullUrl, showsPath }: SnapshotRowProps) {
  const { t } = useTranslation();
  const details =
    'url' in item
      ? isolateLeftToRight(showsFullUrl ? shortenText(item.url, MAX_AGENT_URL_LENGTH) : getDisplayHost(item.url))
      : describeFolderContent(item);
  return (
    <ListRow
      leading={'url' in item ? <SiteTile host={getDisplayHost(item.url)} /> : <IconTile icon={Folder} />}
      title={shortenText(item.title, MAX_AGENT_TITLE_LENGTH)}
      subtitle={showsPath ? `${details}\n${t('agent.promptDetails.path', { path: item.path })}` : details}
    />
  );
}

/** Stands between the present and the requested state. */
export function ChangeArrow() {
  const { t } = useTranslation();
  return (
    <View style={styles.arrow}>
      <Chip icon={ArrowDown} label={t('agent.promptDetails.becomes')} />
    </View>
  );
}

const styles = StyleSheet.create({
  arrow: { alignItems: 'center', paddingBottom: 8 },
});
