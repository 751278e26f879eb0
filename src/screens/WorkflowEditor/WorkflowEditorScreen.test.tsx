import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressButton, pressButtons } from '../../../tests/support/screenActions';
import {
  BOOKMARK_STEP,
  createWorkflowServices,
  DEVICE_SUMMARY_STEP,
  EXTRACT_STEP,
  OPEN_STEP,
  WAIT_STEP,
} from '../../../tests/support/workflowFixtures';
import { DISCARD_TITLE, openWorkflows } from '../../../tests/support/workflowFlows';

let services;

beforeEach(() => {
  services = createWorkflowServices();
});

test('needs a name and a step', async () => {
  await openWorkflows(services);

  await pressButtons('New', 'Save');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByText('Add at least one step.')).toBeOnTheScreen();
});

test('shows an invalid address beside its field', async () => {
  await openWorkflows(services);
  await pressButtons('New', 'Add step', 'Open a page');

  fillField('Address', 'night trains');
  await pressButton('Add');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a web address, such as example.com.');
});

test('explains a summary that was moved before its text, and does not save', async () => {
  await openWorkflows(services, [EXTRACT_STEP, DEVICE_SUMMARY_STEP]);

  await pressButtons('Digest', 'Reorder Step 2: Summarize', 'Move up', 'Save');

  expect(screen.getByText(/^There is no text to summarize yet/)).toBeOnTheScreen();
  expect(screen.getByText('Fix step 1 first.')).toBeOnTheScreen();
});

test('removes a step', async () => {
  await openWorkflows(services, [OPEN_STEP, WAIT_STEP]);

  await pressButtons('Digest', 'Step 2: Wait', 'Remove step', 'Save');

  expect(screen.getByText('1 step · not run yet')).toBeOnTheScreen();
});

test('sets the folder of a bookmark step', async () => {
  await openWorkflows(services);
  await pressButtons('New', 'Add step', 'Add a bookmark', 'Folder · Work');

  fireEvent.press(screen.getByRole('radio', { name: /News/ }));
  await pressButtons('Use this folder', 'Add');

  expect(screen.getByText('The page you are on · Chrome · Work › News')).toBeOnTheScreen();
});

test('warns about an on-device summary if no model is ready', async () => {
  services.systemModel.setReady(false);
  await openWorkflows(services, [EXTRACT_STEP, DEVICE_SUMMARY_STEP]);

  await pressButton('Digest');

  expect(await screen.findByText(/^Switch from Phone to Cloud/)).toBeOnTheScreen();
});

test('asks for another folder if that of a bookmark step was deleted', async () => {
  await openWorkflows(services, [{ ...BOOKMARK_STEP, location: { profileId: 'deleted', folderId: 'deleted' } }]);

  await pressButtons('Digest', 'Step 1: Add a bookmark');

  expect(screen.getByRole('button', { name: 'Folder · Choose a folder' })).toBeOnTheScreen();
});

test('asks before leaving with unsaved edits', async () => {
  await openWorkflows(services, [WAIT_STEP]);
  await pressButtons('Digest', 'Add step', 'Extract text', 'Add');

  await pressButton('Back');

  expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
});

test('asks before closing a changed step form', async () => {
  await openWorkflows(services, [WAIT_STEP]);
  await pressButtons('Digest', 'Step 1: Wait');
  fillField('Seconds', '5');

  await pressButton('Close');

  expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
});
