import net from 'node:net';
import { createMemoryNotifications } from '../../dev/standIns/memoryNotifications';
import { accountChanged } from '../../src/redux/account/accountSlice';
import { selectAgentStatus } from '../../src/redux/agent/agentSelectors';
import { changeAgentSettings, retryServer, selectServerFailure } from '../../src/redux/agent/agentSlice';
import { rotateToken, setAgentAccessEnabled } from '../../src/redux/agent/agentThunks';
import { callTool } from '../../src/redux/agentTools/callTool';
import { appStatusChanged } from '../../src/redux/appState/appStateSlice';
import { entitlementExpired } from '../../src/redux/entitlement/entitlementSlice';
import { selectCurrentPrompt } from '../../src/redux/prompts/promptsSlice';
import { notificationPermissionChecked } from '../../src/redux/quickAccess/quickAccessSlice';
import { selectUpgradeRequest } from '../../src/redux/upgrade/upgradeSlice';
import { createNetSockets } from '../../src/services/agent/netSockets';
import { occupyFreePort } from '../support/agentClient';
import { createTestServices } from '../support/createTestServices';
import { setTier } from '../support/setTier';
import { launchPhone, launchPhoneWithAgent } from './agentPhone';
import { formatRequest, openConnection, sendRequest } from './rawHttp';

const RAIL = 'https://rail.example/';
const SWITCHING_OFF = ['switching off', store => store.dispatch(setAgentAccessEnabled(false)), 503];
const LOSING_PRO = ['losing Pro', store => setTier(store, 'free'), 503];
const ROTATING = ['rotating the token', store => store.dispatch(rotateToken()), 401];

describe.each([SWITCHING_OFF, LOSING_PRO, ROTATING])('%s', (_description, revokeAccess, status) => {
  test('refuses a request that has already sent its token', async () => {
    const phone = await launchPhone();
    const { socket, response } = await openConnection(phone);
    socket.write(formatRequest(phone).slice(0, -1));
    await sendRequest(phone);

    revokeAccess(phone.store);

    expect(await response).toMatchObject({ status });
  });

  test('withdraws a pending prompt and refuses its call', async () => {
    const phone = await launchPhoneWithAgent();
    const call = phone.callTool('open_tab', { url: RAIL });
    await phone.waitForPromptCount(1);

    revokeAccess(phone.store);

    await expect(call).rejects.toMatchObject({ code: status });
    expect(phone.countPrompts()).toBe(0);
  });

  test('voids an Allow that has not run yet', async () => {
    const phone = await launchPhoneWithAgent();
    const call = phone.callTool('open_tab', { url: RAIL });
    await phone.waitForPromptCount(1);

    selectCurrentPrompt(phone.store.getState()).submitAnswer(true);
    revokeAccess(phone.store);

    await Promise.allSettled([call]);
    expect(phone.listTabUrls()).toEqual(['']);
  });
});

describe.each([SWITCHING_OFF, LOSING_PRO])('%s', (_description, revokeAccess) => {
  test('closes the port', async () => {
    const phone = await launchPhone();
    const port = phone.getPort();

    revokeAccess(phone.store);

    await expect(openConnection(phone, port)).rejects.toMatchObject({ code: 'ECONNREFUSED' });
  });

  test('stops the foreground service', async () => {
    const phone = await launchPhone();

    revokeAccess(phone.store);

    expect(phone.services.notifications.shown.has('agentService')).toBe(false);
  });
});

test('the server resumes with the same token after a renewal', async () => {
  const phone = await launchPhone();
  const headers = { Authorization: `Bearer ${phone.getToken()}` };
  phone.store.dispatch(entitlementExpired());

  setTier(phone.store, 'pro');
  await phone.waitForServer();

  expect(await sendRequest(phone, { headers })).toMatchObject({ status: 200 });
});

test.each([
  ['the subscription has ended', store => setTier(store, 'free')],
  ['a sign-out', store => store.dispatch(accountChanged(null))],
])('access stays off when Pro returns after %s', async (_description, removePro) => {
  const { store } = await launchPhone();
  removePro(store);

  setTier(store, 'pro');

  expect(selectAgentStatus(store.getState())).toBe('off');
});

test('a call that outlives Pro cannot raise the Upgrade sheet', async () => {
  const { store } = await launchPhone({ tabUrls: Array(5).fill(RAIL) });
  setTier(store, 'free');

  await store.dispatch(callTool('open_tab', { url: RAIL }, new AbortController().signal));

  expect(selectUpgradeRequest(store.getState())).toBeNull();
});

describe('when the port is in use', () => {
  async function launchOnOccupiedPort() {
    const { port, releasePort } = await occupyFreePort();
    const services = createTestServices({ sockets: createNetSockets(net) });
    return { ...(await launchPhone({ services, settings: { port } })), port, releasePort };
  }

  test('the server stops without a crash report', async () => {
    const phone = await launchOnOccupiedPort();

    expect(selectServerFailure(phone.store.getState())).toBe('portInUse');
    expect(phone.services.crashReporter.reportError).not.toHaveBeenCalled();
  });

  test('Retry opens it once it is free', async () => {
    const phone = await launchOnOccupiedPort();
    await phone.releasePort();

    phone.store.dispatch(retryServer());
    await phone.waitForServer();

    expect(phone.getPort()).toBe(phone.port);
  });

  test('another port can be chosen', async () => {
    const phone = await launchOnOccupiedPort();
    const { port, releasePort } = await occupyFreePort();
    await releasePort();

    phone.store.dispatch(changeAgentSettings({ port }));
    await phone.waitForServer();

    expect(phone.getPort()).toBe(port);
  });
});

describe('on Android', () => {
  test('the server answers in the background, behind a notification', async () => {
    const phone = await launchPhone();

    phone.store.dispatch(appStatusChanged('background'));

    expect(await sendRequest(phone)).toMatchObject({ status: 200 });
    expect(phone.services.notifications.shown.get('agentService').title).toBe('Agent access is on');
  });

  test('the server does not listen in the background if its notification cannot be seen', async () => {
    const phone = await launchPhone();
    phone.store.dispatch(notificationPermissionChecked(false));

    phone.store.dispatch(appStatusChanged('background'));

    expect(phone.getPort()).toBeNull();
  });

  test('a server that stopped in the background waits for the foreground to start again', async () => {
    const phone = await launchPhone();
    phone.store.dispatch(appStatusChanged('background'));
    phone.store.dispatch(entitlementExpired());
    const listen = jest.spyOn(phone.services.sockets, 'listen');

    setTier(phone.store, 'pro');

    expect(listen).not.toHaveBeenCalled();
    expect(phone.services.notifications.shown.has('agentService')).toBe(false);
  });
});

describe('on iOS', () => {
  function launchIphone() {
    const notifications = createMemoryNotifications({ canRunInBackground: false });
    return launchPhoneWithAgent({ services: createTestServices({ notifications }) });
  }

  test('the port closes in the background and opens again on return', async () => {
    const phone = await launchIphone();

    phone.store.dispatch(appStatusChanged('background'));
    const backgroundPort = phone.getPort();
    phone.store.dispatch(appStatusChanged('active'));
    await phone.waitForServer();

    expect(backgroundPort).toBeNull();
    expect(await sendRequest(phone)).toMatchObject({ status: 200 });
  });

  test('a prompt outlasts a short stay in the background', async () => {
    const phone = await launchIphone();
    const call = phone.callTool('open_tab', { url: RAIL });
    await phone.waitForPromptCount(1);

    phone.store.dispatch(appStatusChanged('background'));
    phone.store.dispatch(appStatusChanged('active'));
    await phone.answerPrompt(true);

    expect(await call).toMatchObject({ status: 'loaded' });
  });
});
