import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { getRowPosition } from '../../../components/rowPosition';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SwitchRow } from '../../../components/SwitchRow';
import type { BookmarkFile } from '../../../domain/bookmarkHtml/bookmarkFile';
import type { ImportOptions, ImportPlan, PlannedLink, RemovedBookmark } from '../../../domain/libraryImport/importPlan';
import { useAppDispatch } from '../../../hooks/useStore';
import { previewImport } from '../../../redux/libraryImport/importThunks';
import { styles } from '../ImportPreviewScreen.styles';
import { PLAN_LIST_NAMES, type PlanListName } from '../planLists';
import { CountTiles } from './CountTiles';
import { PlanNotices } from './PlanNotices';
import { PlanRow } from './PlanRow';
import { PlanSummary } from './PlanSummary';

interface PlanListProps {
  plan: ImportPlan;
  options: ImportOptions;
  fileName: string;
  file: BookmarkFile;
  hasLibraryChanged: boolean;
}

function PlanListView({ plan, options, fileName, file, hasLibraryChanged }: PlanListProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [listName, setListName] = useState<PlanListName>('added');
  const listRef = useRef<FlatList<PlannedLink | RemovedBookmark>>(null);
  const tabsOffset = useRef(0);
  const items = plan[listName];

  /** On a small phone the rows start below the visible area. The scroll waits until they have been laid out. */
  function revealList(name: PlanListName) {
    setListName(name);
    requestAnimationFrame(() => listRef.current?.scrollToOffset({ offset: tabsOffset.current }));
  }

  const header = (
    <View style={styles.header}>
      <PlanSummary plan={plan} mode={options.mode} fileName={fileName} />
      <CountTiles plan={plan} onShowList={revealList} />
      <PlanNotices plan={plan} file={file} hasLibraryChanged={hasLibraryChanged} onShowList={revealList} />
      {plan.duplicates.length > 0 && (
        <Card>
          <SwitchRow
            title={t('importExport.preview.includeDuplicates')}
            value={options.includesDuplicates}
            onValueChange={includesDuplicates => dispatch(previewImport({ ...options, includesDuplicates }))}
          />
        </Card>
      )}
      <View onLayout={event => (tabsOffset.current = event.nativeEvent.layout.y)}>
        <SegmentedControl
          label={t('importExport.preview.lists')}
          options={PLAN_LIST_NAMES.map(value => ({ value, label: t(`importExport.preview.list.${value}`) }))}
          value={listName}
          onChange={setListName}
        />
      </View>
    </View>
  );

  return (
    <FlatList<PlannedLink | RemovedBookmark>
      ref={listRef}
      data={items}
      renderItem={({ item, index }) => <PlanRow item={item} position={getRowPosition(index, items.length)} />}
      windowSize={7}
      contentContainerStyle={styles.listContent}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Card isPadded>
          <AppText color="textMuted" isCentered>
            {t(`importExport.preview.emptyList.${listName}`)}
          </AppText>
        </Card>
      }
    />
  );
}

/** Memoized, so that progress updates do not render the list. */
export const PlanList = memo(PlanListView);
