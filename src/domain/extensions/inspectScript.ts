import { parse, type Token } from 'acorn';
import { createFailure, createSuccess, type Result } from '../result';

/** Newer syntax would fail to parse in the web views of older phones. */
const ECMASCRIPT_VERSION = 2022;

/** Limiting the names keeps a script's own `browser.version` from counting as an API. */
const API_NAMES = new Set(['dom', 'extension', 'i18n', 'menus', 'runtime', 'storage', 'tabs']);
const API_OBJECT_NAMES = ['chrome', 'browser'];
const GLOBAL_OBJECT_NAMES = ['window', 'self', 'globalThis'];
const MEMBER_OPERATORS = ['.', '?.'];

/** Returns the token before the member operator that precedes `tokens[index]`, or an empty string. */
function getOwnerName(tokens: readonly string[], index: number): string {
  return MEMBER_OPERATORS.includes(tokens[index - 1]) ? tokens[index - 2] : '';
}

function isApiName(token: string, index: number, tokens: readonly string[]): boolean {
  return (
    API_NAMES.has(token) &&
    API_OBJECT_NAMES.includes(getOwnerName(tokens, index)) &&
    ['', ...GLOBAL_OBJECT_NAMES].includes(getOwnerName(tokens, index - 2))
  );
}

/**
 * Parses `source` without running it. Returns the WebExtension APIs that it names, such as `storage`, or the offset of
 * its first syntax error.
 */
export function inspectScript(source: string): Result<string[], { offset: number }> {
  const tokens: string[] = [];
  const onToken = ({ start, end }: Token) => tokens.push(source.slice(start, end));
  try {
    parse(source, { ecmaVersion: ECMASCRIPT_VERSION, onToken });
  } catch (error) {
    return createFailure({ offset: error instanceof SyntaxError && 'pos' in error ? Number(error.pos) : 0 });
  }
  return createSuccess(tokens.filter(isApiName));
}
