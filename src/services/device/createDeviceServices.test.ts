import { createFirebaseClient } from '../firebase/firebaseClient';
import { createDeviceServices } from './createDeviceServices';

jest.mock('react-native-config', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: name => ({ name }) }));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('firebase/auth', () => ({ getReactNativePersistence: storage => ({ storage }) }));
jest.mock('./createAgentServices', () => ({ createAgentServices: () => ({}) }));
jest.mock('./createPlatformServices', () => ({ createPlatformServices: () => ({}) }));
jest.mock('../firebase/firebaseClient', () => ({ createFirebaseClient: jest.fn() }));
jest.mock('../firebase/createFirebaseServices', () => ({ createFirebaseServices: () => ({}) }));

test('a build without .env has no cloud services', () => {
  expect(createDeviceServices().cloud).toBeNull();
});

test('a build with Firebase settings stores the session in AsyncStorage', () => {
  const firebaseOptions = { projectId: 'demo-a', apiKey: 'key' };

  createDeviceServices({ firebaseOptions, sentryDsn: null });

  expect(createFirebaseClient).toHaveBeenCalledWith(firebaseOptions, { storage: { name: 'peekmark-auth' } });
});
