import { getOrCreate } from '../../../utils/collections.js';
import { ScheduleBuilder } from '../timetable/scheduleBuilder.js';
import type { AddedTrip } from './addedTrip.js';
import type { CallPredictions } from './predictCalls.js';
import { CallState, type RealtimeOverlay, type RunUpdate } from './types.js';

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

  /** Returns the run's calls, scheduled and without delay. Write to them before the next run is added. */
  addRun(
    tripIndex: number,
    serviceDay: number,
    status: RunUpdate['status'],
    stopCount: number,
  ): CallPredictions {
    const callIndex = this.callCount;
    getOrCreate(this.updates, serviceDay, () => new Map()).set(tripIndex, {
      status,
      callIndex,
      stops: null,
    });

    if (callIndex + stopCount > this.calls.callStates.length) {
      this.calls = this.copyCalls(2 * (callIndex + stopCount));
    }
    this.callCount += stopCount;
    return this.viewCallsFrom(callIndex);
  }

  addTrip({ serviceDay, pattern, trip }: AddedTrip): void {
    this.addedSchedule.addTrip({
      ...trip,
      patternIndex: this.addedSchedule.addPattern(pattern),
    });
    const calls = this.addRun(
      this.nextTripIndex,
      serviceDay,
      'running',
      pattern.stops.length,
    );
    calls.callStates.fill(CallState.predicted);
    this.nextTripIndex += 1;
  }

  build(): RealtimeOverlay {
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
      added: this.addedSchedule.build(),
    };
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
