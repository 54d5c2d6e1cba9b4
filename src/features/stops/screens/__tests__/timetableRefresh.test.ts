import { fireEventAsync, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { advanceTime, publicApiMock } from '../../../../../dev/testing';
import {
  mockNearbyApi,
  openNearby,
  TIMETABLE_URL,
} from '../../../../../dev/testing/nearbyDriver';
import { pressControl } from '../../../../../dev/testing/pressControl';

it('requests the timetable again on a pull', async () => {
  mockNearbyApi();
  await openNearby();
  await pressControl(/^Thermes,/);
  await pressControl('Timetable');
  await screen.findByLabelText(/08:18, next departure/);
  publicApiMock.resetHistory();

  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime(0);

  expect(publicApiMock.history.get.map(({ url }) => url)).toEqual([
    TIMETABLE_URL,
  ]);
});
