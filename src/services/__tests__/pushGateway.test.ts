import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildAlert } from '../../../dev/fixtures/alerts';
import { privateApiMock, signInTestUser } from '../../../dev/testing';
import { mockPendingAlerts } from '../../../dev/testing/notificationsApiMock';
import { clearSession, startSession } from '../../store/session';
import { createPushGateway } from '../pushGateway';

const floodAlert = buildAlert({ id: 'bus:flood' });
const snowAlert = buildAlert({ id: 'bus:snow' });

function createGatewayWithHandler() {
  const gateway = createPushGateway();
  const mockHandler = jest.fn().mockResolvedValue(undefined);
  gateway.onAlert(mockHandler);
  return { gateway, mockHandler };
}

function listAcknowledgedIds() {
  return privateApiMock.history.post.flatMap(
    ({ data }) => JSON.parse(data).alertIds,
  );
}

beforeEach(() => {
  signInTestUser();
  mockPendingAlerts([floodAlert]);
});

describe('register', () => {
  it('sends the token once per session', async () => {
    const gateway = createPushGateway();

    await gateway.register('installation');
    await gateway.register('installation');

    expect(privateApiMock.history.put).toMatchObject([
      { url: '/device', data: '{"pushToken":"installation"}' },
    ]);
  });

  it('sends the token again for a new session', async () => {
    const gateway = createPushGateway();
    await gateway.register('installation');

    startSession({ token: 'second-token', userId: 'second-user' });
    await gateway.register('installation');

    expect(privateApiMock.history.put).toHaveLength(2);
  });

  it('sends the token again after a failure', async () => {
    const gateway = createPushGateway();
    privateApiMock.onPut('/device').networkError();

    await expect(gateway.register('installation')).rejects.toThrow('offline');
    await expect(gateway.register('installation')).rejects.toThrow('offline');
  });
});

describe('poll', () => {
  it('delivers and acknowledges a pending alert', async () => {
    const { gateway, mockHandler } = createGatewayWithHandler();

    await gateway.pollAlerts();

    expect(mockHandler.mock.calls).toEqual([[floodAlert]]);
    expect(listAcknowledgedIds()).toEqual(['bus:flood']);
  });

  it('repeats only the acknowledgement when it was lost before a restart', async () => {
    privateApiMock.onPost('/notifications/acknowledge').networkError();
    await expect(
      createGatewayWithHandler().gateway.pollAlerts(),
    ).rejects.toThrow('offline');
    mockPendingAlerts([floodAlert]);
    const { gateway, mockHandler } = createGatewayWithHandler();

    await gateway.pollAlerts();

    expect(mockHandler).not.toHaveBeenCalled();
    expect(listAcknowledgedIds()).toEqual(['bus:flood', 'bus:flood']);
  });

  it('does not deliver an edited alert again', async () => {
    const { gateway, mockHandler } = createGatewayWithHandler();
    await gateway.pollAlerts();

    mockPendingAlerts([{ ...floodAlert, title: 'Edited title' }]);
    await gateway.pollAlerts();

    expect(mockHandler).toHaveBeenCalledTimes(1);
  });

  it('delivers an alert to a second user of the device', async () => {
    const { gateway, mockHandler } = createGatewayWithHandler();
    await gateway.pollAlerts();

    startSession({ token: 'second-token', userId: 'second-user' });
    mockPendingAlerts([floodAlert]);
    await gateway.pollAlerts();

    expect(mockHandler).toHaveBeenCalledTimes(2);
  });

  it('does not repeat an alert whose id was stored without a user', async () => {
    await AsyncStorage.setItem('deliveredAlertIds', '["bus:flood"]');
    const { gateway, mockHandler } = createGatewayWithHandler();

    await gateway.pollAlerts();

    expect(mockHandler).not.toHaveBeenCalled();
  });

  it('delivers once during concurrent polls', async () => {
    const { gateway, mockHandler } = createGatewayWithHandler();

    await Promise.all([gateway.pollAlerts(), gateway.pollAlerts()]);

    expect(mockHandler).toHaveBeenCalledTimes(1);
  });

  it('acknowledges only the alerts whose handler resolved', async () => {
    mockPendingAlerts([floodAlert, snowAlert]);
    const { gateway, mockHandler } = createGatewayWithHandler();
    mockHandler.mockRejectedValueOnce(new Error('display failed'));

    await gateway.pollAlerts();

    expect(listAcknowledgedIds()).toEqual(['bus:snow']);
  });

  it('delivers an alert again after its handler rejected', async () => {
    const { gateway, mockHandler } = createGatewayWithHandler();
    mockHandler.mockRejectedValueOnce(new Error('display failed'));

    await gateway.pollAlerts();
    await gateway.pollAlerts();

    expect(mockHandler).toHaveBeenCalledTimes(2);
  });

  it('drops a response that arrives after sign-out', async () => {
    const { gateway, mockHandler } = createGatewayWithHandler();

    const pendingPoll = gateway.pollAlerts();
    clearSession();
    await pendingPoll;

    expect(mockHandler).not.toHaveBeenCalled();
  });
});
