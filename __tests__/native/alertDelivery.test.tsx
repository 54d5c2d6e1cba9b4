import notifee, { EventType } from '@notifee/react-native';
import { act, screen } from '@testing-library/react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { detourAlertFixture } from '../../dev/fixtures/alerts';
import { buildLineFavourite } from '../../dev/fixtures/favourites';
import { lineFixtures } from '../../dev/fixtures/stops';
import { advanceTime } from '../../dev/testing';
import { mockFavouritesApi } from '../../dev/testing/favouritesApiMock';
import { mockPendingAlerts } from '../../dev/testing/notificationsApiMock';
import { renderNativeApp } from '../../dev/testing/renderNativeApp';

function getPressDetail() {
  const [notification] = jest.mocked(notifee.displayNotification).mock.calls[0];
  return { notification, pressAction: { id: 'default' } };
}

function findAlertHeading() {
  return screen.findByRole('heading', { name: 'Line 2 diverted until Friday' });
}

async function injectAlert() {
  mockPendingAlerts([detourAlertFixture]);
  await advanceTime(30_000);
}

beforeEach(() => {
  mockFavouritesApi([buildLineFavourite(lineFixtures[2], { alertOn: true })]);
  mockPendingAlerts([]);
});

it('displays one notification for an alert id that is injected twice', async () => {
  await renderNativeApp({ isSignedIn: true });

  await injectAlert();
  await injectAlert();

  expect(jest.mocked(notifee.displayNotification).mock.calls).toMatchObject([
    [{ title: 'Line 2 diverted until Friday' }],
  ]);
});

it('displays a notification from background fetch with no UI mounted', async () => {
  await renderNativeApp({ isSignedIn: true });
  await screen.unmountAsync();
  mockPendingAlerts([detourAlertFixture]);

  const [, runTask] = jest.mocked(BackgroundFetch.configure).mock.calls[0];
  await runTask('task-id');

  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
});

it('opens the alert when its notification is pressed', async () => {
  await renderNativeApp({ isSignedIn: true });
  await injectAlert();

  const [emitEvent] = jest.mocked(notifee.onForegroundEvent).mock.calls[0];
  await act(async () =>
    emitEvent({ type: EventType.PRESS, detail: getPressDetail() }),
  );

  expect(await findAlertHeading()).toBeOnTheScreen();
});

it('opens the alert when its notification launches the app', async () => {
  const { restart } = await renderNativeApp({ isSignedIn: true });
  await injectAlert();

  jest
    .mocked(notifee.getInitialNotification)
    .mockResolvedValueOnce(getPressDetail());
  await restart();

  expect(await findAlertHeading()).toBeOnTheScreen();
});
