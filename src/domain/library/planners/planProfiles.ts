import { createFailure, createSuccess } from '../../result';
import { createChange, type PlanContext } from '../change';
import type { Library } from '../library';
import type { PlanResult } from '../planResult';
import { findProfile, listProfiles } from '../profiles';
import type { Profile } from '../records';
import { restoreRecord } from '../recordVersions';
import { findSource } from '../sources';
import { cleanTitle } from '../titles';
import { parseUniqueName } from './uniqueName';

export function createProfile(sourceId: string, name: string, context: PlanContext): Profile {
  const { now } = context;
  return {
    id: context.createRecordId(),
    sourceId,
    name: cleanTitle(name),
    createdAt: now,
    updatedAt: now,
    deleted: false,
  };
}

export function planAddProfile(
  library: Library,
  input: { sourceId: string; name: string },
  context: PlanContext,
): PlanResult {
  if (!findSource(library, input.sourceId)) {
    return createFailure('notFound');
  }
  const otherProfiles = listProfiles(library).filter(other => other.sourceId === input.sourceId);
  const name = parseUniqueName(input.name, otherProfiles);
  if (!name.ok) {
    return name;
  }
  const profiles = [createProfile(input.sourceId, name.value, context)];
  return createSuccess(createChange(context, { operation: 'add', subject: 'profile', count: 1 }, { profiles }));
}

/** A deleted profile that is shown because it has live items becomes live again. */
export function planRenameProfile(
  library: Library,
  input: { profileId: string; name: string },
  context: PlanContext,
): PlanResult {
  const profile = findProfile(library, input.profileId);
  if (!profile) {
    return createFailure('notFound');
  }
  const otherProfiles = listProfiles(library).filter(other => other.sourceId === profile.sourceId && other !== profile);
  const name = parseUniqueName(input.name, otherProfiles);
  if (!name.ok) {
    return name;
  }
  if (name.value === profile.name) {
    return createFailure('unchanged');
  }
  const profiles = [restoreRecord({ ...profile, name: name.value }, context.now)];
  return createSuccess(createChange(context, { operation: 'edit', subject: 'profile', count: 1 }, { profiles }));
}
