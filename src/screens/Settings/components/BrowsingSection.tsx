import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Search from 'lucide-react-native/icons/search';
import Split from 'lucide-react-native/icons/split';
import { useTranslation } from 'react-i18next';
import { ChoicePickerRow } from '../../../components/ChoicePickerRow';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { SEARCH_ENGINE_IDS, SEARCH_ENGINES } from '../../../domain/browser/searchEngines';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { formatNumber } from '../../../i18n/formatting';
import { selectExtensions } from '../../../redux/extensions/extensionsSlice';
import { selectRoutingRules } from '../../../redux/routing/routingSlice';
import { changeSettings, selectSettings } from '../../../redux/settings/settingsSlice';
import { LayoutRow } from './LayoutRow';

const SEARCH_ENGINE_OPTIONS = SEARCH_ENGINE_IDS.map(value => ({ value, label: SEARCH_ENGINES[value].name }));

export function BrowsingSection() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const rules = useAppSelector(selectRoutingRules);
  const extensions = useAppSelector(selectExtensions);
  return (
    <Section title={t('browsing.title')}>
      <LayoutRow layout={settings.layout} onChange={layout => dispatch(changeSettings({ layout }))} />
      <ChoicePickerRow
        icon={Search}
        title={t('browsing.searchEngine')}
        options={SEARCH_ENGINE_OPTIONS}
        value={settings.searchEngine}
        onChange={searchEngine => dispatch(changeSettings({ searchEngine }))}
      />
      <ListRow
        icon={Split}
        title={t('routing.title')}
        value={formatNonZeroCount(rules.length)}
        hasChevron
        onPress={() => navigate('RoutingRules')}
      />
      <ListRow
        icon={Puzzle}
        title={t('browsing.extensions')}
        value={formatNonZeroCount(extensions.length)}
        hasChevron
        onPress={() => navigate('Extensions')}
      />
      <ListRow
        icon={MonitorSmartphone}
        title={t('emulations.title')}
        hasChevron
        onPress={() => navigate('Emulations')}
      />
      <SwitchRow
        icon={CirclePause}
        title={t('browsing.pauseMedia')}
        subtitle={t('browsing.pauseMediaHint')}
        value={settings.pauseMediaOnHide}
        onValueChange={pauseMediaOnHide => dispatch(changeSettings({ pauseMediaOnHide }))}
      />
    </Section>
  );
}

function formatNonZeroCount(count: number): string | undefined {
  return count > 0 ? formatNumber(count) : undefined;
}
