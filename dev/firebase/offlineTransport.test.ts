import { createMemoryNetwork } from '../standIns/memoryNetwork';
import { createOfflineTransport } from './offlineTransport';

function createFixture() {
  const stopWatching = jest.fn();
  const server = { readHeadSequence: jest.fn().mockResolvedValue(7), watchLog: () => stopWatching };
  const network = createMemoryNetwork();
  return { server, stopWatching, network, transport: createOfflineTransport(server, network) };
}

test('a call fails without reaching the server while offline', async () => {
  const { server, network, transport } = createFixture();

  network.setOnline(false);

  await expect(transport.readHeadSequence('uid')).rejects.toThrow('offline');
  expect(server.readHeadSequence).not.toHaveBeenCalled();
});

test('a call reaches the server after reconnecting', async () => {
  const { network, transport } = createFixture();
  network.setOnline(false);

  network.setOnline(true);

  expect(await transport.readHeadSequence('uid')).toBe(7);
});

test('going offline ends an open subscription with an error', () => {
  const { stopWatching, network, transport } = createFixture();
  const onError = jest.fn();
  transport.watchLog('uid', 0, jest.fn(), onError);

  network.setOnline(false);

  expect(stopWatching).toHaveBeenCalledTimes(1);
  expect(onError).toHaveBeenCalledTimes(1);
});
