import {
  buildBoard,
  OUTDATED_STOP_TIME_MS,
  outdatedStopFixture,
} from '../../../../../dev/fixtures/boards';
import { buildDeparture } from '../../../../../dev/fixtures/stops';
import { FIXTURE_NOW } from '../../../../../dev/fixtures/time';
import { summarizeDepartures } from '../departureSummary';
import { createNearbyBoard } from '../storedBoards';

const hubDepartures = [
  buildDeparture(12, 'Chanaz', '08:13'),
  buildDeparture(2, 'Marlioz', '08:14'),
  buildDeparture(3, 'Grésy', '08:15'),
  buildDeparture(1, 'Pont Rouge', '08:16'),
  buildDeparture(2, 'Grand Port', '08:17'),
  buildDeparture(1, 'Plage', '08:18'),
  buildDeparture(3, 'Gare', '08:19'),
];

function buildSummary(departures) {
  return summarizeDepartures(buildBoard({ departures }), FIXTURE_NOW);
}

it('lists both directions of each line, by line and headsign', () => {
  expect(
    buildSummary(hubDepartures).destinations.map(({ headsign }) => headsign),
  ).toEqual(['Plage', 'Pont Rouge', 'Grand Port', 'Marlioz', 'Gare', 'Grésy']);
});

it('names the lines that it leaves out', () => {
  expect(buildSummary(hubDepartures).otherLines).toMatchObject([
    { shortName: '12' },
  ]);
});

it('leaves out a line that does not leave within the hour first', () => {
  const { otherLines } = buildSummary([
    ...hubDepartures.filter(({ lineId }) => lineId !== 'bus:1'),
    buildDeparture(1, 'Plage', '11:00'),
    buildDeparture(1, 'Pont Rouge', '11:10'),
  ]);

  expect(otherLines).toMatchObject([{ shortName: '1' }]);
});

it('skips a cancelled departure when it looks for the following one', () => {
  const { destinations } = buildSummary([
    buildDeparture(1, 'Technolac', '08:15'),
    buildDeparture(1, 'Technolac', '08:25', { cancelled: true }),
    buildDeparture(1, 'Technolac', '08:35'),
  ]);

  expect(destinations).toMatchObject([
    { following: { id: '1 Technolac 08:35' } },
  ]);
});

it('keeps a direction whose stored departures have all left, without a time', () => {
  const board = createNearbyBoard(outdatedStopFixture, OUTDATED_STOP_TIME_MS);

  expect(summarizeDepartures(board, FIXTURE_NOW).destinations[0]).toMatchObject(
    { headsign: 'Grand Port', next: undefined },
  );
});
