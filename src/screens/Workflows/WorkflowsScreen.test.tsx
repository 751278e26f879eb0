import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressButtons, pressDialogButton } from '../../../tests/support/screenActions';
import {
  createWorkflowServices,
  EXTRACT_STEP,
  OPEN_STEP,
  PAGE_TEXT,
  WAIT_STEP,
} from '../../../tests/support/workflowFixtures';
import { openWorkflows, runAndApprove } from '../../../tests/support/workflowFlows';

let services;

beforeEach(() => {
  services = createWorkflowServices();
});

test('shows the step count and the last run', async () => {
  await openWorkflows(services, [OPEN_STEP, EXTRACT_STEP]);
  await runAndApprove();

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Digest' })).toHaveTextContent(/2 steps · .*Succeeded/);
});

test('renames a workflow', async () => {
  await openWorkflows(services, [WAIT_STEP]);

  await pressButtons('Options for Digest', 'Rename');
  fillField('Name', 'Evening news');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Run Evening news' })).toBeOnTheScreen();
});

test('deletes a workflow after a confirmation', async () => {
  await openWorkflows(services, [WAIT_STEP]);

  await pressButtons('Options for Digest', 'Delete');
  await pressDialogButton('Delete “Digest”?', 'Delete');

  expect(screen.getByText('Let Peekmark do the routine')).toBeOnTheScreen();
});

test('Undo restores a deleted workflow with its history', async () => {
  await openWorkflows(services, [OPEN_STEP, EXTRACT_STEP]);
  await runAndApprove();
  await pressButtons('Back', 'Options for Digest', 'Delete');
  await pressDialogButton('Delete “Digest”?', 'Delete');

  await pressButtons('Undo', 'History of Digest', 'Succeeded · Version 1', 'View the text of step 2');

  expect(await screen.findByText(PAGE_TEXT)).toBeOnTheScreen();
});
