import { Delaunay } from 'd3-delaunay';
import type { FeatureCollection, Position } from 'geojson';
import { MUNICIPALITIES } from '../description/municipalities.js';
import { getDistance, toPosition, type Point } from '../geometry/point.js';
import { MUNICIPALITY_SITES, SITE_CENTRES } from '../town/settlements.js';

const EXTENT_METERS = 40_000;
const GRID_SPACING_METERS = 2000;
const MIN_OUTSIDE_DISTANCE_METERS = 5000;

/** Voronoi sites around the territory, whose cells bound those of the outer municipalities. */
function listOutsideSites(): Point[] {
  const sites: Point[] = [];
  for (let x = -EXTENT_METERS; x <= EXTENT_METERS; x += GRID_SPACING_METERS) {
    for (let y = -EXTENT_METERS; y <= EXTENT_METERS; y += GRID_SPACING_METERS) {
      sites.push([x, y]);
    }
  }
  return sites.filter(site =>
    SITE_CENTRES.every(
      centre => getDistance(site, centre) > MIN_OUTSIDE_DISTANCE_METERS,
    ),
  );
}

/** Each municipality consists of the Voronoi cells of its sites. */
export function buildBoundary(): FeatureCollection {
  const sites = [...SITE_CENTRES, ...listOutsideSites()];
  const voronoi = Delaunay.from(sites).voronoi([
    -EXTENT_METERS,
    -EXTENT_METERS,
    EXTENT_METERS,
    EXTENT_METERS,
  ]);

  const listCells = (name: string): Position[][][] =>
    MUNICIPALITY_SITES.flatMap(({ municipalityName }, index) =>
      municipalityName === name ? index : [],
    ).map(index => [
      voronoi.cellPolygon(index).map(([x, y]) => toPosition([x, y])),
    ]);

  return {
    type: 'FeatureCollection',
    features: MUNICIPALITIES.map(({ name, population }) => ({
      type: 'Feature',
      properties: { name, population },
      geometry: {
        type: 'MultiPolygon',
        coordinates: listCells(name),
      },
    })),
  };
}
