import { createFailure, createSuccess, type Result } from '../../result';
import { isBuiltInSourceId } from '../builtInSources';
import { createChange, type PlanContext } from '../change';
import type { Library } from '../library';
import type { PlanResult } from '../planResult';
import type { Source } from '../records';
import { restoreRecord } from '../recordVersions';
import { findSource, listSources } from '../sources';
import { cleanTitle } from '../titles';
import { parseUniqueName } from './uniqueName';

export function createSource(name: string, context: PlanContext): Source {
  return {
    id: context.createRecordId(),
    name: cleanTitle(name),
    isCustom: true,
    updatedAt: context.now,
    deleted: false,
  };
}

export function findCustomSource(library: Library, sourceId: string): Result<Source, 'builtInSource' | 'notFound'> {
  if (isBuiltInSourceId(sourceId)) {
    return createFailure('builtInSource');
  }
  const source = findSource(library, sourceId);
  return source ? createSuccess(source) : createFailure('notFound');
}

export function planAddSource(library: Library, input: { name: string }, context: PlanContext): PlanResult {
  const name = parseUniqueName(input.name, listSources(library));
  if (!name.ok) {
    return name;
  }
  const sources = [createSource(name.value, context)];
  return createSuccess(createChange(context, { operation: 'add', subject: 'source', count: 1 }, { sources }));
}

/** A deleted source that is shown because it has a profile becomes live again. */
export function planRenameSource(
  library: Library,
  input: { sourceId: string; name: string },
  context: PlanContext,
): PlanResult {
  const source = findCustomSource(library, input.sourceId);
  if (!source.ok) {
    return source;
  }
  const otherSources = listSources(library).filter(other => other !== source.value);
  const name = parseUniqueName(input.name, otherSources);
  if (!name.ok) {
    return name;
  }
  if (name.value === source.value.name) {
    return createFailure('unchanged');
  }
  const sources = [restoreRecord({ ...source.value, name: name.value }, context.now)];
  return createSuccess(createChange(context, { operation: 'edit', subject: 'source', count: 1 }, { sources }));
}
