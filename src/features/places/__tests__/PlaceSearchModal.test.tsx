import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  listDeviceEvents,
  setFakePermission,
  updateFakeDevice,
} from '../../../../dev/fakes';
import { homeFavouriteFixture } from '../../../../dev/fixtures/favourites';
import {
  buildPlace,
  outsidePlaceFixture,
} from '../../../../dev/fixtures/places';
import {
  advanceTime,
  publicApiMock,
  renderWithProviders,
  signInTestUser,
} from '../../../../dev/testing';
import { pressControl } from '../../../../dev/testing/pressControl';
import { mockFavouritesApi } from '../../../../dev/testing/favouritesApiMock';
import { PlaceSearchModal } from '../screens/PlaceSearchModal';
import {
  addRecentPlace,
  clearRecentPlaces,
  useRecentPlacesStore,
} from '../store/recentPlaces';

const PLACE_LABEL = 'Technolac, Place, Le Bourget-du-Lac, 6.2 kilometres';

const mockOnSelect = jest.fn();

async function renderSearch() {
  renderWithProviders(
    <PlaceSearchModal
      title="Destination"
      hasCurrentPosition
      onSelect={mockOnSelect}
      onClose={jest.fn()}
    />,
  );
  await advanceTime(100);
}

async function typeText(text: string, pauseMs = 250) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTime(pauseMs);
  await advanceTime(1);
}

function listPlaceRequests() {
  return publicApiMock.history.get.filter(request => request.url === '/places');
}

beforeEach(() => {
  clearRecentPlaces();
  publicApiMock.onGet('/places').reply(200, { places: [buildPlace()] });
});

it('sends one request after typing pauses', async () => {
  await renderSearch();

  await typeText('te', 100);
  await typeText('tech ');

  expect(listPlaceRequests().map(request => request.params.query)).toEqual([
    'tech',
  ]);
});

it('sends a rounded position and no token', async () => {
  signInTestUser();
  await renderSearch();

  await typeText('tech');

  const [request] = listPlaceRequests();
  expect(request.params).toEqual({ query: 'tech', lat: 45.69, lon: 5.912 });
  expect(request.headers?.Authorization).toBeUndefined();
});

it('shows the kind, street and distance of a match', async () => {
  const places = [
    buildPlace({ category: 'tramStop', address: 'Avenue du Lac' }),
  ];
  publicApiMock.onGet('/places').reply(200, { places });
  await renderSearch();

  await typeText('tech');

  expect(
    screen.getByRole('button', {
      name: 'Technolac, Tram stop, Avenue du Lac, Le Bourget-du-Lac, 6.2 kilometres',
    }),
  ).toHaveTextContent(/Tram stop · 6.2\skm.*Avenue du Lac, Le Bourget-du-Lac/);
});

it('marks a match outside the service area', async () => {
  publicApiMock.onGet('/places').reply(200, { places: [outsidePlaceFixture] });
  await renderSearch();

  await typeText('grenoble');

  expect(
    screen.getByRole('button', {
      name: 'Grenoble, Town, Outside the service area',
    }),
  ).toHaveTextContent(/Outside the service area/);
});

it('lists the recent places of storage version 0 unmarked', async () => {
  const places = [
    buildPlace({ address: undefined, isInServiceArea: undefined }),
  ];
  await AsyncStorage.setItem(
    'recentPlaces',
    JSON.stringify({ state: { places }, version: 0 }),
  );
  await useRecentPlacesStore.persist.rehydrate();

  await renderSearch();

  expect(screen.getByRole('button', { name: PLACE_LABEL })).toBeVisible();
});

it('announces the number of matches', async () => {
  await renderSearch();

  await typeText('tech');

  expect(listDeviceEvents('announcement')).toContain('1 place found');
});

it('returns the selected place as an endpoint', async () => {
  await renderSearch();

  await typeText('tech');
  await pressControl(PLACE_LABEL);

  expect(mockOnSelect).toHaveBeenCalledWith({
    kind: 'place',
    name: 'Technolac',
    locality: 'Le Bourget-du-Lac',
    lat: 45.6425,
    lon: 5.8702,
  });
});

it('lists a place selected twice as one recent place', async () => {
  addRecentPlace(buildPlace());
  await renderSearch();

  await typeText('tech');
  await pressControl(PLACE_LABEL);

  expect(screen.getByRole('heading', { name: 'Recent' })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: PLACE_LABEL })).toHaveLength(1);
});

it('restores cleared recent places on undo', async () => {
  addRecentPlace(buildPlace());
  await renderSearch();

  await pressControl('Clear recent places');
  expect(screen.queryByText('Technolac')).toBeNull();

  await pressControl('Undo');
  expect(screen.getByText('Technolac')).toBeOnTheScreen();
});

it('finds a renamed favourite, ignoring case and accents', async () => {
  mockFavouritesApi([{ ...homeFavouriteFixture, label: 'École' }]);
  signInTestUser();
  await renderSearch();

  await typeText('eco');

  expect(screen.getByRole('button', { name: /^École/ })).toBeOnTheScreen();
});

it('names a query that has no match', async () => {
  publicApiMock.onGet('/places').reply(200, { places: [] });
  await renderSearch();

  await typeText('zzz');

  expect(screen.getByText(/Nothing matches “zzz”/)).toBeOnTheScreen();
});

it('shows "No connection" offline', async () => {
  updateFakeDevice({ isAirplaneMode: true });
  await renderSearch();

  await typeText('tech');

  expect(
    screen.getByRole('heading', { name: 'No connection' }),
  ).toBeOnTheScreen();
});

it('requests the permission before selecting the current position', async () => {
  setFakePermission('location', 'requestable');
  await renderSearch();

  await pressControl(/^Current position, Location is off/);

  expect(mockOnSelect).toHaveBeenCalledWith({ kind: 'currentPosition' });
});

it('opens the system settings instead when location is blocked', async () => {
  setFakePermission('location', 'blocked');
  await renderSearch();

  await pressControl(/^Current position, Location is off/);

  expect(listDeviceEvents('link')).toEqual(['app-settings:']);
  expect(mockOnSelect).not.toHaveBeenCalled();
});
