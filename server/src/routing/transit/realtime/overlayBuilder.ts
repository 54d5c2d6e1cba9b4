import { getOrCreate } from '../../../utils/collections.js';
import type { Run } from '../timetable/run.js';
import {
  type PatternDefinition,
  ScheduleBuilder,
} from '../timetable/scheduleBuilder.js';
import type { AddedTrip } from './addedTrip.js';
import type { CallPredictions } from './predictCalls.js';
import { CallState, type RealtimeOverlay, type RunUpdate } from './types.js';

interface RunIdentity {
  tripIndex: number;
  serviceDay: number;
  pattern: PatternDefinition;
}

function createCallPredictions(callCount: number): CallPredictions {
  return {
    callStates: new Uint8Array(callCount),
    arrivalDelays: new Int32Array(callCount),
    departureDelays: new Int32Array(callCount),
  };
}

export class OverlayBuilder {
  private readonly updates: RealtimeOverlay['updates'] = new Map();
  private readonly addedSchedule = new ScheduleBuilder();
  /** Only the first callCount entries are in use. */
  private calls = createCallPredictions(0);
  private callCount = 0;

  /** `nextTripIndex` is the number of trips in the timetable. */
  constructor(private nextTripIndex: number) {}

  hasUpdate({ tripIndex, serviceDay }: RunIdentity): boolean {
    return this.updates.get(serviceDay)?.has(tripIndex) ?? false;
  }

  removeRun(run: Run, status: 'cancelled' | 'deleted'): void {
    this.addRun(run, status, null).callStates.fill(CallState.skipped);
  }

  /** Returns the run's calls, scheduled and without delay. Write to them before the next run is added. */
  updateRun(run: RunIdentity, stops: RunUpdate['stops']): CallPredictions {
    return this.addRun(run, 'running', stops);
  }

  /** Returns the calls of the trip's one run, as updateRun does. */
  addTrip(
    { serviceDay, pattern, trip }: AddedTrip,
    stops: RunUpdate['stops'],
  ): CallPredictions {
    this.addedSchedule.addTrip({
      ...trip,
      patternIndex: this.addedSchedule.addPattern(pattern),
    });
    const tripIndex = this.nextTripIndex++;
    return this.updateRun({ tripIndex, serviceDay, pattern }, stops);
  }

  buildOverlay(): RealtimeOverlay {
    const { callStates, arrivalDelays, departureDelays } = this.copyCalls(
      this.callCount,
    );
    let minDelaySeconds = 0;
    let maxDelaySeconds = 0;

    for (let index = 0; index < this.callCount; index++) {
      const arrivalDelay = arrivalDelays[index];
      const departureDelay = departureDelays[index];
      minDelaySeconds = Math.min(minDelaySeconds, arrivalDelay, departureDelay);
      maxDelaySeconds = Math.max(maxDelaySeconds, arrivalDelay, departureDelay);
    }

    return {
      updates: this.updates,
      callStates,
      arrivalDelays,
      departureDelays,
      minDelaySeconds,
      maxDelaySeconds,
      added: this.addedSchedule.buildSchedule(),
      closuresByPattern: new Map(),
      closuresByFlexTripId: new Map(),
    };
  }

  private addRun(
    { tripIndex, serviceDay, pattern }: RunIdentity,
    status: RunUpdate['status'],
    stops: RunUpdate['stops'],
  ): CallPredictions {
    const callIndex = this.callCount;
    const stopCount = pattern.stops.length;
    getOrCreate(this.updates, serviceDay, () => new Map()).set(tripIndex, {
      status,
      callIndex,
      stops,
    });

    if (callIndex + stopCount > this.calls.callStates.length) {
      this.calls = this.copyCalls(2 * (callIndex + stopCount));
    }
    this.callCount += stopCount;
    return this.viewCallsFrom(callIndex);
  }

  private viewCallsFrom(callIndex: number): CallPredictions {
    const { calls, callCount } = this;
    return {
      callStates: calls.callStates.subarray(callIndex, callCount),
      arrivalDelays: calls.arrivalDelays.subarray(callIndex, callCount),
      departureDelays: calls.departureDelays.subarray(callIndex, callCount),
    };
  }

  private copyCalls(capacity: number): CallPredictions {
    const source = this.viewCallsFrom(0);
    const copy = createCallPredictions(capacity);
    copy.callStates.set(source.callStates);
    copy.arrivalDelays.set(source.arrivalDelays);
    copy.departureDelays.set(source.departureDelays);
    return copy;
  }
}

export const EMPTY_OVERLAY: RealtimeOverlay = new OverlayBuilder(
  0,
).buildOverlay();
