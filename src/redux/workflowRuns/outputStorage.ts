import { groupBy } from '../../domain/groupBy';
import type { AppThunk } from '../types';
import { selectRun } from './workflowRunsSlice';

/** An output can be 20,000 characters, so each has its own storage key. It is written once and read only when shown. */
const OUTPUT_KEY_PREFIX = 'workflowOutput/';

function getOutputKey(runId: string, stepIndex: number): string {
  return `${OUTPUT_KEY_PREFIX}${runId}/${stepIndex}`;
}

/** Resolves to whether `text` was stored. */
export function writeOutput(runId: string, stepIndex: number, text: string): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { storage, crashReporter }) => {
    try {
      await storage.setMany({ [getOutputKey(runId, stepIndex)]: JSON.stringify(text) });
      return true;
    } catch (error) {
      crashReporter.reportError(error);
      return false;
    }
  };
}

/** Resolves to `null` if the output is missing or unreadable. */
export function readOutput(runId: string, stepIndex: number): AppThunk<Promise<string | null>> {
  return async (_dispatch, _getState, { storage, crashReporter }) => {
    try {
      const key = getOutputKey(runId, stepIndex);
      const { [key]: json } = await storage.getMany([key]);
      return json ? String(JSON.parse(json)) : null;
    } catch (error) {
      crashReporter.reportError(error);
      return null;
    }
  };
}

/** Removes the outputs of the runs that are no longer in the state. */
export function removeOrphanedOutputs(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { storage, crashReporter }) => {
    try {
      const outputKeys = (await storage.getAllKeys()).filter(key => key.startsWith(OUTPUT_KEY_PREFIX));
      for (const [runId, keys] of groupBy(outputKeys, key => key.split('/')[1])) {
        if (!selectRun(getState(), runId)) {
          await storage.removeMany(keys);
        }
      }
    } catch (error) {
      crashReporter.reportError(error);
    }
  };
}
