import { Delaunay } from 'd3-delaunay';
import type { FeatureCollection } from 'geojson';
import { MUNICIPALITIES } from '../description/municipalities.js';
import { getDistance, toPosition, type Point } from '../geometry/point.js';
import { findMunicipality } from '../town/settlements.js';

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
  return sites.filter(
    site =>
      getDistance(site, findMunicipality(site).centre) >
      MIN_OUTSIDE_DISTANCE_METERS,
  );
}

/** Each municipality is the Voronoi cell of its centre. */
export function buildBoundary(): FeatureCollection {
  const sites = [
    ...MUNICIPALITIES.map(({ centre }) => centre),
    ...listOutsideSites(),
  ];
  const voronoi = Delaunay.from(sites).voronoi([
    -EXTENT_METERS,
    -EXTENT_METERS,
    EXTENT_METERS,
    EXTENT_METERS,
  ]);

  return {
    type: 'FeatureCollection',
    features: MUNICIPALITIES.map(({ name, population }, index) => ({
      type: 'Feature',
      properties: { name, population },
      geometry: {
        type: 'Polygon',
        coordinates: [
          voronoi.cellPolygon(index).map(([x, y]) => toPosition([x, y])),
        ],
      },
    })),
  };
}
