import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { SECOND_MS } from '../../constants/time';
import { getClockOffsetMs, getDeviceTimeMs } from '../../store/clock';
import type { LocalNotification, NotificationService } from '../interfaces';
import {
  createForegroundService,
  type OngoingNotifications,
} from './foregroundService';
import {
  buildAndroidNotification,
  buildIosNotification,
} from './notificationContent';

/** Notifee rejects a past trigger, and iOS rounds one down to the second. */
const MIN_TRIGGER_DELAY_MS = 2 * SECOND_MS;

/** On iOS, watching the position keeps the app running, and the system shows its own indicator. */
const NO_ONGOING_NOTIFICATIONS: OngoingNotifications = {
  showOngoing: async () => {},
  hideOngoing: async () => {},
};

export function createNotifications(): NotificationService {
  const pressListeners = new Set<(url: string) => void>();
  // A press that arrived before any listener. On iOS it is the only report of a launch by a press.
  let pendingUrl: string | null = null;
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Keeps a cancellation from overtaking the scheduling that it follows. */
  function enqueueOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    const url = getUrl(detail.notification);

    if (type === EventType.PRESS && url !== null) {
      pendingUrl = pressListeners.size === 0 ? url : null;
      pressListeners.forEach(listener => listener(url));
    }
  }

  async function getInitialUrl(): Promise<string | null> {
    const initialPress = await notifee.getInitialNotification();
    const url = pendingUrl ?? getUrl(initialPress?.notification);

    pendingUrl = null;
    return url;
  }

  // A press that resumes the app arrives as a background event on Android.
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    dismissAll: () => notifee.cancelDisplayedNotifications(),
    displayNotification,
    scheduleNotification: (notification, timeMs) =>
      enqueueOperation(() => scheduleNotification(notification, timeMs)),
    cancelNotification: id =>
      enqueueOperation(() => notifee.cancelTriggerNotification(id)),
    listScheduledIds: () =>
      enqueueOperation(() => notifee.getTriggerNotificationIds()),
    canScheduleExactly,
    openExactScheduleSettings: () => notifee.openAlarmPermissionSettings(),
    ...(Platform.OS === 'android'
      ? createForegroundService()
      : NO_ONGOING_NOTIFICATIONS),
    getInitialUrl,
    onPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}

function getUrl(notification: Notification | undefined): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

async function buildNotification(
  notification: LocalNotification,
): Promise<Notification> {
  return Platform.OS === 'ios'
    ? buildIosNotification(notification)
    : buildAndroidNotification(notification, notification.channel ?? 'trips');
}

async function displayNotification(
  notification: LocalNotification,
): Promise<void> {
  await notifee.displayNotification(await buildNotification(notification));
}

async function canScheduleExactly(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function scheduleNotification(
  notification: LocalNotification,
  timeMs: number,
): Promise<void> {
  const content = await buildNotification(notification);
  // Notifee silently drops an exact alarm that is not permitted. Its default, WorkManager, sleeps in Doze.
  const alarmType = (await canScheduleExactly())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  const deviceTimeMs = timeMs + getClockOffsetMs();

  if (deviceTimeMs < getDeviceTimeMs() + MIN_TRIGGER_DELAY_MS) {
    await notifee.cancelTriggerNotification(notification.id);
    await notifee.displayNotification(content);
  } else {
    await notifee.createTriggerNotification(content, {
      type: TriggerType.TIMESTAMP,
      timestamp: deviceTimeMs,
      alarmManager: { type: alarmType },
    });
  }
}
