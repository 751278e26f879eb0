import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createFailure, createSuccess } from '../../src/domain/result';
import { MAX_WAIT_SECONDS } from '../../src/domain/workflows/step';
import { i18n } from '../../src/i18n/i18n';
import { chooseMenuItem } from '../support/browserFlows';
import { launchTestStore, waitUntilSaved } from '../support/createTestStore';
import { seedProfile } from '../support/libraryFixtures';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton, pressButtons, pressDialogButton } from '../support/screenActions';
import {
  addWorkflow,
  BOOKMARK_STEP,
  CLOUD_SUMMARY_STEP,
  createWorkflowServices,
  DEVICE_SUMMARY_STEP,
  EXTRACT_STEP,
  OPEN_STEP,
  PAGE_TEXT,
  PAGE_URL,
  WAIT_STEP,
} from '../support/workflowFixtures';

const APPROVAL_TITLE = 'Run “Digest”?';
const DISCARD_TITLE = 'Discard your changes?';
const DESCRIPTION = `Summarize ${PAGE_URL} and save it`;

let services;

beforeEach(() => {
  services = createWorkflowServices();
});

/** Opens the Workflows screen. If `steps` is given, it lists one workflow, "Digest". */
async function openWorkflows(steps?) {
  const store = await launchTestStore(services);
  seedProfile(store, [{ News: [] }]);
  if (steps) {
    addWorkflow(store, steps);
  }
  await waitUntilSaved(store);
  await renderApp(services);
  await chooseMenuItem('Workflows');
}

/** Finds a button that ignores input just after it appears. */
function findEnabledButton(name) {
  return screen.findByRole('button', { name, disabled: false }, { timeout: 10_000 });
}

async function pressDelayedButton(name) {
  await findEnabledButton(name);
  await pressButton(name);
}

async function runAndApprove() {
  await pressButton('Run Digest');
  await pressDelayedButton('Allow');
  await screen.findByRole('button', { name: 'Run again' });
}

async function requestDraft(backendName = 'Phone') {
  await openWorkflows();
  await pressButton('Draft with AI');
  fillField('What should it do?', DESCRIPTION);
  fireEvent.press(screen.getByRole('tab', { name: backendName }));
  await pressButton('Write draft');
}

describe('Stale approval', () => {
  test('an edited workflow asks again, and its run records the new version', async () => {
    services.pages.setSite('https://oven.example/', { text: 'Rye rises slowly.' });
    await openWorkflows([OPEN_STEP, EXTRACT_STEP]);
    await runAndApprove();
    await pressButtons('Back', 'Digest', 'Step 1: Open a page');
    fillField('Address', 'oven.example');
    await pressButtons('Done', 'Save');

    await pressButton('Run Digest');

    expect(within(screen.getByLabelText(APPROVAL_TITLE)).getByText('https://oven.example/')).toBeOnTheScreen();
    expect(services.pages.loadedUrls).toEqual([PAGE_URL]);
    await pressDelayedButton('Allow');
    await pressButtons('Back', 'History of Digest');
    expect(await screen.findByText('Succeeded · Version 2')).toBeOnTheScreen();
    expect(screen.getByText('Succeeded · Version 1')).toBeOnTheScreen();
  });

  test('an unedited workflow runs again without a prompt', async () => {
    await openWorkflows([OPEN_STEP, EXTRACT_STEP]);
    await runAndApprove();

    await pressDelayedButton('Run again');

    await waitFor(() => expect(services.pages.loadedUrls).toEqual([PAGE_URL, PAGE_URL]));
  });
});

describe('AI draft review', () => {
  test('a draft can be neither run nor saved', async () => {
    await requestDraft();

    expect(await screen.findByRole('heading', { name: 'Review draft' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Run|Save)/ })).not.toBeOnTheScreen();
  });

  test('a discarded draft leaves nothing to run', async () => {
    await requestDraft();

    await pressButton('Discard');
    await pressDialogButton(DISCARD_TITLE, 'Discard');

    expect(screen.getByText('Let Peekmark do the routine')).toBeOnTheScreen();
  });

  test('an accepted draft runs after approval', async () => {
    services.systemModel.queueAnswer(createSuccess(JSON.stringify({ name: 'Rail news', steps: [OPEN_STEP] })));
    await requestDraft();

    await pressButtons('Accept draft', 'Run Rail news');
    await pressDelayedButton('Allow');

    expect(await screen.findByText('All steps done')).toBeOnTheScreen();
  });

  test('a cloud draft sends only the description, after consent', async () => {
    await requestDraft('Cloud');
    expect(services.cloud.languageModel.requests).toEqual([]);

    await pressDelayedButton('Send');

    expect(services.cloud.languageModel.requests).toMatchObject([{ task: 'draftWorkflow', text: DESCRIPTION }]);
  });

  test.each([
    [createSuccess('I cannot do that.'), /answer was not a workflow/],
    [createFailure('deviceRefused'), /model could not answer/],
  ])('the answer %j is explained, and the description stays', async (answer, expectedMessage) => {
    services.systemModel.queueAnswer(answer);

    await requestDraft();

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByDisplayValue(DESCRIPTION)).toBeOnTheScreen();
  });

  test('Cancel aborts the request', async () => {
    services.systemModel.queueAnswer('stall');
    await requestDraft();

    await pressButton('Cancel');

    expect(services.systemModel.requests[0].signal.aborted).toBe(true);
    expect(screen.getByRole('button', { name: 'Write draft' })).toBeEnabled();
  });

  test('the cloud is preselected if no model is ready', async () => {
    services.systemModel.setReady(false);
    await openWorkflows();

    await pressButton('Draft with AI');

    expect(screen.getByRole('tab', { name: 'Cloud' })).toBeSelected();
  });
});

describe('the list', () => {
  test('shows the step count and the last run', async () => {
    await openWorkflows([OPEN_STEP, EXTRACT_STEP]);
    await runAndApprove();

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Digest' })).toHaveTextContent(/2 steps · .*Succeeded/);
  });

  test('renames a workflow', async () => {
    await openWorkflows([WAIT_STEP]);

    await pressButtons('Options for Digest', 'Rename');
    fillField('Name', 'Evening news');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Run Evening news' })).toBeOnTheScreen();
  });

  test('deletes a workflow after a confirmation', async () => {
    await openWorkflows([WAIT_STEP]);

    await pressButtons('Options for Digest', 'Delete');
    await pressDialogButton('Delete “Digest”?', 'Delete');

    expect(screen.getByText('Let Peekmark do the routine')).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  test('needs a name and a step', async () => {
    await openWorkflows();

    await pressButtons('New', 'Save');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one step.')).toBeOnTheScreen();
  });

  test('shows an invalid address beside its field', async () => {
    await openWorkflows();
    await pressButtons('New', 'Add step', 'Open a page');

    fillField('Address', 'night trains');
    await pressButton('Add');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a web address, such as example.com.');
  });

  test('explains a summary that was moved before its text, and does not save', async () => {
    await openWorkflows([EXTRACT_STEP, DEVICE_SUMMARY_STEP]);

    await pressButtons('Digest', 'Reorder Step 2: Summarize', 'Move up', 'Save');

    expect(screen.getByText(/^There is no text to summarize yet/)).toBeOnTheScreen();
    expect(screen.getByText('Fix step 1 first.')).toBeOnTheScreen();
  });

  test('removes a step', async () => {
    await openWorkflows([OPEN_STEP, WAIT_STEP]);

    await pressButtons('Digest', 'Step 2: Wait', 'Remove step', 'Save');

    expect(screen.getByText('1 step · not run yet')).toBeOnTheScreen();
  });

  test('sets the folder of a bookmark step', async () => {
    await openWorkflows();
    await pressButtons('New', 'Add step', 'Add a bookmark', 'Folder · Work');

    fireEvent.press(screen.getByRole('radio', { name: /News/ }));
    await pressButtons('Use this folder', 'Add');

    expect(screen.getByText('The page you are on · Chrome · Work › News')).toBeOnTheScreen();
  });

  test('warns about an on-device summary if no model is ready', async () => {
    services.systemModel.setReady(false);
    await openWorkflows([EXTRACT_STEP, DEVICE_SUMMARY_STEP]);

    await pressButton('Digest');

    expect(await screen.findByText(/^Switch from Phone to Cloud/)).toBeOnTheScreen();
  });

  test('asks for another folder if that of a bookmark step was deleted', async () => {
    await openWorkflows([{ ...BOOKMARK_STEP, location: { profileId: 'deleted', folderId: 'deleted' } }]);

    await pressButtons('Digest', 'Step 1: Add a bookmark');

    expect(screen.getByRole('button', { name: 'Folder · Choose a folder' })).toBeOnTheScreen();
  });

  test('asks before leaving with unsaved edits', async () => {
    await openWorkflows([WAIT_STEP]);
    await pressButtons('Digest', 'Add step', 'Extract text', 'Add');

    await pressButton('Back');

    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
  });

  test('asks before closing a changed step form', async () => {
    await openWorkflows([WAIT_STEP]);
    await pressButtons('Digest', 'Step 1: Wait');
    fillField('Seconds', '5');

    await pressButton('Close');

    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
  });
});

describe('a run', () => {
  afterEach(() => act(() => i18n.changeLanguage('en')));

  test('shows the target of each sensitive step for approval', async () => {
    await openWorkflows([OPEN_STEP, EXTRACT_STEP, CLOUD_SUMMARY_STEP, { ...BOOKMARK_STEP, url: 'oven.example/rye' }]);

    await pressButton('Run Digest');

    const prompt = within(screen.getByLabelText(APPROVAL_TITLE));
    expect(prompt.getByText(PAGE_URL)).toBeOnTheScreen();
    expect(prompt.getByText(/^Text from rail.example/)).toBeOnTheScreen();
    expect(prompt.getByText('https://oven.example/rye Into My bookmarks')).toBeOnTheScreen();
  });

  test('can be cancelled', async () => {
    await openWorkflows([{ ...WAIT_STEP, seconds: MAX_WAIT_SECONDS }]);
    await pressButton('Run Digest');

    await pressDelayedButton('Cancel run');

    expect(screen.getByText('Cancelled at step 1 of 1')).toBeOnTheScreen();
  });

  test('is not cancelled by a double tap on Run again', async () => {
    await openWorkflows([{ ...WAIT_STEP, seconds: MAX_WAIT_SECONDS }]);
    await pressButton('Run Digest');
    await pressDelayedButton('Cancel run');

    fireEvent.press(await findEnabledButton('Run again'));

    expect(screen.getByRole('button', { name: 'Cancel run' })).toBeDisabled();
    await pressDelayedButton('Cancel run');
  });

  test('says which step failed and why', async () => {
    await openWorkflows([OPEN_STEP, { ...EXTRACT_STEP, selector: '.missing' }, BOOKMARK_STEP]);

    await runAndApprove();

    expect(screen.getByText('Failed at step 2 of 3')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/^Nothing on the page matches the selector/);
  });

  test('shows its output from the history', async () => {
    await openWorkflows([OPEN_STEP, EXTRACT_STEP]);
    await runAndApprove();

    await pressButtons('Back', 'History of Digest', 'Succeeded · Version 1', 'View the text of step 2');

    expect(await screen.findByText(PAGE_TEXT)).toBeOnTheScreen();
  });

  test('shows its log in the current language', async () => {
    await openWorkflows([OPEN_STEP, EXTRACT_STEP]);
    await runAndApprove();

    await act(() => i18n.changeLanguage('ar'));

    expect(screen.getByText(/^تم تحميل .rail\.example/)).toBeOnTheScreen();
  });
});
