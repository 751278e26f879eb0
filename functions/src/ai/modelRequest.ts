// The app imports this file and prompts.ts for its on-device model, so neither may import a package.

export const MODEL_TASKS = ['summarize', 'explain', 'extractFacts', 'draftWorkflow'] as const;
export const ANSWER_LANGUAGES = ['en', 'ar'] as const;

/** The limit of `ModelRequest.text`, in UTF-16 code units. */
export const MAX_INPUT_LENGTH = 20_000;

export type ModelTask = (typeof MODEL_TASKS)[number];
export type AnswerLanguage = (typeof ANSWER_LANGUAGES)[number];

export interface ModelRequest {
  readonly task: ModelTask;
  readonly text: string;
  readonly language: AnswerLanguage;
}

export const RELAY_FAILURES = ['cloudNotConfigured', 'cloudRefused', 'quotaExceeded', 'timeout', 'failed'] as const;

export type RelayResult = { ok: true; value: string } | { ok: false; error: (typeof RELAY_FAILURES)[number] };
