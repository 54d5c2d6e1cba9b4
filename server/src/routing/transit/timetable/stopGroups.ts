import {
  getCentroid,
  getDistanceMeters,
} from '../../../geometry/coordinate.js';
import { groupBy } from '../../../utils/collections.js';
import type { Accessibility } from '../../../model/transit.js';
import type { GtfsStop } from '../../../feeds/gtfs/types.js';
import { compareLines } from '../../../feeds/gtfs/lines.js';
import type { StopGroup, Timetable, TransitStop } from './types.js';

const MAX_SAME_NAME_DISTANCE_METERS = 150;

export interface StopNetwork extends Pick<
  Timetable,
  'stops' | 'routes' | 'patterns' | 'patternIndexesByStop'
> {
  /** Parallel to `stops`. */
  sourceStops: GtfsStop[];
  isInServiceArea: (stop: GtfsStop) => boolean;
}

function listRouteIndexes(
  network: StopNetwork,
  stopIndexes: number[],
): number[] {
  const patternIndexes = stopIndexes.flatMap(
    stopIndex => network.patternIndexesByStop.get(stopIndex) ?? [],
  );
  const routeIndexes = new Set(
    patternIndexes.map(
      patternIndex => network.patterns[patternIndex].routeIndex,
    ),
  );

  return [...routeIndexes].sort((first, second) =>
    compareLines(network.routes[first].line, network.routes[second].line),
  );
}

function getKind(
  network: StopNetwork,
  routeIndexes: number[],
): StopGroup['kind'] {
  const modes = routeIndexes.map(
    routeIndex => network.routes[routeIndex].line.mode,
  );
  if (modes.includes('train')) {
    return 'train';
  }
  return modes.every(mode => mode === 'carpool') ? 'carpool' : 'bus';
}

function getCommonAccessibility([
  first,
  ...others
]: TransitStop[]): Accessibility {
  return others.every(
    stop => stop.wheelchairBoarding === first.wheelchairBoarding,
  )
    ? first.wheelchairBoarding
    : 'unknown';
}

function createGroup(network: StopNetwork, stopIndexes: number[]): StopGroup {
  // A platform without a scheduled trip belongs to the group but does not describe it.
  const usedIndexes = stopIndexes.filter(stopIndex =>
    network.patternIndexesByStop.has(stopIndex),
  );
  const stops = usedIndexes.map(stopIndex => network.stops[stopIndex]);
  const sourceStops = usedIndexes.map(
    stopIndex => network.sourceStops[stopIndex],
  );
  const routeIndexes = listRouteIndexes(network, stopIndexes);
  // The lowest id does not depend on the order of the feed's rows.
  const [stationId] = stops.flatMap(stop => stop.stationId ?? []).sort();
  const [platformId] = stops.map(stop => stop.id).sort();

  return {
    id: stationId ?? platformId,
    name: sourceStops[0].station?.name || sourceStops[0].name,
    ...getCentroid(stops),
    kind: getKind(network, routeIndexes),
    wheelchairBoarding: getCommonAccessibility(stops),
    feedIndex: network.routes[routeIndexes[0]].feedIndex,
    isInServiceArea: sourceStops.some(network.isInServiceArea),
    stopIndexes,
    routeIndexes,
  };
}

/** Single-linkage clustering, whose result does not depend on the order of `groups`. */
function clusterByDistance(groups: StopGroup[]): StopGroup[][] {
  let clusters: StopGroup[][] = [];

  for (const group of groups) {
    const nearClusters = clusters.filter(cluster =>
      cluster.some(
        member =>
          getDistanceMeters(member, group) <= MAX_SAME_NAME_DISTANCE_METERS,
      ),
    );
    const farClusters = clusters.filter(
      cluster => !nearClusters.includes(cluster),
    );
    clusters = [...farClusters, [...nearClusters.flat(), group]];
  }

  return clusters;
}

/** Groups platforms by station, then merges close groups of one feed, kind and name. */
export function buildStopGroups(network: StopNetwork): StopGroup[] {
  const { stops } = network;
  const stopIndexesByStation = groupBy(
    stops.keys(),
    stopIndex => stops[stopIndex].stationId ?? stops[stopIndex].id,
  );
  const stationGroups = [...stopIndexesByStation.values()].map(stopIndexes =>
    createGroup(network, stopIndexes),
  );
  const groupsByName = groupBy(
    stationGroups,
    group => `${group.feedIndex} ${group.kind} ${group.name.toLowerCase()}`,
  );

  return [...groupsByName.values()].flatMap(clusterByDistance).map(cluster =>
    createGroup(
      network,
      cluster.flatMap(group => group.stopIndexes),
    ),
  );
}

/** Sets each stop's groupIndex, and returns it by platform and station id. */
export function indexStopGroups(
  stops: TransitStop[],
  groups: StopGroup[],
): Map<string, number> {
  const groupIndexById = new Map<string, number>();

  groups.forEach((group, groupIndex) => {
    for (const stop of group.stopIndexes.map(stopIndex => stops[stopIndex])) {
      stop.groupIndex = groupIndex;
      groupIndexById
        .set(stop.id, groupIndex)
        .set(stop.stationId ?? stop.id, groupIndex);
    }
  });

  return groupIndexById;
}
