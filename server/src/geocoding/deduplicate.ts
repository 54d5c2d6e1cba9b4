import { getOrCreate } from '../utils/collections.js';
import { type Coordinate, getDistanceMeters } from '../geometry/coordinate.js';

const MAX_DUPLICATE_DISTANCE_METERS = 200;

export function isSameSite(a: Coordinate, b: Coordinate): boolean {
  return getDistanceMeters(a, b) <= MAX_DUPLICATE_DISTANCE_METERS;
}

/** Keeps the first of the items that share a key and a site, such as a shop and its building. */
export function removeNearDuplicates<Item extends Coordinate>(
  items: Item[],
  getKey: (item: Item) => string,
  isDistinct: (keptItem: Item, item: Item) => boolean = () => false,
): Item[] {
  const keptItemsByKey = new Map<string, Item[]>();

  for (const item of items) {
    const keptItems = getOrCreate(keptItemsByKey, getKey(item), () => []);
    if (
      !keptItems.some(
        keptItem => isSameSite(keptItem, item) && !isDistinct(keptItem, item),
      )
    ) {
      keptItems.push(item);
    }
  }
  return [...keptItemsByKey.values()].flat();
}
