import { memoizeByIdentity } from '../memoizeByIdentity';
import type { DeletedEntry, DeletedRecord, Deletion } from './deletions';
import { decodeUrl } from './addressExcerpt';
import { containsAllWords, normalizeSearchText } from './searchText';

function getSearchableText(record: DeletedRecord): string {
  if ('name' in record) {
    return record.name;
  }
  return 'url' in record ? `${record.title} ${record.url} ${decodeUrl(record.url)}` : record.title;
}

/** The cache is keyed by record, because each restore rebuilds the entries around the remaining records. */
const getNormalizedText = memoizeByIdentity((record: DeletedRecord) => ({
  text: normalizeSearchText(getSearchableText(record)),
}));

/** Returns the entries of `deletion`, at any depth, whose name, title or URL has all of the normalized `words`. */
export function searchDeletion(deletion: Deletion, words: readonly string[]): DeletedEntry[] {
  const matches: DeletedEntry[] = [];
  function visitEntry(entry: DeletedEntry): void {
    if (containsAllWords(getNormalizedText(entry.record).text, words)) {
      matches.push(entry);
    }
    entry.children.forEach(visitEntry);
  }
  deletion.entries.forEach(visitEntry);
  return matches;
}
