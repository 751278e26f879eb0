import { waitUntilState } from '../../dev/waitUntilState';
import { APPROVAL_TIMEOUT_MS, DENIAL_WINDOW_MS, MAX_UNAPPROVED_PROMPT_COUNT } from '../../src/domain/agent/limits';
import { appStatusChanged } from '../../src/redux/appState/appStateSlice';
import { getLibraryTree } from '../support/libraryFixtures';
import { launchPhoneWithAgent } from './agentPhone';

const WORK = ['Handbook', { Health: ['Running', { Plans: ['Marathon'] }] }];
const RAIL = 'https://rail.example/';
const OVEN = 'https://oven.example/';

function launchWithContent(settings?) {
  return launchPhoneWithAgent({ profiles: { Work: WORK }, tabUrls: [RAIL, OVEN], settings });
}

function requestDeletion(phone, title, options?) {
  return phone.callTool('delete_bookmarks', { ids: [phone.getItemId(title)] }, options);
}

function waitForLogResult(phone, result) {
  return waitUntilState(phone.store, () => phone.getLastRequest().result === result);
}

test('the prompt for a folder covers everything inside it', async () => {
  const phone = await launchWithContent();

  const [action] = await Promise.all([phone.answerPrompt(false), requestDeletion(phone, 'Health')]);

  expect(action.items).toMatchObject([
    {
      title: 'Health',
      path: 'Chrome · Work',
      bookmarkCount: 2,
      folderCount: 1,
      firstTitles: ['Running', 'Plans', 'Marathon'],
    },
  ]);
});

test('Deny changes nothing', async () => {
  const phone = await launchWithContent();

  const [output] = await Promise.all([requestDeletion(phone, 'Health'), phone.answerPrompt(false)]);

  expect(output.error).toBe('userDenied');
  expect(getLibraryTree(phone.store)).toEqual(WORK);
});

test('prompts queue, and each answer applies to its own call', async () => {
  const phone = await launchWithContent();
  const firstCall = requestDeletion(phone, 'Handbook');
  await phone.waitForPromptCount(1);
  const secondCall = requestDeletion(phone, 'Health');
  await phone.waitForPromptCount(2);

  await phone.answerPrompt(false);
  await phone.answerPrompt(true);

  expect(await Promise.all([firstCall, secondCall])).toMatchObject([{ error: 'userDenied' }, { changedCount: 1 }]);
  expect(getLibraryTree(phone.store)).toEqual(['Handbook']);
});

describe('a prompt is denied and removed', () => {
  test('after 50 s', async () => {
    jest.useFakeTimers();
    const phone = await launchWithContent();
    const call = requestDeletion(phone, 'Health');
    await phone.waitForPromptCount(1);

    jest.advanceTimersByTime(APPROVAL_TIMEOUT_MS);

    expect(await call).toMatchObject({ error: 'approvalTimeout' });
    expect(phone.countPrompts()).toBe(0);
  });

  test('when its client disconnects', async () => {
    const phone = await launchWithContent();
    const call = requestDeletion(phone, 'Health');
    await phone.waitForPromptCount(1);

    await Promise.allSettled([call, phone.client.close(), waitForLogResult(phone, 'cancelled')]);

    expect(phone.countPrompts()).toBe(0);
  });

  test('when its client cancels, while that of another client with the same request id stays', async () => {
    const phone = await launchWithContent();
    const otherCall = requestDeletion({ ...phone, ...(await phone.connectAgent()) }, 'Handbook');
    await phone.waitForPromptCount(1);
    const controller = new AbortController();
    const call = requestDeletion(phone, 'Health', { signal: controller.signal });
    await phone.waitForPromptCount(2);

    controller.abort();
    await Promise.allSettled([call, phone.waitForPromptCount(1)]);
    await Promise.all([otherCall, phone.answerPrompt(true)]);

    expect(getLibraryTree(phone.store)).toEqual([WORK[1]]);
  });
});

describe('when the user confirms every change', () => {
  test.each([
    ['open_tab', 'openBackgroundTab', () => ({ url: RAIL, background: true })],
    ['activate_tab', 'activateTab', phone => ({ tabId: phone.getTabId(RAIL) })],
    ['navigate_tab', 'navigateTab', () => ({ url: `${OVEN}bread` })],
    ['reload_tab', 'reloadTab', () => ({})],
    ['add_bookmark', 'addBookmark', () => ({ url: RAIL })],
    ['create_folder', 'addFolder', () => ({ title: 'New' })],
    ['update_bookmark', 'editBookmark', phone => ({ id: phone.getItemId('Handbook'), url: RAIL })],
    ['move_bookmarks', 'moveItems', phone => ({ ids: [phone.getItemId('Running')] })],
  ])('%s asks first', async (name, expectedType, createInput) => {
    const phone = await launchWithContent({ confirmsEveryChange: true });

    const [action] = await Promise.all([phone.answerPrompt(false), phone.callTool(name, createInput(phone))]);

    expect(action.type).toBe(expectedType);
    expect([getLibraryTree(phone.store), phone.listTabUrls()]).toEqual([WORK, [RAIL, OVEN]]);
  });

  test('reading does not ask', async () => {
    const phone = await launchWithContent({ confirmsEveryChange: true });

    expect(await phone.callTool('search_bookmarks', { query: 'marathon' })).toMatchObject({ totalCount: 1 });
  });
});

describe('an agent that keeps asking', () => {
  async function denyUntilLimit(phone) {
    for (let index = 0; index < MAX_UNAPPROVED_PROMPT_COUNT; index++) {
      await Promise.all([requestDeletion(phone, 'Health'), phone.answerPrompt(false)]);
    }
  }

  test('cannot queue more than 5 prompts', async () => {
    const phone = await launchWithContent();
    Promise.allSettled(Array.from({ length: MAX_UNAPPROVED_PROMPT_COUNT }, () => requestDeletion(phone, 'Health')));
    await phone.waitForPromptCount(MAX_UNAPPROVED_PROMPT_COUNT);

    expect(await requestDeletion(phone, 'Health')).toMatchObject({ error: 'tooManyPrompts' });
  });

  test('raises no prompt after 5 denials', async () => {
    const phone = await launchWithContent();
    await denyUntilLimit(phone);

    expect(await requestDeletion(phone, 'Health')).toMatchObject({ error: 'tooManyPrompts' });
  });

  test('may ask again a minute later', async () => {
    jest.useFakeTimers();
    const phone = await launchWithContent();
    await denyUntilLimit(phone);
    jest.advanceTimersByTime(DENIAL_WINDOW_MS);

    const [output] = await Promise.all([requestDeletion(phone, 'Health'), phone.answerPrompt(true)]);

    expect(output).toEqual({ changedCount: 1 });
  });
});

describe('in the background, a notification', () => {
  async function raisePromptInBackground() {
    const phone = await launchWithContent();
    phone.store.dispatch(appStatusChanged('background'));
    Promise.allSettled([requestDeletion(phone, 'Health')]);
    await phone.waitForPromptCount(1);
    return phone;
  }

  test('leads to the prompt', async () => {
    const { services } = await raisePromptInBackground();

    expect(services.notifications.shown.get('approval').title).toBe('An agent needs your approval');
  });

  test.each([
    ['the app returns', phone => phone.store.dispatch(appStatusChanged('active'))],
    ['the prompt ends', phone => phone.answerPrompt(false)],
  ])('is removed when %s', async (_description, runStep) => {
    const phone = await raisePromptInBackground();

    await runStep(phone);

    expect(phone.services.notifications.shown.has('approval')).toBe(false);
  });
});
