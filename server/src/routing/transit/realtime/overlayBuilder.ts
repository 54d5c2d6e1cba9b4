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

/** The runs of one message. */
export interface OverlayPart {
  updates: RealtimeOverlay['updates'];
  calls: CallPredictions;
  /** By the trip index that `updates` gives them. */
  addedTrips: Map<number, AddedTrip>;
}

function createCallPredictions(callCount: number): CallPredictions {
  return {
    callStates: new Uint8Array(callCount),
    arrivalDelays: new Int32Array(callCount),
    departureDelays: new Int32Array(callCount),
  };
}

function writeCalls(source: CallPredictions, target: CallPredictions): void {
  target.callStates.set(source.callStates);
  target.arrivalDelays.set(source.arrivalDelays);
  target.departureDelays.set(source.departureDelays);
}

export class OverlayBuilder {
  private readonly updates: RealtimeOverlay['updates'] = new Map();
  private readonly addedTrips: OverlayPart['addedTrips'] = new Map();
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
  addTrip(addedTrip: AddedTrip, stops: RunUpdate['stops']): CallPredictions {
    const { serviceDay, pattern } = addedTrip;
    const tripIndex = this.scheduleTrip(addedTrip);
    return this.updateRun({ tripIndex, serviceDay, pattern }, stops);
  }

  /** A stale part still says which scheduled trips run and where they call, but not when. */
  addPart({ updates, calls, addedTrips }: OverlayPart, isStale: boolean): void {
    const callOffset = this.callCount;
    const copy = this.appendCalls(calls.callStates.length);
    if (isStale) {
      copy.callStates.set(
        calls.callStates.map(state =>
          state === CallState.predicted ? CallState.scheduled : state,
        ),
      );
    } else {
      writeCalls(calls, copy);
    }

    for (const [serviceDay, updatesByTrip] of updates) {
      for (const [tripIndex, update] of updatesByTrip) {
        const addedTrip = addedTrips.get(tripIndex);
        if (isStale && addedTrip?.isNew) {
          continue;
        }
        this.setUpdate(
          serviceDay,
          addedTrip ? this.scheduleTrip(addedTrip) : tripIndex,
          { ...update, callIndex: callOffset + update.callIndex },
        );
      }
    }
  }

  buildPart(): OverlayPart {
    const { updates, addedTrips, callCount } = this;
    return { updates, addedTrips, calls: this.copyCalls(callCount) };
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
    this.setUpdate(serviceDay, tripIndex, {
      status,
      callIndex: this.callCount,
      stops,
    });
    return this.appendCalls(pattern.stops.length);
  }

  private setUpdate(
    serviceDay: number,
    tripIndex: number,
    update: RunUpdate,
  ): void {
    getOrCreate(this.updates, serviceDay, () => new Map()).set(
      tripIndex,
      update,
    );
  }

  /** Returns the trip's index. */
  private scheduleTrip(addedTrip: AddedTrip): number {
    this.addedSchedule.addTrip({
      ...addedTrip.trip,
      patternIndex: this.addedSchedule.addPattern(addedTrip.pattern),
    });
    this.addedTrips.set(this.nextTripIndex, addedTrip);
    return this.nextTripIndex++;
  }

  private appendCalls(count: number): CallPredictions {
    const callIndex = this.callCount;
    if (callIndex + count > this.calls.callStates.length) {
      this.calls = this.copyCalls(2 * callIndex + count);
    }
    this.callCount += count;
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
    const copy = createCallPredictions(capacity);
    writeCalls(this.viewCallsFrom(0), copy);
    return copy;
  }
}

export const EMPTY_OVERLAY: RealtimeOverlay = new OverlayBuilder(
  0,
).buildOverlay();
