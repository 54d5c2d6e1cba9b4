import {
  formatClockTime,
  parseTimetable,
  TEST_SERVICE_DAY,
} from '../../../../../test/textTimetable.js';
import { listTripRuns } from '../../timetable/tripRun.js';

export const timetable = parseTimetable(
  'L1  A 08:00  B 08:10  C 08:20  D 08:30  E 08:40  F 08:50',
);

/** The departures of a run, with an asterisk on each prediction. */
export function formatRun(
  data,
  tripId = 'L1-1',
  serviceDay = TEST_SERVICE_DAY,
) {
  const formatTime = call =>
    formatClockTime(call.departureSeconds) + (call.hasRealtime ? '*' : '');
  const [{ calls }] = listTripRuns(data, `t:${tripId}`, serviceDay);
  return calls
    .map(call => (call.isSkipped ? 'skipped' : formatTime(call)))
    .join(' ');
}
