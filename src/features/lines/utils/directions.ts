import type { Schemas } from '../../../api/types';
import type { Direction } from '../types';

/** The number of consecutive pairs of the trip's stops that `direction` serves in the same order. */
function countSharedHops(
  direction: Direction,
  { stopTimes }: Schemas['TripDetail'],
): number {
  const names = direction.stops.map(stop => stop.name);

  return stopTimes.slice(1).filter(({ name }, index) => {
    const previousIndex = names.indexOf(stopTimes[index].name);
    return previousIndex >= 0 && names.includes(name, previousIndex + 1);
  }).length;
}

/** The index of the direction that best covers `trip`; -1 without any. */
export function findTripDirectionIndex(
  directions: Direction[],
  trip: Schemas['TripDetail'],
): number {
  const hopCounts = directions.map(direction =>
    countSharedHops(direction, trip),
  );
  return hopCounts.indexOf(Math.max(...hopCounts));
}

/** The main branch of the opposite direction or, in a feed without directions, the next one. Null without another. */
export function findReverseIndex(
  directions: Direction[],
  index: number,
): number | null {
  const directionId = directions.at(index)?.directionId;
  if (directionId === null && directions.length > 1) {
    return (index + 1) % directions.length;
  }

  const reverseIndex = directions.findIndex(
    direction => direction.directionId !== directionId,
  );
  return reverseIndex < 0 ? null : reverseIndex;
}

/** The directions among which the one at `index` is a branch, itself included. */
export function listBranches(
  directions: Direction[],
  index: number,
): Direction[] {
  return directions.filter(
    ({ directionId }) => directionId === directions[index].directionId,
  );
}
