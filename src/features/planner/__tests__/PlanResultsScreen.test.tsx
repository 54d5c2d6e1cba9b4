import { act, screen } from '@testing-library/react-native';
import { listDeviceEvents, updateFakeDevice } from '../../../../dev/fakes';
import {
  addOtherRuns,
  buildBusItinerary,
  buildTripPlan,
} from '../../../../dev/fixtures/itineraries';
import { toFixtureInstant } from '../../../../dev/fixtures/legs';
import { taxiItineraryFixture } from '../../../../dev/fixtures/multimodalItineraries';
import { advanceTime, publicApiMock } from '../../../../dev/testing';
import { pressControl } from '../../../../dev/testing/pressControl';
import { renderApp } from '../../../../dev/testing/renderApp';
import { queryClient } from '../../../api/queryClient';
import { MINUTE_MS } from '../../../constants/time';
import { useClockStore } from '../../../store/clock';
import { updatePlanForm } from '../store/planForm';
import {
  getLastPlanParameters,
  listRequests,
  openItinerary,
  resetPlanner,
  searchTrips,
} from './plannerDriver';

beforeEach(resetPlanner);

it('announces the number of trips', async () => {
  await renderApp();

  await searchTrips();

  expect(listDeviceEvents('announcement')).toContain('1 trip found');
});

it('counts down to the time to leave', async () => {
  await renderApp();
  await searchTrips();

  await advanceTime(MINUTE_MS);

  expect(screen.getByText(/Leave in 3 min/)).toBeOnTheScreen();
});

it("sends no token with a signed-in user's search", async () => {
  await renderApp({ isSignedIn: true });

  await searchTrips();

  expect(listRequests('/plan')[0].headers?.Authorization).toBeUndefined();
});

it('requests the later page with its cursor', async () => {
  await renderApp();
  await searchTrips();

  await pressControl('Later');

  expect(getLastPlanParameters()).toMatchObject({
    cursor: 'later',
    toLat: 45.6425,
  });
});

it('returns to the first page when the search changes', async () => {
  await renderApp();
  await searchTrips();
  await pressControl('Later');

  await pressControl('Swap start and destination');

  expect(getLastPlanParameters().fromLat).toBe(45.6425);
  expect(getLastPlanParameters().cursor).toBeUndefined();
});

it('plans from the new position on return from an itinerary', async () => {
  await renderApp();
  await openItinerary();
  act(() => updateFakeDevice({ position: { lat: 45.67, lon: 5.9 } }));

  await pressControl('Back');
  await advanceTime(1);

  expect(getLastPlanParameters().fromLat).toBe(45.67);
});

it('keeps only the last opened itinerary of a journey', async () => {
  const itineraries = ['first', 'second'].map(id => ({
    ...buildBusItinerary(),
    id,
  }));
  publicApiMock.onGet('/plan').reply(200, buildTripPlan([itineraries[0]]));
  await renderApp();
  await openItinerary();
  await pressControl('Back');
  publicApiMock.onGet('/plan').reply(200, buildTripPlan([itineraries[1]]));
  await pressControl('Later');

  await pressControl(/Leave at/);

  expect(queryClient.getQueriesData({ queryKey: ['itinerary'] })).toEqual([
    [['itinerary', 'second'], itineraries[1]],
  ]);
});

it('lists a taxi under "Other ways" with its mode, changes, walk, duration and price', async () => {
  publicApiMock
    .onGet('/plan')
    .reply(200, buildTripPlan([taxiItineraryFixture, buildBusItinerary()]));
  await renderApp();

  await searchTrips();

  expect(screen.getByRole('heading', { name: 'Other ways' })).toBeOnTheScreen();
  expect(
    screen.getAllByRole('button', { name: /Leave at/ })[1],
  ).toHaveTextContent(/Taxi.*Direct.*walk.*\d+ min.*€/);
});

it('opens a later run after the first one has left', async () => {
  publicApiMock
    .onGet('/plan')
    .reply(200, buildTripPlan([addOtherRuns(buildBusItinerary(), [10, 20])]));
  jest.setSystemTime(new Date(toFixtureInstant('08:22')));
  await renderApp();
  await searchTrips();

  await pressControl('Same trip: 08:26, arriving at 08:53');

  expect(listRequests('/itineraries')[0].url).toBe('/itineraries/run10');
});

it('names the day once for trips that leave tomorrow', async () => {
  jest.setSystemTime(new Date('2027-01-10T20:00:00+01:00'));
  await renderApp();

  await searchTrips();

  expect(screen.getAllByText(/Tomorrow/)).toEqual([
    screen.getByRole('heading', { name: 'Tomorrow' }),
  ]);
});

it('names a mode whose feed is down beside the other results', async () => {
  publicApiMock
    .onGet('/plan')
    .reply(
      200,
      buildTripPlan([buildBusItinerary()], { unavailableModes: ['bike'] }),
    );
  await renderApp();

  await searchTrips();

  expect(screen.getByText('Unavailable right now: Bike')).toBeOnTheScreen();
  expect(screen.getByText('08:16 – 08:43')).toBeOnTheScreen();
});

it.each([
  ['No trip found', 200, buildTripPlan([])],
  ['Outside the service area', 422, { code: 'outside_service_area' }],
  ['The service is busy', 429, { code: 'rate_limited' }],
  ['Something went wrong', 500, {}],
])('shows "%s" for a %i response', async (expectedTitle, status, body) => {
  publicApiMock.onGet('/plan').reply(status, body);
  await renderApp();

  await searchTrips();

  expect(
    await screen.findByRole(
      'heading',
      { name: expectedTitle },
      { timeout: 3000 },
    ),
  ).toBeOnTheScreen();
});

it('shows "No connection" offline, then the results on reconnection', async () => {
  await renderApp();
  await searchTrips();

  act(() => updateFakeDevice({ isAirplaneMode: true }));
  await pressControl('Step-free', 'switch');
  expect(
    await screen.findByRole('heading', { name: 'No connection' }),
  ).toBeOnTheScreen();

  act(() => updateFakeDevice({ isAirplaneMode: false }));
  expect(await screen.findByText('08:16 – 08:43')).toBeOnTheScreen();
});

it('counts down on the corrected clock when the device is 4 minutes fast', async () => {
  jest.setSystemTime(new Date(toFixtureInstant('08:16')));
  await renderApp();
  await act(async () =>
    useClockStore.setState({ clockOffsetMs: 4 * MINUTE_MS }),
  );
  await searchTrips();

  await advanceTime(MINUTE_MS);

  expect(screen.getByText(/Leave in 3 min/)).toBeOnTheScreen();
});

it('offers to change the origin when it is the end that is outside', async () => {
  publicApiMock
    .onGet('/plan')
    .reply(422, { code: 'outside_service_area', field: 'origin' });
  await renderApp();
  await searchTrips();

  await pressControl('Change starting point');

  expect(
    screen.getByRole('heading', { name: 'Starting point' }),
  ).toBeOnTheScreen();
});

describe('with a deadline that no trip can make', () => {
  beforeEach(async () => {
    const earliestArriveAt = toFixtureInstant('08:43');
    publicApiMock
      .onGet('/plan')
      .reply(200, buildTripPlan([], { earliestArriveAt }));
    updatePlanForm({
      time: { kind: 'arriveBy', dateTime: toFixtureInstant('08:30') },
    });
    await renderApp();
    await searchTrips();
  });

  it('says so and gives the earliest arrival', () => {
    expect(screen.getByText('Too late to arrive by 08:30')).toBeOnTheScreen();
    expect(
      screen.getByText('The earliest arrival is 08:43.'),
    ).toBeOnTheScreen();
  });

  it('shows the trips that leave now on request', async () => {
    await pressControl('Show the next trips');

    expect(getLastPlanParameters().arriveBy).toBe(false);
    expect(getLastPlanParameters().dateTime).toBeUndefined();
  });
});
