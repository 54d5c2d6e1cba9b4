import { getOrCreate } from '../../../utils/collections.js';
import {
  type GtfsFeed,
  type GtfsRoute,
  type GtfsStop,
  type GtfsStopTime,
  type GtfsTrip,
  MUST_PHONE,
  NOT_AVAILABLE,
} from '../../../feeds/gtfs/types.js';
import type { Coordinate } from '../../../geometry/coordinate.js';
import type { Interner } from '../../../utils/interner.js';
import { expandFrequencies } from './expandFrequencies.js';
import { listHeadsigns } from './headsigns.js';
import type { HopBuilder } from './hopBuilder.js';
import { toScopedId } from '../../../model/ids.js';
import type { PatternDefinition, ScheduleBuilder } from './scheduleBuilder.js';

const NO_SHAPE: Coordinate[] = [];

export interface SourceFeed {
  id: string;
  gtfs: GtfsFeed;
}

/** What the feeds of one timetable are compiled into. */
export interface TimetableDraft {
  schedule: ScheduleBuilder;
  hops: HopBuilder;
  stops: Interner<GtfsStop>;
  routes: Interner<GtfsRoute>;
  /** A trip that a transfer rule names has a pattern of its own. */
  patternIndexByNamedTripId: Map<string, number>;
}

/** Adds the trips of one feed to a draft, grouping them into patterns. */
export class FeedCompiler {
  private readonly patternIndexByKey = new Map<string, number>();
  private readonly namedTripIds: Set<string>;

  constructor(
    private readonly feed: SourceFeed,
    private readonly draft: TimetableDraft,
  ) {
    this.namedTripIds = new Set(
      feed.gtfs.transfers.flatMap(({ from, to }) => [from.tripId, to.tripId]),
    );
  }

  addTrip(trip: GtfsTrip, stopTimes: GtfsStopTime[]): void {
    const { schedule, patternIndexByNamedTripId } = this.draft;
    const id = toScopedId(this.feed.id, trip.id);
    const patternIndex = this.findOrAddPattern(trip, stopTimes);
    if (this.namedTripIds.has(trip.id)) {
      patternIndexByNamedTripId.set(id, patternIndex);
    }

    const starts =
      trip.frequencies.length > 0
        ? expandFrequencies(id, trip.frequencies)
        : [{ id, startSeconds: stopTimes[0].departureSeconds, headway: null }];
    for (const start of starts) {
      schedule.addTrip({
        patternIndex,
        service: trip.service,
        times: stopTimes,
        ...start,
      });
    }
  }

  private findOrAddPattern(trip: GtfsTrip, stopTimes: GtfsStopTime[]): number {
    const { schedule, hops } = this.draft;
    const pattern = this.definePattern(trip, stopTimes);
    const shape = this.feed.gtfs.shapes.get(trip.shapeId) ?? NO_SHAPE;
    const namedTripId = this.namedTripIds.has(trip.id) ? trip.id : '';
    const key = [
      getPatternKey(pattern),
      hops.getShapeKey(shape),
      namedTripId,
    ].join('\n');

    return getOrCreate(this.patternIndexByKey, key, () => {
      const stops = stopTimes.map(stopTime => stopTime.stop);
      hops
        .addHops(stops, shape, trip.route.mode !== 'train')
        .forEach((hopIndex, position) => {
          pattern.stops[position].hopIndex = hopIndex;
        });
      return schedule.addPattern(pattern);
    });
  }

  private definePattern(
    trip: GtfsTrip,
    stopTimes: GtfsStopTime[],
  ): PatternDefinition {
    const headsigns = listHeadsigns(trip, stopTimes);

    const stops = stopTimes.map((stopTime, position) => {
      const stopIndex = this.draft.stops.getIndex(stopTime.stop);
      return {
        stopIndex,
        nodeIndex: stopIndex,
        stopSequence: stopTime.stopSequence,
        ...(stopTime.lastStopSequence !== undefined && {
          lastStopSequence: stopTime.lastStopSequence,
        }),
        headsign: headsigns[position],
        canBoard:
          stopTime.pickupType !== NOT_AVAILABLE &&
          position < stopTimes.length - 1,
        canAlight: stopTime.dropOffType !== NOT_AVAILABLE && position > 0,
        isOnDemand:
          stopTime.pickupType === MUST_PHONE || trip.route.mode === 'ondemand',
        bookingRuleId: stopTime.bookingRuleId || null,
        hopIndex: null,
      };
    });

    return {
      routeIndex: this.draft.routes.getIndex(trip.route),
      directionId: trip.directionId,
      wheelchairAccessible: trip.wheelchairAccessible,
      stops,
    };
  }
}

/** Equal for equal definitions, and several times shorter than their JSON. */
function getPatternKey({
  routeIndex,
  directionId,
  wheelchairAccessible,
  stops,
}: PatternDefinition): string {
  const stopKeys = stops.map((stop, position) => {
    const flags =
      Number(stop.canBoard) +
      2 * Number(stop.canAlight) +
      4 * Number(stop.isOnDemand);
    const newHeadsign =
      position > 0 && stop.headsign === stops[position - 1].headsign
        ? ''
        : stop.headsign;
    return `${stop.stopIndex},${stop.stopSequence},${stop.lastStopSequence ?? ''},${flags},${stop.bookingRuleId ?? ''},${newHeadsign}`;
  });
  return [routeIndex, directionId, wheelchairAccessible, ...stopKeys].join(
    '\n',
  );
}
