import type { TripUpdate } from '../../../feeds/gtfs-realtime/tripUpdates.js';
import { toScopedId } from '../../../model/ids.js';
import type { Run } from '../timetable/run.js';
import type { PatternDefinition } from '../timetable/scheduleBuilder.js';
import type { Timetable, TimetableFeed } from '../timetable/types.js';
import {
  type AddedTrip,
  defineNewTrip,
  defineReplacementTrip,
  listServedUpdates,
} from './addedTrip.js';
import { defineDuplicatedTrip } from './duplicatedTrip.js';
import { matchStopTimeUpdates } from './matchStopTimeUpdates.js';
import { createTripMatcher } from './matchTrip.js';
import { EMPTY_OVERLAY, type OverlayBuilder } from './overlayBuilder.js';
import { changePlatforms } from './platformChanges.js';
import {
  type CallPredictions,
  predictCalls,
  type ScheduledTimes,
} from './predictCalls.js';
import { CallState, type RunUpdate } from './types.js';

export interface MessageContext {
  timetable: Timetable;
  feed: TimetableFeed;
  /** The instant near which the message's undated trips run. */
  referenceSeconds: number;
}

/** Writes the updates of one message to an overlay. */
export class UpdateApplier {
  private readonly matchTrip: (update: TripUpdate) => Run | null;

  constructor(
    private readonly context: MessageContext,
    private readonly builder: OverlayBuilder,
  ) {
    this.matchTrip = createTripMatcher(
      { timetable: context.timetable, overlay: EMPTY_OVERLAY },
      context.feed.id,
      context.referenceSeconds,
    );
  }

  /** False if the update matches no run and defines no new one. */
  applyUpdate(update: TripUpdate): boolean {
    const { timetable, feed, referenceSeconds } = this.context;
    const { relationship, tripId } = update;

    if (relationship === 'duplicated') {
      return this.addDuplicatedTrip(update);
    }
    if (
      relationship === 'added' &&
      !timetable.tripIndexById.has(toScopedId(feed.id, tripId))
    ) {
      const trip = defineNewTrip(timetable, feed, update, referenceSeconds);
      if (trip) {
        this.addStatedTrip({ ...trip, isNew: true }, update);
      }
      return trip !== null;
    }

    const run = relationship === 'unsupported' ? null : this.matchTrip(update);
    if (run) {
      this.updateRun(run, update);
    }
    return run !== null;
  }

  private updateRun(run: Run, update: TripUpdate): void {
    const { timetable, feed, referenceSeconds } = this.context;
    const { relationship } = update;
    if (relationship === 'cancelled' || relationship === 'deleted') {
      this.builder.removeRun(run, relationship);
      return;
    }

    const replacement =
      relationship === 'replacement' &&
      defineReplacementTrip(timetable, run, update, referenceSeconds);
    if (replacement) {
      this.builder.removeRun(run, 'deleted');
      this.addStatedTrip(replacement, update);
      return;
    }

    // The run may stand in for the named trip, its duplicate, whose stop_sequence values can differ.
    const namedTripIndex = timetable.tripIndexById.get(
      toScopedId(feed.id, update.tripId),
    );
    const { patternIndex } = timetable.trips[namedTripIndex ?? run.tripIndex];
    this.writeCalls(timetable.patterns[patternIndex], run, update, stops =>
      this.builder.updateRun(run, stops),
    );
  }

  /** Adds a trip whose stops and times `update` lists in full. */
  private addStatedTrip(trip: AddedTrip, update: TripUpdate): void {
    const { timetable, feed } = this.context;
    const calls = this.builder.addTrip(
      trip,
      changePlatforms(
        timetable,
        feed.id,
        trip.pattern,
        listServedUpdates(update),
      ),
    );
    calls.callStates.fill(CallState.predicted);
  }

  private addDuplicatedTrip(update: TripUpdate): boolean {
    const { timetable, feed } = this.context;
    const copy = defineDuplicatedTrip(timetable, feed, update);
    if (!copy) {
      return false;
    }

    const { times } = copy.trip;
    const scheduledTimes: ScheduledTimes = {
      getScheduledArrival: position => times[position].arrivalSeconds,
      getScheduledDeparture: position => times[position].departureSeconds,
    };
    this.writeCalls(copy.pattern, scheduledTimes, update, stops =>
      this.builder.addTrip(copy, stops),
    );
    return true;
  }

  /** `addRun` adds the run to the overlay, given its stops after platform changes. */
  private writeCalls(
    pattern: PatternDefinition,
    times: ScheduledTimes,
    { delaySeconds, stopTimeUpdates }: TripUpdate,
    addRun: (stops: RunUpdate['stops']) => CallPredictions,
  ): void {
    const { timetable, feed } = this.context;
    const updateByPosition = matchStopTimeUpdates(
      timetable,
      feed.id,
      pattern.stops,
      stopTimeUpdates,
    );
    const calls = addRun(
      changePlatforms(timetable, feed.id, pattern, updateByPosition),
    );

    predictCalls(times, delaySeconds, updateByPosition, calls);
    updateByPosition.forEach((update, position) => {
      if (update?.relationship === 'skipped') {
        calls.callStates[position] = CallState.skipped;
      }
    });
  }
}
