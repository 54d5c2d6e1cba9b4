import type { Coordinate } from '../../geometry/coordinate.js';
import type { PointFileFormat } from './readPointFile.js';

export interface TicketOutlet extends Coordinate {
  id: string;
  name: string;
  address: string | null;
  openingHours: string | null;
}

export const TICKET_OUTLET_FORMAT: PointFileFormat<TicketOutlet> = {
  columns: { name: 'name', lat: 'lat', lon: 'lon' },
  buildPoint: (row, base) => ({
    ...base,
    id: `outlets.csv:${row.get('id') || `${base.name}/${base.lat}/${base.lon}`}`,
    address: row.get('address') || null,
    openingHours: row.get('opening_hours') || null,
  }),
};
