import { createFailure, createSuccess } from '../../result';
import { createChange, type PlanContext } from '../change';
import type { Library } from '../library';
import type { PlanResult } from '../planResult';
import { findProfile, getRootLocation, listProfiles } from '../profiles';
import { partitionItems, type Profile, type RecordSet } from '../records';
import { deleteRecord } from '../recordVersions';
import { listNestedItems, resolveSelection, summarizeItems } from '../selection';
import { listDescendants } from '../tree';
import { findCustomSource } from './planSources';

export function planDeleteItems(library: Library, itemIds: readonly string[], context: PlanContext): PlanResult {
  const items = resolveSelection(library, itemIds);
  if (items.length === 0) {
    return createFailure('notFound');
  }
  const deletedItems = items.concat(listNestedItems(library, items)).map(item => deleteRecord(item, context.now));
  return createSuccess(createChange(context, summarizeItems('delete', items), partitionItems(deletedItems)));
}

function deleteProfileRecords(library: Library, profiles: readonly Profile[], now: number): Partial<RecordSet> {
  const items = profiles.flatMap(profile => listDescendants(library, getRootLocation(profile.id)));
  return {
    profiles: profiles.map(profile => deleteRecord(profile, now)),
    ...partitionItems(items.map(item => deleteRecord(item, now))),
  };
}

export function planDeleteProfile(library: Library, profileId: string, context: PlanContext): PlanResult {
  const profile = findProfile(library, profileId);
  if (!profile) {
    return createFailure('notFound');
  }
  const records = deleteProfileRecords(library, [profile], context.now);
  return createSuccess(createChange(context, { operation: 'delete', subject: 'profile', count: 1 }, records));
}

/** Deletes a custom source with all of its profiles. */
export function planDeleteSource(library: Library, sourceId: string, context: PlanContext): PlanResult {
  const source = findCustomSource(library, sourceId);
  if (!source.ok) {
    return source;
  }
  const profiles = listProfiles(library).filter(profile => profile.sourceId === sourceId);
  const records = {
    sources: [deleteRecord(source.value, context.now)],
    ...deleteProfileRecords(library, profiles, context.now),
  };
  return createSuccess(createChange(context, { operation: 'delete', subject: 'source', count: 1 }, records));
}
