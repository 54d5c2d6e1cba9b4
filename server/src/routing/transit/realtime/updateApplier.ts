import type {
  StopTimeUpdate,
  TripUpdate,
} from '../../../feeds/gtfs-realtime/tripUpdates.js';
import { toScopedId } from '../timetable/ids.js';
import type { Run } from '../timetable/run.js';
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
import { CallState } from './types.js';

export interface MessageContext {
  timetable: Timetable;
  feed: TimetableFeed;
  /** The instant near which the message's undated trips run. */
  referenceSeconds: number;
  /** A stale message still says which trips run and where they call, but not when. */
  isStale: boolean;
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
    const { timetable, feed, referenceSeconds, isStale } = this.context;
    const { relationship, tripId } = update;

    if (relationship === 'duplicated') {
      return this.addDuplicatedTrip(update);
    }
    if (
      relationship === 'added' &&
      !timetable.tripIndexById.has(toScopedId(feed.id, tripId))
    ) {
      // All the times of a new trip are predictions, so nothing of it outlasts them.
      const trip = isStale
        ? null
        : defineNewTrip(timetable, feed, update, referenceSeconds);
      if (trip) {
        this.addStatedTrip(trip, update);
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

    const updateByPosition = matchStopTimeUpdates(
      timetable,
      feed.id,
      run.pattern.stops,
      update.stopTimeUpdates,
    );
    const calls = this.builder.updateRun(
      run,
      changePlatforms(timetable, feed.id, run.pattern, updateByPosition),
    );
    this.writeCalls(run, update, updateByPosition, calls);
  }

  /** Adds a trip whose stops and times `update` lists in full. */
  private addStatedTrip(trip: AddedTrip, update: TripUpdate): void {
    const { timetable, feed, isStale } = this.context;
    const calls = this.builder.addTrip(
      trip,
      changePlatforms(
        timetable,
        feed.id,
        trip.pattern,
        listServedUpdates(update),
      ),
    );
    calls.callStates.fill(isStale ? CallState.scheduled : CallState.predicted);
  }

  private addDuplicatedTrip(update: TripUpdate): boolean {
    const { timetable, feed } = this.context;
    const copy = defineDuplicatedTrip(timetable, feed, update);
    if (!copy) {
      return false;
    }

    const updateByPosition = matchStopTimeUpdates(
      timetable,
      feed.id,
      copy.pattern.stops,
      update.stopTimeUpdates,
    );
    const calls = this.builder.addTrip(
      copy,
      changePlatforms(timetable, feed.id, copy.pattern, updateByPosition),
    );
    const { times } = copy.trip;
    const scheduledTimes: ScheduledTimes = {
      getScheduledArrival: position => times[position].arrivalSeconds,
      getScheduledDeparture: position => times[position].departureSeconds,
    };
    this.writeCalls(scheduledTimes, update, updateByPosition, calls);
    return true;
  }

  private writeCalls(
    times: ScheduledTimes,
    { delaySeconds }: TripUpdate,
    updateByPosition: (StopTimeUpdate | null)[],
    calls: CallPredictions,
  ): void {
    if (!this.context.isStale) {
      predictCalls(times, delaySeconds, updateByPosition, calls);
    }

    updateByPosition.forEach((update, position) => {
      if (update?.relationship === 'skipped') {
        calls.callStates[position] = CallState.skipped;
      }
    });
  }
}
