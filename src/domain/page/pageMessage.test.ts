import { MAX_PAGE_TEXT_LENGTH, parsePageMessage } from './pageMessage';

function serializeMessage(message, channelId = 'channel') {
  return JSON.stringify({ channelId, message });
}

test('accepts the longest text even if JSON escapes every character', () => {
  const message = { type: 'textRead', requestId: 'request', text: '\u0001'.repeat(MAX_PAGE_TEXT_LENGTH + 1) };

  expect(parsePageMessage(serializeMessage(message), 'channel')).toEqual(message);
});

test.each([
  ['text that is not JSON', 'hello'],
  ['null', 'null'],
  ['another channel id', serializeMessage({ type: 'keyPressed' }, 'other')],
  ['an unknown type', serializeMessage({ type: 'closeTab' })],
  ['a field of the wrong type', serializeMessage({ type: 'backgroundLink', url: 1, title: '' })],
  ['an overlong text', serializeMessage({ type: 'textRead', requestId: 'request', text: 'a'.repeat(30_000) })],
  ['an oversized message', serializeMessage({ type: 'keyPressed', padding: 'a'.repeat(200_000) })],
])('rejects %s', (_description, data) => {
  expect(parsePageMessage(data, 'channel')).toBeUndefined();
});
