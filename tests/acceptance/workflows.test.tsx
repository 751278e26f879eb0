import { screen, waitFor, within } from '@testing-library/react-native';
import { createSuccess } from '../../src/domain/result';
import { fillField, pressButton, pressButtons, pressDelayedButton, pressDialogButton } from '../support/screenActions';
import { createWorkflowServices, EXTRACT_STEP, OPEN_STEP, PAGE_URL } from '../support/workflowFixtures';
import { APPROVAL_TITLE, DISCARD_TITLE, openWorkflows, requestDraft, runAndApprove } from '../support/workflowFlows';

let services;

beforeEach(() => {
  services = createWorkflowServices();
});

describe('Stale approval', () => {
  test('an edited workflow asks again, and its run records the new version', async () => {
    services.pages.setSite('https://oven.example/', { text: 'Rye rises slowly.' });
    await openWorkflows(services, [OPEN_STEP, EXTRACT_STEP]);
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
    await openWorkflows(services, [OPEN_STEP, EXTRACT_STEP]);
    await runAndApprove();

    await pressDelayedButton('Run again');

    await waitFor(() => expect(services.pages.loadedUrls).toEqual([PAGE_URL, PAGE_URL]));
  });
});

describe('AI draft review', () => {
  test('a draft can be neither run nor saved', async () => {
    await requestDraft(services);

    expect(await screen.findByRole('heading', { name: 'Review draft' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Run|Save)/ })).not.toBeOnTheScreen();
  });

  test('a discarded draft leaves nothing to run', async () => {
    await requestDraft(services);

    await pressButton('Discard');
    await pressDialogButton(DISCARD_TITLE, 'Discard');

    expect(screen.getByText('Let Peekmark do the routine')).toBeOnTheScreen();
  });

  test('an accepted draft runs after approval', async () => {
    services.systemModel.queueAnswer(createSuccess(JSON.stringify({ name: 'Rail news', steps: [OPEN_STEP] })));
    await requestDraft(services);

    await pressButtons('Accept draft', 'Run Rail news');
    await pressDelayedButton('Allow');

    expect(await screen.findByText('All steps done')).toBeOnTheScreen();
  });
});
