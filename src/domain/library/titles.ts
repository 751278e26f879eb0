import { replaceLoneSurrogates, truncateText } from '../unicode';
import { MAX_TITLE_LENGTH } from './limits';

const COLLAPSIBLE_WHITE_SPACE = /\s{2,}|[^\S ]/g;
/** Words without surrogates, separated by single spaces. Most imported titles need only this one check. */
const CLEAN_TITLE_PATTERN = /^[^\s\uD800-\uDFFF]+(?: [^\s\uD800-\uDFFF]+)*$/;

/** Returns `text` as a title or name is stored: on one line, trimmed, and at most `MAX_TITLE_LENGTH` long. */
export function cleanTitle(text: string): string {
  if (text.length <= MAX_TITLE_LENGTH && CLEAN_TITLE_PATTERN.test(text)) {
    return text;
  }
  const singleLine = text.trim().replace(COLLAPSIBLE_WHITE_SPACE, ' ');
  return replaceLoneSurrogates(truncateText(singleLine, MAX_TITLE_LENGTH).trimEnd());
}
