import { getOrCreate } from '../../../utils/collections.js';
import {
  formatServiceDay,
  type GtfsService,
} from '../../../model/serviceDay.js';
import type { GtfsRoute, GtfsStop } from '../../../feeds/gtfs/types.js';
import type {
  AreaPredicate,
  Coordinate,
} from '../../../geometry/coordinate.js';
import { Interner } from '../../../utils/interner.js';
import { listContinuations } from './continuations.js';
import { removeDuplicateRuns } from './duplicateTrips.js';
import {
  FeedCompiler,
  type SourceFeed,
  type TimetableDraft,
} from './feedCompiler.js';
import { HopBuilder, type HopDrawer } from './hopBuilder.js';
import { toScopedId } from '../../../model/ids.js';
import { findLastServiceDay } from './lastServiceDay.js';
import { createLine } from '../../../feeds/gtfs/lines.js';
import { hashTripIds } from './outsideTrips.js';
import { ScheduleBuilder } from './scheduleBuilder.js';
import { buildStopGroups, indexStopGroups } from './stopGroups.js';
import { assignTransferNodes, resolveTransferRules } from './transferRules.js';
import type {
  Timetable,
  TimetableFeed,
  TransitRoute,
  TransitStop,
} from './types.js';

export interface TimetableOptions {
  /** A trip is kept, whole, if one of its stops is in the service area. */
  isInServiceArea: AreaPredicate;
  /** Draws a road vehicle's hop that has no shape. Called once for each stop pair in the area. */
  drawHop?: HopDrawer;
}

interface CompiledFeed {
  summary: TimetableFeed;
  stops: TransitStop[];
  routes: TransitRoute[];
  outsideTripIds: string[];
}

function createStop(
  feedId: string,
  { id, name, lat, lon, station, platformCode, wheelchairBoarding }: GtfsStop,
): TransitStop {
  const stationId = station && toScopedId(feedId, station.id);
  return {
    id: toScopedId(feedId, id),
    name,
    lat,
    lon,
    stationId,
    platformCode,
    wheelchairBoarding,
    groupIndex: -1,
  };
}

function createRoute(
  feedId: string,
  feedIndex: number,
  route: GtfsRoute,
): TransitRoute {
  const { agency, routeType, url } = route;
  return { line: createLine(feedId, route), feedIndex, agency, routeType, url };
}

/** Live data can move a trip to a platform of its station that no scheduled trip uses. */
function addUnusedPlatforms({ gtfs }: SourceFeed, draft: TimetableDraft): void {
  const stations = new Set(draft.stops.values.map(stop => stop.station));

  for (const stop of gtfs.stops.values()) {
    if (stop.station && stations.has(stop.station)) {
      draft.stops.getIndex(stop);
    }
  }
}

function compileFeed(
  feed: SourceFeed,
  feedIndex: number,
  draft: TimetableDraft,
  isInServiceArea: AreaPredicate,
): CompiledFeed {
  const { id, gtfs } = feed;
  const firstStopIndex = draft.stops.values.length;
  const firstRouteIndex = draft.routes.values.length;
  const compiler = new FeedCompiler(feed, draft);
  const services = new Set<GtfsService>();
  const outsideTripIds: string[] = [];

  for (const trip of gtfs.trips) {
    const stopTimes = gtfs.listStopTimes(trip);
    if (stopTimes.some(stopTime => isInServiceArea(stopTime.stop))) {
      compiler.addTrip(trip, stopTimes);
      services.add(trip.service);
    } else {
      outsideTripIds.push(toScopedId(id, trip.id));
    }
  }

  addUnusedPlatforms(feed, draft);

  const lastServiceDay = findLastServiceDay(services);
  return {
    summary: {
      id,
      timeZone: gtfs.timeZone,
      lastServiceDate:
        lastServiceDay === null ? null : formatServiceDay(lastServiceDay),
      tripCount: gtfs.trips.length - outsideTripIds.length,
      outsideTripCount: outsideTripIds.length,
    },
    stops: draft.stops.values
      .slice(firstStopIndex)
      .map(stop => createStop(id, stop)),
    routes: draft.routes.values
      .slice(firstRouteIndex)
      .map(route => createRoute(id, feedIndex, route)),
    outsideTripIds,
  };
}

export function compileTimetable(
  feeds: SourceFeed[],
  options: TimetableOptions,
): Timetable {
  const areaResults = new Map<Coordinate, boolean>();
  const isInServiceArea: AreaPredicate = stop =>
    getOrCreate(areaResults, stop, () => options.isInServiceArea(stop));
  const drawHop: HopDrawer = (from, to) =>
    options.drawHop && isInServiceArea(from) && isInServiceArea(to)
      ? options.drawHop(from, to)
      : null;

  const draft: TimetableDraft = {
    schedule: new ScheduleBuilder(),
    hops: new HopBuilder(drawHop),
    stops: new Interner(),
    routes: new Interner(),
    patternIndexByNamedTripId: new Map(),
  };
  const compiledFeeds = feeds.map((feed, feedIndex) =>
    compileFeed(feed, feedIndex, draft, isInServiceArea),
  );

  const stops = compiledFeeds.flatMap(feed => feed.stops);
  const routes = compiledFeeds.flatMap(feed => feed.routes);
  const network = {
    ...draft.schedule.buildSchedule(),
    stops,
    stopIndexById: new Map(
      stops.map((stop, stopIndex) => [stop.id, stopIndex]),
    ),
    routes,
    routeIndexById: new Map(
      routes.map((route, routeIndex) => [route.line.id, routeIndex]),
    ),
  };
  const stopGroups = buildStopGroups({
    ...network,
    sourceStops: draft.stops.values,
    isInServiceArea,
  });
  const stopGroupIndexById = indexStopGroups(stops, stopGroups);
  const transferRules = feeds.flatMap(feed =>
    resolveTransferRules(feed, network),
  );
  const continuations = feeds.flatMap(feed =>
    listContinuations(feed, network, draft.patternIndexByNamedTripId),
  );

  return {
    ...network,
    feeds: compiledFeeds.map(feed => feed.summary),
    stopGroups,
    stopGroupIndexById,
    hopPolylines: draft.hops.polylines.values,
    nodes: assignTransferNodes(
      network,
      transferRules,
      draft.patternIndexByNamedTripId,
    ),
    transferRules,
    continuations,
    duplicateTripIndexes: removeDuplicateRuns(network),
    outsideTripHashes: hashTripIds(
      compiledFeeds.flatMap(feed => feed.outsideTripIds),
    ),
  };
}
