/** Returns the first of `items` with the lowest value. `items` must not be empty. */
export function findMinimum<Item>(items: readonly Item[], getValue: (item: Item) => number): Item {
  let bestItem = items[0];
  let bestValue = Infinity;
  for (const item of items) {
    const value = getValue(item);
    if (value >= bestValue) continue;
    bestItem = item;
    bestValue = value;
  }
  return bestItem;
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  const chunks: Item[][] = [];
  for (let index = 0; index < items.length; index += chunkSize) {
    chunks.push(items.slice(index, index + chunkSize));
  }
  return chunks;
}

/** Keeps the order of `items` within each group, and omits those whose key is null. */
export function groupByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | null,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    if (key === null) continue;
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
