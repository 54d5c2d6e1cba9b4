import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { listDeviceEvents, updateFakeDevice } from '../../../../../dev/fakes';
import {
  buildDeparture,
  busStopFixture,
  lineFixtures,
} from '../../../../../dev/fixtures/stops';
import {
  buildTimetableDirection,
  timetableFixture,
} from '../../../../../dev/fixtures/timetable';
import { advanceTime, publicApiMock } from '../../../../../dev/testing';
import { mockFavouritesApi } from '../../../../../dev/testing/favouritesApiMock';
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

function mockDirection(direction) {
  publicApiMock.onGet(TIMETABLE_URL).reply(200, {
    ...timetableFixture,
    lines: [{ line: lineFixtures[1], directions: [direction] }],
  });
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

describe('at 02:47, with a night bus at 02:51 today and tomorrow', () => {
  beforeEach(async () => {
    mockDirection({
      headsign: 'Pont Rouge',
      headwayPeriods: [],
      departures: ['11T02:51', '11T05:06', '12T02:51'].map(dayAndTime =>
        buildDeparture(1, 'Pont Rouge', '00:00', {
          id: dayAndTime,
          scheduledAt: `2027-01-${dayAndTime}:00+01:00`,
        }),
      ),
    });
    jest.setSystemTime(new Date('2027-01-11T02:47:00+01:00'));
    await openTimetable();
  });

  it('marks the night bus as next under Today', async () => {
    expect(
      await screen.findByLabelText('02:51, next departure'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Today' })).toBeChecked();
  });

  it('names the day of the row after the next midnight', async () => {
    expect(await screen.findByLabelText('Tuesday, 02:51')).toHaveTextContent(
      /Tue/,
    );
  });

  it('keeps the date when another line is chosen', async () => {
    await pressControl(/^Line 2,/, 'radio');

    expect(listRequestedDates()).toEqual(['2027-01-11']);
  });
});

it('states the new time of a delayed departure', async () => {
  mockDirection(
    buildTimetableDirection('Pont Rouge', {
      '08:18': { expectedTime: '08:19' },
    }),
  );

  await openTimetable();

  expect(await screen.findByText('08:19')).toBeOnTheScreen();
});

it('shows the long names of lines with the same short name', async () => {
  const lines = [
    lineFixtures.TER,
    { ...lineFixtures.TER, id: 'train:culoz', longName: 'Aix – Culoz' },
  ];
  publicApiMock
    .onGet(TIMETABLE_URL)
    .reply(200, { ...timetableFixture, stop: { ...busStopFixture, lines } });

  await openTimetable();

  expect(await screen.findByText('Aix – Culoz')).toBeOnTheScreen();
});

it('opens on a favourite line', async () => {
  mockFavouritesApi([]);
  await openNearby({ isSignedIn: true });
  await pressControl(/^Thermes,/);
  await pressControl('Add Line 2 to favourites');

  await pressControl('Timetable');

  expect(await screen.findByRole('radio', { name: /^Line 2,/ })).toBeChecked();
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
  const mockStop = jest.spyOn(services.speech, 'stopSpeech');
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
