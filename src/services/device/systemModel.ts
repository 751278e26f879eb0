import type { AppleFoundationModels } from '@react-native-ai/apple';
import { Platform } from 'react-native';
import { createFailure, createSuccess } from '../../domain/result';
import type { ModelResult, SystemModel } from '../ai/LanguageModel';

type AppleModel = typeof AppleFoundationModels;

/** Returns Apple's system model. It is ready only on iOS 26 or later, with Apple Intelligence turned on. */
export function createSystemModel(): SystemModel {
  return {
    isReady: async () => loadAppleModel()?.isAvailable() ?? false,
    async completeChat(messages, maxAnswerTokens, signal) {
      if (signal.aborted) {
        return createFailure('cancelled');
      }
      const model = loadAppleModel();
      if (!model?.isAvailable()) {
        return createFailure('deviceUnavailable');
      }
      // A stream can be cancelled, unlike the package's `generateText`.
      return readStream(model, model.generateStream(messages, { maxTokens: maxAnswerTokens }), signal);
    },
  };
}

/**
 * The package throws when it loads on Android. `import()` would also evaluate its AI SDK provider, which needs
 * `TransformStream` and `TextDecoder`, and Hermes has neither.
 */
function loadAppleModel(): AppleModel | null {
  return Platform.OS === 'ios' ? require('@react-native-ai/apple').AppleFoundationModels : null;
}

function readStream(model: AppleModel, streamId: string, signal: AbortSignal): Promise<ModelResult> {
  return new Promise(resolve => {
    let answer = '';
    const subscriptions = [
      model.onStreamUpdate(event => {
        if (event.streamId === streamId) {
          // Each update holds the whole answer so far.
          answer = event.content.trim();
        }
      }),
      model.onStreamComplete(event => {
        if (event.streamId === streamId) {
          finishStream(answer === '' ? createFailure('deviceRefused') : createSuccess(answer));
        }
      }),
      model.onStreamError(event => {
        // The error is localized prose, so a safety refusal and an unsupported language cannot be told apart.
        if (event.streamId === streamId) {
          finishStream(createFailure('deviceRefused'));
        }
      }),
    ];
    signal.addEventListener('abort', cancelStream);

    function cancelStream(): void {
      model.cancelStream(streamId);
      finishStream(createFailure('cancelled'));
    }

    function finishStream(result: ModelResult): void {
      subscriptions.forEach(subscription => subscription.remove());
      signal.removeEventListener('abort', cancelStream);
      resolve(result);
    }
  });
}
