import type { ModelRequest } from '../../../functions/src/ai/modelRequest';
import type { ChatMessage } from '../../../functions/src/ai/prompts';
import type { Result } from '../../domain/result';

export type ModelFailure =
  | 'cancelled'
  | 'tooLong'
  | 'deviceUnavailable'
  | 'deviceRefused'
  /** The build has no Firebase project, or the project has no model endpoint. */
  | 'cloudNotConfigured'
  | 'cloudRefused'
  | 'quotaExceeded'
  | 'timeout'
  | 'unreachable'
  | 'failed';

/** Adds the reasons for which a request never reaches a model. */
export type GenerationFailure = ModelFailure | 'noText' | 'consentDenied';

export type ModelResult = Result<string, ModelFailure>;

export interface LanguageModel {
  /**
   * Resolves to the complete answer, never a partial one. Aborting `signal` stops the work and resolves to `cancelled`.
   * A model that works in several passes calls `onProgress` with a value from 0 to 1.
   */
  generateText(
    request: ModelRequest,
    signal: AbortSignal,
    onProgress?: (progress: number) => void,
  ): Promise<ModelResult>;
}

/** The operating system's model. `createDeviceModel` makes a `LanguageModel` of it. */
export interface SystemModel {
  isReady(): Promise<boolean>;
  /** `messages` and the answer share a context of 4,096 tokens. */
  completeChat(messages: ChatMessage[], maxAnswerTokens: number, signal: AbortSignal): Promise<ModelResult>;
}
