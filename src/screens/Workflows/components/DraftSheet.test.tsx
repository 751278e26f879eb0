import { screen } from '@testing-library/react-native';
import { pressButton, pressDelayedButton } from '../../../../tests/support/screenActions';
import { createWorkflowServices } from '../../../../tests/support/workflowFixtures';
import { DESCRIPTION, openWorkflows, requestDraft } from '../../../../tests/support/workflowFlows';
import { createFailure, createSuccess } from '../../../domain/result';

let services;

beforeEach(() => {
  services = createWorkflowServices();
});

test('a cloud draft sends only the description, after consent', async () => {
  await requestDraft(services, 'Cloud');
  expect(services.cloud.languageModel.requests).toEqual([]);

  await pressDelayedButton('Send');

  expect(services.cloud.languageModel.requests).toMatchObject([{ task: 'draftWorkflow', text: DESCRIPTION }]);
});

test.each([
  [createSuccess('I cannot do that.'), /answer was not a workflow/],
  [createFailure('deviceRefused'), /model could not answer/],
])('the answer %j is explained, and the description stays', async (answer, expectedMessage) => {
  services.systemModel.queueAnswer(answer);

  await requestDraft(services);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByDisplayValue(DESCRIPTION)).toBeOnTheScreen();
});

test('Cancel aborts the request', async () => {
  services.systemModel.queueAnswer('stall');
  await requestDraft(services);

  await pressDelayedButton('Cancel');

  expect(services.systemModel.requests[0].signal.aborted).toBe(true);
  expect(screen.getByRole('button', { name: 'Write draft' })).toBeEnabled();
});

test('the cloud is preselected if no model is ready', async () => {
  services.systemModel.setReady(false);
  await openWorkflows(services);

  await pressButton('Draft with AI');

  expect(screen.getByRole('tab', { name: 'Cloud' })).toBeSelected();
});
