import { listCyclicFolders } from '../library/folderTree';
import { findFolder, type Library } from '../library/library';
import { getRootLocation, listProfiles } from '../library/profiles';
import { EMPTY_RECORD_SET, getStoredLocation, partitionItems, type Item, type RecordSet } from '../library/records';
import { adjustRecord } from '../library/recordVersions';
import { listNestedItems } from '../library/selection';
import { listChildren } from '../library/tree';

/**
 * If one phone moves a folder to another profile while a second writes that folder or its content, the merge can leave
 * an item in a different profile than its folder. Such an item is shown at a root. Returns the versions that put it
 * back into its folder; every phone computes the same ones.
 */
export function planProfileRepair(library: Library): RecordSet {
  const cyclicFolders = new Set<Item>(listCyclicFolders(library));
  function repairItem(item: Item): Item[] {
    const { folderId } = getStoredLocation(item);
    const parent = folderId === null ? undefined : findFolder(library, folderId);
    if (!parent || parent.profileId === item.profileId || cyclicFolders.has(item)) {
      return [];
    }
    return [item, ...listNestedItems(library, [item])].map(record =>
      adjustRecord(record, { profileId: parent.profileId }),
    );
  }
  const rootItems = listProfiles(library).flatMap(profile => listChildren(library, getRootLocation(profile.id)));
  return { ...EMPTY_RECORD_SET, ...partitionItems(rootItems.flatMap(repairItem)) };
}
