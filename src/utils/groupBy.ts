export type NonEmptyArray<Value> = [Value, ...Value[]];

/** Groups `values` by key, keeping the order in which keys and values first occur. */
export function groupBy<Value, Key>(
  values: readonly Value[],
  getKey: (value: Value) => Key,
): Map<Key, NonEmptyArray<Value>> {
  const groups = new Map<Key, NonEmptyArray<Value>>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}
