import { DISTRICTS, MUNICIPALITIES } from '../description/municipalities.js';
import {
  findNearestIndex,
  getDistance,
  getHeading,
  type Point,
} from '../geometry/point.js';

interface Settlement {
  centre: Point;
  radiusMeters: number;
}

/** Every point belongs to the municipality of its nearest site. */
export const MUNICIPALITY_SITES = [
  ...MUNICIPALITIES.map(({ name, centre }) => ({
    municipalityName: name,
    centre,
  })),
  ...DISTRICTS,
];

export const SITE_CENTRES = MUNICIPALITY_SITES.map(({ centre }) => centre);

const SETTLEMENTS: Settlement[] = [
  ...MUNICIPALITIES.map(({ centre, population }) => ({
    centre,
    radiusMeters: 260 + 10 * Math.sqrt(population),
  })),
  ...DISTRICTS,
];

/** Between 60 % and 100 % of radiusMeters. The centre sets the phases, so each outline differs. */
function getEdgeDistance(
  { centre, radiusMeters }: Settlement,
  heading: number,
): number {
  const lobes =
    Math.sin(3 * heading + centre[0]) + Math.sin(5 * heading + centre[1]);
  return radiusMeters * (0.8 + 0.1 * lobes);
}

/** Distance from `point` to the edge of the built-up area; negative in the countryside. */
export function getUrbanDepthMeters(point: Point): number {
  let depthMeters = -Infinity;
  for (const settlement of SETTLEMENTS) {
    const distance = getDistance(settlement.centre, point);
    if (settlement.radiusMeters - distance > depthMeters) {
      const edgeDistance = getEdgeDistance(
        settlement,
        getHeading(settlement.centre, point),
      );
      depthMeters = Math.max(depthMeters, edgeDistance - distance);
    }
  }
  return depthMeters;
}

export function findMunicipalityName(point: Point): string {
  return MUNICIPALITY_SITES[findNearestIndex(SITE_CENTRES, point)]
    .municipalityName;
}
