import notifee, {
  AlarmType,
  AndroidForegroundServiceType,
  AndroidNotificationSetting,
} from '@notifee/react-native';
import { AppState } from 'react-native';
import { check } from 'react-native-permissions';
import { describeOnPlatform } from '../../../../dev/testing/platform';
import { useClockStore } from '../../../store/clock';
import { createNotifications } from '../notifications';

const content = {
  title: 'Get off at the next stop',
  body: 'Technolac',
  url: 'rivelac://guidance',
};
const notification = { ...content, id: 'getOff' };

function getLastTrigger() {
  return jest.mocked(notifee.createTriggerNotification).mock.lastCall?.[1];
}

beforeEach(() => {
  AppState.currentState = 'active';
});

it("schedules by the device's clock when that is an hour ahead", async () => {
  useClockStore.setState({ clockOffsetMs: 3_600_000 });

  await createNotifications().scheduleNotification(
    notification,
    Date.now() - 3_000_000,
  );

  expect(getLastTrigger()).toMatchObject({ timestamp: Date.now() + 600_000 });
});

it('displays a past notification at once, in place of the scheduled one', async () => {
  await createNotifications().scheduleNotification(
    notification,
    Date.now() - 1,
  );

  expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('getOff');
  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

it('cancels only after the scheduling that came before', async () => {
  const notifications = createNotifications();

  notifications.scheduleNotification(notification, Date.now() + 60_000);
  await notifications.cancelNotification('getOff');

  expect(
    jest.mocked(notifee.createTriggerNotification).mock.invocationCallOrder[0],
  ).toBeLessThan(
    jest.mocked(notifee.cancelTriggerNotification).mock.invocationCallOrder[0],
  );
});

describeOnPlatform('ios', () => {
  it('marks a trip notification as time-sensitive', async () => {
    await createNotifications().displayNotification(notification);

    expect(
      jest.mocked(notifee.displayNotification).mock.lastCall?.[0],
    ).toMatchObject({
      ios: { interruptionLevel: 'timeSensitive' },
    });
  });

  it('shows no ongoing notification', async () => {
    await createNotifications().showOngoing(content);

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });
});

describeOnPlatform('android', () => {
  it('sets an exact alarm that fires in Doze', async () => {
    await createNotifications().scheduleNotification(
      notification,
      Date.now() + 60_000,
    );

    expect(getLastTrigger()).toMatchObject({
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('sets an inexact alarm when exact ones are not permitted', async () => {
    jest.mocked(notifee.getNotificationSettings).mockResolvedValueOnce({
      ...(await notifee.getNotificationSettings()),
      android: { alarm: AndroidNotificationSetting.DISABLED },
    });

    await createNotifications().scheduleNotification(
      notification,
      Date.now() + 60_000,
    );

    expect(getLastTrigger()).toMatchObject({
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('shows the ongoing notification as a location service', async () => {
    await createNotifications().showOngoing(content);

    expect(
      jest.mocked(notifee.displayNotification).mock.lastCall?.[0],
    ).toMatchObject({
      android: {
        channelId: 'ongoing',
        asForegroundService: true,
        foregroundServiceTypes: [
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
        ],
      },
    });
  });

  it('starts no service without the location permission', async () => {
    jest.mocked(check).mockResolvedValueOnce('denied');

    await createNotifications().showOngoing(content);

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  it('defers the start of the service until the app is in the foreground', async () => {
    AppState.currentState = 'background';
    await createNotifications().showOngoing(content);
    expect(notifee.displayNotification).not.toHaveBeenCalled();

    AppState.currentState = 'active';
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  });

  it('updates a running service from the background', async () => {
    const notifications = createNotifications();
    await notifications.showOngoing(content);
    AppState.currentState = 'background';

    await notifications.showOngoing({ ...content, title: '3 stops' });

    expect(
      jest.mocked(notifee.displayNotification).mock.lastCall?.[0].title,
    ).toBe('3 stops');
  });

  it('keeps the task that runs timers pending until the notification is hidden', async () => {
    const notifications = createNotifications();
    const onFinish = jest.fn();
    await notifications.showOngoing(content);
    jest
      .mocked(notifee.registerForegroundService)
      .mock.lastCall?.[0]({})
      .then(onFinish);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(onFinish).not.toHaveBeenCalled();

    await notifications.hideOngoing();

    expect(onFinish).toHaveBeenCalled();
    expect(notifee.stopForegroundService).toHaveBeenCalled();
  });

  it('starts no service when it is hidden during the start', async () => {
    const notifications = createNotifications();

    await Promise.all([
      notifications.showOngoing(content),
      notifications.hideOngoing(),
    ]);

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });
});
