import notifee, { EventType } from '@notifee/react-native';
import { describeOnPlatform } from '../../../../dev/testing/platform';
import { createNotifications } from '../notifications';

const url = 'rivelac://alerts/42';
const notification = {
  id: '42',
  title: 'Lines 1 & 2',
  body: 'Delays <10 min',
  url,
};
const detail = {
  notification: { data: { url } },
  pressAction: { id: 'default' },
};

it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'reports a press from %s',
  registration => {
    const listener = jest.fn();
    createNotifications().onPress(listener);

    const [emitEvent] = jest.mocked(notifee[registration]).mock.calls[0];
    emitEvent({ type: EventType.PRESS, detail });

    expect(listener).toHaveBeenCalledWith(url);
  },
);

it('ignores a dismissal', () => {
  const listener = jest.fn();
  createNotifications().onPress(listener);

  const [emitEvent] = jest.mocked(notifee.onForegroundEvent).mock.calls[0];
  emitEvent({ type: EventType.DISMISSED, detail });

  expect(listener).not.toHaveBeenCalled();
});

it('returns the URL of the notification that launched the app', async () => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValueOnce(detail);

  expect(await createNotifications().getInitialUrl()).toBe(url);
});

it('returns a press that arrived before any listener as the initial URL, once', async () => {
  const notifications = createNotifications();

  const [emitEvent] = jest.mocked(notifee.onForegroundEvent).mock.calls[0];
  emitEvent({ type: EventType.PRESS, detail });

  expect(await notifications.getInitialUrl()).toBe(url);
  expect(await notifications.getInitialUrl()).toBeNull();
});

describeOnPlatform('ios', () => {
  it('displays the text unchanged', async () => {
    await createNotifications().displayNotification(notification);

    expect(notifee.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({
        title: 'Lines 1 & 2',
        body: 'Delays <10 min',
        data: { url },
      }),
    );
  });
});

describeOnPlatform('android', () => {
  it('escapes the text, which is parsed as HTML', async () => {
    await createNotifications().displayNotification(notification);

    expect(notifee.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({
        title: 'Lines 1 &amp; 2',
        body: 'Delays &lt;10 min',
      }),
    );
  });

  it('posts to the alerts channel with an action that opens the app', async () => {
    await createNotifications().displayNotification({
      ...notification,
      channel: 'alerts',
    });

    expect(
      jest.mocked(notifee.displayNotification).mock.calls[0][0],
    ).toMatchObject({
      data: { url },
      android: { channelId: 'alerts', pressAction: { id: 'default' } },
    });
  });
});
