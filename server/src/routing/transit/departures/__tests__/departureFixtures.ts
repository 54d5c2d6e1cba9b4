import {
  formatClockTime,
  parseTimetable,
} from '../../../../../test/textTimetable.js';
import { applyTripUpdates } from '../../../../../test/tripUpdateFixtures.js';

/** Every timetable here starts at stop A. */
export const GROUP_A = 0;
export const HEADWAY_OPTIONS = {
  trips: {
    'L1-1': {
      frequencies: [
        {
          startSeconds: 7 * 3600,
          endSeconds: 9 * 3600,
          headwaySeconds: 360,
          hasExactTimes: false,
        },
        {
          startSeconds: 16 * 3600,
          endSeconds: 19 * 3600,
          headwaySeconds: 600,
          hasExactTimes: false,
        },
      ],
    },
  },
};

export function createData(text, options = {}, tripUpdates = []) {
  return applyTripUpdates(parseTimetable(text, options), tripUpdates);
}

export function formatDepartures(departures) {
  return departures.map(
    ({ headsign, expectedAt, scheduledAt }) =>
      `${formatClockTime(Date.parse(expectedAt ?? scheduledAt) / 1000)} ${headsign}`,
  );
}
