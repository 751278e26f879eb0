import emulatorConfig from '../../firebase.emulators.json';

/** The `demo-` prefix keeps the Firebase CLI away from every real project. */
export const EMULATOR_PROJECT_ID = 'demo-peekmark';

export const EMULATOR_HOST = emulatorConfig.emulators.auth.host;
export const AUTH_PORT = emulatorConfig.emulators.auth.port;
export const FIRESTORE_PORT = emulatorConfig.emulators.firestore.port;
export const FUNCTIONS_PORT = emulatorConfig.emulators.functions.port;
export const FUNCTIONS_BUNDLE_DIRECTORY = emulatorConfig.functions.source;
