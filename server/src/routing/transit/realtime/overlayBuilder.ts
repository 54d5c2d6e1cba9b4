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
  private readonly callStates: number[] = [];
  private readonly arrivalDelays: number[] = [];
  private readonly departureDelays: number[] = [];
  private readonly addedSchedule = new ScheduleBuilder();
  private minDelaySeconds = 0;
  private maxDelaySeconds = 0;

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
      callIndex: this.callStates.length,
    });

    for (const { state, arrivalDelay, departureDelay } of calls) {
      this.callStates.push(state);
      this.arrivalDelays.push(arrivalDelay);
      this.departureDelays.push(departureDelay);
      this.minDelaySeconds = Math.min(
        this.minDelaySeconds,
        arrivalDelay,
        departureDelay,
      );
      this.maxDelaySeconds = Math.max(
        this.maxDelaySeconds,
        arrivalDelay,
        departureDelay,
      );
    }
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
    return {
      updates: this.updates,
      callStates: new Uint8Array(this.callStates),
      arrivalDelays: new Int32Array(this.arrivalDelays),
      departureDelays: new Int32Array(this.departureDelays),
      minDelaySeconds: this.minDelaySeconds,
      maxDelaySeconds: this.maxDelaySeconds,
      added: this.addedSchedule.build(),
    };
  }
}
