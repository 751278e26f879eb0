import Unlink from 'lucide-react-native/icons/unlink';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { IconTile } from '../../../components/IconTile';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import type { RowPosition } from '../../../components/rowPosition';
import { SiteTile } from '../../../components/SiteTile';
import { findFolder } from '../../../domain/library/library';
import type { PlannedLink, RemovedBookmark } from '../../../domain/libraryImport/importPlan';
import { truncateText } from '../../../domain/unicode';
import { getDisplayHost } from '../../../domain/url';
import { useAppSelector } from '../../../hooks/useStore';
import { isolateLeftToRight, isolateText, joinDetails } from '../../../i18n/bidi';
import { selectLibrary } from '../../../redux/library/librarySelectors';
import { describeSkipReason } from '../describeSkipReason';

/** A skipped row wraps so that its reason is complete, which leaves its title without a line limit. */
const MAX_SKIPPED_TITLE_LENGTH = 80;

interface RowProps<Item> {
  item: Item;
  position: RowPosition;
}

interface SiteRowProps extends Pick<ListRowProps, 'badge' | 'position'> {
  site: { title: string; url: string };
  folderTitle: string | undefined;
}

function SiteRow({ site, folderTitle = '', ...rowProps }: SiteRowProps) {
  const host = getDisplayHost(site.url);
  return (
    <ListRow
      {...rowProps}
      leading={<SiteTile host={host} />}
      title={isolateText(site.title || host)}
      subtitle={joinDetails([isolateLeftToRight(host), folderTitle])}
      isSingleLine
    />
  );
}

function RemovedRow({ item: { bookmark, isInFile }, position }: RowProps<RemovedBookmark>) {
  const { t } = useTranslation();
  const library = useAppSelector(selectLibrary);
  const folder = bookmark.folderId === null ? undefined : findFolder(library, bookmark.folderId);
  const badge = !isInFile && <Chip tone="warning" label={t('importExport.preview.notInFile')} />;
  return <SiteRow site={bookmark} folderTitle={folder?.title} badge={badge} position={position} />;
}

function LinkRow({ item: { link, skipReason, duplicateOrigin }, position }: RowProps<PlannedLink>) {
  const { t } = useTranslation();
  if (skipReason) {
    const title = link.title || link.url || t('importExport.preview.untitled');
    const shortTitle = truncateText(title, MAX_SKIPPED_TITLE_LENGTH);
    return (
      <ListRow
        leading={<IconTile icon={Unlink} tone="neutral" />}
        title={isolateText(shortTitle === title ? title : `${shortTitle}…`)}
        subtitle={describeSkipReason(t, link.url, skipReason)}
        position={position}
      />
    );
  }
  const badge = duplicateOrigin && <Chip label={t(`importExport.preview.duplicateOrigin.${duplicateOrigin}`)} />;
  return <SiteRow site={link} folderTitle={link.parent?.title} badge={badge} position={position} />;
}

function PlanRowView({ item, position }: RowProps<PlannedLink | RemovedBookmark>) {
  return 'bookmark' in item ? (
    <RemovedRow item={item} position={position} />
  ) : (
    <LinkRow item={item} position={position} />
  );
}

export const PlanRow = memo(PlanRowView);
