import { screen } from '@testing-library/react-native';
import { buildBoard } from '../../../../../dev/fixtures/boards';
import { busStopFixture } from '../../../../../dev/fixtures/stops';
import { FIXTURE_NOW } from '../../../../../dev/fixtures/time';
import { advanceTime, renderWithProviders } from '../../../../../dev/testing';
import { MINUTE_MS } from '../../../../constants/time';
import { NextDepartures } from '../NextDepartures';
import { TimetableList } from '../timetable/TimetableList';

const { departures } = busStopFixture;
const updatedAtMs = FIXTURE_NOW.getTime();

describe('NextDepartures', () => {
  beforeEach(() => {
    renderWithProviders(
      <NextDepartures board={buildBoard()} isFetching={false} />,
    );
  });

  it('counts down', async () => {
    await advanceTime(MINUTE_MS);

    expect(screen.getByText('2 min')).toBeOnTheScreen();
  });

  // Every render gives an element a new props object.
  it.each(['Grésy Cascade', '08:15'])(
    'does not re-render "%s" on a tick',
    async text => {
      const initialProps = screen.getByText(text).props;

      await advanceTime(MINUTE_MS);

      expect(screen.getByText(text).props).toBe(initialProps);
    },
  );
});

it('does not re-render the timetable while no departure leaves', async () => {
  const direction = { headsign: 'Grand Port', departures, headwayPeriods: [] };
  renderWithProviders(
    <TimetableList
      timetable={{ serviceDate: '2027-01-11', direction, updatedAtMs }}
      onRefresh={jest.fn()}
    />,
  );
  // The list renders again once it has measured its rows.
  await advanceTime(1000);
  const initialProps = screen.getByText('08:15').props;

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('08:15').props).toBe(initialProps);
});
