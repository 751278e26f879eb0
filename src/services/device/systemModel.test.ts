import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';
import { createFailure, createSuccess } from '../../domain/result';
import { createSystemModel } from './systemModel';

const MESSAGES = [{ role: 'user', content: 'Trains run at night.' }];
const streamId = 'stream-1';

let events;
let nativeModel;
let loadPackage;
let controller;

function createSubscriber(eventName) {
  return listener => {
    events.on(eventName, listener);
    return { remove: () => events.off(eventName, listener) };
  };
}

function completeChat() {
  return createSystemModel().completeChat(MESSAGES, 100, controller.signal);
}

beforeEach(() => {
  events = new EventEmitter();
  controller = new AbortController();
  nativeModel = {
    isAvailable: jest.fn(() => true),
    generateStream: jest.fn(() => streamId),
    cancelStream: jest.fn(),
    onStreamUpdate: createSubscriber('update'),
    onStreamComplete: createSubscriber('complete'),
    onStreamError: createSubscriber('failure'),
  };
  loadPackage = jest.fn(() => ({ AppleFoundationModels: nativeModel }));
  jest.resetModules();
  jest.doMock('@react-native-ai/apple', loadPackage);
});

afterEach(() => jest.restoreAllMocks());

test('on Android no model is ready and the package is never loaded', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await createSystemModel().isReady()).toBe(false);
  expect(await completeChat()).toEqual(createFailure('deviceUnavailable'));
  expect(loadPackage).not.toHaveBeenCalled();
});

test('starts no stream while the model is unavailable', async () => {
  nativeModel.isAvailable.mockReturnValue(false);

  expect(await completeChat()).toEqual(createFailure('deviceUnavailable'));
  expect(nativeModel.generateStream).not.toHaveBeenCalled();
});

test('resolves to the last update of its own stream', async () => {
  const result = completeChat();

  events.emit('update', { streamId, content: 'Night' });
  events.emit('complete', { streamId: 'other-stream' });
  events.emit('update', { streamId, content: 'Night trains' });
  events.emit('update', { streamId: 'other-stream', content: 'Sourdough' });
  events.emit('complete', { streamId });

  expect(await result).toEqual(createSuccess('Night trains'));
  expect(nativeModel.generateStream).toHaveBeenCalledWith(MESSAGES, { maxTokens: 100 });
});

test('a stream error is a refusal, without the partial answer', async () => {
  const result = completeChat();

  events.emit('update', { streamId, content: 'Night' });
  events.emit('failure', { streamId, error: 'Unsupported language' });

  expect(await result).toEqual(createFailure('deviceRefused'));
});

test('aborting cancels the stream and removes its listeners', async () => {
  const result = completeChat();
  events.emit('update', { streamId, content: 'Night' });

  controller.abort();

  expect(await result).toEqual(createFailure('cancelled'));
  expect(nativeModel.cancelStream).toHaveBeenCalledWith(streamId);
  expect(events.eventNames()).toEqual([]);
});
