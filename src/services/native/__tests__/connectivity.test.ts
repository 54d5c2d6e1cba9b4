import { createConnectivity } from '../connectivity';

const mockNetInfo = jest.requireMock('@react-native-community/netinfo');

it('probes only our own server', () => {
  createConnectivity('https://api.example.org');

  expect(mockNetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://api.example.org/health',
    }),
  );
});

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as isOnline %s', (state, expectedIsOnline) => {
  const listener = jest.fn();
  createConnectivity('https://api.example.org').subscribe(listener);

  const [emitState] = mockNetInfo.addEventListener.mock.lastCall;
  emitState(state);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
