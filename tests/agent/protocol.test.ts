import { TOOL_NAMES } from '../../src/domain/agent/requestLog';
import { selectAgentLog } from '../../src/redux/agent/agentLogSlice';
import { READ_LOG_DELAY_MS } from '../../src/redux/agent/createRequestLogger';
import { AGENT_TOOLS } from '../../src/redux/agentTools/callTool';
import { launchPhoneWithAgent } from './agentPhone';

test('the server lists every tool', async () => {
  const { client } = await launchPhoneWithAgent();

  const { tools } = await client.listTools();

  expect(tools.map(tool => tool.name)).toEqual(TOOL_NAMES);
});

test('every tool and argument has a description', async () => {
  const { client } = await launchPhoneWithAgent();

  const { tools } = await client.listTools();

  const declarations = tools.flatMap(tool => [tool, ...Object.values(tool.inputSchema.properties)]);
  expect(declarations.filter(declaration => !declaration.description)).toEqual([]);
});

test('connecting and each call are logged once, newest first', async () => {
  const phone = await launchPhoneWithAgent();

  await phone.callTool('list_tabs');
  await phone.callTool('close_tab', { tabId: 'missing' });

  expect(selectAgentLog(phone.store.getState())).toMatchObject([
    { method: 'close_tab', result: 'notFound' },
    { method: 'list_tabs', result: 'allowed' },
    { method: 'initialize', result: 'allowed' },
  ]);
});

test('allowed reads are logged together after a delay', async () => {
  jest.useFakeTimers();
  const phone = await launchPhoneWithAgent();
  await phone.callTool('list_tabs');
  await phone.callTool('list_profiles');

  jest.advanceTimersByTime(READ_LOG_DELAY_MS);

  const methods = selectAgentLog(phone.store.getState()).map(request => request.method);
  expect(methods).toEqual(['list_profiles', 'list_tabs', 'initialize']);
});

test('a change is logged before its response', async () => {
  const phone = await launchPhoneWithAgent();

  await phone.callTool('create_folder', { title: 'Travel' });

  expect(phone.getLastRequest()).toMatchObject({ method: 'create_folder', result: 'allowed' });
});

test.each([
  ['a missing argument', 'search_bookmarks', {}, 'query'],
  ['a blank query', 'search_bookmarks', { query: ' ' }, 'query'],
  ['a misspelled argument', 'list_bookmarks', { folder_id: 'a' }, 'folder_id'],
  ['a page of 101 items', 'list_tabs', { limit: 101 }, 'limit'],
  ['101 ids', 'delete_bookmarks', { ids: Array(101).fill('a') }, 'ids'],
  ['100,000 ids', 'delete_bookmarks', { ids: Array(100_000).fill(0) }, 'maximum'],
  ['an overlong URL', 'open_tab', { url: `https://a.example/${'x'.repeat(2_048)}` }, 'url'],
])('a call with %s is rejected with its cause', async (_description, name, input, expectedText) => {
  const phone = await launchPhoneWithAgent();

  const result = await phone.client.callTool({ name, arguments: input });

  expect(result).toMatchObject({ isError: true, content: [{ text: expect.stringContaining(expectedText) }] });
  expect(phone.getLastRequest()).toMatchObject({ method: name, result: 'invalidCall' });
});

test('the name of an unknown tool is not logged', async () => {
  const phone = await launchPhoneWithAgent();

  await phone.callTool(phone.getToken());

  expect(phone.getLastRequest()).toMatchObject({ method: null, result: 'invalidCall' });
});

test('a failure tells the agent what to do next', async () => {
  const { client } = await launchPhoneWithAgent();

  const result = await client.callTool({ name: 'close_tab', arguments: { tabId: 'missing' } });

  expect(result).toMatchObject({ isError: true, content: [{ text: expect.stringContaining('Call list_tabs') }] });
});

test('an unexpected error is reported, and its message is kept from the agent', async () => {
  const phone = await launchPhoneWithAgent();
  const error = new Error('private text');
  jest.spyOn(AGENT_TOOLS.list_tabs, 'planCall').mockImplementationOnce(() => {
    throw error;
  });

  const output = await phone.callTool('list_tabs');

  expect(output).toEqual({ error: 'internalError', message: expect.not.stringContaining('private') });
  expect(phone.services.crashReporter.reportError).toHaveBeenCalledWith(error);
});
