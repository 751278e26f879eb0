import fc from 'fast-check';
import { createStoreWithLibrary, listVisibleItems, seedProfile } from '../../../tests/support/libraryFixtures';
import { applyOperation, operationArbitrary } from '../../../tests/support/randomOperations';
import { MAX_UNDO_ENTRY_COUNT } from '../../domain/library/undo';
import { undoLastChange } from './changeThunks';
import { selectProfiles, selectSources } from './librarySelectors';

/** Returns every shown record in display order. Undo writes new versions, so `updatedAt` is left out. */
function listVisibleContent(store) {
  const records = [...selectSources(store.getState()), ...selectProfiles(store.getState()), ...listVisibleItems(store)];
  return records.map(record => ({ ...record, updatedAt: undefined }));
}

test('any sequence of operations undoes step by step to the start', () => {
  const operationsArbitrary = fc.array(operationArbitrary, { maxLength: MAX_UNDO_ENTRY_COUNT, size: 'max' });

  const property = fc.property(operationsArbitrary, operations => {
    const store = createStoreWithLibrary(['Alpha', { News: ['Beta', { Local: ['Gamma'] }] }]);
    seedProfile(store, [{ Recipes: ['Delta'] }], 'Home');
    const earlierContents = operations.flatMap(operation => {
      const content = listVisibleContent(store);
      return applyOperation(store, operation).ok ? [content] : [];
    });

    for (const expectedContent of earlierContents.reverse()) {
      expect(store.dispatch(undoLastChange()).skippedCount).toBe(0);
      expect(listVisibleContent(store)).toEqual(expectedContent);
    }
  });

  fc.assert(property, { seed: 1, numRuns: 100 });
});
