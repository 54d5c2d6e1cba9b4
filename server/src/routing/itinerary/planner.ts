import type { Itinerary, PlanQuery, TripPlan } from '../../model/itinerary.js';
import type { LegMode } from '../../model/leg.js';
import { createTerritory } from '../territory/territory.js';
import { listCarshareServices } from './modes/carshare.js';
import { createOnDemandProvider } from './modes/onDemand.js';
import { createOwnBikeProvider } from './modes/ownBike.js';
import { listSharedBikeServices } from './modes/sharedBike.js';
import { listTaxiServices } from './modes/taxi.js';
import type { ModeProvider } from './modes/types.js';
import { createNetwork } from './network.js';
import { refreshItinerary } from './refresh/refreshItinerary.js';
import {
  createFirstCursor,
  getQueryCursor,
  isFirstPage,
} from './search/cursor.js';
import { createSoonestQuery, findLateArrival } from './search/deadline.js';
import { planPage } from './search/planPage.js';
import { createTripSearch, type TripSearch } from './tripSearch.js';
import type { LiveState, Planner, PlannerData, PlanResult } from './types.js';

const ENDPOINT_FIELDS = ['origin', 'destination'] as const;
/** Lifted when it leaves no itinerary without an obstacle. */
const STEP_FREE_MAX_WALK_SECONDS = 20 * 60;

function needsDefaultWalkLimit({
  isStepFree,
  maxWalkSeconds,
  modes,
}: TripSearch): boolean {
  return isStepFree && maxWalkSeconds === Infinity && modes.length > 0;
}

function isObstacleFree({ legs }: Itinerary): boolean {
  return legs.every(leg => leg.obstacles.length === 0);
}

/** The planner holds mutable search buffers, so each thread creates its own. */
export function createPlanner(data: PlannerData): Planner {
  const network = createNetwork(data);
  const territory = createTerritory(data.territoryData);
  const { timetableModes } = network;
  const providers: [LegMode, ModeProvider][] = [
    ['bike', listSharedBikeServices],
    ['bike', createOwnBikeProvider(network)],
    ['ondemand', createOnDemandProvider(data.flexFeeds)],
    ['carshare', listCarshareServices],
    ['taxi', (_, live) => listTaxiServices(data.region.taxi, live.nowSeconds)],
  ];

  function searchPage(search: TripSearch, live: LiveState): TripPlan {
    const servicesByProvider = providers
      .filter(([mode]) => search.modes.includes(mode))
      .map(([, listServices]) => listServices(search, live));

    if (needsDefaultWalkLimit(search)) {
      const limitedSearch = {
        ...search,
        maxWalkSeconds: STEP_FREE_MAX_WALK_SECONDS,
      };
      const plan = planPage(network, live, limitedSearch, servicesByProvider);
      if (plan.itineraries.some(isObstacleFree)) {
        return plan;
      }
    }
    return planPage(network, live, search, servicesByProvider);
  }

  function findEarliestArrival(
    query: PlanQuery,
    live: LiveState,
  ): string | null {
    const soonestQuery = createSoonestQuery(query, live.nowSeconds);
    if (!soonestQuery) {
      return null;
    }

    const cursor = createFirstCursor(soonestQuery, live.nowSeconds);
    const search = createTripSearch(
      soonestQuery,
      cursor,
      timetableModes,
      live.nowSeconds,
    );
    return findLateArrival(searchPage(search, live), query, live.nowSeconds);
  }

  function planTrip(query: PlanQuery, live: LiveState): PlanResult {
    const cursor = getQueryCursor(query, live.nowSeconds);
    if (!cursor) {
      return { failure: 'invalid_cursor' };
    }

    const search = createTripSearch(
      query,
      cursor,
      timetableModes,
      live.nowSeconds,
    );
    const outsideField = ENDPOINT_FIELDS.find(
      field => !territory.isInServiceArea(search[field]),
    );
    if (outsideField) {
      return { failure: 'outside_service_area', field: outsideField };
    }

    const plan = searchPage(search, live);
    const isDeadlineUnmet =
      query.arriveBy && isFirstPage(cursor) && plan.itineraries.length === 0;
    return isDeadlineUnmet
      ? { ...plan, earliestArriveAt: findEarliestArrival(query, live) }
      : plan;
  }

  return {
    planTrip,
    refreshItinerary: (id, live) => refreshItinerary(network, live, id),
    prepareSearches: ({ nowSeconds, overlay }) =>
      network.transitRouter.prepareNetwork({
        timeSeconds: nowSeconds,
        isArriveBy: false,
        overlay,
      }),
  };
}
