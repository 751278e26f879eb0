import Globe from 'lucide-react-native/icons/globe';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { resolveAddress } from '../../../domain/browser/address';
import { SEARCH_ENGINES } from '../../../domain/browser/searchEngines';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useSearchPreparation } from '../../../hooks/useSearchPreparation';
import { useAppSelector } from '../../../hooks/useStore';
import { isolateLeftToRight } from '../../../i18n/bidi';
import { selectTypedAddress } from '../../../redux/browser/browserSlice';
import { selectSettings } from '../../../redux/settings/settingsSlice';
import { useStyles } from '../../../theme/useStyles';
import { createStyles } from '../BrowserScreen.styles';
import { useLibraryWhileFocused } from '../useLibraryWhileFocused';
import { InitialSuggestions, MatchingSuggestions } from './SuggestionSections';

/** Covers the page while the address is edited. */
export function Suggestions() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const openUrl = useOpenUrl();
  const library = useLibraryWhileFocused();
  const isPreparing = useSearchPreparation(library);
  const { searchEngine } = useAppSelector(selectSettings);
  const query = useAppSelector(selectTypedAddress)?.trim() ?? '';
  // The field shows each keystroke before its matches are computed.
  const deferredQuery = useDeferredValue(query);
  const destination = resolveAddress(query, searchEngine);
  const isSearch = destination?.kind === 'search';
  return (
    <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.coverContent}>
      {destination ? (
        <>
          <Card>
            <ListRow
              icon={isSearch ? Search : Globe}
              title={isSearch ? query : isolateLeftToRight(query)}
              subtitle={t(`browser.suggestions.${destination.kind}`, { engine: SEARCH_ENGINES[searchEngine].name })}
              isSingleLine
              onPress={() => openUrl(destination.url, 'currentTabIfReplaceable')}
            />
          </Card>
          <MatchingSuggestions library={library} query={deferredQuery} isPreparing={isPreparing} />
        </>
      ) : (
        <InitialSuggestions library={library} />
      )}
    </ScrollView>
  );
}
