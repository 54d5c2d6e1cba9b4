import type { OsmStreets, OsmTags, WayNode } from '../src/feeds/osm/types.js';
import {
  type Coordinate,
  getDistanceMeters,
} from '../src/geometry/coordinate.js';
import {
  createProjection,
  type Point,
  projectCoordinate,
  unprojectPoint,
} from '../src/geometry/planar.js';
import { buildStreetGraph } from '../src/routing/street/build/buildStreetGraph.js';
import { createStreetRouter } from '../src/routing/street/streetRouter.js';
import type { StreetProfile } from '../src/routing/street/types.js';

const GRID_PROJECTION = createProjection({ lat: 45.7, lon: 5.9 });

interface GridSize {
  columnCount: number;
  rowCount: number;
  spacingMeters: number;
}

export function getGridCoordinate(eastMeters: number, northMeters: number) {
  return unprojectPoint(GRID_PROJECTION, { x: eastMeters, y: northMeters });
}

/** Residential streets named `Row 0`, `Column 0` and so on, north and east of the grid origin. */
export function buildGridStreets({
  columnCount,
  rowCount,
  spacingMeters,
}: GridSize): OsmStreets {
  const rows = Array.from({ length: rowCount }, (_, row) =>
    Array.from({ length: columnCount }, (_, column) => ({
      id: row * columnCount + column,
      ...getGridCoordinate(column * spacingMeters, row * spacingMeters),
    })),
  );
  const columns = rows[0].map((_, column) => rows.map(nodes => nodes[column]));
  const buildWay = (name: string, nodes: WayNode[]) => ({
    tags: { highway: 'residential', name },
    nodes,
  });

  return {
    ways: [
      ...rows.map((nodes, row) => buildWay(`Row ${row}`, nodes)),
      ...columns.map((nodes, column) => buildWay(`Column ${column}`, nodes)),
    ],
    barrierTagsByNodeId: new Map(),
  };
}

export function createGridRouter(size: GridSize) {
  return createStreetRouter(buildStreetGraph(buildGridStreets(size)));
}

/**
 * Builds a router from a drawing, north up, in which each letter or digit is a point and each
 * character cell is `cellMeters` wide and high. A key of `tagsByLabels` with several labels is a
 * way through those points, residential by default; a key with one label is a barrier node.
 * `getElevation` takes meters east and north of the drawing's top left corner.
 */
export function parseStreetMap(
  drawing: string,
  tagsByLabels: Record<string, OsmTags>,
  cellMeters = 100,
  getElevation?: (point: Point) => number,
) {
  const lines = drawing.split('\n');

  function getCoordinate(label: string) {
    const row = lines.findIndex(line => line.includes(label));
    const column = lines[row].indexOf(label);
    return getGridCoordinate(column * cellMeters, -row * cellMeters);
  }

  const streets: OsmStreets = { ways: [], barrierTagsByNodeId: new Map() };
  for (const [labels, tags] of Object.entries(tagsByLabels)) {
    const nodes = [...labels].map(label => ({
      id: label.charCodeAt(0),
      ...getCoordinate(label),
    }));
    if (nodes.length === 1) {
      streets.barrierTagsByNodeId.set(nodes[0].id, tags);
    } else {
      streets.ways.push({ tags: { highway: 'residential', ...tags }, nodes });
    }
  }
  const router = createStreetRouter(
    buildStreetGraph(
      streets,
      getElevation &&
        (coordinate =>
          getElevation(projectCoordinate(GRID_PROJECTION, coordinate))),
    ),
  );

  function snapLabel(label: string, profile: StreetProfile = 'walk') {
    const location = router.snapCoordinate(getCoordinate(label), profile);
    if (!location) {
      throw new Error(
        `Point ${label} has no ${profile} edge within snap distance`,
      );
    }
    return location;
  }

  function findPath(from: string, to: string, profile: StreetProfile = 'walk') {
    return router.findPath(snapLabel(from, profile), snapLabel(to, profile));
  }

  /** The label at each coordinate, or `?` where the drawing has none. */
  function formatLabels(coordinates: Coordinate[]) {
    const labels = drawing.match(/\w/g) ?? [];
    const findLabel = (coordinate: Coordinate) =>
      labels.find(
        label => getDistanceMeters(getCoordinate(label), coordinate) < 1,
      );
    return coordinates.map(coordinate => findLabel(coordinate) ?? '?').join('');
  }

  return { router, getCoordinate, snapLabel, findPath, formatLabels };
}
