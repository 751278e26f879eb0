/** `Map.groupBy`, which Hermes lacks. */
export function groupBy<Value, Key>(values: readonly Value[], getKey: (value: Value) => Key): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  // Without a JIT, an indexed loop is faster than `forEach`.
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    const key = getKey(value);
    const group = groups.get(key);
    if (group) {
      group.push(value);
    } else {
      groups.set(key, [value]);
    }
  }
  return groups;
}
