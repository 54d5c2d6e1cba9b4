import { getEpochSeconds, type Clock } from '../clock.js';
import { getRailCategory } from '../geocoding/stopRecords.js';
import type { Circle } from '../geometry/coordinate.js';
import {
  formatLocalDate,
  formatServiceDay,
  SECONDS_PER_DAY,
} from '../model/serviceDay.js';
import type { CarpoolStop } from '../feeds/points/carpoolStops.js';
import { HttpProblem } from '../http/problem.js';
import { createPointIndex } from '../geometry/pointIndex.js';
import type { Territory } from '../routing/territory/territory.js';
import {
  listDepartures,
  listGroupLines,
  listNearbyDepartures,
} from '../routing/transit/departures/listDepartures.js';
import { listLineTimetables } from '../routing/transit/departures/listLineTimetables.js';
import type {
  RealtimeOverlay,
  TransitData,
} from '../routing/transit/realtime/types.js';
import type { Timetable } from '../routing/transit/timetable/types.js';
import type {
  DepartureList,
  NearbyStopList,
  Stop,
  StopTimetable,
} from '../model/transit.js';

/** Once a Nearby response has this many departures, each farther stop lists only its first. */
const NEARBY_DEPARTURE_LIMIT = 180;
/** The nearest stops fill the first screen, so they are never truncated. */
const MIN_UNTRUNCATED_STOP_COUNT = 6;
/** About 10 cm. A group's position is a mean, whose further digits only lengthen responses. */
const COORDINATE_DECIMAL_COUNT = 6;

interface NearbyStopsQuery extends Circle {
  dateTime?: Date;
  /** Selects stops, and lifts NEARBY_DEPARTURE_LIMIT. */
  stopIds?: string[];
}

interface DeparturesQuery {
  limit: number;
  dateTime?: Date;
  lineId?: string;
}

export interface StopService {
  /** Accepts the id of a stop, or of one of its platforms. */
  findStop(id: string): Stop | undefined;
  getStop(id: string): Stop;
  /** The stops in the service area. */
  listLocalStops(): Stop[];
  listNearbyStops(query: NearbyStopsQuery): NearbyStopList;
  listStopDepartures(id: string, query: DeparturesQuery): DepartureList;
  /** @param date YYYY-MM-DD; today in the region when omitted. */
  getStopTimetable(id: string, date?: string): StopTimetable;
  /** @param date As for getStopTimetable. */
  resolveServiceDay(date?: string): number;
}

interface StopServiceDependencies {
  timetable: Timetable;
  carpoolStops: CarpoolStop[];
  timeZone: string;
  territory: Pick<Territory, 'findMunicipalityName'>;
  clock: Clock;
  getOverlay(): RealtimeOverlay;
  isRealtimeUnavailable(feedId: string): boolean;
}

export function createStopService(
  dependencies: StopServiceDependencies,
): StopService {
  const { timetable, territory, clock } = dependencies;

  const groupStops = timetable.stopGroups.map((group, groupIndex): Stop => {
    const { id, name, lat, lon, kind, wheelchairBoarding } = group;
    return {
      id,
      name,
      lat: Number(lat.toFixed(COORDINATE_DECIMAL_COUNT)),
      lon: Number(lon.toFixed(COORDINATE_DECIMAL_COUNT)),
      kind,
      ...(kind === 'train' && {
        railCategory: getRailCategory(group, timetable.routes),
      }),
      wheelchairBoarding,
      locality: territory.findMunicipalityName({ lat, lon }),
      lines: listGroupLines(timetable, groupIndex),
    };
  });
  const carpoolStops = dependencies.carpoolStops.map((stop): Stop => ({
    ...stop,
    kind: 'carpool',
    wheelchairBoarding: 'unknown',
    locality: territory.findMunicipalityName(stop),
    lines: [],
  }));
  const localStops = [
    ...groupStops.filter(
      (_, groupIndex) => timetable.stopGroups[groupIndex].isInServiceArea,
    ),
    ...carpoolStops,
  ];
  const stopIndex = createPointIndex(localStops);

  function findStop(id: string): Stop | undefined {
    const groupIndex = timetable.stopGroupIndexById.get(id);
    return groupIndex === undefined
      ? stopIndex.findById(id)
      : groupStops[groupIndex];
  }

  function getStop(id: string): Stop {
    const stop = findStop(id);
    if (!stop) {
      throw new HttpProblem(404, 'stop_not_found', `No stop has the id ${id}`);
    }
    return stop;
  }

  /** A stop from the carpool CSV is in no timetable, so it has no rows. */
  function queryTimetable<Row>(
    stopId: string,
    listRows: (data: TransitData, groupIndex: number) => Row[],
  ): Row[] {
    const groupIndex = timetable.stopGroupIndexById.get(stopId);
    return groupIndex === undefined
      ? []
      : listRows({ timetable, overlay: dependencies.getOverlay() }, groupIndex);
  }

  function isRealtimeUnavailableAt(stopId: string): boolean {
    const groupIndex = timetable.stopGroupIndexById.get(stopId);
    return (
      groupIndex !== undefined &&
      dependencies.isRealtimeUnavailable(
        timetable.feeds[timetable.stopGroups[groupIndex].feedIndex].id,
      )
    );
  }

  function resolveServiceDay(requestedDate?: string): number {
    const date =
      requestedDate ??
      formatLocalDate(clock.getCurrentTime(), dependencies.timeZone);
    return getEpochSeconds(new Date(date)) / SECONDS_PER_DAY;
  }

  function listNearbyStops({
    dateTime = clock.getCurrentTime(),
    stopIds,
    ...circle
  }: NearbyStopsQuery): NearbyStopList {
    const fromSeconds = getEpochSeconds(dateTime);
    const listedStops = stopIndex
      .listWithinRadius(circle, circle.radiusMeters)
      .filter(({ id }) => stopIds?.includes(id) ?? true);
    // One departure is reserved for each stop.
    let spareCount = stopIds
      ? Infinity
      : NEARBY_DEPARTURE_LIMIT - listedStops.length;

    const stops = listedStops.map((stop, index) => {
      const isFull = index < MIN_UNTRUNCATED_STOP_COUNT || spareCount > 0;
      const departures = queryTimetable(stop.id, (data, groupIndex) =>
        isFull
          ? listNearbyDepartures(data, groupIndex, fromSeconds)
          : listDepartures(data, groupIndex, fromSeconds, 1),
      );
      spareCount -= Math.max(departures.length - 1, 0);

      // Each stop is already a copy.
      return Object.assign(stop, {
        departures,
        isTruncated: !isFull && departures.length > 0,
        isRealtimeUnavailable: isRealtimeUnavailableAt(stop.id),
      });
    });
    return {
      stops,
      isRealtimeUnavailable: stops.some(stop => stop.isRealtimeUnavailable),
    };
  }

  return {
    findStop,
    getStop,
    resolveServiceDay,
    listLocalStops: () => localStops,

    listNearbyStops,

    listStopDepartures: (
      id,
      { limit, lineId, dateTime = clock.getCurrentTime() },
    ) => ({
      stop: getStop(id),
      departures: queryTimetable(id, (data, groupIndex) =>
        listDepartures(
          data,
          groupIndex,
          getEpochSeconds(dateTime),
          limit,
          lineId,
        ),
      ),
      isRealtimeUnavailable: isRealtimeUnavailableAt(id),
    }),

    getStopTimetable(id, date) {
      const serviceDay = resolveServiceDay(date);
      return {
        stop: getStop(id),
        date: formatServiceDay(serviceDay),
        lines: queryTimetable(id, (data, groupIndex) =>
          listLineTimetables(data, groupIndex, serviceDay),
        ),
        isRealtimeUnavailable: isRealtimeUnavailableAt(id),
      };
    },
  };
}
