import { act, fireEvent, screen } from '@testing-library/react-native';
import { updateFakeDevice } from '../../../../../dev/fakes';
import { advanceTime } from '../../../../../dev/testing';
import {
  mockNearbyApi,
  openNearby,
} from '../../../../../dev/testing/nearbyDriver';
import { pressControl } from '../../../../../dev/testing/pressControl';
import { mockSchedulesApi } from '../../../../../dev/testing/schedulesApiMock';
import { queryClient } from '../../../../api/queryClient';
import { NEARBY_STOPS_QUERY_KEY } from '../../../../api/stops';

const SYNC_TIME_MS = 4000;

// Thermes was opened three days ago, and no stored Nearby area contains it.
beforeEach(async () => {
  mockNearbyApi();
  mockSchedulesApi();
  const { restart } = await openNearby();
  await pressControl(/^Thermes,/);
  await advanceTime(SYNC_TIME_MS);
  await pressControl('Close');
  await pressControl('Plan', 'tab');

  act(() => updateFakeDevice({ isAirplaneMode: true }));
  queryClient.removeQueries({ queryKey: [NEARBY_STOPS_QUERY_KEY] });
  jest.setSystemTime(new Date('2027-01-14T08:15:20+01:00'));
  await restart();
  await pressControl('Nearby', 'tab');
  await screen.findByText('Thermes');
});

it('lists the stop with its next scheduled departure', async () => {
  expect(
    await screen.findByRole('button', {
      name: /Grand Port, in 4 minutes, scheduled/,
    }),
  ).toBeOnTheScreen();
});

it("shows the day's timetable with its age", async () => {
  await pressControl(/^Thermes,/);

  await pressControl('Timetable');

  expect(
    await screen.findByLabelText(/08:20, next departure/),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('No connection · updated 3 days ago'),
  ).toBeOnTheScreen();
});

it('finds the stop by its name', async () => {
  await pressControl('Search for a place');

  fireEvent.changeText(screen.getByRole('searchbox'), 'therm');

  expect(
    await screen.findByRole('button', {
      name: /^Thermes, Bus stop, Aix-les-Bains, \d+ metres$/,
    }),
  ).toBeOnTheScreen();
});
