import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import type { Coordinate } from '../../geometry.js';
import { readCsv, type CsvRow } from '../csv/readCsv.js';
import { recordSkippedRow, type SkippedRows } from '../skippedRows.js';

export type AreaPredicate = (coordinate: Coordinate) => boolean;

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

export async function readPointFile<Point extends { id: string }>(
  path: string,
  { columns, buildPoint }: PointFileFormat<Point>,
  isInServiceArea: AreaPredicate,
): Promise<PointFile<Point>> {
  const fileName = basename(path);
  const pointsById = new Map<string, Point>();
  const skipped: SkippedRows[] = [];

  function parseRow(row: CsvRow): Point | string {
    const lat = row.getNumber(columns.lat);
    const lon = row.getNumber(columns.lon);
    if (lat === null || lon === null) {
      return `${columns.lat} or ${columns.lon} is not a number`;
    }
    if (!isInServiceArea({ lat, lon })) {
      return `${columns.lat} and ${columns.lon} are outside the service area`;
    }

    const point = buildPoint(row, { name: row.get(columns.name), lat, lon });
    return typeof point !== 'string' && pointsById.has(point.id)
      ? 'repeats an earlier row'
      : point;
  }

  await readCsv(createReadStream(path), {
    fileName,
    requiredColumns: Object.values(columns),
    onRow(row) {
      const result = parseRow(row);
      if (typeof result === 'string') {
        recordSkippedRow(skipped, fileName, result, row.lineNumber);
      } else {
        pointsById.set(result.id, result);
      }
    },
  });

  return { points: [...pointsById.values()], skipped };
}
