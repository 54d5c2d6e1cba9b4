import Geolocation from '@react-native-community/geolocation';
import { screen } from '@testing-library/react-native';
import Tts from 'react-native-tts';
import { advanceTime } from '../../dev/testing';
import { mockNearbyApi, openNearby } from '../../dev/testing/nearbyDriver';
import { pressControl } from '../../dev/testing/pressControl';
import { renderNativeApp } from '../../dev/testing/renderNativeApp';

beforeEach(mockNearbyApi);

it('speaks the next departures of a stop through the speech engine', async () => {
  await openNearby({}, renderNativeApp);
  await pressControl(/^Thermes,/);

  await pressControl('Speak');
  await advanceTime(7000);

  expect(jest.mocked(Tts.speak).mock.calls.flat()).toEqual([
    'Line 2 to Grand Port, in 2 minutes',
    'Line 1 to Plage du Bourget, in 7 minutes',
    'Line 3 to Grésy Cascade, cancelled',
    'Line 2 to Grand Port, in 17 minutes',
    'Line 1 to Plage du Bourget, in 22 minutes',
    'Some of these times are scheduled, not live',
  ]);
});

it('shows a search prompt and reads no position when location is denied', async () => {
  jest
    .requireMock('react-native-permissions')
    .checkMultiple.mockResolvedValue({ location: 'blocked' });

  await openNearby({}, renderNativeApp);

  expect(screen.getByText('Where shall we look?')).toBeOnTheScreen();
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
});
