import type { PlanQuery } from '../../modules/plan/schemas.js';
import { createTerritory } from '../territory/territory.js';
import { createSearchContext } from './context.js';
import { listCarshareServices } from './modes/carshare.js';
import { createOnDemandProvider } from './modes/onDemand.js';
import { createOwnBikeProvider } from './modes/ownBike.js';
import { listSharedBikeServices } from './modes/sharedBike.js';
import { listTaxiServices } from './modes/taxi.js';
import type { ModeProvider } from './modes/types.js';
import { createNetwork } from './network.js';
import { refreshItinerary } from './refresh/refreshItinerary.js';
import { getQueryCursor } from './search/cursor.js';
import { planPage } from './search/planPage.js';
import type { LiveState, Planner, PlannerData, PlanResult } from './types.js';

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

  function planTrip(query: PlanQuery, live: LiveState): PlanResult {
    const cursor = getQueryCursor(query, live.nowSeconds);
    if (!cursor) {
      return { failure: 'invalid_cursor' };
    }

    const context = createSearchContext(network, live, query, cursor);
    if (
      ![context.origin, context.destination].every(territory.isInServiceArea)
    ) {
      return { failure: 'outside_service_area' };
    }

    const servicesByProvider = providers.map(listServices =>
      listServices(context),
    );
    return planPage(context, servicesByProvider);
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
