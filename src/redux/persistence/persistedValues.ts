import { agentSettingsSchema } from '../../domain/agent/agentSettings';
import { requestLogSchema } from '../../domain/agent/requestLog';
import { displaySettingsSchema } from '../../domain/quickAccess/launchPlan';
import { agentLogLoaded, selectAgentLog } from '../agent/agentLogSlice';
import { changeAgentSettings, selectAgentSettings } from '../agent/agentSlice';
import { emulationsLoaded, emulationsStateSchema } from '../emulations/emulationsSlice';
import { entitlementLoaded, entitlementStateSchema } from '../entitlement/entitlementSlice';
import { extensionsLoaded, extensionsStateSchema } from '../extensions/extensionsSlice';
import { libraryLocationSchema, openLocation } from '../libraryLocation/libraryLocationSlice';
import { displaySettingsLoaded, selectDisplaySettings } from '../quickAccess/quickAccessSlice';
import { routingStateSchema, rulesLoaded } from '../routing/routingSlice';
import { settingsLoaded, settingsStateSchema } from '../settings/settingsSlice';
import { tabsLoaded, tabsStateSchema } from '../tabs/tabsSlice';
import {
  activeRunsLoaded,
  endedRunsLoaded,
  runListSchema,
  selectActiveRuns,
  selectEndedRuns,
} from '../workflowRuns/workflowRunsSlice';
import { selectWorkflows, workflowsLoaded, workflowsStateSchema } from '../workflows/workflowsSlice';
import { definePersistedValue, type PersistedValue } from './persistedValue';

/** Everything that survives a restart, apart from the library. */
export const PERSISTED_VALUES: readonly PersistedValue[] = [
  definePersistedValue('settings', settingsStateSchema, state => state.settings, settingsLoaded),
  definePersistedValue(
    'libraryLocation',
    libraryLocationSchema,
    state => state.libraryLocation ?? undefined,
    openLocation,
  ),
  definePersistedValue('tabs', tabsStateSchema, state => state.tabs, tabsLoaded),
  definePersistedValue('routing', routingStateSchema, state => state.routing, rulesLoaded),
  definePersistedValue('emulations', emulationsStateSchema, state => state.emulations, emulationsLoaded),
  definePersistedValue('entitlement', entitlementStateSchema, state => state.entitlement, entitlementLoaded),
  definePersistedValue('displays', displaySettingsSchema, selectDisplaySettings, displaySettingsLoaded),
  definePersistedValue('extensions', extensionsStateSchema, state => state.extensions, extensionsLoaded),
  definePersistedValue('workflows', workflowsStateSchema, selectWorkflows, workflowsLoaded),
  definePersistedValue('activeRuns', runListSchema, selectActiveRuns, activeRunsLoaded),
  definePersistedValue('endedRuns', runListSchema, selectEndedRuns, endedRunsLoaded),
  definePersistedValue('agent', agentSettingsSchema, selectAgentSettings, changeAgentSettings),
  definePersistedValue('agentLog', requestLogSchema, selectAgentLog, agentLogLoaded),
];
