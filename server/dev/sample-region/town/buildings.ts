import { closeRing } from '../geometry/path.js';
import {
  getDistance,
  getHeading,
  interpolatePoint,
  movePoint,
  RIGHT_ANGLE,
  type Point,
} from '../geometry/point.js';
import type { SegmentIndex } from '../geometry/segmentIndex.js';
import type { TownContext } from './localStreets.js';
import type { TaggedWay } from './mapFeature.js';
import { findMunicipalityName, getUrbanDepthMeters } from './settlements.js';
import { isDrivable, type Street } from './streetNetwork.js';

const SETBACK_METERS = 9;
const STREET_CLEARANCE_METERS = 5;
const MIN_FRONTAGE_METERS = 12;
/** The share of built plots grows with the urban depth. From 1 on, buildings are large and adjoin. */
const EDGE_OCCUPANCY = 0.15;
const OCCUPANCY_PER_METER = 0.001;

const STREET_SIDES = [
  { angle: RIGHT_ANGLE, firstHouseNumber: 1 },
  { angle: -RIGHT_ANGLE, firstHouseNumber: 2 },
];

function buildRectangle(
  centre: Point,
  heading: number,
  width: number,
  depth: number,
): Point[] {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([along, across]) =>
    movePoint(
      movePoint(centre, heading, (along * width) / 2),
      heading + RIGHT_ANGLE,
      (across * depth) / 2,
    ),
  );
  return closeRing(corners);
}

function hasCrossing(segments: SegmentIndex, polyline: Point[]): boolean {
  return polyline
    .slice(1)
    .some((to, index) => segments.findCrossing(polyline[index], to));
}

/** The outline of a building beside the segment `from`-`to`, or undefined if the plot stays empty. */
function drawFootprint(
  { network, barriers, random }: TownContext,
  from: Point,
  to: Point,
  sideAngle: number,
): Point[] | undefined {
  const frontage = getDistance(from, to);
  const entrance = interpolatePoint(from, to, 0.5);
  const occupancy =
    EDGE_OCCUPANCY + getUrbanDepthMeters(entrance) * OCCUPANCY_PER_METER;
  if (frontage < MIN_FRONTAGE_METERS || !random.drawBoolean(occupancy)) {
    return undefined;
  }

  const isTerraced = occupancy >= 1;
  const width = isTerraced ? frontage - 2 : random.drawNumber(11, 20);
  const depth = isTerraced
    ? random.drawNumber(12, 22)
    : random.drawNumber(9, 15);
  const heading = getHeading(from, to);
  const centre = movePoint(
    entrance,
    heading + sideAngle,
    SETBACK_METERS + depth / 2,
  );

  const footprint = buildRectangle(centre, heading, width, depth);
  const plot = buildRectangle(
    centre,
    heading,
    width + 2 * STREET_CLEARANCE_METERS,
    depth + 2 * STREET_CLEARANCE_METERS,
  );
  const isObstructed =
    hasCrossing(network.segments, plot) ||
    hasCrossing(barriers, [entrance, ...footprint]);
  return isObstructed ? undefined : footprint;
}

function addStreetBuildings(
  context: TownContext,
  { name, nodes }: Street,
): TaggedWay[] {
  return STREET_SIDES.flatMap(({ angle, firstHouseNumber }) => {
    const buildings: TaggedWay[] = [];
    nodes.slice(1).forEach((to, index) => {
      const footprint = drawFootprint(context, nodes[index], to, angle);
      if (!footprint) {
        return;
      }
      context.barriers.addPolyline(footprint);
      buildings.push({
        nodes: footprint,
        tags: {
          building: 'yes',
          'addr:housenumber': String(firstHouseNumber + 2 * buildings.length),
          'addr:street': name,
          'addr:city': findMunicipalityName(to),
        },
      });
    });
    return buildings;
  });
}

/** Lines the named streets with numbered buildings, each of which becomes a barrier in `context`. */
export function addBuildings(context: TownContext): TaggedWay[] {
  return context.network.streets
    .filter(street => street.name && isDrivable(street))
    .flatMap(street => addStreetBuildings(context, street));
}
