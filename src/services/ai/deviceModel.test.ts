import { createMemorySystemModel } from '../../../dev/standIns/memoryModels';
import { buildMessages, INSTRUCTIONS } from '../../../functions/src/ai/prompts';
import { createFailure, createSuccess } from '../../domain/result';
import { createDeviceModel } from './deviceModel';

const CONTEXT_TOKENS = 4_096;
const TWO_CHUNK_TEXT = 'Trains run at night. '.repeat(400);

let systemModel;

beforeEach(() => {
  systemModel = createMemorySystemModel();
});

function generateText(text, { task = 'summarize', signal = new AbortController().signal, onProgress } = {}) {
  return createDeviceModel(systemModel).generateText({ task, text, language: 'en' }, signal, onProgress);
}

function countInstructionTokens([instructions]) {
  return instructions.content.length / 3;
}

test('answers a short text in one pass', async () => {
  await generateText('Trains run at night.');

  expect(systemModel.requests).toMatchObject([{ messages: buildMessages('summarize', 'Trains run at night.', 'en') }]);
});

test('answers a long text from the notes on its chunks', async () => {
  ['First note', 'Second note', 'The summary'].map(createSuccess).forEach(systemModel.queueAnswer);

  const result = await generateText(TWO_CHUNK_TEXT);

  const [firstChunk, secondChunk, notes] = systemModel.requests.map(({ messages }) => messages[1].content);
  expect(firstChunk + secondChunk).toBe(TWO_CHUNK_TEXT);
  expect(notes).toBe('First note\n\nSecond note');
  expect(result).toEqual(createSuccess('The summary'));
});

describe.each([
  { script: 'English', sentence: 'Trains run at night. ', tokensPerCharacter: 1 / 3 },
  { script: 'Arabic', sentence: 'تسير القطارات ليلًا. ', tokensPerCharacter: 1 },
  { script: 'Chinese', sentence: '火车在夜间行驶。', tokensPerCharacter: 1.5 },
])('20,000 characters of $script', ({ sentence, tokensPerCharacter }) => {
  beforeEach(() => generateText(''.padEnd(20_000, sentence)));

  test('each chunk fits the context with its note', () => {
    const tokenCounts = systemModel.requests.map(
      ({ messages, maxTokens }) =>
        countInstructionTokens(messages) + messages[1].content.length * tokensPerCharacter + maxTokens,
    );

    expect(Math.max(...tokenCounts)).toBeLessThan(CONTEXT_TOKENS);
  });

  test('the longest possible notes fit the context with the answer', () => {
    const generatedTokens = systemModel.requests.reduce((sum, { maxTokens }) => sum + maxTokens, 0);

    expect(countInstructionTokens(systemModel.requests.at(-1).messages) + generatedTokens).toBeLessThan(CONTEXT_TOKENS);
  });
});

test.each(Object.keys(INSTRUCTIONS))('the instructions of %s leave room for the input and the answer', promptName => {
  expect(countInstructionTokens(buildMessages(promptName, '', 'en'))).toBeLessThan(700);
});

test('reports progress before each pass', async () => {
  const onProgress = jest.fn();

  await generateText(TWO_CHUNK_TEXT, { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([0, 1 / 3, 2 / 3]);
});

test('a refused chunk fails the whole request', async () => {
  systemModel.queueAnswer(createSuccess('First note'));
  systemModel.queueAnswer(createFailure('deviceRefused'));

  expect(await generateText(TWO_CHUNK_TEXT)).toEqual(createFailure('deviceRefused'));
});

test('aborting starts no further chunk', async () => {
  const controller = new AbortController();
  systemModel.queueAnswer('stall');
  const result = generateText(TWO_CHUNK_TEXT, { signal: controller.signal });

  controller.abort();

  expect(await result).toEqual(createFailure('cancelled'));
  expect(systemModel.requests).toHaveLength(1);
});

test('refuses a workflow description that does not fit one pass', async () => {
  expect(await generateText(TWO_CHUNK_TEXT, { task: 'draftWorkflow' })).toEqual(createFailure('tooLong'));
});
