import { createMemoryCloudModel } from '../../../dev/standIns/memoryModels';
import { createTestServices } from '../../../tests/support/createTestServices';
import { createTestStore } from '../../../tests/support/createTestStore';
import { createFailure } from '../../domain/result';
import { selectCurrentPrompt } from '../prompts/promptsSlice';
import { checkDeviceModel, generateText } from './modelThunks';

const REQUEST = { task: 'summarize', text: 'Trains run at night.', source: 'page', backend: 'cloud' };

let cloudModel;
let services;
let store;
let controller;

beforeEach(() => {
  cloudModel = createMemoryCloudModel();
  services = createTestServices({ cloud: { languageModel: cloudModel } });
  store = createTestStore(services);
  controller = new AbortController();
});

function startRequest(overrides = {}) {
  return store.dispatch(generateText({ ...REQUEST, ...overrides }, controller.signal));
}

function getConsentPrompt() {
  return selectCurrentPrompt(store.getState());
}

test('the cloud receives exactly the text that the consent prompt holds', async () => {
  const result = startRequest({ text: ` \0${'a'.repeat(25_000)}` });
  const { prompt, submitAnswer } = getConsentPrompt();

  submitAnswer(true);
  await result;

  expect(prompt).toMatchObject({ text: 'a'.repeat(20_000), isTruncated: true });
  expect(cloudModel.requests).toMatchObject([{ text: prompt.text }]);
});

test('consent covers one request only', async () => {
  const firstResult = startRequest();
  getConsentPrompt().submitAnswer(true);
  await firstResult;

  const secondResult = startRequest();
  getConsentPrompt().submitAnswer(false);

  expect(await secondResult).toEqual(createFailure('consentDenied'));
  expect(cloudModel.requests).toHaveLength(1);
});

test('onStart waits for consent', async () => {
  const onStart = jest.fn();
  const result = startRequest({ onStart });
  expect(onStart).not.toHaveBeenCalled();

  getConsentPrompt().submitAnswer(true);
  await result;

  expect(onStart).toHaveBeenCalledTimes(1);
});

test('aborting withdraws the consent prompt and sends nothing', async () => {
  const result = startRequest();

  controller.abort();

  expect(await result).toEqual(createFailure('cancelled'));
  expect(getConsentPrompt()).toBeUndefined();
  expect(cloudModel.requests).toEqual([]);
});

test('an unavailable device model does not fall back to the cloud', async () => {
  services.systemModel.setReady(false);

  expect(await startRequest({ backend: 'device' })).toEqual(createFailure('deviceUnavailable'));
  expect(cloudModel.requests).toEqual([]);
});

test('a blank text fails without asking for consent', async () => {
  expect(await startRequest({ text: ' \n' })).toEqual(createFailure('noText'));
});

test('a build without Firebase fails a cloud request without asking for consent', async () => {
  store = createTestStore();

  expect(await startRequest()).toEqual(createFailure('cloudNotConfigured'));
});

test('an unexpected model error is reported and becomes a failure', async () => {
  const error = new Error('Native module error');
  jest.spyOn(services.systemModel, 'completeChat').mockRejectedValue(error);

  expect(await startRequest({ backend: 'device' })).toEqual(createFailure('failed'));
  expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);
});

test('an error in the availability check is reported and counts as not ready', async () => {
  const error = new Error('Native module error');
  jest.spyOn(services.systemModel, 'isReady').mockRejectedValue(error);

  expect(await store.dispatch(checkDeviceModel())).toBe(false);
  expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);
});
