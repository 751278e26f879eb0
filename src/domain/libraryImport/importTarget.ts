import { createPlanContext, type PlanContext } from '../library/change';
import type { Library } from '../library/library';
import { createProfile } from '../library/planners/planProfiles';
import { createSource } from '../library/planners/planSources';
import { parseUniqueName } from '../library/planners/uniqueName';
import { listProfiles } from '../library/profiles';
import type { Profile, Source } from '../library/records';
import { listSources } from '../library/sources';
import type { ImportTarget, RecordChoice } from './importPlan';

/** Returns the existing profiles of `source`. A new source has none. */
export function listTargetProfiles(library: Library, source: RecordChoice): Profile[] {
  return listProfiles(library).filter(profile => 'id' in source && profile.sourceId === source.id);
}

function resolveChoice<Value extends Source | Profile>(
  choice: RecordChoice,
  existingRecords: readonly Value[],
  createRecord: (name: string) => Value,
): Value | undefined {
  if ('id' in choice) {
    return existingRecords.find(record => record.id === choice.id);
  }
  const name = parseUniqueName(choice.newName, existingRecords);
  return name.ok ? createRecord(name.value) : undefined;
}

/** Finds or creates the records of `target`. Returns `undefined` if an id no longer exists or a new name is taken. */
export function resolveTarget(
  library: Library,
  target: ImportTarget,
  context: PlanContext,
): { source: Source; profile: Profile } | undefined {
  const source = resolveChoice(target.source, listSources(library), name => createSource(name, context));
  if (!source) {
    return undefined;
  }
  const profiles = listTargetProfiles(library, target.source);
  const profile = resolveChoice(target.profile, profiles, name => createProfile(source.id, name, context));
  return profile && { source, profile };
}

export function isTargetAvailable(library: Library, target: ImportTarget): boolean {
  return resolveTarget(library, target, createPlanContext('dry-run', 0)) !== undefined;
}
