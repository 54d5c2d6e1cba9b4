import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  listDeviceEvents,
  setFakePermission,
  updateFakeDevice,
} from '../../../../../dev/fakes';
import { buildPlace } from '../../../../../dev/fixtures/places';
import { buildRacks } from '../../../../../dev/fixtures/pois';
import { advanceTime, publicApiMock } from '../../../../../dev/testing';
import {
  mockNearbyApi,
  openNearby,
} from '../../../../../dev/testing/nearbyDriver';
import { pressControl } from '../../../../../dev/testing/pressControl';
import { clearSession } from '../../../../store/session';
import { showAllTypes } from '../../store/filters';

function listStopRequests() {
  return publicApiMock.history.get.filter(({ url }) => url === '/stops/nearby');
}

function getMapProps() {
  return screen.getByTestId('map').props;
}

async function searchTechnolac() {
  publicApiMock.onGet('/places').reply(200, { places: [buildPlace()] });

  await pressControl('Search for a place');
  fireEvent.changeText(screen.getByRole('searchbox'), 'Technolac');
  await pressControl(/^Technolac,/);
}

beforeEach(() => {
  showAllTypes();
  mockNearbyApi();
});

describe('results', () => {
  it('shows the departures of a stop without a press', async () => {
    await openNearby();

    expect(
      screen.getByRole('button', {
        name: /^Thermes, bus stop, .* Line 2 to Grand Port, in 2 minutes, live, then in 17 minutes\./,
      }),
    ).toBeOnTheScreen();
  });

  it('sends the position of a signed-in user without the token', async () => {
    await openNearby({ isSignedIn: true });

    const requests = publicApiMock.history.get.filter(
      ({ params }) => params?.radiusMeters,
    );
    expect(
      requests.map(({ url, headers }) => [url, headers?.Authorization]),
    ).toEqual([
      ['/stops/nearby', undefined],
      ['/pois', undefined],
    ]);
  });

  it('polls every 30 seconds', async () => {
    await openNearby();

    await advanceTime(30_000);

    expect(listStopRequests()).toHaveLength(2);
  });

  it('does not poll while another tab is open', async () => {
    await openNearby();
    await pressControl('Plan', 'tab');

    await advanceTime(30_000);

    expect(listStopRequests()).toHaveLength(1);
  });

  it('updates a countdown without rendering the map or another card again', async () => {
    jest.setSystemTime(new Date('2027-01-11T08:12:55+01:00'));
    await openNearby();
    await advanceTime(2000);
    const mapProps = getMapProps();
    const otherCardProps = screen.getByText('Hôtel de Ville').props;

    await advanceTime(15_000);

    expect(screen.getByLabelText(/Grand Port, in 1 minute/)).toBeOnTheScreen();
    expect(getMapProps()).toBe(mapProps);
    expect(screen.getByText('Hôtel de Ville').props).toBe(otherCardProps);
  });

  it('lists every rack on request', async () => {
    publicApiMock
      .onGet('/pois')
      .reply(200, { pois: buildRacks(5), unavailableTypes: [] });
    await openNearby();

    await pressControl('Show 3 more bike racks');

    expect(screen.getAllByRole('button', { name: /^Bike rack,/ })).toHaveLength(
      5,
    );
  });

  it('speaks what is nearby, the nearest first', async () => {
    await openNearby();

    await pressControl('Speak what is nearby');

    expect(listDeviceEvents('speech')[0]).toBe(
      'Thermes, bus stop, 2 minutes walk, 140 metres',
    );
  });

  it('offers a wider radius when nothing is nearby', async () => {
    updateFakeDevice({ position: { lat: 45.697, lon: 5.92 } });
    await openNearby();

    await pressControl('Widen to 1 km');

    expect(listStopRequests().at(-1)?.params.radiusMeters).toBe(1000);
  });
});

describe('filters', () => {
  it('hides a type that is switched off', async () => {
    await openNearby();

    await pressControl('Bikes', 'checkbox');

    expect(screen.getByText('Thermes')).toBeOnTheScreen();
    expect(screen.queryByText('Hôtel de Ville')).not.toBeOnTheScreen();
  });

  it('follows the heading for a screen reader', async () => {
    updateFakeDevice({ isScreenReaderEnabled: true });

    await openNearby();

    expect(screen.getAllByRole(/^(heading|checkbox)$/)[0]).toHaveTextContent(
      'Nearby',
    );
  });

  it('stores the choice for the next start', async () => {
    await openNearby();

    await pressControl('Bikes', 'checkbox');

    expect(await AsyncStorage.getItem('nearbyFilters')).toContain(
      '"hiddenTypes":["bikeStation"]',
    );
  });
});

describe('location', () => {
  it('asks for a place when location is switched off', async () => {
    updateFakeDevice({ position: null });

    await openNearby();

    expect(screen.getByText('Where shall we look?')).toBeOnTheScreen();
  });

  it('leads to the system settings when the permission is blocked', async () => {
    setFakePermission('location', 'blocked');
    await openNearby();

    await pressControl('Allow location in Settings');

    expect(listDeviceEvents('link')).toEqual(['app-settings:']);
  });

  it('looks around a searched place without a position', async () => {
    setFakePermission('location', 'blocked');
    await openNearby();

    await searchTechnolac();

    expect(listStopRequests().map(({ params }) => params)).toEqual([
      { lat: 45.6425, lon: 5.8702, radiusMeters: 500 },
    ]);
  });

  it('returns from a searched place to the position', async () => {
    await openNearby();
    await searchTechnolac();

    await pressControl('Use my position');

    expect(await screen.findByText('Thermes')).toBeOnTheScreen();
  });

  it('forgets a searched place at sign-out', async () => {
    await openNearby({ isSignedIn: true });
    await searchTechnolac();

    await act(async () => clearSession());

    expect(getMapProps().circle.center).toEqual({ lat: 45.69, lon: 5.912 });
  });
});
