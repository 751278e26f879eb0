import { combineReducers } from '@reduxjs/toolkit';
import { accountSlice } from './account/accountSlice';
import { agentLogSlice } from './agent/agentLogSlice';
import { agentSlice } from './agent/agentSlice';
import { appStateSlice } from './appState/appStateSlice';
import { browserSlice } from './browser/browserSlice';
import { busySlice } from './busy/busySlice';
import { configSyncSlice } from './configSync/configSyncSlice';
import { emulationsSlice } from './emulations/emulationsSlice';
import { entitlementSlice } from './entitlement/entitlementSlice';
import { extensionsSlice } from './extensions/extensionsSlice';
import { libraryReducer } from './library/librarySlice';
import { importReducer } from './libraryImport/importSlice';
import { libraryLocationSlice } from './libraryLocation/libraryLocationSlice';
import { pageBriefSlice } from './pageBrief/pageBriefSlice';
import { pagesSlice } from './pages/pagesSlice';
import { persistenceSlice } from './persistence/persistenceSlice';
import { privacySlice } from './privacy/privacySlice';
import { promptsSlice } from './prompts/promptsSlice';
import { quickAccessSlice } from './quickAccess/quickAccessSlice';
import { routingSlice } from './routing/routingSlice';
import { settingsSlice } from './settings/settingsSlice';
import { startupSlice } from './startup/startupSlice';
import { syncSlice } from './sync/syncSlice';
import { tabsSlice } from './tabs/tabsSlice';
import { toastSlice } from './toast/toastSlice';
import { upgradeSlice } from './upgrade/upgradeSlice';
import { workflowRunsSlice } from './workflowRuns/workflowRunsSlice';
import { workflowsSlice } from './workflows/workflowsSlice';

export const rootReducer = combineReducers({
  account: accountSlice.reducer,
  agentLog: agentLogSlice.reducer,
  agent: agentSlice.reducer,
  appState: appStateSlice.reducer,
  browser: browserSlice.reducer,
  busy: busySlice.reducer,
  configSync: configSyncSlice.reducer,
  emulations: emulationsSlice.reducer,
  entitlement: entitlementSlice.reducer,
  extensions: extensionsSlice.reducer,
  library: libraryReducer,
  libraryImport: importReducer,
  libraryLocation: libraryLocationSlice.reducer,
  pageBrief: pageBriefSlice.reducer,
  pages: pagesSlice.reducer,
  persistence: persistenceSlice.reducer,
  privacy: privacySlice.reducer,
  prompts: promptsSlice.reducer,
  quickAccess: quickAccessSlice.reducer,
  routing: routingSlice.reducer,
  settings: settingsSlice.reducer,
  startup: startupSlice.reducer,
  sync: syncSlice.reducer,
  tabs: tabsSlice.reducer,
  toast: toastSlice.reducer,
  upgrade: upgradeSlice.reducer,
  workflowRuns: workflowRunsSlice.reducer,
  workflows: workflowsSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
