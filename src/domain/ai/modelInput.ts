import { MAX_INPUT_LENGTH, type ModelTask } from '../../../functions/src/ai/modelRequest';
import { replaceLoneSurrogates, truncateText } from '../unicode';

export const MODEL_BACKENDS = ['device', 'cloud'] as const;

export type ModelBackend = (typeof MODEL_BACKENDS)[number];

/** Where a model's input came from. The consent sheet names it. */
export type InputSource = 'page' | 'selection' | 'extractedText' | 'description';

interface ModelInput {
  /** Exactly the text that the model receives. */
  readonly text: string;
  readonly isTruncated: boolean;
}

export interface CloudConsent extends ModelInput {
  readonly task: ModelTask;
  readonly source: InputSource;
}

/** Control characters other than tab and line feed, directional overrides, and Unicode tag characters. */
// eslint-disable-next-line no-control-regex
const INVISIBLE_CHARACTERS = /[\0-\x08\x0B-\x1F\x7F-\x9F\u202D\u202E]|\uDB40[\uDC00-\uDC7F]/g;

/** Removes the characters that could hide part of `rawText` from the consent sheet, and applies the length limit. */
export function prepareModelInput(rawText: string): ModelInput {
  const text = replaceLoneSurrogates(rawText).replace(INVISIBLE_CHARACTERS, '').trim();
  return { text: truncateText(text, MAX_INPUT_LENGTH), isTruncated: text.length > MAX_INPUT_LENGTH };
}
