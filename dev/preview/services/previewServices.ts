import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import type { Services } from '../../../src/services/Services';
import { createEmulatorServices } from '../../firebase/emulatorServices';
import { createOfflineConfigTransport, createOfflineTransport } from '../../firebase/offlineTransport';
import { createRejectingTransport } from '../../firebase/rejectingTransport';
import { createFakeBilling } from '../../standIns/fakeBilling';
import { createMemorySystemModel } from '../../standIns/memoryModels';
import { createBrowserAgentServices } from './browserAgentServices';
import { createBrowserFiles } from './browserFiles';
import { createBrowserNetwork } from './browserNetwork';
import { createBrowserPlatform } from './browserPlatform';
import { IframePageView } from './IframePageView';

const network = createBrowserNetwork();
const cloud = createEmulatorServices({ persistence: browserLocalPersistence });

/** The app's services in a browser, with the extra controls that the dev panel uses. */
export const previewServices = {
  storage: createAsyncStorage('peekmark'),
  files: createBrowserFiles(),
  sharing: {
    copyText: text => navigator.clipboard.writeText(text),
    // Most desktop browsers have no share sheet.
    shareText: text => navigator.clipboard.writeText(text),
  },
  ...createBrowserPlatform(),
  ...createBrowserAgentServices(),
  network,
  crashReporter: { reportError: error => console.error(error) },
  PageView: IframePageView,
  systemModel: createMemorySystemModel(),
  billing: createFakeBilling(createAsyncStorage('fake-store')),
  supportEmail: 'support@example.com',
  cloud: {
    ...cloud,
    configTransport: createOfflineConfigTransport(cloud.configTransport, network),
    libraryTransport: createRejectingTransport(createOfflineTransport(cloud.libraryTransport, network)),
  },
} satisfies Services;
