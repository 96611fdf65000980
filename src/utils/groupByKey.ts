/** Groups in order of first appearance. An object would move integer-like keys to the front. */
export function groupByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): [string, Item[]][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return [...groups];
}
