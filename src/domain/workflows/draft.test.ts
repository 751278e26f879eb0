import { INSTRUCTIONS } from '../../../functions/src/ai/prompts';
import { createStoreWithLibrary, findFolderLocation } from '../../../tests/support/libraryFixtures';
import { selectLibrary } from '../../redux/library/librarySelectors';
import { EMPTY_LIBRARY } from '../library/library';
import { createFailure } from '../result';
import { parseDraft } from './draft';
import { MAX_WAIT_SECONDS, STEP_TYPES } from './step';
import { MAX_STEP_COUNT } from './workflow';

const DEFAULTS = { backend: 'device', location: null } as const;
const OPEN_STEP = { type: 'openUrl', url: 'https://rail.example/' };
const ANSWER = JSON.stringify({ name: 'Rail news', steps: [OPEN_STEP] });

function parseSteps(steps, library = EMPTY_LIBRARY) {
  return parseDraft(JSON.stringify({ steps }), library, DEFAULTS).value.steps;
}

test.each([
  ['alone', ANSWER],
  ['in a code fence', `\`\`\`json\n${ANSWER}\n\`\`\``],
  ['in a code fence, before prose with braces', `\`\`\`\n${ANSWER}\n\`\`\`\nChange {url} if you like.`],
  ['inside prose', `Here it is: ${ANSWER} Enjoy!`],
  ['with a trailing comma', ANSWER.replace(']', ',]')],
])('reads JSON %s', (_, answer) => {
  expect(parseDraft(answer, EMPTY_LIBRARY, DEFAULTS).value).toMatchObject({ name: 'Rail news', steps: [OPEN_STEP] });
});

test.each([
  ['prose', 'I cannot help with that.', 'unreadable'],
  ['cut-off JSON', ANSWER.slice(0, -2), 'unreadable'],
  ['an unknown step type', '{"steps": [{"type": "runScript"}]}', 'unreadable'],
  ['no steps', '{"steps": []}', 'noSteps'],
  ['too many steps', JSON.stringify({ steps: Array(MAX_STEP_COUNT + 1).fill(OPEN_STEP) }), 'tooManySteps'],
  ['a URL of another scheme', '{"steps": [{"type": "openUrl", "url": "peekmark://toggle"}]}', 'invalidStep'],
  ['a wait past the limit', '{"steps": [{"type": "wait", "seconds": 600}]}', 'invalidStep'],
])('rejects %s', (_, answer, expectedFailure) => {
  expect(parseDraft(answer, EMPTY_LIBRARY, DEFAULTS)).toEqual(createFailure(expectedFailure));
});

test('drops the model’s claim that a step is not sensitive', () => {
  expect(parseSteps([{ ...OPEN_STEP, sensitive: false }])).toEqual([{ ...OPEN_STEP, id: 'draft-0' }]);
});

test('ignores the ids, the backend and the location that the model gives', () => {
  const steps = parseSteps([
    { id: 'a', type: 'summarize', backend: 'cloud' },
    { id: 'a', type: 'addBookmark', location: { profileId: 'work', folderId: null } },
  ]);

  expect(steps).toMatchObject([
    { id: 'draft-0', backend: 'device' },
    { id: 'draft-1', location: null },
  ]);
});

test('treats an empty optional field as omitted', () => {
  expect(parseSteps([{ type: 'addBookmark', url: '', title: null }])).toMatchObject([{ url: null, title: '' }]);
});

test('finds the folder that the model names, in any letter case', () => {
  const store = createStoreWithLibrary([{ 'Reading list': [] }]);

  const [step] = parseSteps([{ type: 'addBookmark', folder: 'reading LIST' }], selectLibrary(store.getState()));

  expect(step.location).toEqual(findFolderLocation(store, 'Reading list'));
});

test('the prompt has a valid example of each step type', () => {
  const examples = INSTRUCTIONS.draftWorkflow.match(/^{"type".*?}/gm).map(json => JSON.parse(json));

  expect(parseSteps(examples).map(step => step.type)).toEqual(STEP_TYPES);
});

test.each([`at most ${MAX_STEP_COUNT}`, `1 to ${MAX_WAIT_SECONDS}`])('the prompt states the limit "%s"', limit => {
  expect(INSTRUCTIONS.draftWorkflow).toContain(limit);
});
