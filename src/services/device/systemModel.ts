import type { AppleFoundationModels } from '@react-native-ai/apple';
import { Platform } from 'react-native';
import type { ChatMessage } from '../../../functions/src/ai/prompts';
import { createFailure, createSuccess } from '../../domain/result';
import type { ModelResult, SystemModel } from '../ai/LanguageModel';

/** Returns Apple's system model. It is ready only on iOS 26 or later, with Apple Intelligence turned on. */
export function createSystemModel(): SystemModel {
  return {
    isReady: async () => isModelAvailable(),
    async completeChat(messages, maxAnswerTokens, signal) {
      if (signal.aborted) {
        return createFailure('cancelled');
      }
      return isModelAvailable() ? streamAnswer(messages, maxAnswerTokens, signal) : createFailure('deviceUnavailable');
    },
  };
}

/**
 * The package throws when it loads on Android. `import()` would also evaluate its AI SDK provider, which needs
 * `TransformStream` and `TextDecoder`, and Hermes has neither.
 */
function loadAppleModel(): typeof AppleFoundationModels {
  return require('@react-native-ai/apple').AppleFoundationModels;
}

function isModelAvailable(): boolean {
  return Platform.OS === 'ios' && loadAppleModel().isAvailable();
}

/** Uses a stream because the package's `generateText` cannot be cancelled. */
function streamAnswer(messages: ChatMessage[], maxTokens: number, signal: AbortSignal): Promise<ModelResult> {
  const model = loadAppleModel();
  const streamId = model.generateStream(messages, { maxTokens });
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
