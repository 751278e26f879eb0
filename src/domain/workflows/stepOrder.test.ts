import {
  BOOKMARK_STEP,
  createSteps,
  DEVICE_SUMMARY_STEP,
  EXTRACT_STEP,
  OPEN_STEP,
  PAGE_URL,
  WAIT_STEP,
} from '../../../tests/support/workflowFixtures';
import { EMPTY_LIBRARY } from '../library/library';
import { findStepProblem, isPageUsedLater } from './stepOrder';

test('a summary needs an earlier extraction', () => {
  const steps = createSteps([DEVICE_SUMMARY_STEP, EXTRACT_STEP, DEVICE_SUMMARY_STEP]);

  const problems = steps.map((_, index) => findStepProblem(steps, index, EMPTY_LIBRARY));

  expect(problems).toEqual(['noTextBefore', undefined, undefined]);
});

test('a bookmark step needs its folder to exist', () => {
  const steps = createSteps([{ ...BOOKMARK_STEP, location: { profileId: 'work', folderId: 'news' } }]);

  expect(findStepProblem(steps, 0, EMPTY_LIBRARY)).toBe('folderDeleted');
});

test.each([
  ['an extraction', [WAIT_STEP, EXTRACT_STEP], true],
  ['a bookmark of the current page', [BOOKMARK_STEP], true],
  ['a bookmark of an address', [{ ...BOOKMARK_STEP, url: PAGE_URL }], false],
  ['an extraction from the next page', [OPEN_STEP, EXTRACT_STEP], false],
])('isPageUsedLater for a page followed by %s', (_, laterSteps, expected) => {
  expect(isPageUsedLater(createSteps([OPEN_STEP, ...laterSteps]), 0)).toBe(expected);
});
