/** Returns the index of the first item beyond `progressM`, or `items.length`. `items` must be sorted. */
export function findIndexAhead(items: readonly { distanceM: number }[], progressM: number): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (items[middle].distanceM > progressM) high = middle;
    else low = middle + 1;
  }
  return low;
}
