import { i18n } from '../../../i18n';
import type {
  NotificationService,
  Services,
  Unsubscribe,
} from '../../../services';
import {
  getClockOffsetMs,
  getCurrentTimeMs,
  useClockStore,
} from '../../../store/clock';
import { useGuidedTripStore } from '../../../store/guidedTrip';
import {
  clearReminders,
  updateReminder,
  useReminderStore,
} from '../../../store/reminders';
import { useSessionStore } from '../../../store/session';
import type { Reminder } from '../../../types/reminder';
import { areDeeplyEqual } from '../../../utils/deepEquality';
import { getNextNotification } from './notificationRules';
import { isGuided, REMINDER_ID_PREFIX } from './reminderRules';

const PLAN_URL = 'rivelac://plan';

let lastSync: Promise<unknown> = Promise.resolve();

/** Makes the system's notifications match the stored reminders. Calls run in turn, and never reject. */
export function syncNotifications({
  notifications,
}: Services): Promise<unknown> {
  lastSync = lastSync.then(() =>
    Promise.allSettled([applyReminders(notifications)]),
  );
  return lastSync;
}

/** Follows what the notifications depend on. It needs no UI, because a background fetch can end the session. */
export function watchReminders(services: Services): Unsubscribe {
  const handleChange = (): unknown => syncNotifications(services);

  i18n.on('languageChanged', handleChange);
  const subscriptions = [
    () => i18n.off('languageChanged', handleChange),
    useReminderStore.subscribe(handleChange),
    useClockStore.subscribe(handleChange),
    useGuidedTripStore.subscribe(handleChange),
    useSessionStore.subscribe(({ userId }, previousSession) => {
      if (
        previousSession.userId !== null &&
        userId !== previousSession.userId
      ) {
        clearReminders();
      }
    }),
  ];

  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

async function applyReminders(
  notifications: NotificationService,
): Promise<void> {
  const scheduledIds = await notifications.listScheduledIds();
  const { reminders } = useReminderStore.getState();
  const obsoleteIds = scheduledIds.filter(
    id =>
      id.startsWith(REMINDER_ID_PREFIX) &&
      !reminders.some(reminder => reminder.id === id),
  );

  await Promise.allSettled([
    ...obsoleteIds.map(id => notifications.cancelNotification(id)),
    ...reminders.map(reminder =>
      applyReminder(
        notifications,
        reminder,
        scheduledIds.includes(reminder.id),
      ),
    ),
  ]);
}

async function applyReminder(
  notifications: NotificationService,
  reminder: Reminder,
  isPending: boolean,
): Promise<void> {
  const { id, scheduledNotification } = reminder;
  const nowMs = getCurrentTimeMs();
  const hasFired =
    scheduledNotification !== null &&
    !isPending &&
    scheduledNotification.displayAtMs <= nowMs;
  const displayedNotification = hasFired
    ? scheduledNotification
    : reminder.displayedNotification;
  const next = isGuided(reminder, useGuidedTripStore.getState().trip)
    ? null
    : getNextNotification({ ...reminder, displayedNotification }, nowMs);

  if (next && next.displayAtMs > nowMs) {
    const notification = {
      ...next,
      clockOffsetMs: getClockOffsetMs(),
      isExact: await notifications.canScheduleExactly(),
    };

    if (
      !isPending ||
      !areDeeplyEqual(notification, scheduledNotification ?? {})
    ) {
      await notifications.scheduleNotification(
        { id, title: next.title, body: next.body, url: PLAN_URL },
        next.displayAtMs,
      );
      updateReminder(id, {
        scheduledNotification: notification,
        displayedNotification,
      });
    }
    return;
  }

  if (isPending) {
    await notifications.cancelNotification(id);
  }
  if (next) {
    // A disruption has its own id, so that the reminder of a replacement trip does not hide it.
    await notifications.displayNotification({
      id: next.kind === 'leave' ? id : `${id}:disruption`,
      title: next.title,
      body: next.body,
      url: PLAN_URL,
    });
  }
  if (next || scheduledNotification) {
    updateReminder(id, {
      scheduledNotification: null,
      displayedNotification: next ?? displayedNotification,
    });
  }
}
