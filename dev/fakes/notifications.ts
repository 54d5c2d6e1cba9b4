import { create } from 'zustand';
import { SECOND_MS } from '../../src/constants/time';
import type {
  LocalNotification,
  NotificationService,
} from '../../src/services';
import { getCurrentTimeMs } from '../../src/store/clock';
import { useFakeDeviceStore } from './device';
import { logDeviceEvent } from './deviceLog';

interface ScheduledNotification extends LocalNotification {
  timeMs: number;
}

interface FakeNotificationState {
  ongoingNotification: Omit<LocalNotification, 'id'> | null;
  latestNotification: LocalNotification | null;
  /** Set before the app starts to simulate a launch from a notification. */
  initialUrl: string | null;
}

export const useFakeNotificationStore = create<FakeNotificationState>(() => ({
  ongoingNotification: null,
  latestNotification: null,
  initialUrl: null,
}));

/** Separate from the displayed notifications, because the preview keeps it across reloads. */
export const useFakeScheduleStore = create<{
  notifications: ScheduledNotification[];
}>(() => ({ notifications: [] }));

let deliveryTimeoutId: ReturnType<typeof setTimeout> | undefined;

/** Soonest first. */
export function listScheduledNotifications(): ScheduledNotification[] {
  return [...useFakeScheduleStore.getState().notifications].sort(
    (first, second) => first.timeMs - second.timeMs,
  );
}

function removeScheduledNotification(id: string): void {
  useFakeScheduleStore.setState(({ notifications }) => ({
    notifications: notifications.filter(notification => notification.id !== id),
  }));
}

/** Polls while any is scheduled, so that it follows a clock that a test or the preview moves. */
export function deliverDueNotifications(): void {
  for (const { timeMs, ...notification } of listScheduledNotifications()) {
    if (timeMs <= getCurrentTimeMs()) {
      removeScheduledNotification(notification.id);
      fakeNotifications.displayNotification(notification);
    }
  }

  clearTimeout(deliveryTimeoutId);
  if (listScheduledNotifications().length > 0) {
    deliveryTimeoutId = setTimeout(deliverDueNotifications, SECOND_MS);
  }
}

const pressListeners = new Set<(url: string) => void>();

export const fakeNotifications: NotificationService = {
  async displayNotification(notification) {
    if (useFakeDeviceStore.getState().permissions.notifications === 'granted') {
      logDeviceEvent('notification', notification.title);
      useFakeNotificationStore.setState({ latestNotification: notification });
    }
  },
  dismissAll: async () => dismissLatestNotification(),
  async scheduleNotification(notification, timeMs) {
    removeScheduledNotification(notification.id);
    useFakeScheduleStore.setState(({ notifications }) => ({
      notifications: [...notifications, { ...notification, timeMs }],
    }));
    deliverDueNotifications();
  },
  canScheduleExactly: async () => true,
  openExactScheduleSettings: async () =>
    logDeviceEvent('link', 'alarm-settings:'),
  cancelNotification: async id => removeScheduledNotification(id),
  listScheduledIds: async () =>
    listScheduledNotifications().map(({ id }) => id),
  showOngoing: async ongoingNotification =>
    useFakeNotificationStore.setState({ ongoingNotification }),
  hideOngoing: async () =>
    useFakeNotificationStore.setState({ ongoingNotification: null }),
  getInitialUrl: async () => useFakeNotificationStore.getState().initialUrl,
  onPress(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};

export function dismissLatestNotification(): void {
  useFakeNotificationStore.setState({ latestNotification: null });
}

export function pressLatestNotification(): void {
  const { latestNotification } = useFakeNotificationStore.getState();

  if (!latestNotification) {
    throw new Error('No notification is displayed');
  }
  dismissLatestNotification();
  pressListeners.forEach(listener => listener(latestNotification.url));
}
