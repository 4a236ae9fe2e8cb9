/** `Map.groupBy`, which Node 20 lacks. Items whose key is undefined are left out. */
export function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key | undefined,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    if (key !== undefined) {
      const group = groups.get(key) ?? [];
      group.push(item);
      groups.set(key, group);
    }
  }
  return groups;
}

/** Returns the most frequent of `values`; of several, the one that occurs first. */
export function findMode<Value>(values: readonly Value[]): Value | undefined {
  const groups = [...groupItems(values, (value) => value).values()];
  return groups.sort((first, second) => second.length - first.length)[0]?.[0];
}
