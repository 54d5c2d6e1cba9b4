import { findOverlappingPeriod } from '../../../model/alert.js';
import type { Leg } from '../../../model/leg.js';
import { toHeadwayMinutes } from '../../transit/departures/stopCalls.js';
import { listFlexClosurePeriods } from '../../transit/realtime/closures.js';
import type { RealtimeOverlay } from '../../transit/realtime/types.js';
import {
  type FlexLeg,
  getAlightingCall,
  getBoardingCall,
  getEndSeconds,
  getVehicleAccessibility,
  listIntermediateCalls,
  type TimedLeg,
  type TransitLeg,
} from '../legs.js';
import { formatDay, formatInstant } from '../../../model/instant.js';

type TripFields = Pick<Leg, 'lineId' | 'line' | 'delayMin' | 'trip'>;

function describeTimetabledTrip(
  leg: TimedLeg<TransitLeg>,
  nextLeg: TimedLeg | undefined,
  stopOffsetsMeters: number[],
): TripFields {
  const { run, staysAboard } = leg;
  const boarding = getBoardingCall(leg);
  const alighting = getAlightingCall(leg);
  const isAlighting = nextLeg?.kind !== 'transit' || !nextLeg.staysAboard;
  const delaySeconds =
    boarding.departureSeconds - boarding.scheduledDepartureSeconds;
  // The calls of a headway-based trip are those of its first vehicle. For other trips this is 0.
  const shiftSeconds = leg.startSeconds - boarding.departureSeconds;

  return {
    lineId: run.route.line.id,
    line: run.route.line,
    delayMin: boarding.hasRealtime ? Math.round(delaySeconds / 60) : null,
    trip: {
      id: run.tripId,
      serviceDate: formatDay(run.serviceDay),
      headsign: boarding.headsign,
      scheduledStartAt: formatInstant(
        boarding.scheduledDepartureSeconds + shiftSeconds,
      ),
      scheduledEndAt: formatInstant(
        alighting.scheduledArrivalSeconds + shiftSeconds,
      ),
      realtime: boarding.hasRealtime || alighting.hasRealtime,
      cancelled:
        run.isCancelled ||
        (run.isSkippedAt(leg.boardPosition, shiftSeconds) && !staysAboard) ||
        (run.isSkippedAt(leg.alightPosition, shiftSeconds) && isAlighting),
      staysAboard,
      headwayMin:
        run.headwaySeconds === null
          ? null
          : toHeadwayMinutes(run.headwaySeconds),
      wheelchairAccessible: getVehicleAccessibility(leg),
      intermediateStops: listIntermediateCalls(leg).map(
        ({ stop, arrivalSeconds }, index) => ({
          stopId: stop.id,
          name: stop.name,
          lat: stop.lat,
          lon: stop.lon,
          offsetMeters: stopOffsetsMeters[index],
          arriveAt: formatInstant(arrivalSeconds + shiftSeconds),
          cancelled: run.isSkippedAt(
            leg.boardPosition + 1 + index,
            shiftSeconds,
          ),
        }),
      ),
    },
  };
}

function describeFlexTrip(
  overlay: RealtimeOverlay,
  leg: TimedLeg<FlexLeg>,
): TripFields {
  const { id, line } = leg.segment.trip;
  const closurePeriod = findOverlappingPeriod(
    listFlexClosurePeriods(overlay, id, leg.serviceDay),
    leg.startSeconds,
    getEndSeconds(leg),
  );

  return {
    lineId: line.id,
    line,
    delayMin: null,
    trip: {
      id,
      serviceDate: formatDay(leg.serviceDay),
      headsign: '',
      scheduledStartAt: formatInstant(leg.startSeconds),
      scheduledEndAt: formatInstant(getEndSeconds(leg)),
      realtime: false,
      cancelled: closurePeriod !== undefined,
      staysAboard: false,
      headwayMin: null,
      wheelchairAccessible: getVehicleAccessibility(leg),
      intermediateStops: [],
    },
  };
}

export function describeTrip(
  overlay: RealtimeOverlay,
  leg: TimedLeg,
  nextLeg: TimedLeg | undefined,
  stopOffsetsMeters: number[],
): TripFields {
  switch (leg.kind) {
    case 'transit':
      return describeTimetabledTrip(leg, nextLeg, stopOffsetsMeters);
    case 'flex':
      return describeFlexTrip(overlay, leg);
    default:
      return { lineId: null, line: null, delayMin: null, trip: null };
  }
}
