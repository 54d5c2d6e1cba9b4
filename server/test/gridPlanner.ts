import { buildStreetGraph } from '../src/routing/street/build/buildStreetGraph.js';
import { createStreetRouter } from '../src/routing/street/streetRouter.js';
import { buildTerritoryData } from '../src/routing/territory/territory.js';
import { computeTransfers } from '../src/routing/transit/transfers/computeTransfers.js';
import { applyAlerts } from './closureFixtures.js';
import { buildGridStreets, getGridCoordinate } from './streetFixtures.js';
import {
  formatClockTime,
  parseClockTime,
  parseTimetable,
  TEST_FEED_ID,
} from './textTimetable.js';
import { applyTripUpdates } from './tripUpdateFixtures.js';
import { createValidatedPlanner } from './validatedPlanner.js';

/** 20 km from west to east and 1 km from south to north, with a street every 250 m. */
export const GRID_STREETS = buildGridStreets({
  columnCount: 81,
  rowCount: 5,
  spacingMeters: 250,
});

const STOP_POSITIONS = { A: 0, B: 5000, C: 10_000, D: 15_000 };

/** A position is metres east of the grid's origin, or `[east, north]`. */
export function toCoordinate(position) {
  const [eastMeters, northMeters = 0] = [position].flat();
  return getGridCoordinate(eastMeters, northMeters);
}

/** A GeoJSON polygon that covers the grid from `westMeters` to `eastMeters`. */
export function buildBand(westMeters, eastMeters) {
  const corners = [
    [westMeters, -100],
    [eastMeters, -100],
    [eastMeters, 1100],
    [westMeters, 1100],
    [westMeters, -100],
  ];
  return {
    type: 'Polygon',
    coordinates: [corners.map(toCoordinate).map(({ lat, lon }) => [lon, lat])],
  };
}

function buildDataset(timetableText, options) {
  const positions = Object.entries({ ...STOP_POSITIONS, ...options.positions });
  const stops = Object.fromEntries(
    positions.map(([id, position]) => [
      id,
      { ...toCoordinate(position), ...options.stops?.[id] },
    ]),
  );
  const timetable = parseTimetable(timetableText, { ...options, stops });
  const streetGraph = buildStreetGraph(
    options.streets ?? GRID_STREETS,
    options.getElevation,
  );
  const router = createStreetRouter(streetGraph);
  const geometry = {
    type: 'MultiPolygon',
    coordinates: [buildBand(0, 20_000).coordinates],
  };

  return {
    region: {
      currency: 'EUR',
      transitFeeds: [{ id: TEST_FEED_ID }],
      products: [],
      ...options.region,
    },
    timetable,
    streetGraph,
    transfers: computeTransfers(timetable, router),
    territoryData: buildTerritoryData([{ name: 'Grid', geometry }]),
    flexFeeds: options.flexFeeds ?? [],
    bikeParkings: options.bikeParkings ?? [],
  };
}

/**
 * A planner for a text timetable on GRID_STREETS. Stops A, B, C and D are 5 km apart on its southern
 * edge, and `options.positions` places others. Unless a call says otherwise, it is 07:30 and the
 * trip goes from A to C at 08:00.
 */
export function createGridPlanner(timetableText, options = {}) {
  const dataset = buildDataset(timetableText, options);
  const planner = createValidatedPlanner(dataset, {
    nowSeconds: parseClockTime('07:30'),
  });

  function buildLiveState({
    now = '07:30',
    tripUpdates = [],
    alerts = [],
    unavailableFeedIds = [],
    rentals = options.rentals,
  }) {
    const data = applyTripUpdates(dataset.timetable, tripUpdates, {
      now,
    });
    return {
      nowSeconds: parseClockTime(now),
      rentals,
      unavailableFeedIds,
      ...applyAlerts(data, alerts, dataset.flexFeeds),
    };
  }

  function planTrip(
    { from = 0, to = 10_000, time = '08:00', ...query } = {},
    live = {},
  ) {
    const { lat: fromLat, lon: fromLon } = toCoordinate(from);
    const { lat: toLat, lon: toLon } = toCoordinate(to);
    const dateTime = new Date(parseClockTime(time) * 1000);
    return planner.planTrip(
      { fromLat, fromLon, toLat, toLon, dateTime, ...query },
      buildLiveState(live),
    );
  }

  return {
    dataset,
    planner,
    planTrip,
    refreshItinerary: (id, live = {}) =>
      planner.refreshItinerary(id, buildLiveState(live)),
  };
}

export function formatTime(instant) {
  return formatClockTime(Math.floor(Date.parse(instant) / 60_000) * 60);
}

/** Such as "07:55 walk A 08:00 | A 08:00 L1 C 08:20". */
export function formatItinerary({ legs }) {
  return legs
    .map(({ fromName, startAt, line, mode, toName, endAt }) =>
      [
        fromName,
        formatTime(startAt),
        line?.shortName ?? mode,
        toName,
        formatTime(endAt),
      ]
        .filter(Boolean)
        .join(' '),
    )
    .join(' | ');
}

export function formatPlan({ itineraries }) {
  return itineraries.map(formatItinerary);
}
