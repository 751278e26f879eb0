import { createSelector } from '@reduxjs/toolkit';
import { isProfilePermitted } from '../../domain/agent/agentSettings';
import { selectIsInBackground } from '../appState/appStateSlice';
import { selectIsPro, selectIsRenewalPending } from '../entitlement/entitlementSlice';
import { selectProfiles } from '../library/librarySelectors';
import { selectIsPrivacyCoverShown } from '../privacy/privacySlice';
import { selectPromptQueue, type QueuedPrompt } from '../prompts/promptsSlice';
import type { RootState } from '../rootReducer';
import { selectAgentSettings, selectListeningPort, selectServerFailure } from './agentSlice';

type AgentStatus = 'off' | 'needsPro' | 'paused' | 'starting' | 'listening' | 'failed';

export function selectIsAgentAccessOn(state: RootState): boolean {
  return selectAgentSettings(state).isEnabled && selectIsPro(state);
}

/** Only a pending renewal keeps the setting on. Otherwise a later purchase or another account would reopen the port. */
export function selectShouldDisableAccess(state: RootState): boolean {
  return selectAgentSettings(state).isEnabled && !selectIsPro(state) && !selectIsRenewalPending(state);
}

export function selectShouldServe(state: RootState): boolean {
  return selectIsAgentAccessOn(state) && selectServerFailure(state) === null;
}

export function selectAgentStatus(state: RootState): AgentStatus {
  const { isEnabled } = selectAgentSettings(state);
  if (!selectIsPro(state)) {
    return isEnabled ? 'paused' : 'needsPro';
  }
  if (!isEnabled) {
    return 'off';
  }
  if (selectServerFailure(state)) {
    return 'failed';
  }
  return selectListeningPort(state) === null ? 'starting' : 'listening';
}

export const selectPermittedProfileIds = createSelector([selectProfiles, selectAgentSettings], (profiles, settings) =>
  profiles.map(profile => profile.id).filter(id => isProfilePermitted(settings, id)),
);

/** Whether a toast would go unseen. */
export function selectIsUserAway(state: RootState): boolean {
  return selectIsInBackground(state) || selectIsPrivacyCoverShown(state);
}

export function selectAgentPrompts(state: RootState): QueuedPrompt[] {
  return selectPromptQueue(state).filter(({ prompt }) => prompt.kind === 'agentApproval');
}
