import type { AppStore } from '../src/redux/createStore';
import type { RootState } from '../src/redux/rootReducer';

export function waitUntilState(store: AppStore, predicate: (state: RootState) => boolean): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(checkState);
    function checkState(): void {
      if (predicate(store.getState())) {
        unsubscribe();
        resolve();
      }
    }
    checkState();
  });
}

export function waitUntilSaved(store: AppStore): Promise<void> {
  return waitUntilState(store, state => !state.persistence.isSaving);
}
