import type { ModelBackend } from './modelInput';

export const BRIEF_MODES = ['summarize', 'explain', 'extractFacts'] as const;
export const BRIEF_SCOPES = ['page', 'selection'] as const;

export interface BriefOptions {
  readonly mode: (typeof BRIEF_MODES)[number];
  readonly scope: (typeof BRIEF_SCOPES)[number];
  readonly backend: ModelBackend;
}
