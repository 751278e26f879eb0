import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createMemoryCloud } from '../../dev/standIns/memoryCloud';
import { createMemoryNetwork } from '../../dev/standIns/memoryNetwork';
import { createMemoryServer } from '../../dev/standIns/memoryServer';
import { createFailure } from '../../src/domain/result';
import { chooseMenuItem, openAddress } from '../support/browserFlows';
import { createTestServices } from '../support/createTestServices';
import { renderApp } from '../support/renderApp';
import { pressButton, pressDelayedButton } from '../support/screenActions';

const PAGE_URL = 'https://rail.example/night-trains';
const PAGE_TEXT = 'Trains run at night. Berths sell out early.';
const SELECTION = 'Berths sell out early.';
const PAGE_BRIEF = `Stand-in model: ${PAGE_TEXT}`;
const UNAVAILABLE_MESSAGE = 'AI unavailable on this device or model not ready.';

let services;
let cloudModel;

beforeEach(() => {
  services = createTestServices({ cloud: createMemoryCloud(createMemoryServer(), createMemoryNetwork()) });
  cloudModel = services.cloud.languageModel;
});

async function openBrief(site = {}) {
  services.pages.setSite(PAGE_URL, { text: PAGE_TEXT, selection: SELECTION, ...site });
  await renderApp(services);
  await openAddress(PAGE_URL);
  await chooseMenuItem('Page Brief');
}

function chooseOption(name) {
  fireEvent.press(screen.getByRole('tab', { name }));
}

async function startCloudBrief() {
  await openBrief();
  chooseOption('Cloud');
  await pressButton('Summarize this page');
}

describe('Page Brief without a model', () => {
  beforeEach(() => services.systemModel.setReady(false));

  test('shows the unavailable message and sends no request', async () => {
    await openBrief();

    expect(await screen.findByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
    expect(services.systemModel.requests).toEqual([]);
    expect(cloudModel.requests).toEqual([]);
  });

  test('offers the cloud, which answers after consent', async () => {
    await openBrief();

    await pressButton('Summarize in the cloud');
    await pressDelayedButton('Send');

    expect(await screen.findByText(PAGE_BRIEF)).toBeOnTheScreen();
  });

  test('offers no cloud in a build without Firebase', async () => {
    services.cloud = null;

    await openBrief();

    expect(await screen.findByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryAllByText(/cloud/i)).toEqual([]);
  });
});

describe('cloud consent', () => {
  test('denying it sends nothing and leaves the sheet idle', async () => {
    await startCloudBrief();

    await pressButton('Don’t send');

    expect(cloudModel.requests).toEqual([]);
    expect(screen.getByText('The main points in a few sentences')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Summarize this page' })).toBeEnabled();
  });

  test('shows the selection, and only the selection is sent', async () => {
    await openBrief();
    ['Explain', 'Selection', 'Cloud'].forEach(chooseOption);
    await pressButton('Explain the selection');
    expect(within(await screen.findByLabelText('Send this to the cloud?')).getByText(SELECTION)).toBeOnTheScreen();

    await pressDelayedButton('Send');

    expect(cloudModel.requests).toEqual([
      { task: 'explain', text: SELECTION, language: 'en', signal: expect.anything() },
    ]);
  });

  test('sends the shown text after the page has navigated', async () => {
    services.pages.setSite('https://bank.example/', { text: 'The balance is 12.' });
    await startCloudBrief();
    await screen.findByLabelText('Send this to the cloud?');
    await act(async () => services.pages.getView(PAGE_URL).navigateTo('https://bank.example/'));

    await pressDelayedButton('Send');

    expect(cloudModel.requests).toMatchObject([{ text: PAGE_TEXT }]);
  });

  test.each([
    ['cloudRefused', /declined this text/],
    ['quotaExceeded', /cloud requests are used up/],
    ['timeout', /took too long/],
  ])('is asked again by Retry after the failure %s', async (failure, expectedMessage) => {
    cloudModel.queueAnswer(createFailure(failure));
    await startCloudBrief();
    await pressDelayedButton('Send');
    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);

    await pressButton('Retry');
    await pressDelayedButton('Send');

    expect(await screen.findByText(PAGE_BRIEF)).toBeOnTheScreen();
  });
});

describe('on the phone', () => {
  test.each([
    ['Copy', 'copyText'],
    ['Share', 'shareText'],
  ])('%s passes on the brief', async (buttonName, methodName) => {
    await openBrief();
    await pressButton('Summarize this page');

    await pressButton(buttonName);

    expect(services.sharing[methodName]).toHaveBeenCalledWith(PAGE_BRIEF);
  });

  test('Cancel aborts the request', async () => {
    services.systemModel.queueAnswer('stall');
    await openBrief();
    await pressButton('Summarize this page');
    await screen.findByText('Writing…');

    await pressDelayedButton('Cancel');

    expect(services.systemModel.requests[0].signal.aborted).toBe(true);
    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  });

  test('says that a long page was cut', async () => {
    await openBrief({ text: ''.padEnd(20_001, PAGE_TEXT) });

    await pressButton('Summarize this page');

    expect(await screen.findByText(/cut to its first 20,000 characters/)).toBeOnTheScreen();
  });

  test('offers the whole page when nothing is selected', async () => {
    await openBrief({ selection: '' });
    chooseOption('Selection');
    await pressButton('Summarize the selection');
    expect(await screen.findByText('No text is selected')).toBeOnTheScreen();

    await pressButton('Use the whole page');

    expect(await screen.findByText(PAGE_BRIEF)).toBeOnTheScreen();
  });

  test('says that a blank tab has nothing to read', async () => {
    await renderApp(services);

    await chooseMenuItem('Page Brief');

    expect(await screen.findByText('This tab is empty')).toBeOnTheScreen();
  });
});
