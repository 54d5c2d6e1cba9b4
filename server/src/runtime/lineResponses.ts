import { formatDay, formatInstant } from '../model/instant.js';
import { toHeadwayMinutes } from '../routing/transit/departures/stopCalls.js';
import type { Branch } from '../routing/transit/lines/branches.js';
import { summarizeService } from '../routing/transit/lines/serviceSpan.js';
import type { TripRun } from '../routing/transit/timetable/tripRun.js';
import type {
  PatternStop,
  StopGroup,
  Timetable,
} from '../routing/transit/timetable/types.js';
import type { RunVehicle } from '../routing/transit/vehicles/listVehicles.js';
import type { LineDirection, TripDetail, Vehicle } from '../model/line.js';

/** About 1 m. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e5) / 1e5;
}

function getStopGroup(
  { stops, stopGroups }: Timetable,
  { stopIndex }: Pick<PatternStop, 'stopIndex'>,
): StopGroup {
  return stopGroups[stops[stopIndex].groupIndex];
}

export function serializeBranch(
  timetable: Timetable,
  { pattern, runs }: Branch,
  nowSeconds: number,
): Omit<LineDirection, 'geometry'> {
  const span = summarizeService(runs, nowSeconds);

  return {
    directionId: pattern.directionId,
    headsign: pattern.stops[0].headsign,
    stops: pattern.stops.map(patternStop => {
      const { id, name } = getStopGroup(timetable, patternStop);
      const { lat, lon } = timetable.stops[patternStop.stopIndex];
      return { stopId: id, name, lat, lon };
    }),
    service: span && {
      firstDepartureAt: formatInstant(span.firstSeconds),
      lastDepartureAt: formatInstant(span.lastSeconds),
      headwayMin: span.headwaySeconds
        ? toHeadwayMinutes(span.headwaySeconds)
        : null,
    },
  };
}

export function serializeStopTimes(
  timetable: Timetable,
  { calls }: TripRun,
): TripDetail['stopTimes'] {
  return calls.map((call, position) => {
    const [scheduledSeconds, expectedSeconds] =
      position === calls.length - 1
        ? [call.scheduledArrivalSeconds, call.arrivalSeconds]
        : [call.scheduledDepartureSeconds, call.departureSeconds];

    return {
      stopId: call.stop.id,
      name: getStopGroup(timetable, call).name,
      lat: call.stop.lat,
      lon: call.stop.lon,
      scheduledAt: formatInstant(scheduledSeconds),
      expectedAt: call.hasRealtime ? formatInstant(expectedSeconds) : null,
      realtime: call.hasRealtime,
      cancelled: call.isSkipped,
    };
  });
}

export function serializeVehicle(
  timetable: Timetable,
  { run, position, ...vehicle }: RunVehicle,
): Vehicle {
  return {
    id: vehicle.id,
    tripId: run.trip.id,
    serviceDate: formatDay(run.serviceDay),
    headsign: run.stops[position].headsign,
    lat: roundDegrees(vehicle.lat),
    lon: roundDegrees(vehicle.lon),
    isEstimated: vehicle.isEstimated,
    updatedAt: formatInstant(vehicle.updatedSeconds),
    occupancy: vehicle.occupancy,
    stopIndex: position,
    isAtStop: vehicle.isAtStop,
    stopId: getStopGroup(timetable, run.stops[position]).id,
    previousStopId:
      position > 0 ? getStopGroup(timetable, run.stops[position - 1]).id : null,
  };
}
