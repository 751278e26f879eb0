import { createTestServices } from '../../../tests/support/createTestServices';
import { createTestStore } from '../../../tests/support/createTestStore';
import { TOGGLE_URL } from '../../domain/quickAccess/incomingLink';
import { ruleAdded } from '../routing/routingSlice';
import { LINK_LOOP_INTERVAL_MS, receiveLink } from './receiveLink';

jest.useFakeTimers();

test.each([
  ['hides a window that was visible', true],
  ['keeps a window that it has just shown', false],
])('the toggle %s', (_, wasVisible) => {
  const services = createTestServices();

  createTestStore(services).dispatch(receiveLink({ text: TOGGLE_URL, wasVisible }));

  expect(services.window.getState().isVisible).toBe(!wasVisible);
});

test('an open URL with another scheme is refused', () => {
  const link = { text: 'peekmark://open?url=file%3A%2F%2F%2Fnotes.txt', wasVisible: false };

  expect(createTestStore().dispatch(receiveLink(link))).toEqual({ ok: false, error: 'noUrl' });
});

test.each([
  ['a forwarded link that returns at once is a loop', 'external', 0, { error: 'routingLoop' }],
  ['a forwarded link may be sent again later', 'external', LINK_LOOP_INTERVAL_MS, { ok: true }],
  ['a link that opens here may be sent again at once', 'app', 0, { ok: true }],
])('%s', (_, target, delayMs, expected) => {
  const link = { text: 'https://bank.example/', wasVisible: false };
  const store = createTestStore();
  store.dispatch(ruleAdded({ id: 'rule', pattern: 'bank.example', target }));
  store.dispatch(receiveLink(link));

  jest.advanceTimersByTime(delayMs);

  expect(store.dispatch(receiveLink(link))).toMatchObject(expected);
});
