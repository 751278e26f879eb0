import { EMPTY_DOCUMENT, mergeIntoDocument, parseConfigDocument } from '../../domain/configSync/configDocument';
import type { WriteResult } from '../../services/sync/LibraryTransport';
import { assertActive, sendRequest, type AccountSession } from '../../services/sync/syncSession';
import type { AppThunk } from '../types';
import { selectLocalEntries } from './configSyncSelectors';
import { selectServerDocuments } from './configSyncSlice';
import { receiveDocuments } from './configSyncThunks';

/** Merges this phone's entries into the server's document `name`. Repeating it changes nothing. */
export function uploadDocument(session: AccountSession, name: string): AppThunk<Promise<WriteResult>> {
  return async (dispatch, getState) => {
    const getKnownDocument = () => selectServerDocuments(getState())?.[name];
    const knownDocument = getKnownDocument();
    let mergedDocument = EMPTY_DOCUMENT;

    // A transaction can run long after it was started, so it checks the session and reads the entries each time.
    function planDocument(data: unknown) {
      assertActive(session);
      const document = parseConfigDocument(data);
      mergedDocument = mergeIntoDocument(document, selectLocalEntries(getState()).get(name) ?? []);
      return mergedDocument === document ? undefined : mergedDocument;
    }

    const result = await sendRequest(session, () =>
      session.configTransport.updateDocument(session.uid, name, planDocument),
    );
    assertActive(session);
    // The listener can lag behind the write. If it has delivered meanwhile, its version may be the later one.
    if (result.ok && getKnownDocument() === knownDocument) {
      dispatch(receiveDocuments({ [name]: mergedDocument }));
    }
    return result;
  };
}
