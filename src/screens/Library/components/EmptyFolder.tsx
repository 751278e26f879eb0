import Bookmark from 'lucide-react-native/icons/bookmark';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';
import type { FolderLocation } from '../../../domain/library/records';
import { ListEmptyState } from './ListEmptyState';

export function EmptyFolder({ location }: { location: FolderLocation }) {
  const { t } = useTranslation();
  const subject = location.folderId === null ? 'profile' : 'folder';
  return (
    <ListEmptyState
      icon={subject === 'profile' ? Bookmark : FolderOpen}
      title={t(`library.empty.${subject}Title`)}
      message={t(`library.empty.${subject}Message`)}
    />
  );
}
