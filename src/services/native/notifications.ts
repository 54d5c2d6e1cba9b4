import notifee, {
  AndroidImportance,
  AndroidStyle,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { i18n } from '../../i18n';
import { getClockOffsetMs } from '../../store/clock';
import { lightTheme } from '../../theme';
import type { LocalNotification, NotificationService } from '../interfaces';

export function createNotifications(): NotificationService {
  const pressListeners = new Set<(url: string) => void>();
  // A press that arrived before any listener. On iOS it is the only report of a launch by a press.
  let pendingUrl: string | null = null;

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
    async display(notification) {
      await notifee.displayNotification(await buildNotification(notification));
    },
    async schedule(notification, timeMs) {
      await notifee.createTriggerNotification(
        await buildNotification(notification),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: timeMs + getClockOffsetMs(),
        },
      );
    },
    cancel: id => notifee.cancelTriggerNotification(id),
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    async showOngoing(content) {
      if (Platform.OS === 'android') {
        const notification = await buildForAndroid({
          ...content,
          id: 'ongoing',
        });
        await notifee.displayNotification({
          ...notification,
          android: {
            ...notification.android,
            ongoing: true,
            onlyAlertOnce: true,
          },
        });
      }
    },
    hideOngoing: () => notifee.cancelDisplayedNotification('ongoing'),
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
  const { url, ...content } = notification;
  return Platform.OS === 'ios'
    ? { ...content, data: { url }, ios: { sound: 'default' } }
    : buildForAndroid(notification);
}

async function buildForAndroid({
  id,
  title,
  body,
  url,
}: LocalNotification): Promise<Notification> {
  // Creating the channel again only renames it, which follows a change of language.
  const channelId = await notifee.createChannel({
    id: 'alerts',
    name: i18n.t('system:notificationChannel'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });

  return {
    id,
    title: escapeHtml(title),
    body: escapeHtml(body),
    data: { url },
    android: {
      channelId,
      color: lightTheme.colors.brand,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      ...(body !== '' && {
        style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) },
      }),
    },
  };
}

/** Notifee parses Android titles and bodies as HTML. */
function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('\n', '<br>');
}
