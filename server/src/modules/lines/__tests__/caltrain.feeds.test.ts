import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { getFeedDataPath } from '../../../../dev/feedData.js';
import {
  applyEncodedUpdates,
  readVehiclePositions,
} from '../../../../test/feedMessages.js';
import { readGtfsFeed } from '../../../feeds/gtfs/readGtfsFeed.js';
import { compileTimetable } from '../../../routing/transit/timetable/compileTimetable.js';
import { createServiceAt } from './lineFixtures.js';

const readCapture = name => readFile(getFeedDataPath(`caltrain/${name}.pb`));

const gtfs = await readGtfsFeed(getFeedDataPath('caltrain/gtfs.zip'));
const timetable = compileTimetable([{ id: 'feed', gtfs }], {
  isInServiceArea: () => true,
});
const capture = readVehiclePositions(await readCapture('vehicle-positions'), 0);
const { overlay } = applyEncodedUpdates(
  timetable,
  [await readCapture('trip-updates')],
  capture.timestampSeconds,
);

function listAllVehicles(feed) {
  const data = { timetable, overlay };
  const service = createServiceAt(capture.timestampSeconds, data, feed);
  return service
    .listLines()
    .lines.flatMap(line => service.listVehicles(line.id).vehicles);
}

it('matches the 14 trains of the capture', () => {
  expect(listAllVehicles(capture).map(vehicle => vehicle.isEstimated)).toEqual(
    Array(14).fill(false),
  );
});

it.each([
  ['a position without a stop sequence', capture],
  ['predictions alone', null],
])('finds the next station of train 124 from %s', (_source, feed) => {
  expect(listAllVehicles(feed)).toContainEqual(
    expect.objectContaining({
      tripId: 'feed:124',
      stopId: 'feed:santa_clara',
      isEstimated: feed === null,
    }),
  );
});
