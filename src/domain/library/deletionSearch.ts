import type { DeletedEntry, Deletion } from './deletions';
import type { AnyRecord } from './records';
import { getCachedSearchEntry } from './groupText';
import { containsAllWords, normalizeSearchText } from './searchText';

function getSearchText(record: AnyRecord): string {
  return 'name' in record ? normalizeSearchText(record.name) : getCachedSearchEntry(record).titleAndUrl;
}

/** Returns the entries of `deletion`, at any depth, whose name, title or URL has all of the normalized `words`. */
export function searchDeletion(deletion: Deletion, words: readonly string[]): DeletedEntry[] {
  const matches: DeletedEntry[] = [];
  function visitEntry(entry: DeletedEntry): void {
    if (containsAllWords(getSearchText(entry.record), words)) {
      matches.push(entry);
    }
    entry.children.forEach(visitEntry);
  }
  deletion.entries.forEach(visitEntry);
  return matches;
}
