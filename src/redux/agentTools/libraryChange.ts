import type { AgentAction } from '../../domain/agent/agentAction';
import { formatItem } from '../../domain/agent/toolOutput';
import type { ToolFailure, ToolResult } from '../../domain/agent/toolResult';
import type { Change } from '../../domain/library/change';
import { findItem, type Library } from '../../domain/library/library';
import type { LibraryFailure, PlanResult } from '../../domain/library/planResult';
import { isFolder, type Item } from '../../domain/library/records';
import { createFailure, createSuccess } from '../../domain/result';
import { getChangeName } from '../../i18n/describeChange';
import { i18n } from '../../i18n/i18n';
import { getItemTitle } from '../../i18n/libraryNames';
import { commitChange } from '../library/changeThunks';
import { selectLibrary } from '../library/librarySelectors';
import { undoIfLatest } from '../library/undoThunks';
import type { AppThunk } from '../types';
import { planOutput, type ToolPlanResult } from './agentTool';
import { announceChange } from './announceChange';

const TOOL_FAILURE_BY_LIBRARY_FAILURE: Record<Exclude<LibraryFailure, 'unchanged'>, ToolFailure> = {
  emptyUrl: 'invalidUrl',
  invalidUrl: 'invalidUrl',
  unsupportedScheme: 'invalidUrl',
  urlTooLong: 'invalidUrl',
  emptyName: 'emptyName',
  folderIntoItself: 'folderIntoItself',
  tooDeep: 'tooDeep',
  notFound: 'itemNotFound',
  // No tool names a profile or a source.
  duplicateName: 'internalError',
  builtInSource: 'internalError',
};

/** Returns the one item that an addition or an edit writes. */
export function getWrittenItem({ records }: Change): Item {
  return records.bookmarks[0] ?? records.folders[0];
}

function findSingleItem(change: Change): Item | undefined {
  return ['add', 'edit'].includes(change.summary.operation) ? getWrittenItem(change) : undefined;
}

/** An edited item is named by the title that it has in `previousLibrary`. */
function describeAgentChange(change: Change, previousLibrary: Library): string {
  const { operation, subject, count } = change.summary;
  const item = findSingleItem(change);
  if (!item) {
    const values = { subject: i18n.t(`changes.subjects.${subject}`, { count }) };
    return i18n.t(operation === 'delete' ? 'agent.changes.deleted' : 'agent.changes.moved', values);
  }
  const previousItem = findItem(previousLibrary, item.id);
  const kind = isFolder(item) ? 'folder' : 'bookmark';
  return previousItem
    ? i18n.t(`agent.changes.edited.${kind}`, { title: getItemTitle(previousItem) })
    : i18n.t(`agent.changes.added.${kind}`, { title: getItemTitle(item) });
}

function commitAgentChange(change: Change): AppThunk<ToolResult> {
  return (dispatch, getState) => {
    const message = describeAgentChange(change, selectLibrary(getState()));
    dispatch(commitChange(change));
    dispatch(announceChange(message, () => dispatch(undoIfLatest(change.id, getChangeName(change.summary)))));
    const item = findSingleItem(change);
    return createSuccess({
      changedCount: change.summary.count,
      item: item && formatItem(selectLibrary(getState()), item),
    });
  };
}

/** Turns the result of a library planner into a plan that commits its change, as the screens do. */
export function planLibraryChange(result: PlanResult, createAction: (change: Change) => AgentAction): ToolPlanResult {
  if (!result.ok) {
    return result.error === 'unchanged'
      ? planOutput({ changedCount: 0 })
      : createFailure(TOOL_FAILURE_BY_LIBRARY_FAILURE[result.error]);
  }
  const change = result.value;
  return createSuccess({
    createAction: () => createAction(change),
    isSensitive: change.summary.operation === 'delete',
    run: commitAgentChange(change),
  });
}
