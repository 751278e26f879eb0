import { createFailure, createSuccess, type Result } from '../../result';
import { cleanTitle } from '../titles';

/** Returns `input` as it is stored, unless it is empty or one of `others` has that name in any letter case. */
export function parseUniqueName(
  input: string,
  others: readonly { name: string }[],
): Result<string, 'emptyName' | 'duplicateName'> {
  const name = cleanTitle(input);
  if (name === '') {
    return createFailure('emptyName');
  }
  const isDuplicate = others.some(other => other.name.toLowerCase() === name.toLowerCase());
  return isDuplicate ? createFailure('duplicateName') : createSuccess(name);
}
