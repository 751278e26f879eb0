import { waitUntilState } from '../../dev/waitUntilState';
import { formatClientConfig } from '../../src/domain/agent/clientSetup';
import { selectAgentLog } from '../../src/redux/agent/agentLogSlice';
import { selectAgentStatus } from '../../src/redux/agent/agentSelectors';
import { startAgentServer } from '../../src/redux/agent/agentServer';
import {
  changeAgentSettings,
  selectIsKeychainBusy,
  selectListeningPort,
  selectToken,
} from '../../src/redux/agent/agentSlice';
import { selectCurrentPrompt, selectPromptQueue } from '../../src/redux/prompts/promptsSlice';
import { openUrl } from '../../src/redux/tabs/openUrl';
import { selectTabs } from '../../src/redux/tabs/tabsSlice';
import { selectActiveToast } from '../../src/redux/toast/toastSlice';
import { connectClient } from '../support/agentClient';
import { connectMemoryPages } from '../support/connectMemoryPages';
import { createTestServices } from '../support/createTestServices';
import { launchTestStore } from '../support/createTestStore';
import { findItemByTitle, seedProfile } from '../support/libraryFixtures';
import { setTier } from '../support/setTier';

const stopFunctions = [];

afterEach(() => {
  stopFunctions.splice(0).forEach(stopServer => stopServer());
  jest.useRealTimers();
});

/**
 * Launches the store of a Pro phone with agent access on, and waits until its server has started or failed.
 * `profiles` maps the name of each profile to its tree literal.
 */
export async function launchPhone({
  settings = {},
  profiles = {},
  tabUrls = [],
  services = createTestServices(),
} = {}) {
  const store = await launchTestStore(services);
  setTier(store, 'pro');
  connectMemoryPages(store, services.pages);
  Object.entries(profiles).forEach(([name, tree]) => seedProfile(store, tree, name));
  for (const url of tabUrls) {
    await store.dispatch(openUrl(url, 'newTab'));
  }
  store.dispatch(changeAgentSettings({ isEnabled: true, ...settings }));
  const stopServer = store.dispatch(startAgentServer());
  stopFunctions.push(stopServer);

  const phone = {
    store,
    services,
    stopServer,
    getPort: () => selectListeningPort(store.getState()),
    getToken: () => selectToken(store.getState()),
    getItemId: title => findItemByTitle(store, title).id,
    getTabId: url => selectTabs(store.getState()).find(tab => tab.url === url).id,
    getToast: () => selectActiveToast(store.getState()),
    getLastRequest: () => selectAgentLog(store.getState())[0],
    listTabUrls: () => selectTabs(store.getState()).map(tab => tab.url),
    countPrompts: () => selectPromptQueue(store.getState()).length,
    waitForPromptCount: count => waitUntilState(store, () => phone.countPrompts() === count),
    waitForServer: () =>
      waitUntilState(store, state => selectAgentStatus(state) !== 'starting' && !selectIsKeychainBusy(state)),

    /** Waits for a prompt, answers it, and returns the action that it showed. */
    async answerPrompt(isAllowed) {
      await waitUntilState(store, () => phone.countPrompts() > 0);
      const { prompt, submitAnswer } = selectCurrentPrompt(store.getState());
      submitAnswer(isAllowed);
      return prompt.action;
    },

    /** Connects the official client. `callTool` resolves to the structured content of the result. */
    async connectAgent(token = phone.getToken()) {
      const client = await connectClient(formatClientConfig(phone.getPort(), token));
      const callTool = async (name, input?, options?) =>
        (await client.callTool({ name, arguments: input }, undefined, options)).structuredContent;
      return { client, callTool };
    },
  };
  await phone.waitForServer();
  return phone;
}

export async function launchPhoneWithAgent(options?) {
  const phone = await launchPhone(options);
  return { ...phone, ...(await phone.connectAgent()) };
}
