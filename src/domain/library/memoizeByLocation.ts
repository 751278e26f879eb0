import { memoizeByIdentity } from '../memoizeByIdentity';
import type { Library } from './library';
import type { FolderLocation } from './records';

/** Caches `compute` for each `location`, until the part of `library` that `getDependency` returns is replaced. */
export function memoizeByLocation<Output>(
  compute: (library: Library, location: FolderLocation) => Output,
  getDependency: (library: Library) => object = library => library,
): (library: Library, location: FolderLocation) => Output {
  const getCache = memoizeByIdentity((_dependency: object) => new Map<string, Output>());
  return (library, location) => {
    const cache = getCache(getDependency(library));
    const key = `${location.profileId}/${location.folderId ?? ''}`;
    const output = cache.get(key) ?? compute(library, location);
    cache.set(key, output);
    return output;
  };
}
