import { expect, it } from 'vitest';
import { parseTimetable } from '../../../../../test/textTimetable.js';
import {
  applyTripUpdates,
  buildDelayUpdate,
} from '../../../../../test/tripUpdateFixtures.js';
import { listJourneys } from '../../search/__tests__/searchFixtures.js';
import { formatRun } from './runFixtures.js';

const BLOCK = { blockId: 'vehicle-1' };
const timetable = parseTimetable(
  `L1  A 08:00  B 08:10
   L2  B 08:12  C 08:20
   L3  C 08:21  D 08:30`,
  { trips: { 'L1-1': BLOCK, 'L2-1': BLOCK, 'L3-1': BLOCK } },
);

it("delays the vehicle's next trips by what each layover does not absorb", () => {
  const data = applyTripUpdates(timetable, [buildDelayUpdate('L1-1', 300)]);

  expect(formatRun(data, 'L2-1')).toBe('08:15* 08:23*');
  expect(formatRun(data, 'L3-1')).toBe('08:23* 08:32*');
});

it('leaves the next trip scheduled when the layover absorbs the delay', () => {
  const data = applyTripUpdates(timetable, [buildDelayUpdate('L1-1', 120)]);

  expect(formatRun(data, 'L2-1')).toBe('08:12 08:20');
});

it("prefers the next trip's own update", () => {
  const data = applyTripUpdates(timetable, [
    buildDelayUpdate('L1-1', 300),
    buildDelayUpdate('L2-1', 0),
  ]);

  expect(formatRun(data, 'L2-1')).toBe('08:12* 08:20*');
});

it('stays aboard a late vehicle', () => {
  const { overlay } = applyTripUpdates(timetable, [
    buildDelayUpdate('L1-1', 300),
  ]);

  expect(
    listJourneys(timetable, { from: 'A', to: 'C', departAt: '08:00', overlay }),
  ).toEqual(['A 08:05 L1 B 08:15 | B 08:15 L2 C 08:23']);
});
