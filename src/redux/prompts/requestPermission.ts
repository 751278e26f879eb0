import { createId } from '../../services/createId';
import type { AppThunk } from '../types';
import { promptQueued, promptRemoved, type Prompt } from './promptsSlice';

/** Queues `prompt` and resolves to whether the user allowed it. Aborting `signal` withdraws it, as a denial. */
export function requestPermission(prompt: Prompt, signal?: AbortSignal): AppThunk<Promise<boolean>> {
  return dispatch =>
    new Promise(resolve => {
      if (signal?.aborted) {
        resolve(false);
        return;
      }
      const id = createId();
      const withdrawPrompt = () => submitAnswer(false);
      function submitAnswer(isAllowed: boolean): void {
        signal?.removeEventListener('abort', withdrawPrompt);
        dispatch(promptRemoved(id));
        resolve(isAllowed);
      }
      signal?.addEventListener('abort', withdrawPrompt);
      dispatch(promptQueued({ id, prompt, submitAnswer }));
    });
}
