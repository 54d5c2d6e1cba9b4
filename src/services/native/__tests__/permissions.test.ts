import { describeOnPlatform } from '../../../../dev/testing/platform';
import { createPermissions } from '../permissions';

const mockLibrary = jest.requireMock('react-native-permissions');

it.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('reports the system status %s as %s', async (status, expectedStatus) => {
  mockLibrary.checkNotifications.mockResolvedValue({ status });

  expect(await createPermissions().getStatus('notifications')).toBe(
    expectedStatus,
  );
});

describeOnPlatform('ios', () => {
  it('requests location only while the app is in use', async () => {
    await createPermissions().requestPermission('location');

    expect(mockLibrary.requestMultiple).toHaveBeenCalledWith([
      'ios.permission.LOCATION_WHEN_IN_USE',
    ]);
  });
});

describeOnPlatform('android', () => {
  it('accepts approximate location', async () => {
    mockLibrary.requestMultiple.mockResolvedValueOnce({
      'android.permission.ACCESS_FINE_LOCATION': 'denied',
      'android.permission.ACCESS_COARSE_LOCATION': 'granted',
    });

    expect(await createPermissions().requestPermission('location')).toBe(
      'granted',
    );
  });

  it('remembers that a request was blocked, which a check cannot tell', async () => {
    mockLibrary.checkNotifications.mockResolvedValue({ status: 'denied' });
    mockLibrary.requestNotifications.mockResolvedValueOnce({
      status: 'blocked',
    });
    const permissions = createPermissions();

    await permissions.requestPermission('notifications');

    expect(await permissions.getStatus('notifications')).toBe('blocked');
  });
});
