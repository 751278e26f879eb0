import { createTestStore } from '../../../tests/support/createTestStore';
import { selectCurrentPrompt } from './promptsSlice';
import { requestPermission } from './requestPermission';

const MAIL_PROMPT = { kind: 'externalApp', url: 'mailto:amira@example.com', pageHost: 'example.com' };
const CALL_PROMPT = { kind: 'externalApp', url: 'tel:5550100', pageHost: 'example.com' };

test.each([true, false])('a request resolves to the answer %s', async isAllowed => {
  const store = createTestStore();
  const answer = store.dispatch(requestPermission(MAIL_PROMPT));

  selectCurrentPrompt(store.getState()).submitAnswer(isAllowed);

  expect(await answer).toBe(isAllowed);
});

test('a second prompt shows after the first is answered', () => {
  const store = createTestStore();
  store.dispatch(requestPermission(MAIL_PROMPT));
  store.dispatch(requestPermission(CALL_PROMPT));

  selectCurrentPrompt(store.getState()).submitAnswer(true);

  expect(selectCurrentPrompt(store.getState()).prompt).toEqual(CALL_PROMPT);
});

test('an abort withdraws the prompt as a denial', async () => {
  const store = createTestStore();
  const controller = new AbortController();
  const answer = store.dispatch(requestPermission(MAIL_PROMPT, controller.signal));

  controller.abort();

  expect(await answer).toBe(false);
  expect(selectCurrentPrompt(store.getState())).toBeUndefined();
});

test('a request that is already aborted shows no prompt', () => {
  const store = createTestStore();

  store.dispatch(requestPermission(MAIL_PROMPT, AbortSignal.abort()));

  expect(selectCurrentPrompt(store.getState())).toBeUndefined();
});
