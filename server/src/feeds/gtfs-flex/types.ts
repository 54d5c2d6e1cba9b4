// Ids are `<feed id>:<source id>` unless they are documented as source ids.
import type { MultiPolygon, Polygon } from 'geojson';
import type { Coordinate } from '../../geometry/coordinate.js';
import type { Line, Accessibility } from '../../model/transit.js';
import type { GtfsAgency } from '../gtfs/types.js';
import type { GtfsService } from '../../model/serviceDay.js';
import type { SkippedRows } from '../skippedRows.js';

/** A time of day, `dayCount` days before the service day of a segment. */
export interface PriorDayTime {
  dayCount: number;
  timeSeconds: number;
}

export interface BookingRule {
  minNoticeSeconds: number | null;
  maxNoticeSeconds: number | null;
  opening: PriorDayTime | null;
  closing: PriorDayTime | null;
  /** When set, `dayCount` counts only the days on which this service runs. */
  noticeService: GtfsService | null;
  phone: string | null;
  url: string | null;
  message: string | null;
}

export interface FlexStop extends Coordinate {
  id: string;
  name: string;
  platformCode: string | null;
  wheelchairBoarding: Accessibility;
}

/** A zone of locations.geojson, or the stops of a location group. A single stop is a group of one. */
export type FlexLocation =
  | { kind: 'zone'; geometry: Polygon | MultiPolygon }
  | { kind: 'stops'; stops: FlexStop[] };

/** Window bounds are offsets from the start of the service day. */
export interface FlexStopTime {
  stopSequence: number;
  location: FlexLocation;
  windowStartSeconds: number;
  windowEndSeconds: number;
  canPickUp: boolean;
  canDropOff: boolean;
  pickupRule: BookingRule | null;
  dropOffRule: BookingRule | null;
  /** The row has an arrival and a departure time, which form its window. */
  isTimetabled: boolean;
}

export interface FlexTrip {
  id: string;
  feedId: string;
  timeZone: string;
  line: Line;
  agency: GtfsAgency;
  service: GtfsService;
  wheelchairAccessible: Accessibility;
  safeDurationFactor: number;
  safeDurationOffsetSeconds: number;
  /** Sorted by stopSequence. */
  stopTimes: FlexStopTime[];
}

export interface FlexFeed {
  id: string;
  trips: FlexTrip[];
  /** By source id. Timetabled trips that must be booked refer to these too. */
  bookingRules: Map<string, BookingRule>;
  skipped: SkippedRows[];
}
