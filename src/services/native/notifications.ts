import notifee, {
  AndroidImportance,
  AndroidStyle,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { i18n } from '../../i18n';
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
    display: Platform.OS === 'ios' ? displayOnIos : displayOnAndroid,
    dismissAll: () => notifee.cancelDisplayedNotifications(),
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

async function displayOnIos({
  url,
  ...content
}: LocalNotification): Promise<void> {
  await notifee.displayNotification({
    ...content,
    data: { url },
    ios: { sound: 'default' },
  });
}

async function displayOnAndroid({
  id,
  title,
  body,
  url,
}: LocalNotification): Promise<void> {
  // Creating the channel again only renames it, which follows a change of language.
  const channelId = await notifee.createChannel({
    id: 'alerts',
    name: i18n.t('system:notificationChannel'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });

  await notifee.displayNotification({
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
  });
}

/** Notifee parses Android titles and bodies as HTML. */
function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('\n', '<br>');
}
