import { createFailure, createSuccess } from '../result';
import { isSensitiveStep, MAX_SELECTOR_LENGTH, MAX_STEP_URL_LENGTH, parseStep } from './step';

const BOOKMARK = { type: 'addBookmark', url: null, title: '', location: null };

test.each([
  ['adds a missing scheme', { type: 'openUrl', url: ' rail.example/news ' }, { url: 'https://rail.example/news' }],
  ['trims a selector', { type: 'extractText', selector: ' h1, .fare ' }, { selector: 'h1, .fare' }],
  ['puts a title on one line', { ...BOOKMARK, title: ' Rail\nnews ' }, { title: 'Rail news' }],
  ['reads typed seconds', { type: 'wait', seconds: '25' }, { seconds: 25 }],
  ['reads Arabic-Indic digits', { type: 'wait', seconds: '١٢' }, { seconds: 12 }],
])('parseStep %s', (_, input, expectedFields) => {
  expect(parseStep({ id: 'a', ...input })).toEqual(createSuccess({ id: 'a', ...input, ...expectedFields }));
});

test.each([
  { type: 'openUrl', url: '' },
  { type: 'openUrl', url: 'night trains' },
  { type: 'openUrl', url: 'file:///notes.txt' },
  { type: 'extractText', selector: '' },
  { type: 'extractText', selector: 'a[' },
  { type: 'summarize', backend: 'other' },
  { ...BOOKMARK, url: 'mailto:ada@rail.example' },
  { type: 'wait', seconds: 0 },
  { type: 'wait', seconds: 26 },
  { type: 'wait', seconds: 1.5 },
  { type: 'wait', seconds: '' },
  { type: 'runScript' },
])('parseStep rejects %j', input => {
  expect(parseStep({ id: 'a', ...input })).toEqual(createFailure('invalid'));
});

test.each([
  ['a selector', { type: 'extractText', selector: 'a'.repeat(MAX_SELECTOR_LENGTH + 1) }],
  ['a URL with its added scheme', { type: 'openUrl', url: 'rail.example/'.padEnd(MAX_STEP_URL_LENGTH, 'a') }],
])('parseStep limits the length of %s', (_, input) => {
  expect(parseStep({ id: 'a', ...input })).toEqual(createFailure('tooLong'));
});

test.each([
  [{ type: 'openUrl' }, true],
  [{ type: 'addBookmark' }, true],
  [{ type: 'summarize', backend: 'cloud' }, true],
  [{ type: 'summarize', backend: 'device' }, false],
  [{ type: 'extractText' }, false],
  [{ type: 'wait' }, false],
])('isSensitiveStep(%j) is %s', (step, expected) => {
  expect(isSensitiveStep(step)).toBe(expected);
});
