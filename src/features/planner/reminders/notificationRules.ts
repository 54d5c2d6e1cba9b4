import { MINUTE_MS } from '../../../constants/time';
import type { Reminder, ReminderNotification } from '../../../types/reminder';
import { formatClockTime } from '../../../utils/dateFormat';
import { joinSentences } from '../../../utils/textJoin';
import type { Leg } from '../types';
import { describeBoarding, findBoardingLeg } from '../utils/departureText';
import { isTimetabledLeg } from '../utils/legs';
import { describeRealtimeStatus, getLegName } from '../utils/legText';
import { MAX_REALTIME_AGE_MS } from '../utils/staleRealtime';
import { t, VISIBLE } from '../utils/translate';
import { findLegWarning } from '../utils/warnings';
import { getBoardingTimeMs } from './reminderRules';

/** A smaller change of the departure is not worth a second notification. */
const MIN_DEPARTURE_CHANGE_MS = 3 * MINUTE_MS;

/** What the user has yet to be told. A `displayAtMs` of `nowMs` means at once. */
export function getNextNotification(
  reminder: Reminder,
  nowMs: number,
): ReminderNotification | null {
  const { itinerary, displayedNotification, name, leadTimeMs } = reminder;
  const departAtMs = Date.parse(itinerary.departAt);

  if (reminder.isSkipped || nowMs > getBoardingTimeMs(itinerary)) {
    return null;
  }

  const disruption = describeDisruption(reminder);

  if (disruption) {
    return displayedNotification?.kind === 'disruption'
      ? null
      : {
          kind: 'disruption',
          title: disruption,
          body: t('reminder.disruption', {
            name,
            time: formatClockTime(departAtMs),
          }),
          displayAtMs: nowMs,
          departAtMs,
        };
  }

  const isAlreadyDisplayed =
    displayedNotification?.kind === 'leave' &&
    Math.abs(displayedNotification.departAtMs - departAtMs) <
      MIN_DEPARTURE_CHANGE_MS;

  return isAlreadyDisplayed
    ? null
    : buildLeaveNotification(
        reminder,
        Math.max(nowMs, departAtMs - leadTimeMs),
      );
}

/** Why the trip of `reminder` can no longer be made. */
function describeDisruption({
  itinerary,
  isOutdated,
}: Reminder): string | undefined {
  return isOutdated
    ? t('warnings.outdated')
    : itinerary.legs
        .map(findLegWarning)
        .find(warning => warning?.severity === 'error')?.message;
}

function buildLeaveNotification(
  { name, itinerary, updatedAtMs }: Reminder,
  displayAtMs: number,
): ReminderNotification {
  const departAtMs = Date.parse(itinerary.departAt);
  const count = Math.round((departAtMs - displayAtMs) / MINUTE_MS);
  const leg = findBoardingLeg(itinerary);
  const boarding = isTimetabledLeg(leg)
    ? t('reminder.boarding', {
        vehicle: getLegName(leg),
        time: formatClockTime(leg.startAt),
        name: leg.fromName,
        status: describeStatus(leg, updatedAtMs, displayAtMs),
      })
    : describeBoarding(leg, VISIBLE);

  return {
    kind: 'leave',
    title:
      count > 0
        ? t('reminder.leaveIn', { count, name })
        : t('reminder.leaveNow', { name }),
    body: joinSentences([
      boarding,
      t('reminder.arrival', { time: formatClockTime(itinerary.arriveAt) }),
    ]),
    displayAtMs,
    departAtMs,
  };
}

/** The text is written ahead, so the age of the data counts up to `displayAtMs`. */
function describeStatus(
  leg: Leg,
  updatedAtMs: number,
  displayAtMs: number,
): string | null {
  if (displayAtMs - updatedAtMs <= MAX_REALTIME_AGE_MS) {
    return describeRealtimeStatus(leg);
  }
  return leg.delayMin
    ? t('reminder.datedStatus', {
        status: describeRealtimeStatus(leg),
        time: formatClockTime(updatedAtMs),
      })
    : describeRealtimeStatus({ ...leg, delayMin: null });
}
