import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import type { AreaPredicate, Coordinate } from '../../geometry/coordinate.js';
import { InputError } from '../../InputError.js';
import { readCsv, type CsvRow, type SkipReason } from '../csv/readCsv.js';
import { listSkipCauses, type SkippedRows } from '../skippedRows.js';

export interface PointFile<Point> {
  points: Point[];
  skipped: SkippedRows[];
}

/** Column names are in lower case. */
export interface PointFileFormat<Point> {
  columns: { name: string; lat: string; lon: string };
  /** Returns the point, or the reason to skip the row. */
  buildPoint(row: CsvRow, base: Coordinate & { name: string }): Point | string;
}

/** Fails if no row is usable, so that a mangled export does not remove every point from the app. */
export async function readPointFile<Point extends { id: string }>(
  path: string,
  { columns, buildPoint }: PointFileFormat<Point>,
  isInServiceArea: AreaPredicate,
): Promise<PointFile<Point>> {
  const fileName = basename(path);
  const pointsById = new Map<string, Point>();

  function loadRow(row: CsvRow): SkipReason {
    const lat = row.getNumber(columns.lat);
    const lon = row.getNumber(columns.lon);
    if (lat === null || lon === null) {
      return `${columns.lat} or ${columns.lon} is not a number`;
    }
    if (!isInServiceArea({ lat, lon })) {
      return isInServiceArea({ lat: lon, lon: lat })
        ? `${columns.lat} and ${columns.lon} are swapped`
        : `${columns.lat} and ${columns.lon} are outside the service area`;
    }

    const point = buildPoint(row, { name: row.get(columns.name), lat, lon });
    if (typeof point === 'string') {
      return point;
    }
    if (pointsById.has(point.id)) {
      return 'repeats an earlier row';
    }

    pointsById.set(point.id, point);
    return undefined;
  }

  const { rowCount, skipped } = await readCsv(createReadStream(path), {
    fileName,
    requiredColumns: Object.values(columns),
    loadRow,
  });

  if (rowCount === 0) {
    throw new InputError(`${fileName} has no rows`);
  }
  if (pointsById.size === 0) {
    throw new InputError(
      `No row is usable: ${listSkipCauses(skipped).join('; ')}`,
    );
  }
  return { points: [...pointsById.values()], skipped };
}
