/** Returns the most frequent defined value; the earliest wins a tie. */
export function findMode<Value>(
  values: readonly (Value | undefined)[],
): Value | undefined {
  if (values.length <= 1) {
    return values[0];
  }
  const counts = new Map<Value, number>();
  let mode: Value | undefined;
  let modeCount = 0;
  for (const value of values) {
    if (value !== undefined) {
      const count = (counts.get(value) ?? 0) + 1;
      counts.set(value, count);
      if (count > modeCount) {
        mode = value;
        modeCount = count;
      }
    }
  }
  return mode;
}

/** Returns the item with the lowest cost; the earliest wins a tie. */
export function findMinBy<Item>(
  items: readonly Item[],
  getCost: (item: Item) => number,
): Item | undefined {
  let best: Item | undefined;
  let bestCost = Infinity;
  for (const item of items) {
    const cost = getCost(item);
    if (cost < bestCost) {
      best = item;
      bestCost = cost;
    }
  }
  return best;
}

export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Defers `create` to the first call, which keeps large indexes out of startup. */
export function createLazy<Value>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}

/** Splits `items` into runs, between each two neighbours for which `isBreak` holds. */
export function splitWhere<Item>(
  items: readonly Item[],
  isBreak: (previous: Item, next: Item) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  items.forEach((item, index) => {
    if (index === 0 || isBreak(items[index - 1], item)) {
      runs.push([]);
    }
    runs[runs.length - 1].push(item);
  });
  return runs;
}

/** Compares items by their JSON. */
export function removeDuplicates<Item>(items: readonly Item[]): Item[] {
  return [...new Map(items.map(item => [JSON.stringify(item), item])).values()];
}
