import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { findEnabledButton, pressButton, pressButtons, pressDelayedButton } from '../../../tests/support/screenActions';
import {
  BOOKMARK_STEP,
  CLOUD_SUMMARY_STEP,
  createWorkflowServices,
  EXTRACT_STEP,
  OPEN_STEP,
  PAGE_TEXT,
  PAGE_URL,
  WAIT_STEP,
} from '../../../tests/support/workflowFixtures';
import { APPROVAL_TITLE, openWorkflows, runAndApprove } from '../../../tests/support/workflowFlows';
import { MAX_WAIT_SECONDS } from '../../domain/workflows/step';
import { i18n } from '../../i18n/i18n';

let services;

beforeEach(() => {
  services = createWorkflowServices();
});

afterEach(() => act(() => i18n.changeLanguage('en')));

test('a run shows the target of each sensitive step for approval', async () => {
  await openWorkflows(services, [
    OPEN_STEP,
    EXTRACT_STEP,
    CLOUD_SUMMARY_STEP,
    { ...BOOKMARK_STEP, url: 'oven.example/rye' },
  ]);

  await pressButton('Run Digest');

  const prompt = within(screen.getByLabelText(APPROVAL_TITLE));
  expect(prompt.getByText(PAGE_URL)).toBeOnTheScreen();
  expect(prompt.getByText(/^Text from rail.example/)).toBeOnTheScreen();
  expect(prompt.getByText('https://oven.example/rye Into My bookmarks')).toBeOnTheScreen();
});

test('a run can be cancelled', async () => {
  await openWorkflows(services, [{ ...WAIT_STEP, seconds: MAX_WAIT_SECONDS }]);
  await pressButton('Run Digest');

  await pressDelayedButton('Cancel run');

  expect(screen.getByText('Cancelled at step 1 of 1')).toBeOnTheScreen();
});

test('a run is not cancelled by a double tap on Run again', async () => {
  await openWorkflows(services, [{ ...WAIT_STEP, seconds: MAX_WAIT_SECONDS }]);
  await pressButton('Run Digest');
  await pressDelayedButton('Cancel run');

  fireEvent.press(await findEnabledButton('Run again'));

  expect(screen.getByRole('button', { name: 'Cancel run' })).toBeDisabled();
  await pressDelayedButton('Cancel run');
});

test('a run says which step failed and why', async () => {
  await openWorkflows(services, [OPEN_STEP, { ...EXTRACT_STEP, selector: '.missing' }, BOOKMARK_STEP]);

  await runAndApprove();

  expect(screen.getByText('Failed at step 2 of 3')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/^Nothing on the page matches the selector/);
});

test('a run shows its output from the history', async () => {
  await openWorkflows(services, [OPEN_STEP, EXTRACT_STEP]);
  await runAndApprove();

  await pressButtons('Back', 'History of Digest', 'Succeeded · Version 1', 'View the text of step 2');

  expect(await screen.findByText(PAGE_TEXT)).toBeOnTheScreen();
});

test('a run shows its log in the current language', async () => {
  await openWorkflows(services, [OPEN_STEP, EXTRACT_STEP]);
  await runAndApprove();

  await act(() => i18n.changeLanguage('ar'));

  expect(screen.getByText(/^تم تحميل .rail\.example/)).toBeOnTheScreen();
});
