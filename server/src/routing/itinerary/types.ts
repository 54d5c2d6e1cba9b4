import type { RentalSnapshot } from '../../feeds/gbfs/types.js';
import type { FlexFeed } from '../../feeds/gtfs-flex/types.js';
import type { OsmBikeParking } from '../../feeds/osm/types.js';
import type { Itinerary, PlanQuery, TripPlan } from '../../model/itinerary.js';
import type { Region } from '../../region/regionSchema.js';
import type { StreetGraph } from '../street/streetGraph.js';
import type { TerritoryData } from '../territory/territory.js';
import type { RealtimeOverlay } from '../transit/realtime/types.js';
import type { Timetable } from '../transit/timetable/types.js';
import type { Transfers } from '../transit/transfers/types.js';

export interface PlannerData {
  region: Pick<Region, 'currency' | 'transitFeeds' | 'products' | 'taxi'>;
  timetable: Timetable;
  transfers: Transfers;
  streetGraph: StreetGraph;
  territoryData: TerritoryData;
  flexFeeds: FlexFeed[];
  bikeParkings: OsmBikeParking[];
}

export interface LiveState {
  /** Epoch seconds, an integer. */
  nowSeconds: number;
  overlay: RealtimeOverlay;
  /** The transit feeds whose trip updates are failing or stale. */
  unavailableFeedIds: string[];
  rentals: RentalSnapshot;
}

/** Returned and not thrown, because an error loses its class between threads. */
export interface PlannerFailure {
  failure:
    | 'outside_service_area'
    | 'invalid_cursor'
    | 'invalid_itinerary_id'
    | 'itinerary_not_found';
  /** The end of the trip that is outside the service area. */
  field?: 'origin' | 'destination';
}

export type PlanResult = TripPlan | PlannerFailure;
export type RefreshResult = Itinerary | PlannerFailure;

/** Inputs and results are plain data. Every leg's `alerts` is empty. */
export interface Planner {
  planTrip(query: PlanQuery, live: LiveState): PlanResult;
  refreshItinerary(id: string, live: LiveState): RefreshResult;
  /** Indexes `live` ahead of the first search that departs now. */
  prepareSearches(live: LiveState): void;
}
