import type { Library } from '../library/library';
import { findBookmarkLocation } from './bookmarkLocation';
import type { Step, StepType } from './step';

/** A reason why a step would fail in every run. */
type StepProblem = 'noTextBefore' | 'folderDeleted';

/** Returns the index of the nearest step of `type` before `index`, or -1. */
export function findPreviousStepIndex(steps: readonly Step[], index: number, type: StepType): number {
  return steps
    .slice(0, index)
    .map(step => step.type)
    .lastIndexOf(type);
}

/** Returns the step that opens the page of the step at `index`, which can be that step itself. */
export function findOpenStep(steps: readonly Step[], index: number): Step<'openUrl'> | undefined {
  return steps
    .slice(0, index + 1)
    .filter(step => step.type === 'openUrl')
    .at(-1);
}

function needsPage(step: Step): boolean {
  return step.type === 'extractText' || (step.type === 'addBookmark' && step.url === null);
}

/** Whether the step at `index` reads the user's active tab, because no earlier step opens a page. */
export function usesActiveTab(steps: readonly Step[], index: number): boolean {
  return needsPage(steps[index]) && !findOpenStep(steps, index);
}

/** Whether a later step reads or bookmarks the page that the step at `openIndex` opens. */
export function isPageUsedLater(steps: readonly Step[], openIndex: number): boolean {
  return steps.some((step, index) => needsPage(step) && findOpenStep(steps, index) === steps[openIndex]);
}

export function findStepProblem(steps: readonly Step[], index: number, library: Library): StepProblem | undefined {
  const step = steps[index];
  if (step.type === 'summarize' && findPreviousStepIndex(steps, index, 'extractText') === -1) {
    return 'noTextBefore';
  }
  if (step.type === 'addBookmark' && step.location && !findBookmarkLocation(library, step.location)) {
    return 'folderDeleted';
  }
  return undefined;
}

export function moveStep(steps: readonly Step[], fromIndex: number, toIndex: number): Step[] {
  const movedSteps = steps.filter((_, index) => index !== fromIndex);
  movedSteps.splice(toIndex, 0, steps[fromIndex]);
  return movedSteps;
}
