import { memoizeByIdentity } from '../memoizeByIdentity';
import { BUILT_IN_SOURCES, isBuiltInSourceId } from './builtInSources';
import type { Library } from './library';
import { listProfiles } from './profiles';
import type { Source } from './records';
import { listRecords } from './recordTable';
import { numberRepeatedNames } from './repeatedNames';

/** Returns the built-in sources, then by name the custom ones that are live or still have a profile. */
export const listSources = memoizeByIdentity((library: Library): readonly Source[] => {
  const usedSourceIds = new Set(listProfiles(library).map(profile => profile.sourceId));
  const customSources = listRecords(library.sources)
    .filter(source => !isBuiltInSourceId(source.id) && (!source.deleted || usedSourceIds.has(source.id)))
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  const numberedSources = numberRepeatedNames(customSources);
  return [...BUILT_IN_SOURCES, ...numberedSources.sort((first, second) => first.name.localeCompare(second.name))];
});

export function findSource(library: Library, id: string): Source | undefined {
  return listSources(library).find(source => source.id === id);
}
