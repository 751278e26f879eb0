import { fireEvent, screen } from '@testing-library/react-native';
import { chooseMenuItem } from './browserFlows';
import { launchTestStore, waitUntilSaved } from './createTestStore';
import { seedProfile } from './libraryFixtures';
import { renderApp } from './renderApp';
import { fillField, pressButton, pressDelayedButton } from './screenActions';
import { addWorkflow, PAGE_URL } from './workflowFixtures';

export const APPROVAL_TITLE = 'Run “Digest”?';
export const DISCARD_TITLE = 'Discard your changes?';
export const DESCRIPTION = `Summarize ${PAGE_URL} and save it`;

/** Opens the Workflows screen. If `steps` is given, it lists one workflow, "Digest". */
export async function openWorkflows(services, steps?) {
  const store = await launchTestStore(services);
  seedProfile(store, [{ News: [] }]);
  if (steps) {
    addWorkflow(store, steps);
  }
  await waitUntilSaved(store);
  await renderApp(services);
  await chooseMenuItem('Workflows');
}

export async function runAndApprove() {
  await pressButton('Run Digest');
  await pressDelayedButton('Allow');
  await screen.findByRole('button', { name: 'Run again' });
}

export async function requestDraft(services, backendName = 'Phone') {
  await openWorkflows(services);
  await pressButton('Draft with AI');
  fillField('What should it do?', DESCRIPTION);
  fireEvent.press(screen.getByRole('tab', { name: backendName }));
  await pressButton('Write draft');
}
