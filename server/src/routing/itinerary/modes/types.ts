import type { StartWindow } from '../../../feeds/gtfs-flex/flexSegments.js';
import type { Coordinate } from '../../../geometry/coordinate.js';
import type { TripSearch } from '../tripSearch.js';
import type { LegSpan, RouteLeg } from '../legs.js';
import type { Side } from '../streets.js';
import type { LiveState } from '../types.js';
import type { Waypoint } from '../waypoints.js';

/** Where a vehicle can be taken or left: at any point of a zone, or only at given stations. */
export type VehicleArea =
  | { kind: 'zone'; contains(coordinate: Coordinate): boolean }
  | { kind: 'stations'; stations: Waypoint[] };

export const ANYWHERE: VehicleArea = { kind: 'zone', contains: () => true };

export const ANY_TIME: StartWindow = {
  earliestStartSeconds: -Infinity,
  latestStartSeconds: Infinity,
};

export interface LegOption {
  leg: RouteLeg;
  window: StartWindow;
}

/** A vehicle that travels on streets, without a timetable. */
export interface VehicleService {
  profile: 'bike' | 'electricBike' | 'car';
  pickupArea: VehicleArea;
  dropOffArea: VehicleArea;
  /** Door to door, before transit and after transit. */
  uses: ('direct' | Side)[];
  /** Lets it cover most of an itinerary; other vehicles only feed a longer transit leg. */
  isPublicTransport?: boolean;
  /** The ways to travel `span`, whose cost is that of the street path; empty if there are none. */
  listLegOptions(span: LegSpan): LegOption[];
}

/** Lists the services of one mode that a search may use. */
export type ModeProvider = (
  search: TripSearch,
  live: LiveState,
) => VehicleService[];
