/** Maps `items` one at a time, so that only one model input and output is alive. */
export async function mapInSequence<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Promise<Result>,
  onProgress?: (fraction: number) => void,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(await mapItem(item));
    onProgress?.(results.length / items.length);
  }
  return results;
}
