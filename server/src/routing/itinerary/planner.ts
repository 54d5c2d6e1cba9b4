import type { PlanQuery, TripPlan } from '../../model/itinerary.js';
import { createTerritory } from '../territory/territory.js';
import { createSearchContext, type SearchContext } from './context.js';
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
import type { LiveState, Planner, PlannerData, PlanResult } from './types.js';

const ENDPOINT_FIELDS = ['origin', 'destination'] as const;

/** The planner holds mutable search buffers, so each thread creates its own. */
export function createPlanner(data: PlannerData): Planner {
  const network = createNetwork(data);
  const territory = createTerritory(data.territoryData);
  const providers: ModeProvider[] = [
    listSharedBikeServices,
    createOwnBikeProvider(),
    createOnDemandProvider(data.flexFeeds),
    listCarshareServices,
    listTaxiServices,
  ];

  function searchPage(context: SearchContext): TripPlan {
    return planPage(
      context,
      providers.map(listServices => listServices(context)),
    );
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
    const soonestPlan = searchPage(
      createSearchContext(network, live, soonestQuery, cursor),
    );
    return findLateArrival(soonestPlan, query, live.nowSeconds);
  }

  function planTrip(query: PlanQuery, live: LiveState): PlanResult {
    const cursor = getQueryCursor(query, live.nowSeconds);
    if (!cursor) {
      return { failure: 'invalid_cursor' };
    }

    const context = createSearchContext(network, live, query, cursor);
    const outsideField = ENDPOINT_FIELDS.find(
      field => !territory.isInServiceArea(context[field]),
    );
    if (outsideField) {
      return { failure: 'outside_service_area', field: outsideField };
    }

    const plan = searchPage(context);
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
