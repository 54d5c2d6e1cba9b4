import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildRacks } from '../../../../../dev/fixtures/pois';
import { publicApiMock } from '../../../../../dev/testing';
import {
  mockNearbyApi,
  openNearby,
} from '../../../../../dev/testing/nearbyDriver';
import { pressControl } from '../../../../../dev/testing/pressControl';
import type { MapMarker } from '../../../../services';

function listRackMarkers() {
  const markers: MapMarker[] = screen.getByTestId('map').props.markers;

  return markers.filter(({ id }) => id.startsWith('rack'));
}

async function pressRackCluster() {
  await act(async () => listRackMarkers()[0].onPress?.());
}

beforeEach(async () => {
  mockNearbyApi();
  publicApiMock
    .onGet('/pois')
    .reply(200, { pois: buildRacks(5), unavailableTypes: [] });
  await openNearby();
});

it.each([
  [14.2, 1],
  [18.2, 5],
])(
  'at zoom %f draws five adjacent racks as %i markers',
  (zoom, expectedCount) => {
    fireEvent(screen.getByTestId('map'), 'zoomChange', zoom);

    expect(listRackMarkers()).toHaveLength(expectedCount);
  },
);

it('moves the camera to the members of a pressed cluster', async () => {
  await pressRackCluster();

  expect(screen.getByTestId('map').props.viewport.coordinates).toHaveLength(5);
});

it('opens a member of a cluster that zooming did not separate', async () => {
  await pressRackCluster();

  await pressRackCluster();

  expect(screen.getByRole('heading', { name: 'Bike rack' })).toBeOnTheScreen();
});

describe('when the camera comes to rest 1 km away', () => {
  const center = { lat: 45.7, lon: 5.912 };

  it('searches there if the user panned and asks for it', async () => {
    fireEvent(screen.getByTestId('map'), 'cameraMove', {
      center,
      isGesture: true,
    });

    await pressControl('Search this area');

    expect(publicApiMock.history.get).toContainEqual(
      expect.objectContaining({
        url: '/stops/nearby',
        params: { ...center, radiusMeters: 500 },
      }),
    );
  });

  it('offers no search if the app moved it', () => {
    fireEvent(screen.getByTestId('map'), 'cameraMove', {
      center,
      isGesture: false,
    });

    expect(
      screen.queryByRole('button', { name: 'Search this area' }),
    ).toBeNull();
  });
});
