export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeMean(values: readonly number[]): number {
  return computeSum(values) / values.length;
}

/** Returns the value below which `fraction` of `values` lie; NaN if there are none. */
export function computeQuantile(
  values: readonly number[],
  fraction: number,
): number {
  const sorted = new Float64Array(values).sort();
  const index = Math.floor(fraction * sorted.length);
  return sorted[Math.min(index, sorted.length - 1)] ?? NaN;
}

export function computeMedian(values: readonly number[]): number {
  return computeQuantile(values, 0.5);
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Returns a copy of `items` in ascending order of `getKey`. */
export function sortBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => number,
): Item[] {
  return items
    .map(item => ({item, key: getKey(item)}))
    .sort((a, b) => a.key - b.key)
    .map(({item}) => item);
}

/** Returns each item paired with its successor. */
export function listAdjacentPairs<Item>(
  items: readonly Item[],
): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index], item]);
}
