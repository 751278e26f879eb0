import { DeviceEventEmitter, NativeModules } from 'react-native';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { createAgentServices } from './createAgentServices';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'noAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));
// The library's own JavaScript runs, over a mock of its native module.
jest.mock('react-native-tcp-socket', () => {
  const methodNames = ['listen', 'close', 'write', 'end', 'destroy', 'addListener', 'removeListeners'];
  require('react-native').NativeModules.TcpSockets = Object.fromEntries(methodNames.map(name => [name, jest.fn()]));
  return jest.requireActual('react-native-tcp-socket');
});

const { sockets, keychain } = createAgentServices();
const { TcpSockets } = NativeModules;
const PORT = 7_335;

beforeEach(() => jest.clearAllMocks());

function startListening() {
  const connectionHandlers = { onData: jest.fn(), onClose: jest.fn() };
  const handlers = { onListening: jest.fn(), onError: jest.fn(), onConnection: jest.fn(() => connectionHandlers) };
  const stopListening = sockets.listen(PORT, handlers);
  const [id] = TcpSockets.listen.mock.lastCall;
  const emitEvent = (name, fields) => DeviceEventEmitter.emit(name, { id, ...fields });
  const finishListening = () => emitEvent('listening', { connection: { localAddress: '127.0.0.1', localPort: PORT } });
  return { id, handlers, connectionHandlers, stopListening, emitEvent, finishListening };
}

function acceptConnection() {
  const server = startListening();
  const id = -1 - server.id;
  server.finishListening();
  server.emitEvent('connection', { info: { id, connection: {} } });
  const [connection] = server.handlers.onConnection.mock.lastCall;
  return { ...server, connection, emitEvent: (name, fields?) => DeviceEventEmitter.emit(name, { id, ...fields }) };
}

describe('sockets', () => {
  test('listen on the loopback address only', () => {
    startListening();

    expect(TcpSockets.listen).toHaveBeenCalledWith(expect.any(Number), { port: PORT, host: '127.0.0.1' });
  });

  test('pass on the message of a failed listen', () => {
    const { handlers, emitEvent } = startListening();

    emitEvent('error', { error: 'Address already in use' });

    expect(handlers.onError).toHaveBeenCalledWith(new Error('Address already in use'));
  });

  test('close a port that opens after it was stopped', () => {
    const { stopListening, finishListening } = startListening();

    stopListening();
    finishListening();

    expect(TcpSockets.close).toHaveBeenCalledTimes(1);
  });

  test('do not close a port again that the library closed after an error', () => {
    const { id, stopListening } = acceptConnection();

    DeviceEventEmitter.emit('error', { id, error: 'accept failed' });
    stopListening();

    expect(TcpSockets.close).toHaveBeenCalledTimes(1);
  });

  test('deliver received bytes', () => {
    const { connectionHandlers, emitEvent } = acceptConnection();

    emitEvent('data', { data: 'AQID' });

    expect([...connectionHandlers.onData.mock.lastCall[0]]).toEqual([1, 2, 3]);
  });

  test('end a connection only after its last text is written', () => {
    const { connection, emitEvent } = acceptConnection();

    connection.end('response');
    const earlyEndCount = TcpSockets.end.mock.calls.length;
    emitEvent('written', { msgId: 0 });

    expect([earlyEndCount, TcpSockets.end.mock.calls.length]).toEqual([0, 1]);
  });

  test.each(['end', 'error', 'close'])('write nothing after the event %s', eventName => {
    const { connection, connectionHandlers, emitEvent } = acceptConnection();

    emitEvent(eventName);
    connection.end('response');

    expect(connectionHandlers.onClose).toHaveBeenCalledTimes(1);
    expect(TcpSockets.write).not.toHaveBeenCalled();
  });
});

describe('the keychain', () => {
  test('stores a secret for this device only', async () => {
    setGenericPassword.mockResolvedValue({});

    await keychain.writeSecret('name', 'value');

    const expectedOptions = { service: 'name', accessible: 'thisDeviceOnly', storage: 'noAuth' };
    expect(setGenericPassword).toHaveBeenCalledWith('name', 'value', expectedOptions);
  });

  test('rejects a write that stored nothing', async () => {
    setGenericPassword.mockResolvedValue(false);

    await expect(keychain.writeSecret('name', 'value')).rejects.toThrow('did not store');
  });

  test.each([
    [{ password: 'value' }, 'value'],
    [false, null],
  ])('reads %j as %j', async (credentials, expectedSecret) => {
    getGenericPassword.mockResolvedValue(credentials);

    expect(await keychain.readSecret('name')).toBe(expectedSecret);
  });
});
