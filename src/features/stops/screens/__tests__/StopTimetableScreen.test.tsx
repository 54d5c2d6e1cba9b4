import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { listDeviceEvents, updateFakeDevice } from '../../../../../dev/fakes';
import { timetableFixture } from '../../../../../dev/fixtures/timetable';
import { advanceTime, publicApiMock } from '../../../../../dev/testing';
import {
  mockNearbyApi,
  openNearby,
  TIMETABLE_URL,
} from '../../../../../dev/testing/nearbyDriver';
import { pressControl } from '../../../../../dev/testing/pressControl';

async function openTimetable() {
  const app = await openNearby();

  await pressControl(/^Thermes,/);
  await pressControl('Timetable');
  return app;
}

function listRequestedDates() {
  return publicApiMock.history.get
    .filter(({ url }) => url === TIMETABLE_URL)
    .map(({ params }) => params.date);
}

function setFontScale(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

beforeEach(() => {
  mockNearbyApi();
  setFontScale(1);
});

it('shows one row an hour and marks the next departure', async () => {
  await openTimetable();

  expect(
    await screen.findByLabelText('08:03. 08:18, next departure. 08:33. 08:48'),
  ).toBeOnTheScreen();
});

describe('when the previous service date has a departure at 00:45', () => {
  beforeEach(() => {
    const [{ line, directions }] = timetableFixture.lines;
    const nightDeparture = {
      ...directions[0].departures[0],
      scheduledAt: '2027-01-11T00:45:00+01:00',
      realtime: false,
    };
    const previousTimetable = {
      ...timetableFixture,
      lines: [
        {
          line,
          directions: [{ ...directions[0], departures: [nightDeparture] }],
        },
      ],
    };

    publicApiMock
      .onGet(TIMETABLE_URL)
      .reply(({ params }) => [
        200,
        params.date === '2027-01-10' ? previousTimetable : timetableFixture,
      ]);
  });

  it('opens on that service date at 00:30', async () => {
    jest.setSystemTime(new Date('2027-01-11T00:30:00+01:00'));

    await openTimetable();

    expect(
      await screen.findByLabelText('00:45, next departure'),
    ).toBeOnTheScreen();
  });

  it('opens on today at 01:00', async () => {
    jest.setSystemTime(new Date('2027-01-11T01:00:00+01:00'));

    await openTimetable();

    expect(
      await screen.findByLabelText('06:18, next departure. 06:48'),
    ).toBeOnTheScreen();
  });
});

it('shows one row a departure with a screen reader', async () => {
  updateFakeDevice({ isScreenReaderEnabled: true });

  await openTimetable();

  expect(
    await screen.findByLabelText('08:18, next departure'),
  ).toBeOnTheScreen();
});

it('shows one row a departure at large text', async () => {
  setFontScale(2);

  await openTimetable();

  expect(
    await screen.findByLabelText('08:18, next departure'),
  ).toBeOnTheScreen();
});

it('opens at the next departure without rendering the morning', async () => {
  updateFakeDevice({ isScreenReaderEnabled: true });
  jest.setSystemTime(new Date('2027-01-11T16:00:00+01:00'));

  await openTimetable();

  expect(
    await screen.findByLabelText('16:08, next departure'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('06:18')).not.toBeOnTheScreen();
});

it('requests a picked date in the time zone of the region', async () => {
  await openTimetable();
  await pressControl('Choose a date');

  fireEvent(
    screen.getByTestId('dateTimePicker'),
    'confirm',
    new Date('2027-01-22T23:00:00Z'),
  );
  await advanceTime(1);

  expect(listRequestedDates()).toEqual(['2027-01-11', '2027-01-23']);
});

it('offers the next day when the line does not run', async () => {
  await openTimetable();
  await pressControl(/^Line 12,/, 'radio');

  await pressControl('See the next day');

  expect(listRequestedDates()).toEqual(['2027-01-11', '2027-01-12']);
});

it('reads the selected line and direction aloud', async () => {
  await openTimetable();
  await pressControl(/^Line 2,/, 'radio');
  await pressControl('To Marlioz', 'tab');

  await pressControl('Read aloud');

  expect(listDeviceEvents('speech')[0]).toBe(
    'Line 2 to Marlioz, from Thermes, Monday 11 January',
  );
});

it.each([
  ['Stop reading', 'button'],
  ['To Pont Rouge', 'tab'],
  ['Back', 'button'],
])('ends speech on %s', async (name, role) => {
  const { services } = await openTimetable();
  const mockStop = jest.spyOn(services.speech, 'stop');
  await pressControl('Read aloud');

  await pressControl(name, role);

  expect(mockStop).toHaveBeenCalled();
});

it('loads the timetable on Try again after a failure', async () => {
  publicApiMock.onGet(TIMETABLE_URL).networkError();
  await openTimetable();
  mockNearbyApi();

  await pressControl('Try again');

  expect(
    await screen.findByRole('button', { name: 'Read aloud' }),
  ).toBeOnTheScreen();
});
