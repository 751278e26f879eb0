/** The entry point of debug builds: the device services, with the Firebase emulators and the fake store. */
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry, LogBox, Platform } from 'react-native';
import Config from 'react-native-config';
import { App } from '../App';
import { name as appName } from '../app.json';
import { createAuthPersistence } from '../src/services/device/authPersistence';
import { createDeviceServices } from '../src/services/device/createDeviceServices';
import { createEmulatorServices } from './firebase/emulatorServices';
import { createFakeBilling } from './standIns/fakeBilling';

// The Android emulator reaches the development computer's loopback interface at 10.0.2.2.
const DEFAULT_EMULATOR_HOST = Platform.OS === 'android' ? '10.0.2.2' : '127.0.0.1';

// react-native-sortables passes dependency lists that only the web needs. They have no effect on a phone.
LogBox.ignoreLogs(['Dependencies should only be used on the web']);

const services = {
  ...createDeviceServices({ firebaseOptions: null, sentryDsn: null, supportEmail: 'support@example.com' }),
  billing: createFakeBilling(createAsyncStorage('fake-store')),
  cloud: createEmulatorServices({
    host: Config.FIREBASE_EMULATOR_HOST || DEFAULT_EMULATOR_HOST,
    persistence: createAuthPersistence(),
  }),
};

function DebugApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => DebugApp);
