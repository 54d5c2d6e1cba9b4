// These are classes because a response holds thousands of them at once. V8 then allocates
// every later object of such a literal in the old generation, which lengthens its pauses.
import type { Departure } from '../../../modules/stops/schemas.js';
import { formatDay, formatInstant } from '../../instant.js';
import type { Run } from '../timetable/run.js';
import type { TransitStop } from '../timetable/types.js';
import { type BoardingCall, toHeadwayMinutes } from './stopCalls.js';

/** A departure as a stop's timetable lists it. */
export class CallDepartureTime {
  readonly id: string;
  readonly headsign: string;
  readonly scheduledAt: string;
  readonly expectedAt: string | null;
  readonly realtime: boolean;
  readonly cancelled: boolean;

  constructor({ position, headsign }: BoardingCall, run: Run) {
    const hasPrediction = run.hasPrediction(position);

    this.id = `${run.trip.id}/${run.serviceDay}/${position}`;
    this.headsign = headsign;
    this.scheduledAt = formatInstant(run.getScheduledDeparture(position));
    this.expectedAt = hasPrediction
      ? formatInstant(run.getDeparture(position))
      : null;
    this.realtime = hasPrediction;
    this.cancelled = run.isSkipped(position);
  }
}

export class CallDeparture extends CallDepartureTime implements Departure {
  readonly stopId: string;
  readonly lineId: string;
  readonly tripId: string;
  readonly serviceDate: string;
  readonly platformCode: string | null;
  readonly isPlatformChanged: boolean;
  readonly headwayMin: number | null;

  constructor(call: BoardingCall, run: Run, stop: TransitStop) {
    super(call, run);
    const { headway } = run.trip;

    this.stopId = stop.id;
    this.lineId = call.lineId;
    this.tripId = run.trip.id;
    this.serviceDate = formatDay(run.serviceDay);
    this.platformCode = stop.platformCode;
    this.isPlatformChanged = run.isPlatformChanged(call.position);
    this.headwayMin = headway && toHeadwayMinutes(headway.seconds);
  }
}
