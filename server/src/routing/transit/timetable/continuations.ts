import { SECONDS_PER_DAY } from '../../../model/serviceDay.js';
import { groupBy } from '../../../utils/collections.js';
import type { SourceFeed } from './feedCompiler.js';
import { toScopedId } from '../../../model/ids.js';
import { ServiceOverlap } from './serviceOverlap.js';
import type { Continuation, Schedule, Timetable } from './types.js';

const MAX_BLOCK_LAYOVER_SECONDS = 15 * 60;
const MAX_IN_SEAT_RULE_LAYOVER_SECONDS = 2 * 3600;

type GroupedSchedule = Schedule & Pick<Timetable, 'stops'>;

function getLayoverSeconds(
  { trips, patterns, arrivalOffsets }: Schedule,
  { fromTripIndex, toTripIndex, dayOffset }: Continuation,
): number {
  const { startSeconds, timingIndex, patternIndex } = trips[fromTripIndex];
  const lastPosition = patterns[patternIndex].stops.length - 1;
  const endSeconds = startSeconds + arrivalOffsets[timingIndex + lastPosition];

  return (
    dayOffset * SECONDS_PER_DAY + trips[toTripIndex].startSeconds - endSeconds
  );
}

/** Links each trip of one pattern to the first trip of another that starts after its end. */
export function linkPatterns(
  schedule: Schedule,
  fromPatternIndex: number,
  toPatternIndex: number,
): Continuation[] {
  const [fromTripIndexes, toTripIndexes] = [
    fromPatternIndex,
    toPatternIndex,
  ].map(patternIndex =>
    schedule.patterns[patternIndex].tripIndexes.filter(
      tripIndex => schedule.trips[tripIndex].headway === null,
    ),
  );

  return fromTripIndexes.flatMap(
    fromTripIndex =>
      [0, 1]
        .flatMap(dayOffset =>
          toTripIndexes.map(toTripIndex => ({
            fromTripIndex,
            toTripIndex,
            dayOffset,
          })),
        )
        .find(continuation => {
          const layoverSeconds = getLayoverSeconds(schedule, continuation);
          return (
            layoverSeconds >= 0 &&
            layoverSeconds <= MAX_IN_SEAT_RULE_LAYOVER_SECONDS
          );
        }) ?? [],
  );
}

/**
 * The second trip must leave from where the first ends, without a booking. One that only retraces
 * the first is not linked: staying aboard reaches no stop that a single trip does not reach sooner.
 */
function canStayAboard(
  { trips, patterns, stops }: GroupedSchedule,
  { fromTripIndex, toTripIndex }: Continuation,
): boolean {
  const [fromCalls, toCalls] = [fromTripIndex, toTripIndex].map(
    tripIndex => patterns[trips[tripIndex].patternIndex].stops,
  );
  const [fromGroupIndexes, toGroupIndexes] = [fromCalls, toCalls].map(calls =>
    calls.map(call => stops[call.stopIndex].groupIndex),
  );

  return (
    fromGroupIndexes.at(-1) === toGroupIndexes[0] &&
    fromGroupIndexes.toReversed().join() !== toGroupIndexes.join() &&
    ![...fromCalls, ...toCalls].some(call => call.isOnDemand)
  );
}

/** Each trip of a block, with the trips that come right after it on some service day. */
function listConsecutiveTrips(
  schedule: Schedule,
  blockTripIndexes: number[],
  overlap: ServiceOverlap,
): Continuation[] {
  const { trips, services } = schedule;
  const tripIndexes = blockTripIndexes.toSorted(
    (first, second) => trips[first].startSeconds - trips[second].startSeconds,
  );

  function hasCommonDay(first: number, second: number): boolean {
    return overlap.hasCommonDay(
      services[trips[first].serviceIndex],
      services[trips[second].serviceIndex],
    );
  }

  return tripIndexes.flatMap((fromTripIndex, rank) =>
    tripIndexes
      .slice(rank + 1)
      .map(toTripIndex => ({ fromTripIndex, toTripIndex, dayOffset: 0 }))
      .filter(
        pair =>
          getLayoverSeconds(schedule, pair) <= MAX_BLOCK_LAYOVER_SECONDS &&
          hasCommonDay(fromTripIndex, pair.toTripIndex),
      )
      .filter(
        (pair, index, pairs) =>
          !pairs
            .slice(0, index)
            .some(earlier =>
              hasCommonDay(earlier.toTripIndex, pair.toTripIndex),
            ),
      ),
  );
}

function listBlockContinuations(
  { id: feedId, gtfs }: SourceFeed,
  schedule: GroupedSchedule,
): Continuation[] {
  const overlap = new ServiceOverlap();
  const findTripIndex = (tripId: string): number | undefined =>
    schedule.tripIndexById.get(toScopedId(feedId, tripId));

  // A transfers.txt rule about staying aboard takes precedence over the block.
  const ruledPairs = new Set(
    gtfs.transfers
      .filter(({ type }) => type === 'inSeat' || type === 'notInSeat')
      .map(
        ({ from, to }) =>
          `${findTripIndex(from.tripId)} ${findTripIndex(to.tripId)}`,
      ),
  );
  const blocks = groupBy(
    gtfs.trips.filter(trip => trip.blockId !== ''),
    trip => trip.blockId,
  );

  return [...blocks.values()]
    .flatMap(trips =>
      listConsecutiveTrips(
        schedule,
        trips.flatMap(trip => findTripIndex(trip.id) ?? []),
        overlap,
      ),
    )
    .filter(
      pair =>
        getLayoverSeconds(schedule, pair) >= 0 &&
        !ruledPairs.has(`${pair.fromTripIndex} ${pair.toTripIndex}`) &&
        canStayAboard(schedule, pair),
    );
}

/** The continuations that a feed states with transfer_type 4 or implies with block_id. */
export function listContinuations(
  feed: SourceFeed,
  schedule: GroupedSchedule,
  patternIndexByTripId: Map<string, number>,
): Continuation[] {
  const statedContinuations = feed.gtfs.transfers
    .filter(({ type }) => type === 'inSeat')
    .flatMap(({ from, to }) => {
      const [fromPatternIndex, toPatternIndex] = [from, to].map(({ tripId }) =>
        patternIndexByTripId.get(toScopedId(feed.id, tripId)),
      );
      return fromPatternIndex === undefined || toPatternIndex === undefined
        ? []
        : linkPatterns(schedule, fromPatternIndex, toPatternIndex);
    });

  return [...statedContinuations, ...listBlockContinuations(feed, schedule)];
}
