import { getOrCreate } from '../../../utils/collections.js';
import type { GtfsService } from '../../../model/serviceDay.js';
import { Interner } from '../../../utils/interner.js';
import type { Pattern, Schedule, Trip } from './types.js';

export type PatternDefinition = Pick<
  Pattern,
  'routeIndex' | 'directionId' | 'wheelchairAccessible' | 'stops'
>;

interface CallTimes {
  arrivalSeconds: number;
  departureSeconds: number;
}

export interface TripDefinition extends Pick<
  Trip,
  'id' | 'patternIndex' | 'startSeconds' | 'headway'
> {
  service: GtfsService;
  /** Only their differences from the first departure are used. */
  times: CallTimes[];
}

export class ScheduleBuilder {
  private readonly patterns: Pattern[] = [];
  private readonly trips: Trip[] = [];
  private readonly services = new Interner<GtfsService>();
  private readonly arrivalOffsets: number[] = [];
  private readonly departureOffsets: number[] = [];
  private readonly timingIndexByKey = new Map<string, number>();

  /** Returns the pattern's index. */
  addPattern(definition: PatternDefinition): number {
    return (
      this.patterns.push({
        ...definition,
        tripIndexes: [],
        tripStartSeconds: [],
        tripServiceIndexes: [],
        minOffsets: definition.stops.map(() => Infinity),
        maxOffsets: definition.stops.map(() => 0),
      }) - 1
    );
  }

  addTrip({
    id,
    patternIndex,
    startSeconds,
    headway,
    service,
    times,
  }: TripDefinition): void {
    const pattern = this.patterns[patternIndex];
    pattern.tripIndexes.push(this.trips.length);

    times.forEach(({ departureSeconds }, position) => {
      const offset = departureSeconds - times[0].departureSeconds;
      pattern.minOffsets[position] = Math.min(
        pattern.minOffsets[position],
        offset,
      );
      pattern.maxOffsets[position] = Math.max(
        pattern.maxOffsets[position],
        offset + (headway?.periodSeconds ?? 0),
      );
    });

    this.trips.push({
      id,
      patternIndex,
      serviceIndex: this.services.getIndex(service),
      startSeconds,
      timingIndex: this.addTiming(times),
      headway,
    });
  }

  buildSchedule(): Schedule {
    const { patterns, trips } = this;
    const patternIndexesByStop = new Map<number, number[]>();

    patterns.forEach((pattern, patternIndex) => {
      pattern.tripIndexes.sort(
        (first, second) =>
          trips[first].startSeconds - trips[second].startSeconds,
      );
      pattern.tripStartSeconds = pattern.tripIndexes.map(
        index => trips[index].startSeconds,
      );
      pattern.tripServiceIndexes = pattern.tripIndexes.map(
        index => trips[index].serviceIndex,
      );

      for (const stopIndex of new Set(
        pattern.stops.map(stop => stop.stopIndex),
      )) {
        getOrCreate(patternIndexesByStop, stopIndex, () => []).push(
          patternIndex,
        );
      }
    });

    return {
      patterns,
      trips,
      tripIndexById: new Map(
        trips.map((trip, tripIndex) => [trip.id, tripIndex]),
      ),
      services: this.services.values,
      arrivalOffsets: Int32Array.from(this.arrivalOffsets),
      departureOffsets: Int32Array.from(this.departureOffsets),
      patternIndexesByStop,
    };
  }

  private addTiming(times: CallTimes[]): number {
    const arrivalOffsets = times.map(
      time => time.arrivalSeconds - times[0].departureSeconds,
    );
    const departureOffsets = times.map(
      time => time.departureSeconds - times[0].departureSeconds,
    );

    return getOrCreate(
      this.timingIndexByKey,
      `${arrivalOffsets}|${departureOffsets}`,
      () => {
        const timingIndex = this.arrivalOffsets.length;
        this.arrivalOffsets.push(...arrivalOffsets);
        this.departureOffsets.push(...departureOffsets);
        return timingIndex;
      },
    );
  }
}
