import { act, screen } from '@testing-library/react-native';
import { listDeviceEvents, updateFakeDevice } from '../../../../../dev/fakes';
import {
  buildDeparture,
  busStopFixture,
} from '../../../../../dev/fixtures/stops';
import { FIXTURE_NOW } from '../../../../../dev/fixtures/time';
import { advanceTime, publicApiMock } from '../../../../../dev/testing';
import {
  DEPARTURES_URL,
  mockNearbyApi,
  openNearby,
} from '../../../../../dev/testing/nearbyDriver';
import { pressControl } from '../../../../../dev/testing/pressControl';
import { MINUTE_MS } from '../../../../constants/time';
import { useClockStore } from '../../../../store/clock';

const [firstBus, secondBus, thirdBus] = ['08:17', '08:32', '08:52'].map(time =>
  buildDeparture(2, 'Grand Port', time),
);
const lateBus = buildDeparture(12, 'Chanaz Mairie', '10:15');

async function restartOfflineAt0848(restart) {
  act(() => updateFakeDevice({ isAirplaneMode: true }));
  jest.setSystemTime(new Date('2027-01-11T08:47:50+01:00'));
  await restart();
  await pressControl('Nearby', 'tab');
  await screen.findByText('Thermes');
}

beforeEach(() => {
  mockNearbyApi();
  publicApiMock.onGet('/stops/nearby').reply(200, {
    stops: [{ ...busStopFixture, departures: [firstBus, secondBus, lateBus] }],
    isRealtimeUnavailable: false,
  });
  publicApiMock.onGet(DEPARTURES_URL).reply(200, {
    stop: busStopFixture,
    departures: [firstBus, secondBus, thirdBus, lateBus],
    isRealtimeUnavailable: false,
  });
});

describe('offline, when the list is newer but shorter than the board of the stop', () => {
  beforeEach(async () => {
    const { restart } = await openNearby();
    await pressControl(/^Thermes,/);
    await pressControl('Close');
    await advanceTime(MINUTE_MS + 2000);
    await restartOfflineAt0848(restart);
  });

  it('shows the next bus on the card', () => {
    expect(
      screen.getByRole('button', { name: /Grand Port, in 4 minutes/ }),
    ).toBeOnTheScreen();
  });

  it('speaks the next bus with what is nearby', async () => {
    await pressControl('Speak what is nearby');

    expect(listDeviceEvents('speech')[1]).toBe(
      'Line 2 to Grand Port, in 4 minutes',
    );
  });

  it('speaks the next bus in the sheet', async () => {
    await pressControl(/^Thermes,/);

    await pressControl('Speak');

    expect(listDeviceEvents('speech')[0]).toBe(
      'Line 2 to Grand Port, in 4 minutes',
    );
  });
});

describe('offline, when only the list is stored and a line has run out', () => {
  beforeEach(async () => {
    const { restart } = await openNearby();
    await advanceTime(2000);
    await restartOfflineAt0848(restart);
  });

  it('says so on the card', () => {
    expect(
      screen.getByRole('button', {
        name: /Line 2 to Grand Port, next departure not known/,
      }),
    ).toBeOnTheScreen();
  });

  it('says so in the sheet', async () => {
    await pressControl(/^Thermes,/);

    expect(
      screen.getByText(
        'The next departure of line 2 is not known and may be sooner',
      ),
    ).toBeOnTheScreen();
  });
});

describe('with the device 4 minutes fast', () => {
  beforeEach(async () => {
    jest.setSystemTime(FIXTURE_NOW.getTime() + 4 * MINUTE_MS - 5000);
    useClockStore.setState({ clockOffsetMs: 4 * MINUTE_MS });
    await openNearby();
  });

  it('counts down from the corrected time', () => {
    expect(screen.getByText('5 min')).toBeOnTheScreen();
  });

  it('speaks from the corrected time', async () => {
    await pressControl('Speak what is nearby');

    expect(listDeviceEvents('speech')[1]).toBe(
      'Line 2 to Grand Port, in 5 minutes',
    );
  });

  it('measures the age of the results on the corrected time', async () => {
    act(() => updateFakeDevice({ isAirplaneMode: true }));

    await advanceTime(2 * MINUTE_MS + 20_000);

    expect(
      screen.getByText('No connection · updated 2 min ago'),
    ).toBeOnTheScreen();
  });
});
