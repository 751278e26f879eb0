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

/** Every control character except tab and line feed. */
// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\0-\x08\x0B-\x1F\x7F-\x9F]/g;
const INVISIBLE_SEQUENCE = /\p{Default_Ignorable_Code_Point}+/gu;
/** ZWNJ, ZWJ or the emoji variation selector. Persian, Indic scripts and emoji need the first match in a sequence. */
const SHAPING_CHARACTERS = /\u200C|\u200D|\uFE0F\u200D?/;
const BLANK_LINES = /\n\s*\n/g;

/** Removes whatever could hide part of `rawText` from the consent sheet, and applies the length limit. */
export function prepareModelInput(rawText: string): ModelInput {
  const text = replaceLoneSurrogates(rawText)
    .replace(CONTROL_CHARACTERS, '')
    .replace(INVISIBLE_SEQUENCE, sequence => SHAPING_CHARACTERS.exec(sequence)?.[0] ?? '')
    .replace(BLANK_LINES, '\n\n')
    .trim();
  return { text: truncateText(text, MAX_INPUT_LENGTH), isTruncated: text.length > MAX_INPUT_LENGTH };
}
