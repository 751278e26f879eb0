import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FolderTree from 'lucide-react-native/icons/folder-tree';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Action } from '../../../components/action';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { FolderTreeSheet } from '../../../components/library/FolderTreeSheet';
import { Touchable } from '../../../components/Touchable';
import { getContentLocation, getFolderPath } from '../../../domain/library/folderTree';
import { getRootLocation } from '../../../domain/library/profiles';
import type { FolderLocation } from '../../../domain/library/records';
import { useLibraryNames } from '../../../hooks/useLibraryNames';
import { useAppSelector } from '../../../hooks/useStore';
import { selectLibrary } from '../../../redux/library/librarySelectors';
import { SIZE } from '../../../theme/tokens';

interface BreadcrumbsProps {
  location: FolderLocation;
  onSelect(location: FolderLocation): void;
}

/** The path to `location`. Two or more folders between the profile and `location` collapse into "…". */
export function Breadcrumbs({ location, onSelect }: BreadcrumbsProps) {
  const { t } = useTranslation();
  const { getLocationName } = useLibraryNames();
  const ancestors = getFolderPath(useAppSelector(selectLibrary), location.folderId).slice(0, -1);
  const [isTreeOpen, setIsTreeOpen] = useState(false);
  const openTree = () => setIsTreeOpen(true);

  function renderLink(target: FolderLocation) {
    const name = getLocationName(target);
    return (
      <BreadcrumbLink
        text={name}
        label={t('library.goToFolder', { name })}
        isRoot={target.folderId === null}
        onPress={() => onSelect(target)}
      />
    );
  }

  return (
    <View style={styles.row}>
      {location.folderId !== null && renderLink(getRootLocation(location.profileId))}
      {ancestors.length === 1 && renderLink(getContentLocation(ancestors[0]))}
      {ancestors.length > 1 && <BreadcrumbLink text="…" label={t('library.showPath')} onPress={openTree} />}
      <AppText role="heading" variant="bodyStrong" numberOfLines={1} style={styles.current}>
        {getLocationName(location)}
      </AppText>
      <IconButton
        icon={FolderTree}
        label={t('library.showFolders')}
        variant="plain"
        color="accent"
        onPress={openTree}
      />
      {isTreeOpen && (
        <FolderTreeSheet currentLocation={location} onSelect={onSelect} onClose={() => setIsTreeOpen(false)} />
      )}
    </View>
  );
}

function BreadcrumbLink({ text, label, isRoot, onPress }: Action & { text: string; isRoot?: boolean }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.link, isRoot ? styles.rootLink : styles.middleLink]}>
      <AppText variant="bodyStrong" color="accent" isCentered numberOfLines={1} style={styles.linkText}>
        {text}
      </AppText>
      <Icon icon={ChevronRight} size={16} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: 4, paddingTop: 2 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
  },
  rootLink: { maxWidth: '32%' },
  middleLink: { maxWidth: '25%' },
  linkText: { flexShrink: 1, paddingHorizontal: 4, fontSize: 14 },
  current: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 4, fontSize: 14 },
});
