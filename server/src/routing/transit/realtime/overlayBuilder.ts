import { getOrCreate } from '../../../utils/collections.js';
import { ScheduleBuilder } from '../timetable/scheduleBuilder.js';
import type { AddedTrip } from './addedTrip.js';
import type { CallPrediction } from './predictCalls.js';
import { CallState, type RealtimeOverlay, type RunUpdate } from './types.js';

const ON_TIME: CallPrediction = {
  state: CallState.predicted,
  arrivalDelay: 0,
  departureDelay: 0,
};

export class OverlayBuilder {
  private readonly updates: RealtimeOverlay['updates'] = new Map();
  private readonly calls: CallPrediction[] = [];
  private readonly addedSchedule = new ScheduleBuilder();

  /** `nextTripIndex` is the number of trips in the timetable. */
  constructor(private nextTripIndex: number) {}

  updateRun(
    tripIndex: number,
    serviceDay: number,
    status: RunUpdate['status'],
    calls: CallPrediction[],
  ): void {
    getOrCreate(this.updates, serviceDay, () => new Map()).set(tripIndex, {
      status,
      callIndex: this.calls.length,
    });
    this.calls.push(...calls);
  }

  addTrip({ serviceDay, pattern, trip }: AddedTrip): void {
    this.addedSchedule.addTrip({
      ...trip,
      patternIndex: this.addedSchedule.addPattern(pattern),
    });
    this.updateRun(
      this.nextTripIndex,
      serviceDay,
      'running',
      pattern.stops.map(() => ON_TIME),
    );
    this.nextTripIndex += 1;
  }

  build(): RealtimeOverlay {
    const { calls } = this;

    return {
      updates: this.updates,
      callStates: new Uint8Array(calls.map(call => call.state)),
      arrivalDelays: new Int32Array(calls.map(call => call.arrivalDelay)),
      departureDelays: new Int32Array(calls.map(call => call.departureDelay)),
      minDelaySeconds: calls.reduce(
        (min, call) => Math.min(min, call.arrivalDelay, call.departureDelay),
        0,
      ),
      maxDelaySeconds: calls.reduce(
        (max, call) => Math.max(max, call.arrivalDelay, call.departureDelay),
        0,
      ),
      added: this.addedSchedule.build(),
    };
  }
}
