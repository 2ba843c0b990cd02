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
