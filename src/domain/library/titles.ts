import { replaceLoneSurrogates, truncateText } from '../unicode';
import { MAX_TITLE_LENGTH } from './limits';

const COLLAPSIBLE_WHITE_SPACE = /\s{2,}|[^\S ]/g;

/** Returns `text` as a title or name is stored: on one line, trimmed, and at most `MAX_TITLE_LENGTH` long. */
export function cleanTitle(text: string): string {
  const singleLine = text.trim().replace(COLLAPSIBLE_WHITE_SPACE, ' ');
  return replaceLoneSurrogates(truncateText(singleLine, MAX_TITLE_LENGTH).trimEnd());
}
