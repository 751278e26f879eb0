import type { ModelTask } from '../../../functions/src/ai/modelRequest';
import { prepareModelInput, type InputSource, type ModelBackend } from '../../domain/ai/modelInput';
import { createFailure, type Result } from '../../domain/result';
import { resolveLanguage } from '../../i18n/languages';
import { createDeviceModel } from '../../services/ai/deviceModel';
import type { GenerationFailure } from '../../services/ai/LanguageModel';
import { requestPermission } from '../prompts/requestPermission';
import { selectSettings } from '../settings/settingsSlice';
import type { AppThunk } from '../types';

interface GenerationRequest {
  readonly task: ModelTask;
  /** Only the first `MAX_INPUT_LENGTH` characters are used. */
  readonly text: string;
  /** The caller has already cut `text`, which the consent sheet then says. */
  readonly isTruncated?: boolean;
  readonly source: InputSource;
  readonly backend: ModelBackend;
  /** Called when the model starts, which for the cloud is after the user has consented. */
  readonly onStart?: () => void;
  readonly onProgress?: (progress: number) => void;
}

/** Resolves to whether the on-device model is ready. */
export function checkDeviceModel(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { systemModel, crashReporter }) => {
    try {
      return await systemModel.isReady();
    } catch (error) {
      crashReporter.reportError(error);
      return false;
    }
  };
}

/** The only path to a language model. Answers in the app's language, and asks for consent before each cloud request. */
export function generateText(
  request: GenerationRequest,
  signal: AbortSignal,
): AppThunk<Promise<Result<string, GenerationFailure>>> {
  return async (dispatch, getState, { systemModel, cloud, crashReporter }) => {
    const { task, source, backend, onStart, onProgress } = request;
    const model = backend === 'device' ? createDeviceModel(systemModel) : cloud?.languageModel;
    if (!model) {
      return createFailure('cloudNotConfigured');
    }
    const { text, isTruncated } = prepareModelInput(request.text);
    if (text === '') {
      return createFailure('noText');
    }

    const consent = { task, text, source, isTruncated: request.isTruncated || isTruncated };
    const isAllowed =
      backend === 'device' || (await dispatch(requestPermission({ kind: 'cloudConsent', ...consent }, signal)));
    if (signal.aborted) {
      return createFailure('cancelled');
    }
    if (!isAllowed) {
      return createFailure('consentDenied');
    }

    onStart?.();
    const language = resolveLanguage(selectSettings(getState()).language);
    try {
      return await model.generateText({ task, text, language }, signal, onProgress);
    } catch (error) {
      crashReporter.reportError(error);
      return createFailure('failed');
    }
  };
}
