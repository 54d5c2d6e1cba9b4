import { getEpochSeconds, type Clock } from '../clock.js';
import { SECONDS_PER_DAY } from '../model/serviceDay.js';
import type { VehiclePositionFeed } from '../feeds/gtfs-realtime/vehiclePositions.js';
import { HttpProblem } from '../http/problem.js';
import { toHeadwayMinutes } from '../routing/transit/departures/stopCalls.js';
import { LineIndex } from '../routing/transit/lines/lineIndex.js';
import type { RealtimeOverlay } from '../routing/transit/realtime/types.js';
import { compareLines } from '../feeds/gtfs/lines.js';
import { listTripRuns } from '../routing/transit/timetable/tripRun.js';
import type { Timetable } from '../routing/transit/timetable/types.js';
import { listVehicles } from '../routing/transit/vehicles/listVehicles.js';
import { matchPositions } from '../routing/transit/vehicles/matchPositions.js';
import { memoizeLastCall } from '../utils/memoizeLastCall.js';
import type { Line } from '../model/transit.js';
import type {
  LineDetail,
  LineList,
  TripDetail,
  Vehicle,
  VehicleList,
} from '../model/line.js';
import {
  serializeBranch,
  serializeStopTimes,
  serializeVehicle,
} from './lineResponses.js';

export interface LineService {
  listLines(): LineList;
  getLine(id: string, dateTime?: Date): LineDetail;
  listVehicles(lineId: string, tripId?: string): VehicleList;
  /** @param serviceDate YYYY-MM-DD */
  getTrip(id: string, serviceDate: string): TripDetail;
}

interface LineServiceDependencies {
  timetable: Timetable;
  /** Includes the lines of on-demand zones, which are not in `timetable`. */
  linesById: Map<string, Line>;
  clock: Clock;
  getOverlay(): RealtimeOverlay;
  findVehiclePositions(feedId: string): VehiclePositionFeed | null;
  isRealtimeUnavailable(feedId: string): boolean;
}

export function createLineService({
  timetable,
  linesById,
  clock,
  getOverlay,
  findVehiclePositions,
  isRealtimeUnavailable,
}: LineServiceDependencies): LineService {
  const { feeds, routes, routeIndexById } = timetable;
  const lineIndex = new LineIndex(timetable);
  const lines = [...linesById.values()].sort(compareLines);
  const matchersByFeedIndex = feeds.map(({ id }) =>
    memoizeLastCall((overlay: RealtimeOverlay, feed: VehiclePositionFeed) =>
      matchPositions({ timetable, overlay }, id, feed),
    ),
  );

  function getLineById(id: string): Line {
    const line = linesById.get(id);
    if (!line) {
      throw new HttpProblem(404, 'line_not_found', `No line has the id ${id}`);
    }
    return line;
  }

  function listLineVehicles({ id }: Line, tripId?: string): Vehicle[] {
    const routeIndex = routeIndexById.get(id);
    if (routeIndex === undefined) {
      return [];
    }

    const nowSeconds = getEpochSeconds(clock.getCurrentTime());
    const overlay = getOverlay();
    const { feedIndex } = routes[routeIndex];
    const feed = findVehiclePositions(feeds[feedIndex].id);
    const matches =
      feed && matchersByFeedIndex[feedIndex](overlay, feed).get(routeIndex);

    return listVehicles(
      timetable,
      matches ?? [],
      lineIndex.listCurrentRuns({ timetable, overlay }, routeIndex, nowSeconds),
      nowSeconds,
    )
      .filter(({ run }) => tripId === undefined || run.trip.id === tripId)
      .map(vehicle => serializeVehicle(timetable, vehicle));
  }

  return {
    listLines: () => ({ lines }),

    getLine(id, dateTime = clock.getCurrentTime()) {
      const line = getLineById(id);
      const routeIndex = routeIndexById.get(id);
      if (routeIndex === undefined) {
        return { line, directions: [] };
      }

      const nowSeconds = getEpochSeconds(dateTime);
      const serviceDay = lineIndex.findServiceDay(routeIndex, nowSeconds);
      return {
        line,
        directions: lineIndex
          .listBranches(routeIndex, serviceDay)
          .map(branch => ({
            ...serializeBranch(timetable, branch, nowSeconds),
            geometry: lineIndex.getGeometry(branch.pattern),
          })),
      };
    },

    listVehicles: (lineId, tripId) => ({
      vehicles: listLineVehicles(getLineById(lineId), tripId),
    }),

    getTrip(id, serviceDate) {
      const serviceDay =
        getEpochSeconds(new Date(serviceDate)) / SECONDS_PER_DAY;
      const data = { timetable, overlay: getOverlay() };
      const run = listTripRuns(data, id, serviceDay).at(0);
      if (!run) {
        throw new HttpProblem(
          404,
          'trip_not_found',
          `No trip with the id ${id} runs on ${serviceDate}`,
        );
      }

      const { route, headwaySeconds } = run;
      // A headway period has many vehicles, and none of them is the trip's.
      const vehicles = headwaySeconds ? [] : listLineVehicles(route.line, id);
      return {
        line: route.line,
        headsign: run.calls[0].headsign,
        cancelled: run.isCancelled,
        headwayMin: headwaySeconds && toHeadwayMinutes(headwaySeconds),
        stopTimes: serializeStopTimes(timetable, run),
        geometry: lineIndex.getGeometry(run.pattern),
        vehicle:
          vehicles.find(vehicle => vehicle.serviceDate === serviceDate) ?? null,
        isRealtimeUnavailable: isRealtimeUnavailable(feeds[route.feedIndex].id),
      };
    },
  };
}
