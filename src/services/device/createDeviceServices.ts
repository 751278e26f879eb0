import Config from 'react-native-config';
import { createFirebaseServices } from '../firebase/createFirebaseServices';
import { createFirebaseClient } from '../firebase/firebaseClient';
import type { Services } from '../Services';
import { createAuthPersistence } from './authPersistence';
import { parseBuildSettings, type BuildSettings } from './buildSettings';
import { createCrashReporter } from './crashReporter';
import { createAgentServices } from './createAgentServices';
import { createPlatformServices } from './createPlatformServices';
import { createDeviceNetwork } from './deviceNetwork';
import { createDeviceSharing } from './deviceSharing';
import { createDeviceStorage } from './deviceStorage';
import { pickFile } from './pickFile';
import { shareFiles } from './shareFiles';
import { createSystemModel } from './systemModel';
import { WebViewPage } from './WebViewPage';

export function createDeviceServices(settings: BuildSettings = parseBuildSettings(Config)): Services {
  const { firebaseOptions, sentryDsn, supportEmail } = settings;
  return {
    // Created first, so that it reports a crash in the others.
    crashReporter: createCrashReporter(sentryDsn),
    storage: createDeviceStorage(),
    files: { pickFile, shareFiles },
    sharing: createDeviceSharing(),
    ...createPlatformServices(),
    ...createAgentServices(),
    network: createDeviceNetwork(),
    PageView: WebViewPage,
    systemModel: createSystemModel(),
    billing: null,
    supportEmail,
    cloud: firebaseOptions && createFirebaseServices(createFirebaseClient(firebaseOptions, createAuthPersistence())),
  };
}
