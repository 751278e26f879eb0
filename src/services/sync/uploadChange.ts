import type { Change } from '../../domain/library/change';
import { EMPTY_RECORD_SET } from '../../domain/library/records';
import { splitIntoParts } from '../../domain/sync/parts';
import type { PartialUpload } from '../../domain/sync/replica';
import type { WriteResult } from './LibraryTransport';
import { runSessionTask, sendRequest, type SyncSession } from './syncSession';

/** Confirms the last acknowledged part first, because a server that was restored from a backup no longer has it. */
async function findResumeIndex(session: SyncSession, changeId: string, upload: PartialUpload | null): Promise<number> {
  if (upload?.changeId !== changeId) {
    return 0;
  }
  const { uid, libraryTransport } = session;
  const lastIndex = upload.acknowledgedPartCount - 1;
  const lastPart = await sendRequest(session, () => libraryTransport.readPart(uid, changeId, lastIndex));
  return lastPart === undefined ? 0 : lastIndex + 1;
}

/** Appends `change` to the log. It is safe to repeat, and no other phone sees anything before the last write. */
export async function uploadChange(
  session: SyncSession,
  { id, records }: Change,
  partialUpload: PartialUpload | null,
  onPartAcknowledged: (acknowledgedPartCount: number, partCount: number) => void,
): Promise<WriteResult> {
  const { uid, libraryTransport } = session;
  const parts = await runSessionTask(session, splitIntoParts(records));
  if (parts.length === 1) {
    return sendRequest(session, () => libraryTransport.publishChange(uid, id, 0, records));
  }
  for (let index = await findResumeIndex(session, id, partialUpload); index < parts.length; index++) {
    const result = await sendRequest(session, () => libraryTransport.uploadPart(uid, id, index, parts[index]));
    if (!result.ok) {
      return result;
    }
    onPartAcknowledged(index + 1, parts.length);
  }
  return sendRequest(session, () => libraryTransport.publishChange(uid, id, parts.length, EMPTY_RECORD_SET));
}
