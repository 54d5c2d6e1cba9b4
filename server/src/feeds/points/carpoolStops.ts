import type { Coordinate } from '../../geometry/coordinate.js';
import type { PointFileFormat } from './readPointFile.js';

// A French spreadsheet rewrites false as FAUX.
const FALSE_PATTERN = /^(false|faux|non|no|0)$/i;

export interface CarpoolStop extends Coordinate {
  id: string;
  name: string;
}

/** The French national schema for carpool locations. */
export const CARPOOL_STOP_FORMAT: PointFileFormat<CarpoolStop> = {
  columns: { name: 'nom_lieu', lat: 'ylat', lon: 'xlong' },
  buildPoint(row, base) {
    if (FALSE_PATTERN.test(row.get('ouvert'))) {
      return 'ouvert is false';
    }
    return {
      ...base,
      id: `carpool.csv:${row.get('id_lieu') || `${base.lat}/${base.lon}`}`,
    };
  },
};
