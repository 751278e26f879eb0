import { createFailure } from '../../src/domain/result';
import { retrySyncNow } from '../../src/redux/sync/syncThunks';
import { NETWORK_TIMEOUT_MS } from '../../src/services/timeout';
import { createSyncedPhones, flushPendingWork, getAccount, installFakeTimers, listLogEntries } from './testPhones';

installFakeTimers();

test('an edit reaches the other phone as one log entry under the id of its change', async () => {
  const { server, phone, otherPhone } = await createSyncedPhones(['Alpha']);

  const { value: change } = await phone.renameBookmark('Alpha', 'Beta');

  expect(otherPhone.getTree()).toEqual(['Beta']);
  expect(listLogEntries(server).slice(1)).toMatchObject([{ changeId: change.id, data: { partCount: 0 } }]);
});

describe('offline', () => {
  test('the status counts the waiting changes', async () => {
    const { phone } = await createSyncedPhones([]);
    await phone.setOnline(false);

    await phone.addBookmark('Alpha');
    await phone.addBookmark('Beta');

    expect(phone.getStatus()).toEqual({ kind: 'offline', waitingCount: 2 });
  });

  test('changes are sent in order on reconnect', async () => {
    const { server, phone } = await createSyncedPhones([]);
    await phone.setOnline(false);
    const results = [await phone.addBookmark('Alpha'), await phone.addBookmark('Beta')];

    await phone.setOnline(true);

    expect(listLogEntries(server).slice(1)).toMatchObject(results.map(result => ({ changeId: result.value.id })));
  });

  test('changes are sent at the next launch', async () => {
    const { phone, otherPhone } = await createSyncedPhones([]);
    await phone.setOnline(false);
    await phone.addBookmark('Alpha');
    phone.killApp();
    await phone.setOnline(true);

    await phone.launchApp();

    expect(otherPhone.getTree()).toEqual(['Alpha']);
  });
});

describe('storage', () => {
  test('a change is not sent while it is being stored', async () => {
    const { phone, otherPhone } = await createSyncedPhones([]);
    jest.spyOn(phone.storage, 'setMany').mockReturnValue(new Promise(() => {}));

    await phone.addBookmark('Alpha');

    expect(otherPhone.getTree()).toEqual([]);
  });

  test('a change that cannot be stored pauses sending', async () => {
    const { phone, otherPhone } = await createSyncedPhones([]);
    jest.spyOn(phone.storage, 'setMany').mockRejectedValue(new Error('The disk is full'));

    await phone.addBookmark('Alpha');

    expect(phone.getStatus()).toEqual({ kind: 'paused', reason: 'saveFailed', waitingCount: 1 });
    expect(otherPhone.getTree()).toEqual([]);
  });

  test('a manual retry stores and sends that change', async () => {
    const { phone, otherPhone } = await createSyncedPhones([]);
    jest.spyOn(phone.storage, 'setMany').mockRejectedValueOnce(new Error('The disk is full'));
    await phone.addBookmark('Alpha');

    await phone.dispatch(retrySyncNow());

    expect(otherPhone.getTree()).toEqual(['Alpha']);
  });
});

describe('an unknown outcome', () => {
  test('a lost acknowledgement creates no duplicate', async () => {
    const { server, phone, otherPhone } = await createSyncedPhones([]);
    phone.transport.loseNextAcknowledgement();

    await phone.addBookmark('Alpha');
    await jest.runAllTimersAsync();

    expect(phone.getStatus().kind).toBe('synced');
    expect(otherPhone.getTree()).toEqual(['Alpha']);
    expect(listLogEntries(server)).toHaveLength(2);
  });

  test('a write with no answer pauses sync at 15 s, and stays in the library', async () => {
    const { phone } = await createSyncedPhones([]);
    phone.transport.delayNextWrite(60_000);
    await phone.addBookmark('Alpha');

    await jest.advanceTimersByTimeAsync(14_999);
    expect(phone.getStatus().kind).toBe('syncing');
    await jest.advanceTimersByTimeAsync(1);

    expect(phone.getStatus()).toEqual({ kind: 'paused', reason: 'serverUnreachable', waitingCount: 1 });
    expect(phone.getTree()).toEqual(['Alpha']);
  });

  test('a write that commits after its retry creates no duplicate', async () => {
    const { server, phone } = await createSyncedPhones([]);
    phone.transport.delayNextWrite(2 * NETWORK_TIMEOUT_MS);

    await phone.addBookmark('Alpha');
    await jest.runAllTimersAsync();

    expect(listLogEntries(server)).toHaveLength(2);
  });

  test('the delay between retries doubles from 1 s to 60 s', async () => {
    const { phone } = await createSyncedPhones([]);
    const attemptTimes = [];
    jest.spyOn(phone.transport, 'publishChange').mockImplementation(async () => {
      attemptTimes.push(Date.now());
      throw new Error('The write quota is exhausted');
    });

    await phone.addBookmark('Alpha');
    await jest.advanceTimersByTimeAsync(200_000);

    const delaysInSeconds = attemptTimes.slice(1).map((time, index) => (time - attemptTimes[index]) / 1000);
    expect(delaysInSeconds).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
  });

  test('a manual retry does not wait for the backoff', async () => {
    const { phone, otherPhone } = await createSyncedPhones([]);
    phone.transport.failNextWrite();
    await phone.addBookmark('Alpha');

    await phone.dispatch(retrySyncNow());

    expect(otherPhone.getTree()).toEqual(['Alpha']);
  });

  test('a failed request is not reported as a crash', async () => {
    const { phone } = await createSyncedPhones([]);
    phone.transport.failNextWrite();

    await phone.addBookmark('Alpha');

    expect(phone.reportError).not.toHaveBeenCalled();
  });

  test('a refusal that arrives after its session has ended rolls nothing back', async () => {
    const { phone } = await createSyncedPhones([]);
    let answerWrite;
    jest.spyOn(phone.transport, 'publishChange').mockReturnValueOnce(new Promise(resolve => (answerWrite = resolve)));
    await phone.addBookmark('Alpha');
    await phone.signOut();
    await phone.signIn();
    await phone.setOnline(false);
    await phone.addBookmark('Beta');

    answerWrite(createFailure('rejected'));
    await flushPendingWork();

    expect(phone.getTree()).toEqual(['Alpha', 'Beta']);
  });
});

describe('a large change', () => {
  async function interruptUploadAtLastPart() {
    const phones = await createSyncedPhones(['Alpha']);
    phones.phone.transport.failNextWrite({ partIndex: 2 });
    await phones.phone.importLargeFile();
    return phones;
  }

  test('the status shows the share of acknowledged parts', async () => {
    const { phone } = await createSyncedPhones([]);
    phone.transport.delayNextWrite(1_000, { partIndex: 2 });

    await phone.importLargeFile();

    expect(phone.getStatus()).toEqual({ kind: 'syncing', progress: 2 / 3, waitingCount: 1 });
  });

  test('the other phone sees nothing of an unfinished upload', async () => {
    const { otherPhone } = await interruptUploadAtLastPart();

    expect(otherPhone.getTree()).toEqual(['Alpha']);
  });

  test('an app that is killed mid-upload resumes after the last acknowledged part', async () => {
    const { phone, otherPhone } = await interruptUploadAtLastPart();
    const expectedTree = phone.getTree();
    const uploadPart = jest.spyOn(phone.transport, 'uploadPart');

    await phone.launchApp();

    expect(uploadPart.mock.calls.map(([, , partIndex]) => partIndex)).toEqual([2]);
    expect(otherPhone.getTree()).toEqual(expectedTree);
  });

  test('the upload starts over if the server has lost the acknowledged parts', async () => {
    const { server, phone, otherPhone } = await interruptUploadAtLastPart();
    const expectedTree = phone.getTree();
    server.truncateLog(getAccount(server).uid, 1);

    await jest.runAllTimersAsync();

    expect(otherPhone.getTree()).toEqual(expectedTree);
  });

  test('the sender does not download its own parts', async () => {
    const { phone } = await createSyncedPhones([]);
    const readPart = jest.spyOn(phone.transport, 'readPart');

    await phone.importLargeFile();

    expect(phone.getStatus().kind).toBe('synced');
    expect(readPart).not.toHaveBeenCalled();
  });
});
