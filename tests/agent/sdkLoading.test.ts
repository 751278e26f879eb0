import { launchPhone } from './agentPhone';
import { sendRequest } from './rawHttp';

jest.mock('@modelcontextprotocol/sdk/server/mcp.js', () => {
  throw new Error('The SDK was loaded');
});

test('the server starts and refuses a wrong token without loading the SDK', async () => {
  const phone = await launchPhone();

  expect(await sendRequest(phone, { headers: { Authorization: 'Bearer wrong' } })).toMatchObject({ status: 401 });
  expect(phone.services.crashReporter.reportError).not.toHaveBeenCalled();
});

test('a failure to load the SDK gets 500 and is reported', async () => {
  const phone = await launchPhone();

  expect(await sendRequest(phone)).toMatchObject({ status: 500 });
  expect(phone.services.crashReporter.reportError).toHaveBeenCalledWith(new Error('The SDK was loaded'));
});
