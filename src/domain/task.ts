/** Long-running work that yields its progress, from 0 to 1, wherever it can be paused or abandoned. */
export type Task<Value> = Generator<number, Value, void>;

export interface TaskObserver {
  onProgress(progress: number): void;
  isCancelled(): boolean;
}

const BATCH_SIZE = 200;
const TIME_SLICE_MS = 40;

/** Calls `visitElement` for each of `elements`, while the progress rises from `startProgress` to `endProgress`. */
export function* visitInBatches<Element>(
  elements: readonly Element[],
  visitElement: (element: Element) => void,
  startProgress = 0,
  endProgress = 1,
): Task<void> {
  for (let index = 0; index < elements.length; index += BATCH_SIZE) {
    yield startProgress + (endProgress - startProgress) * (index / elements.length);
    elements.slice(index, index + BATCH_SIZE).forEach(visitElement);
  }
}

/** Runs `task` to its end without pausing. */
export function runTask<Value>(task: Task<Value>): Value {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}

/** Runs `task`, returning to the event loop after each time slice. Resolves to `undefined` if it is cancelled. */
export async function runTaskInSlices<Value>(task: Task<Value>, observer: TaskObserver): Promise<Value | undefined> {
  let sliceStartTime = Date.now();
  while (!observer.isCancelled()) {
    const step = task.next();
    if (step.done) {
      return step.value;
    }
    if (Date.now() - sliceStartTime >= TIME_SLICE_MS) {
      observer.onProgress(step.value);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStartTime = Date.now();
    }
  }
  return undefined;
}
