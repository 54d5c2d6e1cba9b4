import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildRacks } from '../../../../../dev/fixtures/pois';
import { publicApiMock } from '../../../../../dev/testing';
import {
  mockNearbyApi,
  openNearby,
} from '../../../../../dev/testing/nearbyDriver';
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
