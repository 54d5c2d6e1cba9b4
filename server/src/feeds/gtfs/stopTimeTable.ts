import { Interner } from '../../utils/interner.js';
import type { GtfsStop, GtfsStopTime, GtfsTrip } from './types.js';

/** Stands for a blank time or shape_dist_traveled. */
export const BLANK = -1;

export interface StopTimeRow extends GtfsStopTime {
  shapeDistance: number;
}

/** Offsets in a row of 32-bit fields. */
const Field = {
  previousRowIndex: 0,
  stop: 1,
  stopSequence: 2,
  arrivalSeconds: 3,
  departureSeconds: 4,
  headsign: 5,
  pickupType: 6,
  dropOffType: 7,
  bookingRuleId: 8,
  shapeDistance: 9,
} as const;
const FIELD_COUNT = Object.keys(Field).length;
const ROWS_PER_PAGE = 4096;
const NO_ROW = -1;

/** Two views of one buffer. */
interface RowPage {
  integers: Int32Array;
  floats: Float32Array;
}

/**
 * Holds stop_times.txt outside the JavaScript heap. Its rows can come in any order, so all
 * of them are kept, and those of one trip form a linked list.
 */
export class StopTimeTable {
  private readonly pages: RowPage[] = [];
  private readonly stops = new Interner<GtfsStop>();
  /** Copied, because a field is a slice that keeps its whole chunk of the file in memory. */
  private readonly texts = new Interner<string>(text => structuredClone(text));
  private readonly lastRowIndexByTrip = new Map<GtfsTrip, number>();
  private rowCount = 0;

  addRow(trip: GtfsTrip, row: StopTimeRow): void {
    const offset = (this.rowCount % ROWS_PER_PAGE) * FIELD_COUNT;
    if (offset === 0) {
      const integers = new Int32Array(ROWS_PER_PAGE * FIELD_COUNT);
      this.pages.push({ integers, floats: new Float32Array(integers.buffer) });
    }

    const { integers, floats } = this.pages[this.pages.length - 1];
    integers[offset + Field.previousRowIndex] =
      this.lastRowIndexByTrip.get(trip) ?? NO_ROW;
    integers[offset + Field.stop] = this.stops.getIndex(row.stop);
    integers[offset + Field.stopSequence] = row.stopSequence;
    integers[offset + Field.arrivalSeconds] = row.arrivalSeconds;
    integers[offset + Field.departureSeconds] = row.departureSeconds;
    integers[offset + Field.headsign] = this.texts.getIndex(row.headsign);
    integers[offset + Field.pickupType] = row.pickupType;
    integers[offset + Field.dropOffType] = row.dropOffType;
    integers[offset + Field.bookingRuleId] = this.texts.getIndex(
      row.bookingRuleId,
    );
    floats[offset + Field.shapeDistance] = row.shapeDistance;

    this.lastRowIndexByTrip.set(trip, this.rowCount);
    this.rowCount += 1;
  }

  /** New objects, sorted by stopSequence. */
  listRows(trip: GtfsTrip): StopTimeRow[] {
    const rows: StopTimeRow[] = [];
    let rowIndex = this.lastRowIndexByTrip.get(trip) ?? NO_ROW;

    while (rowIndex !== NO_ROW) {
      const { integers, floats } =
        this.pages[Math.floor(rowIndex / ROWS_PER_PAGE)];
      const offset = (rowIndex % ROWS_PER_PAGE) * FIELD_COUNT;
      rows.push({
        stop: this.stops.values[integers[offset + Field.stop]],
        stopSequence: integers[offset + Field.stopSequence],
        arrivalSeconds: integers[offset + Field.arrivalSeconds],
        departureSeconds: integers[offset + Field.departureSeconds],
        headsign: this.texts.values[integers[offset + Field.headsign]],
        pickupType: integers[offset + Field.pickupType],
        dropOffType: integers[offset + Field.dropOffType],
        bookingRuleId:
          this.texts.values[integers[offset + Field.bookingRuleId]],
        shapeDistance: floats[offset + Field.shapeDistance],
      });
      rowIndex = integers[offset + Field.previousRowIndex];
    }

    return rows
      .reverse()
      .sort((first, second) => first.stopSequence - second.stopSequence);
  }
}
