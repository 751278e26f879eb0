import { createFailure, createSuccess, type Result } from '../../result';
import { truncateText } from '../../unicode';
import { MAX_TITLE_LENGTH } from '../limits';
import { cleanTitle } from '../titles';

function isNameTaken(name: string, others: readonly { name: string }[]): boolean {
  return others.some(other => other.name.toLowerCase() === name.toLowerCase());
}

/** Returns `input` as it is stored, unless it is empty or one of `others` has that name in any letter case. */
export function parseUniqueName(
  input: string,
  others: readonly { name: string }[],
): Result<string, 'emptyName' | 'duplicateName'> {
  const name = cleanTitle(input);
  if (name === '') {
    return createFailure('emptyName');
  }
  return isNameTaken(name, others) ? createFailure('duplicateName') : createSuccess(name);
}

/** Returns `name`, or the first of "name (2)", "name (3)" and so on that none of `others` has. */
export function createUniqueName(name: string, others: readonly { name: string }[]): string {
  let candidate = name;
  for (let number = 2; isNameTaken(candidate, others); number++) {
    const suffix = ` (${number})`;
    candidate = truncateText(name, MAX_TITLE_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}
