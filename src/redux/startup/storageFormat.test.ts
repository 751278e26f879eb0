import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { createTestServices } from '../../../tests/support/createTestServices';
import { launchTestStore } from '../../../tests/support/createTestStore';
import { FORMAT_1_ENTRIES } from '../../../tests/support/format1Snapshot';
import { getLibraryTree } from '../../../tests/support/libraryFixtures';
import { EMPTY_REPLICA } from '../../domain/sync/replica';
import { diffReplicaDocuments } from '../../services/storage/replicaDocuments';
import { restoreRecords } from '../library/itemThunks';
import { selectProfiles, selectSources } from '../library/librarySelectors';
import { rejectedChangeRetried } from '../library/librarySlice';
import { PERSISTED_VALUES } from '../persistence/persistedValues';
import { selectEndedRuns } from '../workflowRuns/workflowRunsSlice';

/** A launch ends the active runs, so these documents differ from the state that they give. */
const RUN_DOCUMENT_NAMES = ['state/activeRuns', 'state/endedRuns'];

function listSnapshotNames(prefix) {
  return Object.keys(FORMAT_1_ENTRIES)
    .map(key => key.replace(/^document\/|#0$/g, ''))
    .filter(name => name.startsWith(prefix));
}

function parseSnapshotDocument(name) {
  return JSON.parse(FORMAT_1_ENTRIES[`document/${name}#0`].slice('1:'.length));
}

describe('a snapshot of format version 1', () => {
  let store;

  beforeEach(async () => {
    const storage = createMemoryStorage(Object.entries(FORMAT_1_ENTRIES));
    store = await launchTestStore(createTestServices({ storage }));
  });

  test('opens with no unreadable document', () => {
    expect(store.getState()).toMatchObject({ startup: { status: 'ready' }, persistence: { hasUnreadableData: false } });
  });

  test('keeps its custom source and profile', () => {
    expect(selectSources(store.getState()).at(-1)).toMatchObject({ id: 'source-arc', name: 'Arc' });
    expect(selectProfiles(store.getState())).toMatchObject([{ sourceId: 'source-arc', name: 'Work' }]);
  });

  test('shows its synced and queued items', () => {
    expect(getLibraryTree(store)).toEqual([{ News: ['أخبار 📚'] }, 'Queued']);
  });

  test('can restore its deleted folder', () => {
    store.dispatch(restoreRecords(['folder-archive']));

    expect(getLibraryTree(store)).toContainEqual({ Archive: ['Deleted'] });
  });

  test('can retry its held change', () => {
    store.dispatch(rejectedChangeRetried());

    expect(getLibraryTree(store)).toContain('Held');
  });

  test('keeps its queue and sync state', () => {
    const { sync } = parseSnapshotDocument('library/manifest');

    expect(store.getState().library.replica).toMatchObject({ queue: [{ id: 'queued' }], sync });
  });

  test.each(listSnapshotNames('library/buckets/'))('writes the records of %s back to that bucket', name => {
    const documents = diffReplicaDocuments(EMPTY_REPLICA, store.getState().library.replica);

    expect(documents.get(name)).toMatchObject(parseSnapshotDocument(name));
  });

  test.each(listSnapshotNames('state/').filter(name => !RUN_DOCUMENT_NAMES.includes(name)))('keeps all of %s', name => {
    const { selectValue } = PERSISTED_VALUES.find(value => value.documentName === name);

    expect(selectValue(store.getState())).toMatchObject(parseSnapshotDocument(name));
  });

  test('keeps its ended run', () => {
    const run = selectEndedRuns(store.getState()).find(({ id }) => id === 'ended');

    expect([run]).toMatchObject(parseSnapshotDocument('state/endedRuns'));
  });

  test('keeps its active run as interrupted', () => {
    const run = selectEndedRuns(store.getState()).find(({ id }) => id === 'active');

    expect(run.stopReason).toBe('interrupted');
  });
});

test('every persisted value has a document in the snapshot', () => {
  expect(listSnapshotNames('state/').sort()).toEqual(PERSISTED_VALUES.map(value => value.documentName).sort());
});
