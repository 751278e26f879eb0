import type { AgentAction } from '../../domain/agent/agentAction';
import { formatItem } from '../../domain/agent/toolOutput';
import type { ToolFailure, ToolResult } from '../../domain/agent/toolResult';
import type { Change } from '../../domain/library/change';
import type { LibraryFailure, PlanResult } from '../../domain/library/planResult';
import type { Item } from '../../domain/library/records';
import { createFailure, createSuccess } from '../../domain/result';
import { getChangeName } from '../../i18n/describeChange';
import { i18n } from '../../i18n/i18n';
import { commitChange } from '../library/changeThunks';
import { selectLibrary } from '../library/librarySelectors';
import { undoIfLatest } from '../library/undoThunks';
import type { AppThunk } from '../types';
import { planOutput, type ToolPlanResult } from './agentTool';
import { announceChange } from './announceChange';

type LibraryAction = Extract<AgentAction, { item: unknown } | { items: unknown }>;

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

function describeAgentChange({ summary }: Change, action: LibraryAction): string {
  if ('item' in action) {
    return i18n.t(`agent.changes.${action.type}`, { title: action.item.title });
  }
  const subject = i18n.t(`changes.subjects.${summary.subject}`, { count: summary.count });
  return i18n.t(`agent.changes.${action.type}`, { subject });
}

function commitAgentChange(change: Change, action: LibraryAction): AppThunk<ToolResult> {
  return (dispatch, getState) => {
    const undoChange = () => dispatch(undoIfLatest(change.id, getChangeName(change.summary)));
    dispatch(commitChange(change));
    dispatch(announceChange(describeAgentChange(change, action), undoChange));
    const item = 'item' in action ? formatItem(selectLibrary(getState()), getWrittenItem(change)) : undefined;
    return createSuccess({ changedCount: change.summary.count, item });
  };
}

/** Turns the result of a library planner into a plan that commits its change, as the screens do. */
export function planLibraryChange(result: PlanResult, createAction: (change: Change) => LibraryAction): ToolPlanResult {
  if (!result.ok) {
    return result.error === 'unchanged'
      ? planOutput({ changedCount: 0 })
      : createFailure(TOOL_FAILURE_BY_LIBRARY_FAILURE[result.error]);
  }
  const action = createAction(result.value);
  return createSuccess({
    action,
    isSensitive: action.type === 'deleteItems',
    run: commitAgentChange(result.value, action),
  });
}
