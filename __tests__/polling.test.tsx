// Opens each screen that polls, and lists everything that the whole app then requests.
import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { updateFakeDevice } from '../dev/fakes';
import { getPlannedPosition } from '../dev/fakes/tripPosition';
import { accountSettingsFixture } from '../dev/fixtures/account';
import { heldBookingFixture } from '../dev/fixtures/bookings';
import {
  buildLineFavourite,
  homeFavouriteFixture,
  stopFavouriteFixture,
} from '../dev/fixtures/favourites';
import { toFixtureTimeMs } from '../dev/fixtures/guidance';
import {
  buildBusItinerary,
  buildTripPlan,
  journeyFixture,
  searchFixture,
} from '../dev/fixtures/itineraries';
import {
  buildSelectedTrip,
  buildTripDetail,
  lineDetailFixture,
} from '../dev/fixtures/lines';
import { poiFixtures } from '../dev/fixtures/pois';
import { lineFixtures } from '../dev/fixtures/stops';
import { buildTicket } from '../dev/fixtures/tickets';
import { advanceTime, privateApiMock, publicApiMock } from '../dev/testing';
import { mockFavouritesApi } from '../dev/testing/favouritesApiMock';
import { mockNearbyApi } from '../dev/testing/nearbyDriver';
import { mockPendingAlerts } from '../dev/testing/notificationsApiMock';
import { pressControl } from '../dev/testing/pressControl';
import { renderApp } from '../dev/testing/renderApp';
import { mockSchedulesApi } from '../dev/testing/schedulesApiMock';
import { mockTicketApi } from '../dev/testing/ticketApiMock';
import { SECOND_MS } from '../src/constants/time';
import { showAllTypes } from '../src/features/nearby/store/filters';
import { createPushGateway } from '../src/services/pushGateway';
import { setGuidedTrip } from '../src/store/guidedTrip';
import type { RootStackParamList } from '../src/types/navigation';

/** Longer than the polling interval of everything but a line's route. */
const OBSERVATION_MS = 65 * SECOND_MS;
/** Longer than the delay of the offline download. */
const SETTLING_MS = 5 * SECOND_MS;

const ID_SEGMENT = /^\/(itineraries|lines|pois|stops|trips)\/(?!nearby)[^/]+/;

const itinerary = buildBusItinerary();
const ticket = buildTicket();

async function navigateToRoute(
  name: keyof RootStackParamList,
  params?: object,
) {
  const [home] = screen.UNSAFE_root.findAll(
    ({ props }) => props.route?.name === 'Home' && props.navigation,
  );

  act(() => home.props.navigation.navigate(name, params));
  await advanceTime(SETTLING_MS);
}

/** The sorted paths of the requests of the next OBSERVATION_MS, with `:id` for each id. */
async function listPolledPaths() {
  publicApiMock.resetHistory();
  privateApiMock.resetHistory();
  await advanceTime(OBSERVATION_MS);

  const paths = [...publicApiMock.history, ...privateApiMock.history].map(
    ({ url = '' }) => url.replace(ID_SEGMENT, '/$1/:id'),
  );
  return [...new Set(paths)].sort();
}

function setForeground(isForeground: boolean) {
  act(() => focusManager.setFocused(isForeground));
}

function openTab(name: string, params?: object) {
  return navigateToRoute('Home', { screen: name, params });
}

async function openGuidance(clockTime: string) {
  jest.setSystemTime(toFixtureTimeMs(clockTime));
  act(() => {
    updateFakeDevice({ position: getPlannedPosition(itinerary, Date.now()) });
    setGuidedTrip({
      search: searchFixture,
      itinerary,
      updatedAtMs: Date.now(),
    });
  });
  await navigateToRoute('Guidance');
}

beforeEach(async () => {
  showAllTypes();
  mockNearbyApi();
  mockSchedulesApi();
  mockPendingAlerts([]);
  mockTicketApi([ticket]);
  mockFavouritesApi([
    homeFavouriteFixture,
    stopFavouriteFixture,
    buildLineFavourite(lineFixtures[1]),
  ]);
  publicApiMock.onGet('/plan').reply(200, buildTripPlan([itinerary]));
  publicApiMock.onGet(/itineraries/).reply(200, itinerary);
  publicApiMock.onGet('/lines/bus%3A1').reply(200, lineDetailFixture);
  publicApiMock.onGet(/vehicles/).reply(200, { vehicles: [] });
  publicApiMock.onGet(/trips/).reply(200, buildTripDetail());
  privateApiMock.onGet('/bookings/current').reply(200, {
    booking: { ...heldBookingFixture, stationId: 'bikes:gare' },
  });
  privateApiMock.onAny('/account/settings').reply(200, accountSettingsFixture);
  await renderApp({
    isSignedIn: true,
    services: { pushGateway: createPushGateway() },
  });
  await advanceTime(SETTLING_MS);
});

interface PollingScreen {
  name: string;
  openScreen: () => Promise<void>;
  /** Besides /notifications, which is polled throughout the foreground. */
  expectedPaths: string[];
}

const SCREENS: PollingScreen[] = [
  {
    name: 'Plan',
    openScreen: () => openTab('PlanTab'),
    expectedPaths: ['/alerts', '/bookings/current', '/plan'],
  },
  {
    name: 'the results',
    openScreen: () =>
      openTab('PlanTab', { screen: 'Plan', params: journeyFixture }),
    expectedPaths: ['/plan'],
  },
  {
    name: 'an itinerary',
    openScreen: () =>
      navigateToRoute('ItineraryDetail', {
        ...searchFixture,
        itineraryId: itinerary.id,
      }),
    expectedPaths: [
      '/itineraries/:id',
      '/lines/:id/vehicles',
      '/stops/:id/departures',
    ],
  },
  {
    name: 'Nearby',
    openScreen: () => openTab('Nearby'),
    expectedPaths: ['/bookings/current', '/pois', '/stops/nearby'],
  },
  {
    name: "a stop's sheet",
    openScreen: () => openTab('Nearby', { stopId: 'bus:thermes' }),
    expectedPaths: ['/alerts', '/stops/:id/departures'],
  },
  {
    name: 'a timetable',
    openScreen: () =>
      navigateToRoute('StopTimetable', { stopId: 'bus:thermes' }),
    expectedPaths: ['/stops/:id/timetable'],
  },
  {
    name: 'a trip',
    openScreen: () =>
      navigateToRoute('Line', { lineId: 'bus:1', trip: buildSelectedTrip() }),
    expectedPaths: ['/alerts', '/lines/:id/vehicles', '/trips/:id'],
  },
  {
    name: 'a bike booking',
    openScreen: () =>
      navigateToRoute('BikeBooking', { stationId: poiFixtures.bikeStation.id }),
    expectedPaths: ['/bookings/current', '/pois/:id'],
  },
  { name: 'Tickets', openScreen: () => openTab('Tickets'), expectedPaths: [] },
  {
    name: 'a ticket',
    openScreen: () =>
      navigateToRoute('TicketValidation', { ticketId: ticket.id }),
    expectedPaths: ['/device', '/tickets'],
  },
  {
    name: 'Favourites',
    openScreen: () => openTab('Favourites'),
    expectedPaths: ['/alerts', '/stops/:id/departures'],
  },
  {
    name: 'Alerts',
    openScreen: () => navigateToRoute('Alerts'),
    expectedPaths: ['/alerts'],
  },
];

describe.each(SCREENS)('$name', ({ openScreen, expectedPaths }) => {
  beforeEach(openScreen);

  it('polls only while it is visible', async () => {
    const visiblePaths = await listPolledPaths();
    setForeground(false);
    const backgroundPaths = await listPolledPaths();
    setForeground(true);
    await navigateToRoute('Privacy');

    expect({
      visiblePaths,
      backgroundPaths,
      hiddenPaths: await listPolledPaths(),
    }).toEqual({
      visiblePaths: [...expectedPaths, '/notifications'].sort(),
      backgroundPaths: [],
      hiddenPaths: ['/notifications'],
    });
  });
});

describe('Nearby', () => {
  beforeEach(() => openTab('Nearby'));

  it('polls only the points of interest that change', async () => {
    await listPolledPaths();

    const requests = publicApiMock.history.filter(({ url }) => url === '/pois');
    expect(requests.map(({ params }) => params.types)).toEqual([
      'bikeStation,sharedCar',
      'bikeStation,sharedCar',
    ]);
  });

  it('polls no stop while they are filtered out', async () => {
    await pressControl('Stops', 'checkbox');
    await pressControl(/^Carpool/, 'checkbox');

    expect(await listPolledPaths()).not.toContain('/stops/nearby');
  });
});

describe('guidance', () => {
  it('follows the awaited vehicle before boarding', async () => {
    await openGuidance('08:14');

    expect(await listPolledPaths()).toEqual([
      '/itineraries/:id',
      '/lines/:id/vehicles',
      '/notifications',
      '/stops/:id/departures',
    ]);
  });

  it('polls no vehicle on board', async () => {
    await openGuidance('08:30');

    expect(await listPolledPaths()).toEqual([
      '/itineraries/:id',
      '/notifications',
    ]);
  });

  it('polls only the itinerary in the background', async () => {
    await openGuidance('08:14');

    setForeground(false);

    expect(await listPolledPaths()).toEqual(['/itineraries/:id']);
  });
});
