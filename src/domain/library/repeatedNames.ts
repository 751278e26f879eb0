import { createUniqueName } from './planners/uniqueName';

/**
 * Two phones can each create a record of one name before they sync. Returns `records` with "name (2)", "name (3)" and
 * so on for each repeat. Nothing is stored, so `records` must be in the same order on every phone.
 */
export function numberRepeatedNames<Value extends { readonly name: string }>(records: readonly Value[]): Value[] {
  const seenNames = new Set<string>();
  const numberedRecords = [...records];
  records.forEach((record, index) => {
    const lowercaseName = record.name.toLowerCase();
    if (lowercaseName !== '' && seenNames.has(lowercaseName)) {
      numberedRecords[index] = { ...record, name: createUniqueName(record.name, numberedRecords) };
    }
    seenNames.add(lowercaseName);
  });
  return numberedRecords;
}
