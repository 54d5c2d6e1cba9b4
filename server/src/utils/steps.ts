import { setImmediate } from 'node:timers/promises';

/** A long computation that yields wherever it can be interrupted. */
export type Steps<Result> = Generator<void, Result>;

/** Lets the event loop serve requests between the steps. */
export async function runSteps<Result>(steps: Steps<Result>): Promise<Result> {
  let step = steps.next();
  while (!step.done) {
    await setImmediate();
    step = steps.next();
  }
  return step.value;
}

/** Array.prototype.flatMap, with one step for each of `items`. */
export function* flatMapInSteps<Item, Result>(
  items: Iterable<Item>,
  mapItem: (item: Item) => Result[],
): Steps<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(...mapItem(item));
    yield;
  }
  return results;
}
