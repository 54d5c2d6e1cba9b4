import { createPlanner } from '../src/routing/itinerary/planner.js';
import { EMPTY_OVERLAY } from '../src/routing/transit/realtime/buildOverlay.js';
import { assertValidPlan } from './itineraryValidator.js';

const NO_RENTALS = {
  bikeStations: [],
  carStations: [],
  cars: [],
  bikeState: 'available',
  carState: 'available',
};

/** A planner whose every plan is validated. Each call may override parts of `defaultLive`. */
export function createValidatedPlanner(dataset, defaultLive) {
  const planner = createPlanner(dataset);

  function buildLiveState(overrides) {
    const { rentals, ...live } = {
      overlay: EMPTY_OVERLAY,
      unavailableFeedIds: [],
      ...defaultLive,
      ...overrides,
    };
    return { ...live, rentals: { ...NO_RENTALS, ...rentals } };
  }

  function planTrip(partialQuery, liveOverrides = {}) {
    const query = {
      arriveBy: false,
      stepFree: false,
      hasOwnBike: false,
      ...partialQuery,
    };
    const live = buildLiveState(liveOverrides);
    const result = planner.planTrip(query, live);

    if (!('failure' in result)) {
      assertValidPlan(result, { query, dataset, ...live });
    }
    return result;
  }

  return {
    planTrip,
    refreshItinerary: (id, liveOverrides = {}) =>
      planner.refreshItinerary(id, buildLiveState(liveOverrides)),
  };
}

/** The distinct modes of `itinerary` other than walking, in order of use, such as "bus+train". */
export function formatModes(itinerary) {
  const modes = itinerary.legs
    .map(leg => leg.mode)
    .filter(mode => mode !== 'walk');
  return [...new Set(modes)].join('+');
}
