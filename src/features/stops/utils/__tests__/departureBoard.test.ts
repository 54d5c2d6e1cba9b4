import {
  buildBoard,
  OUTDATED_STOP_TIME_MS,
  outdatedStopFixture,
} from '../../../../../dev/fixtures/boards';
import {
  buildDeparture,
  busStopFixture,
} from '../../../../../dev/fixtures/stops';
import { FIXTURE_NOW } from '../../../../../dev/fixtures/time';
import { DAY_MS, MINUTE_MS } from '../../../../constants/time';
import { buildDepartureSpeech } from '../boardLabels';
import { mergeBoards } from '../departureBoard';
import { listUpcomingDepartures } from '../departureRules';
import { listNextDepartures } from '../nextDepartures';
import { createNearbyBoard } from '../storedBoards';

const NOW_MS = FIXTURE_NOW.getTime();

function buildTrips(...clockTimes) {
  return clockTimes.map(clockTime =>
    buildDeparture(2, 'Grand Port', clockTime, { id: clockTime }),
  );
}

function buildListedBoard(departures, overrides = {}) {
  return createNearbyBoard(
    { ...busStopFixture, departures, ...overrides },
    NOW_MS,
  );
}

function buildOlderBoard(departures) {
  return buildBoard({ departures, updatedAtMs: NOW_MS - 10 * MINUTE_MS });
}

function listMergedDepartures(...boards) {
  return listUpcomingDepartures(mergeBoards(boards), FIXTURE_NOW);
}

describe('mergeBoards', () => {
  it('extends a newer but shorter board with an older one', () => {
    const departures = listMergedDepartures(
      buildOlderBoard(buildTrips('08:15', '08:30', '08:45')),
      buildListedBoard(buildTrips('08:15', '08:30')),
    );

    expect(departures.map(({ id }) => id)).toEqual(['08:15', '08:30', '08:45']);
  });

  it('drops a departure that the newer board covers and does not list', () => {
    const departures = listMergedDepartures(
      buildOlderBoard(buildTrips('08:15', '08:20', '08:30')),
      buildListedBoard(buildTrips('08:15', '08:30')),
    );

    expect(departures.map(({ id }) => id)).toEqual(['08:15', '08:30']);
  });

  it('keeps the realtime mark only for the recent source', () => {
    const trips = buildTrips('08:15', '08:30', '08:45').map(trip => ({
      ...trip,
      realtime: true,
      expectedAt: trip.scheduledAt,
    }));

    const departures = listMergedDepartures(
      buildOlderBoard(trips),
      buildListedBoard(trips.slice(0, 2)),
    );

    expect(departures.map(({ isRealtime }) => isRealtime)).toEqual([
      true,
      true,
      false,
    ]);
  });

  it.each([
    ['keeps', true],
    ['revokes', false],
  ])(
    '%s a cancellation when isRealtimeUnavailable is %p on the newer board',
    (_, isRealtimeUnavailable) => {
      const [trip] = buildTrips('08:15');

      const departures = listMergedDepartures(
        buildOlderBoard([{ ...trip, cancelled: true }]),
        buildListedBoard([trip], { isRealtimeUnavailable }),
      );

      expect(departures).toMatchObject([
        { isCancelled: isRealtimeUnavailable },
      ]);
    },
  );

  it('is complete as far as its longest source', () => {
    const board = mergeBoards([
      buildOlderBoard(buildTrips('08:15', '08:20', '08:25', '08:30', '08:35')),
      buildListedBoard(buildTrips('08:15', '08:20')),
    ]);

    expect(listNextDepartures(board, FIXTURE_NOW).gap).toBeNull();
  });

  it('finds no gap at a stop with three departures a day', () => {
    const board = mergeBoards([
      buildOlderBoard(buildTrips('08:15', '12:20', '17:25')),
      buildListedBoard(buildTrips('08:15', '12:20')),
    ]);

    expect(listNextDepartures(board, FIXTURE_NOW).gap).toBeNull();
  });
});

describe('buildDepartureSpeech on an incomplete board', () => {
  it('says first that a line may leave before the departures that it reads', () => {
    const board = createNearbyBoard(outdatedStopFixture, OUTDATED_STOP_TIME_MS);

    expect(buildDepartureSpeech(board, FIXTURE_NOW, 1)).toEqual([
      'The next departure of line 2 is not known and may be sooner',
      'Line 2 to Marlioz, in 13 minutes',
      'These times are scheduled, not live',
    ]);
  });

  it('says from which departure on a line may be missing', () => {
    const board = buildListedBoard([
      ...buildTrips('08:15', '08:30'),
      buildDeparture(12, 'Chanaz Mairie', '09:25'),
    ]);

    expect(buildDepartureSpeech(board, FIXTURE_NOW).slice(1, 4)).toEqual([
      'Line 2 to Grand Port, in 18 minutes',
      'Later departures of line 2 may be missing',
      'Line 12 to Chanaz Mairie, at 09:25',
    ]);
  });

  it('says that a list of 12 departures may lack later ones of any line', () => {
    const board = buildListedBoard(
      Array.from({ length: 12 }, (_, index) =>
        buildDeparture(1, `Terminus ${index}`, `08:${20 + index}`),
      ),
    );

    expect(
      buildDepartureSpeech(board, new Date('2027-01-11T08:31:00+01:00')),
    ).toContain('Later departures are not known');
  });

  it('does not count a direction listed after the first 12 departures as complete coverage', () => {
    const board = buildListedBoard([
      ...Array.from({ length: 12 }, (_, index) =>
        buildDeparture(1, `Terminus ${index}`, `08:${20 + index}`),
      ),
      buildDeparture(12, 'Chanaz Mairie', '09:25'),
    ]);

    expect(
      buildDepartureSpeech(board, new Date('2027-01-11T08:40:00+01:00'))[0],
    ).toBe('The next departures are not known');
  });

  it('finds no gap between the headway periods of a carpool line', () => {
    const board = buildListedBoard([
      buildDeparture(2, 'Marlioz', '06:00', { headwayMin: 6 }),
      buildDeparture(2, 'Grand Port', '16:00', { headwayMin: 8 }),
    ]);

    expect(buildDepartureSpeech(board, FIXTURE_NOW)).toHaveLength(2);
  });

  it.each([
    [0.5, 'No departures until the saved times end, at 20:12'],
    [2, 'The next departures are not known'],
  ])('describes an empty board of %p days as "%s"', (ageDays, expectedText) => {
    const board = buildBoard({
      departures: [],
      updatedAtMs: NOW_MS - ageDays * DAY_MS,
    });

    expect(buildDepartureSpeech(board, FIXTURE_NOW)).toEqual([expectedText]);
  });
});
