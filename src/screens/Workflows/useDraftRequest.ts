import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseDraft } from '../../domain/workflows/draft';
import { MAX_WAIT_SECONDS, type StepDefaults } from '../../domain/workflows/step';
import { MAX_STEP_COUNT, type WorkflowContent } from '../../domain/workflows/workflow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { generateText } from '../../redux/ai/modelThunks';
import { selectLibrary } from '../../redux/library/librarySelectors';

/** Asks `defaults.backend` for a draft. Unmounting cancels the request. */
export function useDraftRequest(defaults: StepDefaults) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const library = useAppSelector(selectLibrary);
  const [activeController, setActiveController] = useState<AbortController>();
  const [failureMessage, setFailureMessage] = useState<string>();
  useEffect(() => () => activeController?.abort(), [activeController]);

  /** Resolves to `undefined` if the request fails or the user ends it. */
  async function requestDraft(text: string): Promise<WorkflowContent | undefined> {
    const controller = new AbortController();
    setActiveController(controller);
    setFailureMessage(undefined);
    const answer = await dispatch(
      generateText(
        { task: 'draftWorkflow', text, source: 'description', backend: defaults.backend },
        controller.signal,
      ),
    );
    setActiveController(undefined);
    if (!answer.ok) {
      const isUserDecision = answer.error === 'cancelled' || answer.error === 'consentDenied';
      setFailureMessage(isUserDecision ? undefined : t(`ai.failures.${answer.error}`));
      return undefined;
    }
    const draft = parseDraft(answer.value, library, defaults);
    if (!draft.ok) {
      const limits = { limit: MAX_STEP_COUNT, maxSeconds: MAX_WAIT_SECONDS };
      setFailureMessage(t(`workflows.draft.failures.${draft.error}`, limits));
      return undefined;
    }
    return draft.value;
  }

  return {
    isPending: activeController !== undefined,
    failureMessage,
    requestDraft,
    cancelRequest: () => activeController?.abort(),
  };
}
