import { COUNTRY_ROADS } from '../description/countryRoads.js';
import { RAILWAY_PATHS } from '../description/landscape.js';
import { VIEWPOINT_STEPS } from '../description/places.js';
import { TOWN_ROADS } from '../description/townRoads.js';
import { addBends, sampleCurve } from '../geometry/curve.js';
import { parseWaypoints } from '../geometry/path.js';
import {
  findNearestIndex,
  getDistance,
  getTangentHeading,
  type Point,
} from '../geometry/point.js';
import { createSegmentIndex } from '../geometry/segmentIndex.js';
import { createRandom } from '../random.js';
import { addStreet, type StreetNetwork } from './streetNetwork.js';

const ROAD_BEND_METERS = 45;
const TRACK_NODE_SPACING_METERS = 60;

/** The node of a road or track at which vehicles stop. */
export interface StopSite {
  name: string;
  node: Point;
  heading: number;
}

/** Parses `paths` so that equal waypoints are one Point object. */
function parseConnectedPaths(paths: string[]): {
  polylines: Point[][];
  stopSites: StopSite[];
} {
  const nodesByKey = new Map<string, Point>();
  const stopSites: StopSite[] = [];

  const polylines = paths.map(path => {
    const waypoints = parseWaypoints(path);
    const nodes = waypoints.map(
      ({ point }) => nodesByKey.get(point.join()) ?? point,
    );
    nodes.forEach((node, index) => {
      nodesByKey.set(node.join(), node);
      const name = waypoints[index].stopName;
      if (name) {
        stopSites.push({
          name,
          node,
          heading: getTangentHeading(nodes, index),
        });
      }
    });
    return nodes;
  });

  return { polylines, stopSites };
}

export function buildMainRoads(): {
  network: StreetNetwork;
  stopSites: StopSite[];
} {
  const random = createRandom();
  const roads = [...TOWN_ROADS, ...COUNTRY_ROADS];
  const { polylines, stopSites } = parseConnectedPaths(
    roads.map(([, , path]) => path),
  );

  const network: StreetNetwork = {
    streets: [],
    segments: createSegmentIndex(),
  };
  roads.forEach(([name, highway], index) => {
    const nodes = sampleCurve(
      addBends(polylines[index], ROAD_BEND_METERS, random),
    );
    addStreet(network, { name, highway, nodes });
  });

  return { network, stopSites };
}

export function buildRailway(): { tracks: Point[][]; stopSites: StopSite[] } {
  const { polylines, stopSites } = parseConnectedPaths(RAILWAY_PATHS);
  const tracks = polylines.map(points =>
    sampleCurve(points, TRACK_NODE_SPACING_METERS),
  );
  return { tracks, stopSites };
}

/** Joins each station to its nearest bus stop, so that no platform snaps to a street across the tracks. */
export function addStationPaths(
  network: StreetNetwork,
  roadStopSites: StopSite[],
): void {
  const roadNodes = roadStopSites.map(site => site.node);

  for (const { node } of buildRailway().stopSites) {
    addStreet(network, {
      name: 'Parvis de la Gare',
      highway: 'footway',
      nodes: [roadNodes[findNearestIndex(roadNodes, node)], node],
    });
  }
}

/** Call it after the last street is added, so that none gives the viewpoint a second way in. */
export function addViewpointSteps(network: StreetNetwork): void {
  const [foot, top] = VIEWPOINT_STEPS;
  const streetNodes = network.streets.flatMap(street => street.nodes);
  const footNode = streetNodes.reduce((nearest, node) =>
    getDistance(node, foot) < getDistance(nearest, foot) ? node : nearest,
  );

  addStreet(network, {
    name: 'Escalier du Belvédère',
    highway: 'steps',
    nodes: [footNode, top],
  });
}

export function getStopSite(stopSites: StopSite[], name: string): StopSite {
  const stopSite = stopSites.find(site => site.name === name);
  if (!stopSite) {
    throw new Error(`No waypoint has the stop name "${name}"`);
  }
  return stopSite;
}
