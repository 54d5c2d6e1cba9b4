import { SECOND_MS } from '../../../constants/time';
import type { NotificationService } from '../../../services';
import type { FutureCue } from '../engine';
import type { Checkpoint } from '../store/guidanceStore';
import type { GuidanceSnapshot } from '../types';
import { describePredictedCue } from '../utils/cueText';
import {
  buildNotification,
  getNotificationId,
  NOTIFICATION_ID_PREFIX,
} from './cueDelivery';

// A running session keeps every scheduled notification at least MIN_LEAD_MS - TOLERANCE_MS ahead.
// The system therefore displays one only after the app has been suspended or closed.
const MIN_LEAD_MS = 20 * SECOND_MS;
const TOLERANCE_MS = 10 * SECOND_MS;

type ScheduledTimes = Checkpoint['scheduledTimesMs'];

/** The ids of the cues that the system has displayed in the session's place. */
export async function listDisplayedCueIds(
  notifications: NotificationService,
  scheduledTimesMs: ScheduledTimes,
  nowMs: number,
): Promise<string[]> {
  const dueIds = Object.keys(scheduledTimesMs).filter(
    cueId => scheduledTimesMs[cueId] <= nowMs,
  );
  // Android may deliver late, which leaves the cue to the session.
  const pendingIds =
    dueIds.length > 0 ? await notifications.listScheduledIds() : [];

  return dueIds.filter(cueId => !pendingIds.includes(getNotificationId(cueId)));
}

/** Makes the scheduled notifications match `cues`. Returns their times. */
export async function syncFallbacks(
  notifications: NotificationService,
  previousTimesMs: ScheduledTimes,
  cues: FutureCue[],
  snapshot: GuidanceSnapshot,
): Promise<ScheduledTimes> {
  const timesMs: ScheduledTimes = {};
  const requests: Promise<void>[] = [];

  for (const cue of cues) {
    const timeMs = Math.max(cue.timeMs, snapshot.nowMs + MIN_LEAD_MS);
    const previousTimeMs = previousTimesMs[cue.id] ?? Infinity;

    if (Math.abs(timeMs - previousTimeMs) <= TOLERANCE_MS) {
      timesMs[cue.id] = previousTimeMs;
    } else {
      const message = describePredictedCue(cue, snapshot);
      timesMs[cue.id] = timeMs;
      requests.push(
        notifications.scheduleNotification(
          buildNotification(cue.id, message),
          timeMs,
        ),
      );
    }
  }

  for (const cueId of Object.keys(previousTimesMs)) {
    if (!(cueId in timesMs)) {
      requests.push(notifications.cancelNotification(getNotificationId(cueId)));
    }
  }

  // A refused notification must not stop the cues that the session delivers itself.
  await Promise.allSettled(requests);
  return timesMs;
}

export async function cancelFallbacks(
  notifications: NotificationService,
): Promise<void> {
  const ids = await notifications.listScheduledIds();

  await Promise.all(
    ids
      .filter(id => id.startsWith(NOTIFICATION_ID_PREFIX))
      .map(id => notifications.cancelNotification(id)),
  );
}
