import type { ModelRequest } from '../../functions/src/ai/modelRequest';
import { buildMessages, type ChatMessage } from '../../functions/src/ai/prompts';
import { createFailure, createSuccess } from '../../src/domain/result';
import type { LanguageModel, ModelResult, SystemModel } from '../../src/services/ai/LanguageModel';
import { writeStandInAnswer } from '../ai/standInAnswer';

/** `stall` leaves a request pending until it is aborted. */
type ScriptedAnswer = ModelResult | 'stall';

interface ModelControls<Request> {
  /** What the model received, oldest first. */
  readonly requests: (Request & { signal: AbortSignal })[];
  /** Queues an answer that replaces the stand-in text of one request. */
  queueAnswer(answer: ScriptedAnswer): void;
}

export interface MemorySystemModel extends SystemModel, ModelControls<{ messages: ChatMessage[]; maxTokens: number }> {
  setReady(isReady: boolean): void;
}

export interface MemoryCloudModel extends LanguageModel, ModelControls<ModelRequest> {}

function createAnswerQueue() {
  const answers: ScriptedAnswer[] = [];
  return {
    queueAnswer(answer: ScriptedAnswer): void {
      answers.push(answer);
    },
    async takeAnswer(messages: ChatMessage[], signal: AbortSignal): Promise<ModelResult> {
      if (signal.aborted) {
        return createFailure('cancelled');
      }
      const answer = answers.shift() ?? createSuccess(writeStandInAnswer(messages));
      if (answer !== 'stall') {
        return answer;
      }
      await new Promise(resolve => signal.addEventListener('abort', resolve));
      return createFailure('cancelled');
    },
  };
}

/** Returns an on-device model that starts out ready. */
export function createMemorySystemModel(): MemorySystemModel {
  const { queueAnswer, takeAnswer } = createAnswerQueue();
  const requests: MemorySystemModel['requests'] = [];
  let isReady = true;
  return {
    requests,
    queueAnswer,
    setReady(value) {
      isReady = value;
    },
    isReady: async () => isReady,
    async completeChat(messages, maxTokens, signal) {
      if (!isReady) {
        return createFailure('deviceUnavailable');
      }
      requests.push({ messages, maxTokens, signal });
      return takeAnswer(messages, signal);
    },
  };
}

export function createMemoryCloudModel(): MemoryCloudModel {
  const { queueAnswer, takeAnswer } = createAnswerQueue();
  const requests: MemoryCloudModel['requests'] = [];
  return {
    requests,
    queueAnswer,
    generateText(request, signal) {
      requests.push({ ...request, signal });
      return takeAnswer(buildMessages(request.task, request.text, request.language), signal);
    },
  };
}
