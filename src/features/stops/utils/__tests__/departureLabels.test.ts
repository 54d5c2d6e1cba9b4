import { buildBoard } from '../../../../../dev/fixtures/boards';
import {
  buildDeparture,
  busStopFixture,
  lineFixtures,
} from '../../../../../dev/fixtures/stops';
import { FIXTURE_NOW } from '../../../../../dev/fixtures/time';
import type { Schemas } from '../../../../api/types';
import { i18n } from '../../../../i18n';
import { buildDepartureSpeech } from '../boardLabels';
import {
  buildDepartureLabel,
  buildDepartureSentence,
} from '../departureLabels';
import { listUpcomingDepartures } from '../departureRules';

function buildStopBoard(departures: Schemas['Departure'][]) {
  const stop = { ...busStopFixture, lines: Object.values(lineFixtures) };

  return buildBoard({ stop, departures });
}

function buildUpcomingDeparture(
  ...parameters: Parameters<typeof buildDeparture>
) {
  return listUpcomingDepartures(
    buildStopBoard([buildDeparture(...parameters)]),
    FIXTURE_NOW,
  )[0];
}

describe('buildDepartureSentence', () => {
  it.each([
    ['08:12', {}, 'Line 2 to Grand Port, now'],
    ['08:13', {}, 'Line 2 to Grand Port, in 1 minute'],
    ['08:14', {}, 'Line 2 to Grand Port, in 2 minutes'],
    ['09:11', {}, 'Line 2 to Grand Port, in 59 minutes'],
    ['09:12', {}, 'Line 2 to Grand Port, at 09:12'],
    ['08:20', { cancelled: true }, 'Line 2 to Grand Port, cancelled'],
    [
      '06:05',
      { scheduledAt: '2027-01-12T06:05:00+01:00' },
      'Line 2 to Grand Port, tomorrow at 06:05',
    ],
    [
      '06:00',
      { headwayMin: 10 },
      'Line 2 to Grand Port, about every 10 minutes',
    ],
    [
      '16:00',
      { headwayMin: 10 },
      'Line 2 to Grand Port, about every 10 minutes, starting at 16:00',
    ],
  ])('describes %s %j as "%s"', (clockTime, overrides, expectedSentence) => {
    const departure = buildUpcomingDeparture(
      2,
      'Grand Port',
      clockTime,
      overrides,
    );

    expect(buildDepartureSentence(departure)).toBe(expectedSentence);
  });

  it('describes the headway of a carpool line as a usual wait', () => {
    const departure = buildUpcomingDeparture('C1', 'Technolac', '06:00', {
      headwayMin: 6,
    });

    expect(buildDepartureSentence(departure)).toBe(
      'Line C1 to Technolac, usual wait about 6 minutes',
    );
  });

  it('follows the language of the app', async () => {
    await i18n.changeLanguage('fr');

    expect(
      buildDepartureSentence(buildUpcomingDeparture(2, 'Grand Port', '08:15')),
    ).toBe('Ligne 2 vers Grand Port, dans 3 minutes');
  });
});

describe('buildDepartureLabel', () => {
  it.each([
    [{}, 'Line 2 to Grand Port, in 8 minutes, scheduled'],
    [{ expectedTime: '08:20' }, 'Line 2 to Grand Port, in 8 minutes, live'],
    [
      { expectedTime: '08:22' },
      'Line 2 to Grand Port, in 10 minutes, live, delayed by 2 minutes',
    ],
    [
      { expectedTime: '08:19' },
      'Line 2 to Grand Port, in 7 minutes, live, 1 minute early',
    ],
    [
      { platformCode: 'B' },
      'Line 2 to Grand Port, in 8 minutes, scheduled, Platform B',
    ],
    [
      { platformCode: 'B', isPlatformChanged: true },
      'Line 2 to Grand Port, in 8 minutes, scheduled, Changed to platform B',
    ],
  ])('describes %j as "%s"', (overrides, expectedLabel) => {
    expect(
      buildDepartureLabel(
        buildUpcomingDeparture(2, 'Grand Port', '08:20', overrides),
      ),
    ).toBe(expectedLabel);
  });
});

describe('buildDepartureSpeech', () => {
  it('reads five departures and says once that some are not realtime', () => {
    expect(
      buildDepartureSpeech(
        buildStopBoard(busStopFixture.departures),
        FIXTURE_NOW,
      ),
    ).toEqual([
      'Line 2 to Grand Port, in 3 minutes',
      'Line 1 to Plage du Bourget, in 8 minutes',
      'Line 3 to Grésy Cascade, cancelled',
      'Line 2 to Grand Port, in 18 minutes',
      'Line 1 to Plage du Bourget, in 23 minutes',
      'Some of these times are scheduled, not live',
    ]);
  });

  it('has no closing sentence when every time is realtime', () => {
    const board = buildStopBoard([
      buildDeparture(2, 'Grand Port', '08:15', { expectedTime: '08:15' }),
    ]);

    expect(buildDepartureSpeech(board, FIXTURE_NOW)).toEqual([
      'Line 2 to Grand Port, in 3 minutes',
    ]);
  });

  it('says when a stop has no service', () => {
    expect(buildDepartureSpeech(buildStopBoard([]), FIXTURE_NOW)).toEqual([
      'No departures in the next 24 hours',
    ]);
  });

  it('does not mistake an exhausted cache for a stop without service', () => {
    const board = buildStopBoard(
      Array.from({ length: 30 }, (_, index) =>
        buildDeparture(2, 'Grand Port', `08:${20 + index}`),
      ),
    );

    expect(
      buildDepartureSpeech(board, new Date('2027-01-11T09:00:00+01:00')),
    ).toEqual(['The next departures are not known']);
  });

  it('follows a departure with its platform change', () => {
    const board = buildStopBoard([
      buildDeparture('TER', 'Albens', '08:15', {
        expectedTime: '08:15',
        platformCode: 'B',
        isPlatformChanged: true,
      }),
    ]);

    expect(buildDepartureSpeech(board, FIXTURE_NOW)).toEqual([
      'Line TER to Albens, in 3 minutes',
      'Changed to platform B',
    ]);
  });

  it('closes by saying that realtime is unavailable', () => {
    const board = buildBoard({
      departures: [buildDeparture(2, 'Grand Port', '08:15')],
      isRealtimeUnavailable: true,
    });

    expect(buildDepartureSpeech(board, FIXTURE_NOW).at(-1)).toBe(
      'Live times are unavailable right now. These times are scheduled, not live',
    );
  });
});
