import notifee, {
  AndroidImportance,
  AndroidStyle,
  type AndroidChannel,
  type Notification,
} from '@notifee/react-native';
import { i18n } from '../../i18n';
import { lightTheme } from '../../theme';
import type { LocalNotification } from '../interfaces';

const CHANNEL_SETTINGS = {
  alerts: { importance: AndroidImportance.HIGH, sound: 'default' },
  trips: { importance: AndroidImportance.HIGH, sound: 'default' },
  ongoing: { importance: AndroidImportance.LOW, vibration: false },
} satisfies Record<string, Partial<AndroidChannel>>;

export function buildIosNotification({
  id,
  title,
  body,
  url,
  channel = 'trips',
}: LocalNotification): Notification {
  return {
    id,
    title,
    body,
    data: { url },
    // A time-sensitive notification passes through Focus and the notification summary.
    ios: {
      sound: 'default',
      interruptionLevel: channel === 'trips' ? 'timeSensitive' : 'active',
    },
  };
}

export async function buildAndroidNotification(
  { id, title, body, url }: LocalNotification,
  channelId: keyof typeof CHANNEL_SETTINGS,
): Promise<Notification> {
  // Creating the channel again only renames it, which follows a change of language.
  await notifee.createChannel({
    id: channelId,
    name: i18n.t(`system:notificationChannels.${channelId}`),
    ...CHANNEL_SETTINGS[channelId],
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
