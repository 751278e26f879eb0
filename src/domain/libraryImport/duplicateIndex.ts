import { createSuccess, type Result } from '../result';
import { getDuplicateKey, type WebAddressFailure } from '../url';
import type { PlannedLink } from './importPlan';

/** The normalized URLs that one import has seen so far. */
export interface DuplicateIndex {
  addProfileUrl(url: string): void;
  /** Returns where `url` was seen before, if anywhere. Fails if a bookmark cannot store `url`. */
  addFileUrl(url: string): Result<PlannedLink['duplicateOrigin'], WebAddressFailure>;
  hasFileUrl(url: string): boolean;
}

export function createDuplicateIndex(): DuplicateIndex {
  const profileKeys = new Set<string>();
  const fileKeys = new Set<string>();
  return {
    addProfileUrl(url) {
      const key = getDuplicateKey(url);
      if (key.ok) {
        profileKeys.add(key.value);
      }
    },
    addFileUrl(url) {
      const key = getDuplicateKey(url);
      if (!key.ok) {
        return key;
      }
      const fileOrigin = fileKeys.has(key.value) ? 'file' : undefined;
      fileKeys.add(key.value);
      return createSuccess(profileKeys.has(key.value) ? 'profile' : fileOrigin);
    },
    hasFileUrl(url) {
      const key = getDuplicateKey(url);
      return key.ok && fileKeys.has(key.value);
    },
  };
}
