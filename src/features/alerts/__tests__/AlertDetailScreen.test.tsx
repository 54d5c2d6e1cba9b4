import { act, screen } from '@testing-library/react-native';
import {
  pressLatestNotification,
  updateFakeDevice,
} from '../../../../dev/fakes';
import { useFakeNotificationStore } from '../../../../dev/fakes/notifications';
import { createFakePushGateway } from '../../../../dev/fakes/pushGateway';
import {
  detourAlertFixture,
  strikeAlertFixture,
} from '../../../../dev/fixtures/alerts';
import { advanceTime, publicApiMock } from '../../../../dev/testing';
import {
  mockNearbyApi,
  openNearby,
} from '../../../../dev/testing/nearbyDriver';
import { pressControl } from '../../../../dev/testing/pressControl';
import { renderApp } from '../../../../dev/testing/renderApp';

const DETOUR_BODY = /^Casino and Liberté are not served/;

async function renderNotifiedApp() {
  const pushGateway = createFakePushGateway();
  const app = await renderApp({ isSignedIn: true, services: { pushGateway } });

  await act(() => pushGateway.injectAlert(detourAlertFixture));
  return { ...app, pushGateway };
}

async function pressNotification() {
  await act(async () => pressLatestNotification());
  await advanceTime(1);
}

describe('from a notification', () => {
  it('shows the text offline after a restart', async () => {
    const { restart } = await renderNotifiedApp();
    act(() => updateFakeDevice({ isAirplaneMode: true }));
    await restart();

    await pressNotification();

    expect(screen.getByText(DETOUR_BODY)).toBeOnTheScreen();
    expect(screen.queryByText('This alert has ended')).toBeNull();
  });

  it('shows the text as ended once the server no longer lists it', async () => {
    publicApiMock.onGet('/alerts').reply(200, { alerts: [] });
    await renderNotifiedApp();

    await pressNotification();

    expect(screen.getByText(DETOUR_BODY)).toBeOnTheScreen();
    expect(screen.getByText('This alert has ended')).toBeOnTheScreen();
  });

  it('does not call the alert ended while its feed is unavailable', async () => {
    publicApiMock
      .onGet('/alerts')
      .reply(200, { alerts: [], isFeedUnavailable: true });
    await renderNotifiedApp();

    await pressNotification();

    expect(screen.getByText(DETOUR_BODY)).toBeOnTheScreen();
    expect(screen.queryByText('This alert has ended')).toBeNull();
  });

  it('replaces the alert that is open', async () => {
    const { pushGateway } = await renderNotifiedApp();
    await pressNotification();

    await act(() => pushGateway.injectAlert(strikeAlertFixture));
    await pressNotification();

    expect(screen.getByRole('heading', { name: /^Strike/ })).toBeOnTheScreen();
  });
});

describe('from a link', () => {
  it('reports an unknown alert as ended', async () => {
    publicApiMock.onGet('/alerts').reply(200, { alerts: [] });
    useFakeNotificationStore.setState({
      initialUrl: 'rivelac://alerts/bus%3Aunknown',
    });

    await renderApp();

    expect(
      await screen.findByRole('heading', { name: 'This alert has ended' }),
    ).toBeOnTheScreen();
  });
});

describe('from a stop sheet', () => {
  async function openStopWithAlerts(alerts: object[]) {
    mockNearbyApi();
    publicApiMock.onGet('/alerts').reply(200, { alerts });
    await openNearby();
    await pressControl(/^Thermes,/);
  }

  it('opens the only alert directly', async () => {
    await openStopWithAlerts([detourAlertFixture]);

    await pressControl('Line 2 diverted until Friday');

    expect(screen.getByText(DETOUR_BODY)).toBeOnTheScreen();
  });

  it('lists several alerts first', async () => {
    await openStopWithAlerts([strikeAlertFixture, detourAlertFixture]);

    await pressControl(/1 more alert$/);
    await pressControl(/^Line 2, Detour/);

    expect(
      screen.getByRole('heading', { name: 'Line 2 diverted until Friday' }),
    ).toBeOnTheScreen();
  });
});
