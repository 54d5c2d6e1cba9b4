import {
  BUS_LINES,
  CARPOOL_LINES,
  TRAIN_LINES,
  type LineDescription,
} from '../description/lines.js';
import {
  getDistance,
  getTangentHeading,
  type Point,
} from '../geometry/point.js';
import { createSlug } from '../slug.js';
import {
  buildMainRoads,
  buildRailway,
  getStopSite,
  type StopSite,
} from '../town/mainRoutes.js';
import { isDrivable } from '../town/streetNetwork.js';
import {
  buildAdjacency,
  findShortestPath,
  type Adjacency,
} from './shortestPath.js';

export type ScheduledFeedId = 'bus' | 'train' | 'carpool';

export interface PatternStop {
  site: StopSite;
  /** Platform A is on the right of `site.heading`, and B on the left. */
  platform: 'A' | 'B';
  stopId: string;
  /** Travel time from the first stop, in whole minutes. */
  offsetMin: number;
}

/** One direction of a line. */
export interface Pattern {
  id: string;
  line: LineDescription;
  directionId: number;
  /** Shifts the departures, so that lines on one street do not run together. */
  phaseMin: number;
  shape: Point[];
  stops: PatternStop[];
}

interface Infrastructure {
  adjacency: Adjacency;
  stopSites: StopSite[];
  metersPerSecond: number;
  /** Time lost at each stop, braking and acceleration included. */
  dwellSeconds: number;
}

const LINE_PHASE_MIN = 13;

function findShape(
  { adjacency, stopSites }: Infrastructure,
  via: string[],
): Point[] {
  const nodes = via.map(name => getStopSite(stopSites, name).node);
  const sections = nodes
    .slice(1)
    .map((to, index) => findShortestPath(adjacency, nodes[index], to).slice(1));
  return [nodes[0], ...sections.flat()];
}

function listPatternStops(
  { stopSites, metersPerSecond, dwellSeconds }: Infrastructure,
  shape: Point[],
): PatternStop[] {
  const sitesByNode = new Map(stopSites.map(site => [site.node, site]));
  const stops: PatternStop[] = [];
  let elapsedSeconds = 0;

  shape.forEach((node, index) => {
    elapsedSeconds +=
      getDistance(shape[Math.max(index - 1, 0)], node) / metersPerSecond;
    const site = sitesByNode.get(node);
    if (site) {
      const platform =
        Math.cos(getTangentHeading(shape, index) - site.heading) > 0
          ? 'A'
          : 'B';
      stops.push({
        site,
        platform,
        stopId: createSlug(`${site.name} ${platform}`),
        offsetMin: Math.round(elapsedSeconds / 60),
      });
      elapsedSeconds += dwellSeconds;
    }
  });

  return stops;
}

function buildLinePatterns(
  infrastructure: Infrastructure,
  line: LineDescription,
  lineIndex: number,
): Pattern[] {
  const outboundShape = findShape(infrastructure, line.via);

  return [outboundShape, outboundShape.toReversed()].map(
    (shape, directionId) => ({
      id: `${line.id}-${directionId}`,
      line,
      directionId,
      phaseMin: lineIndex * LINE_PHASE_MIN,
      shape,
      stops: listPatternStops(infrastructure, shape),
    }),
  );
}

export function buildPatterns(): Record<ScheduledFeedId, Pattern[]> {
  const { network, stopSites } = buildMainRoads();
  const adjacency = buildAdjacency(
    network.streets.filter(isDrivable).map(street => street.nodes),
  );
  const { tracks, stopSites: stations } = buildRailway();

  const busRoads = {
    adjacency,
    stopSites,
    metersPerSecond: 12,
    dwellSeconds: 40,
  };
  const railway = {
    adjacency: buildAdjacency(tracks),
    stopSites: stations,
    metersPerSecond: 27,
    dwellSeconds: 80,
  };
  const getCarpoolRoads = ({ via }: LineDescription): Infrastructure => ({
    adjacency,
    stopSites: stopSites.filter(site => via.includes(site.name)),
    metersPerSecond: 14,
    dwellSeconds: 60,
  });

  return {
    bus: BUS_LINES.flatMap((line, index) =>
      buildLinePatterns(busRoads, line, index),
    ),
    train: TRAIN_LINES.flatMap((line, index) =>
      buildLinePatterns(railway, line, index),
    ),
    carpool: CARPOOL_LINES.flatMap((line, index) =>
      buildLinePatterns(getCarpoolRoads(line), line, index),
    ),
  };
}
