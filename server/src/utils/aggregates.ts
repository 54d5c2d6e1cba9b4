export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** A copy of `items` in ascending order of `getValue`. Equal items keep their order. */
export function sortBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item[] {
  return items.toSorted((first, second) => getValue(first) - getValue(second));
}

/** The first item for each key, in the order of `items`. */
export function deduplicateBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => unknown,
): Item[] {
  const seenKeys = new Set<unknown>();

  return items.filter(item => {
    const key = getKey(item);
    const isFirst = !seenKeys.has(key);
    seenKeys.add(key);
    return isFirst;
  });
}
