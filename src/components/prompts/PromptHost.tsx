import { useAppSelector } from '../../hooks/useStore';
import { selectIsPrivacyCoverShown } from '../../redux/privacy/privacySlice';
import { selectCurrentPrompt, type QueuedPrompt } from '../../redux/prompts/promptsSlice';
import { AgentApprovalPrompt } from '../agent/AgentApprovalPrompt';
import { CloudConsentSheet } from '../ai/CloudConsentSheet';
import { ExternalAppPrompt } from '../page/ExternalAppPrompt';
import { TypedTextPrompt } from '../page/TypedTextPrompt';
import { WorkflowApprovalPrompt } from '../workflows/WorkflowApprovalPrompt';
import { WorkflowRedirectPrompt } from '../workflows/WorkflowRedirectPrompt';

/** Shows the oldest prompt. It waits for the privacy cover, so that its input delay starts after the uncovering tap. */
export function PromptHost() {
  const currentPrompt = useAppSelector(selectCurrentPrompt);
  const isCovered = useAppSelector(selectIsPrivacyCoverShown);
  return currentPrompt && !isCovered ? <PromptView key={currentPrompt.id} {...currentPrompt} /> : null;
}

function PromptView({ prompt, submitAnswer }: QueuedPrompt) {
  switch (prompt.kind) {
    case 'externalApp':
      return <ExternalAppPrompt {...prompt} onAnswer={submitAnswer} />;
    case 'cloudConsent':
      return <CloudConsentSheet {...prompt} onAnswer={submitAnswer} />;
    case 'workflowApproval':
      return <WorkflowApprovalPrompt {...prompt} onAnswer={submitAnswer} />;
    case 'workflowRedirect':
      return <WorkflowRedirectPrompt {...prompt} onAnswer={submitAnswer} />;
    case 'agentApproval':
      return <AgentApprovalPrompt {...prompt} onAnswer={submitAnswer} />;
    case 'typedText':
      return <TypedTextPrompt {...prompt} onAnswer={submitAnswer} />;
  }
}
