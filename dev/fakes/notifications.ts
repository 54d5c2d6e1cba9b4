import { create } from 'zustand';
import type {
  LocalNotification,
  NotificationService,
} from '../../src/services';
import { useFakeDeviceStore } from './device';
import { logDeviceEvent } from './deviceLog';

interface FakeNotificationState {
  latestNotification: LocalNotification | null;
  /** Set before the app starts to simulate a launch from a notification. */
  initialUrl: string | null;
}

export const useFakeNotificationStore = create<FakeNotificationState>(() => ({
  latestNotification: null,
  initialUrl: null,
}));

const pressListeners = new Set<(url: string) => void>();

export const fakeNotifications: NotificationService = {
  async display(notification) {
    if (useFakeDeviceStore.getState().permissions.notifications === 'granted') {
      logDeviceEvent('notification', notification.title);
      useFakeNotificationStore.setState({ latestNotification: notification });
    }
  },
  dismissAll: async () => dismissLatestNotification(),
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
