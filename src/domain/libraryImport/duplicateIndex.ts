import type { FileEntry } from '../bookmarkHtml/bookmarkFile';
import { memoizeByIdentity } from '../memoizeByIdentity';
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

type KeyResult = Result<string, WebAddressFailure>;

/** Parsing URLs is most of the cost of a plan, so all plans for one file share the results. */
const getKeyCache = memoizeByIdentity((_entries: readonly FileEntry[]) => new Map<string, KeyResult>());

export function createDuplicateIndex(entries: readonly FileEntry[]): DuplicateIndex {
  const keysByUrl = getKeyCache(entries);
  const profileKeys = new Set<string>();
  const fileKeys = new Set<string>();

  function getCachedKey(url: string): KeyResult {
    let key = keysByUrl.get(url);
    if (!key) {
      key = getDuplicateKey(url);
      keysByUrl.set(url, key);
    }
    return key;
  }

  return {
    addProfileUrl(url) {
      const key = getCachedKey(url);
      if (key.ok) {
        profileKeys.add(key.value);
      }
    },
    addFileUrl(url) {
      const key = getCachedKey(url);
      if (!key.ok) {
        return key;
      }
      const fileOrigin = fileKeys.has(key.value) ? 'file' : undefined;
      fileKeys.add(key.value);
      return createSuccess(profileKeys.has(key.value) ? 'profile' : fileOrigin);
    },
    hasFileUrl(url) {
      const key = getCachedKey(url);
      return key.ok && fileKeys.has(key.value);
    },
  };
}
