import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { listDeviceEvents, updateFakeDevice } from '../../../../dev/fakes';
import {
  buildTripDetail,
  buildVehicle,
  lineDetailFixture,
} from '../../../../dev/fixtures/lines';
import { advanceTime, publicApiMock } from '../../../../dev/testing';
import { mockFavouritesApi } from '../../../../dev/testing/favouritesApiMock';
import {
  mockNearbyApi,
  openNearby,
} from '../../../../dev/testing/nearbyDriver';
import { pressControl } from '../../../../dev/testing/pressControl';
import { renderApp } from '../../../../dev/testing/renderApp';
import { MINUTE_MS } from '../../../constants/time';

const TRIP_URL = '/trips/bus%3A1-08%3A18';
const VEHICLES_URL = '/lines/bus%3A1/vehicles';

/** The trip of the fixtures is at Cornin at 08:18, which makes that the user's stop. */
async function openTrip(options?: Parameters<typeof openNearby>[0]) {
  await openNearby(options);
  await pressControl(/^Thermes,/);
  await pressControl(/^Line 1 to Plage du Bourget, in [78] minutes/);
  await screen.findByRole('heading', { name: /^Line 1 to Plage du Bourget/ });
}

function countVehicleRequests() {
  return publicApiMock.history.get.filter(({ url }) => url === VEHICLES_URL)
    .length;
}

beforeEach(() => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
  mockNearbyApi();
  publicApiMock.onGet('/lines/bus%3A1').reply(200, lineDetailFixture);
  publicApiMock.onGet(TRIP_URL).reply(200, buildTripDetail());
  publicApiMock
    .onGet(VEHICLES_URL)
    .reply(200, { vehicles: [buildVehicle('Liberté')] });
});

describe("a row of a stop's card", () => {
  it('opens its next trip', async () => {
    await openNearby();

    await userEvent.press(screen.getByText('Plage du Bourget'));

    expect(
      await screen.findByLabelText(/^3 stops before Cornin/),
    ).toBeOnTheScreen();
  });

  it('is no accessibility element of its own', async () => {
    await openNearby();

    expect(screen.getAllByRole('button', { name: /Plage du Bourget/ })).toEqual(
      [screen.getByRole('button', { name: /^Thermes,/ })],
    );
  });

  it('opens the stop with a screen reader', async () => {
    updateFakeDevice({ isScreenReaderEnabled: true });
    await openNearby();

    await userEvent.press(screen.getByText('Plage du Bourget'));

    expect(
      await screen.findByRole('heading', { name: /^Thermes/ }),
    ).toBeOnTheScreen();
  });
});

it('opens the trip of a departure, with its vehicle', async () => {
  await openTrip();

  expect(
    await screen.findByLabelText(/^3 stops before Cornin/),
  ).toBeOnTheScreen();
});

it('opens the trip of a timetable entry', async () => {
  await openNearby();
  await pressControl(/^Thermes,/);
  await pressControl('Timetable');

  await pressControl('Trip at 08:18');

  expect(
    await screen.findByLabelText(/^3 stops before Cornin/),
  ).toBeOnTheScreen();
});

it('shows the stops of the other direction', async () => {
  await openTrip();

  await pressControl('Show the other direction');

  expect(
    screen.getByRole('heading', { name: /^Line 1 to Thermes/ }),
  ).toBeOnTheScreen();
});

it('shows the line when the trip cannot be loaded', async () => {
  publicApiMock.onGet(TRIP_URL).networkError();

  await openTrip();

  expect(
    screen.getByText('The times of this trip are unavailable'),
  ).toBeOnTheScreen();
});

it('drops a vehicle whose position is two minutes old', async () => {
  await openTrip();
  publicApiMock.onGet(VEHICLES_URL).networkError();

  await advanceTime(2 * MINUTE_MS);

  expect(screen.getByLabelText(/^Leaves Cornin/)).toBeOnTheScreen();
});

it('polls no vehicles while another screen covers it', async () => {
  await openTrip();
  await pressControl('Timetable');
  const expectedCount = countVehicleRequests();

  await advanceTime(MINUTE_MS);

  expect(countVehicleRequests()).toBe(expectedCount);
});

it('speaks the status and then the stops from the user’s onwards', async () => {
  await openTrip();

  await pressControl('Speak');

  expect(listDeviceEvents('speech').slice(1, 3)).toEqual([
    expect.stringMatching(/^3 stops before Cornin/),
    'Cornin, your stop, 08:18, live',
  ]);
});

it('opens from the favourite that its star adds', async () => {
  mockFavouritesApi([]);
  await openTrip({ isSignedIn: true });
  await pressControl('Add Line 1 to favourites');
  await pressControl('Back');
  await pressControl('Favourites', 'tab');

  await pressControl(/^Line 1.*stops and vehicles$/);

  expect(
    await screen.findByRole('button', { name: /^Liberté\. Vehicle to/ }),
  ).toBeOnTheScreen();
});

it('opens from a search for "ligne 1"', async () => {
  publicApiMock.onGet('/lines').reply(200, { lines: [lineDetailFixture.line] });
  publicApiMock.onGet('/places').reply(200, { places: [] });
  await renderApp();
  await pressControl(/^To,/);
  fireEvent.changeText(
    screen.getByPlaceholderText('Address, stop or line'),
    'ligne 1',
  );

  await pressControl(/^Line 1, Pont Rouge/);

  expect(
    await screen.findByRole('heading', { name: /^Line 1 to/ }),
  ).toBeOnTheScreen();
});
