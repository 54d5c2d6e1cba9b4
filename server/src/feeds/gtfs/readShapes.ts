import { getOrCreate } from '../../utils/collections.js';
import type { Coordinate } from '../../geometry/coordinate.js';
import { parseCoordinate } from './readStops.js';
import type { TableReader } from './tableReader.js';

interface ShapePoint extends Coordinate {
  sequence: number;
}

export async function readShapes(
  reader: TableReader,
): Promise<Map<string, Coordinate[]>> {
  const shapes = new Map<string, ShapePoint[]>();

  await reader.readTable(
    'shapes.txt',
    ['shape_id', 'shape_pt_lat', 'shape_pt_lon', 'shape_pt_sequence'],
    row => {
      const id = row.get('shape_id');
      const coordinate = parseCoordinate(row, 'shape_pt_lat', 'shape_pt_lon');
      const sequence = row.getNumber('shape_pt_sequence');
      if (id === '' || !coordinate || sequence === null) {
        return 'invalid shape point';
      }

      getOrCreate(shapes, id, () => []).push({
        lat: coordinate.lat,
        lon: coordinate.lon,
        sequence,
      });
      return undefined;
    },
  );

  for (const points of shapes.values()) {
    points.sort((first, second) => first.sequence - second.sequence);
  }
  return shapes;
}
