import { FirebaseError } from 'firebase/app';

export function hasErrorCode(error: unknown, codes: readonly string[]): boolean {
  return error instanceof FirebaseError && codes.includes(error.code);
}
