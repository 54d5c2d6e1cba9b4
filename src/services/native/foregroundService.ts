import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import { AppState } from 'react-native';
import { check, PERMISSIONS } from 'react-native-permissions';
import type { LocalNotification, NotificationService } from '../interfaces';
import { buildAndroidNotification } from './notificationContent';

export type OngoingNotifications = Pick<
  NotificationService,
  'showOngoing' | 'hideOngoing'
>;

/** Android only. */
export function createForegroundService(): OngoingNotifications {
  let requestedNotification: LocalNotification | null = null;
  let isStarted = false;
  let finishTask: (() => void) | undefined;

  // React Native runs timers in the background only while a headless task like this one is pending.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishTask = resolve;
        if (!isStarted) {
          resolve();
        }
      }),
  );

  async function postRequestedNotification(): Promise<void> {
    const request = requestedNotification;
    if (!request) {
      return;
    }

    const notification = await buildAndroidNotification(request, 'ongoing');
    // Android 14 kills an app that starts a location service without the permission or from the background.
    const isAllowed =
      (await check(PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION)) === 'granted' &&
      (isStarted || AppState.currentState === 'active');

    if (isAllowed && request === requestedNotification) {
      isStarted = true;
      await notifee.displayNotification({
        ...notification,
        android: {
          ...notification.android,
          asForegroundService: true,
          foregroundServiceTypes: [
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
          ],
          autoCancel: false,
          ongoing: true,
          onlyAlertOnce: true,
        },
      });
    }
  }

  AppState.addEventListener('change', state => {
    if (state === 'active' && !isStarted) {
      postRequestedNotification();
    }
  });

  return {
    showOngoing(content) {
      requestedNotification = { ...content, id: 'ongoing' };
      return postRequestedNotification();
    },
    async hideOngoing() {
      requestedNotification = null;
      if (isStarted) {
        isStarted = false;
        finishTask?.();
        await notifee.stopForegroundService();
      }
    },
  };
}
