import { createLocation } from '../location';

const mockGeolocation = jest.requireMock('@react-native-community/geolocation');
const TIMEOUT_ERROR = { code: 3 };

function failNextRequest() {
  mockGeolocation.getCurrentPosition.mockImplementationOnce(
    (_onSuccess: unknown, onError: (error: object) => void) =>
      onError(TIMEOUT_ERROR),
  );
}

it('stops the library from prompting and from locating in the background', () => {
  createLocation();

  expect(mockGeolocation.setRNConfiguration).toHaveBeenCalledWith({
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    skipPermissionRequests: true,
  });
});

it('falls back to an approximate position when GPS times out', async () => {
  failNextRequest();

  expect(await createLocation().getCurrentPosition()).toEqual({
    lat: 45.69,
    lon: 5.912,
  });
  expect(mockGeolocation.getCurrentPosition.mock.lastCall[2]).toMatchObject({
    enableHighAccuracy: false,
  });
});

it('rejects when neither accuracy gives a position', async () => {
  failNextRequest();
  failNextRequest();

  await expect(createLocation().getCurrentPosition()).rejects.toBe(
    TIMEOUT_ERROR,
  );
});
