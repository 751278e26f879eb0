import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import type { BookmarkFile } from '../../../domain/bookmarkHtml/bookmarkFile';
import type { ImportPlan } from '../../../domain/libraryImport/importPlan';
import type { PlanListName } from '../planLists';

interface PlanNoticesProps {
  plan: ImportPlan;
  file: BookmarkFile;
  hasLibraryChanged: boolean;
  onShowList(listName: PlanListName): void;
}

/** Points out everything that the user would lose by confirming. */
export function PlanNotices({ plan, file, hasLibraryChanged, onShowList }: PlanNoticesProps) {
  const { t } = useTranslation();
  const showLabel = t('importExport.preview.show');
  return (
    <>
      {hasLibraryChanged && <Banner tone="accent" message={t('importExport.preview.recomputedNotice')} />}
      {plan.notInFileCount > 0 && (
        <Banner
          tone="warning"
          message={t('importExport.preview.notInFileNotice', { count: plan.notInFileCount })}
          actions={[{ label: showLabel, onPress: () => onShowList('removed') }]}
        />
      )}
      {file.isTruncated && <Banner tone="warning" message={t('importExport.preview.truncatedNotice')} />}
      {file.undecodableCount > 0 && (
        <Banner
          tone="warning"
          title={t('importExport.preview.undecodableTitle', { total: file.undecodableCount })}
          message={t('importExport.preview.undecodableNotice')}
        />
      )}
      {plan.skipped.length > 0 && (
        <Banner
          tone="neutral"
          message={t('importExport.preview.skippedNotice', { count: plan.skipped.length })}
          actions={[{ label: showLabel, onPress: () => onShowList('skipped') }]}
        />
      )}
      {file.hasTagsOrNotes && <Banner tone="neutral" message={t('importExport.preview.tagsNotice')} />}
    </>
  );
}
