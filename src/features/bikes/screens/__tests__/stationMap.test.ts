import { encode } from '@googlemaps/polyline-codec';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildLeg } from '../../../../../dev/fixtures/legs';
import { poiFixtures } from '../../../../../dev/fixtures/pois';
import { advanceTime, publicApiMock } from '../../../../../dev/testing';
import type { MapMarker } from '../../../../services';
import { offsetCoordinate } from '../../../../utils/geometry';
import { mockBookingApi, openForm } from './bookingDriver';

const WALK_METERS = 100;

beforeEach(async () => {
  const station = poiFixtures.bikeStation;
  const path = [offsetCoordinate(station, WALK_METERS, 0), station];
  const walk = buildLeg(
    'walk',
    ['origin', '08:12'],
    ['Hôtel de Ville', '08:14'],
    {
      geometry: encode(path.map(({ lat, lon }) => [lat, lon])),
    },
  );

  mockBookingApi();
  publicApiMock.onGet('/plan').reply(200, { itineraries: [{ legs: [walk] }] });
  await openForm();
  await advanceTime(100);
});

// 100 m are 60 points at zoom 16, and 30 points at zoom 15.
it.each([
  [16, ['position', 'station']],
  [15, ['station']],
])('at zoom %d shows the markers %j', (zoom, expectedIds) => {
  fireEvent(screen.getByTestId('map'), 'zoomChange', zoom);

  const markers: MapMarker[] = screen.getByTestId('map').props.markers;
  expect(markers.map(({ id }) => id)).toEqual(expectedIds);
});
