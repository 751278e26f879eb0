import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { getContentLocation } from '../../domain/library/folderTree';
import { getStoredLocation, type Folder, type FolderLocation } from '../../domain/library/records';
import { useLibraryNames } from '../../hooks/useLibraryNames';
import { useAppDispatch } from '../../hooks/useStore';
import { addFolder } from '../../redux/library/itemThunks';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { FolderTreeView } from './FolderTreeView';
import { NameDialog } from './NameDialog';
import { useFolderTree } from './useFolderTree';

interface FolderTreeSheetProps {
  title?: string;
  /** The tree opens expanded and scrolled to this location. */
  currentLocation?: FolderLocation;
  /** If given, the user marks a destination and confirms it with this button. Otherwise one tap selects. */
  confirmLabel?: string;
  /** The folders among these items, and their descendants, cannot be the destination. */
  movedItemIds?: readonly string[];
  onSelect(location: FolderLocation): void;
  /** Also called before `onSelect`. */
  onClose(): void;
}

/** The searchable tree of all profiles and folders. */
export function FolderTreeSheet({ confirmLabel, ...props }: FolderTreeSheetProps) {
  function selectLocation(location: FolderLocation) {
    props.onClose();
    props.onSelect(location);
  }

  return confirmLabel ? (
    <DestinationSheet {...props} confirmLabel={confirmLabel} onSelect={selectLocation} />
  ) : (
    <NavigationSheet {...props} onSelect={selectLocation} />
  );
}

function NavigationSheet({ title, currentLocation, onSelect, onClose }: FolderTreeSheetProps) {
  const { t } = useTranslation();
  const tree = useFolderTree(currentLocation);
  return (
    <BottomSheet title={title ?? t('folderTree.title')} isScrollable={false} onClose={onClose}>
      <FolderTreeView tree={tree} rowRole="button" selectedLocation={currentLocation} onPressRow={onSelect} />
    </BottomSheet>
  );
}

function DestinationSheet(props: FolderTreeSheetProps & { confirmLabel: string }) {
  const { title, currentLocation, confirmLabel, movedItemIds, onSelect, onClose } = props;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const names = useLibraryNames();
  const tree = useFolderTree(currentLocation, movedItemIds);
  const [markedLocation, setMarkedLocation] = useState(currentLocation);
  const [newFolderParent, setNewFolderParent] = useState<FolderLocation>();
  const [createdFolderId, setCreatedFolderId] = useState<string>();
  // An undo or another phone can remove the marked folder while the sheet is open.
  const destination = markedLocation && tree.isSelectable(markedLocation) ? markedLocation : undefined;

  function markLocation(location: FolderLocation) {
    Keyboard.dismiss();
    setMarkedLocation(location);
    tree.expandPath(location);
  }

  function markCreatedFolder(folder: Folder) {
    setMarkedLocation(getContentLocation(folder));
    setCreatedFolderId(folder.id);
    tree.expandPath(getStoredLocation(folder));
    tree.setQuery('');
  }

  return (
    <>
      <BottomSheet
        title={title ?? t('folderTree.title')}
        subtitle={
          destination
            ? t('folderTree.selected', { name: names.getLocationName(destination) })
            : t('folderTree.nothingSelected')
        }
        headerAction={
          <IconButton
            icon={FolderPlus}
            label={t('folderTree.newFolder')}
            color="accent"
            isDisabled={!destination}
            onPress={() => setNewFolderParent(destination)}
          />
        }
        footer={
          <Button label={confirmLabel} isDisabled={!destination} onPress={() => destination && onSelect(destination)} />
        }
        isScrollable={false}
        onClose={onClose}
      >
        <FolderTreeView
          // A new key scrolls the tree to the created folder.
          key={createdFolderId}
          tree={tree}
          rowRole="radio"
          selectedLocation={destination}
          onPressRow={markLocation}
        />
      </BottomSheet>
      {newFolderParent && (
        <NameDialog
          title={t('folderTree.newFolderIn', { name: names.getLocationName(newFolderParent) })}
          label={t('folderTree.folderName')}
          saveName={name => dispatch(addFolder({ destination: newFolderParent, title: name }))}
          onSaved={change => markCreatedFolder(change.records.folders[0])}
          onClose={() => setNewFolderParent(undefined)}
        />
      )}
    </>
  );
}
