import { check } from 'react-native-permissions';
import { describeOnPlatform } from '../../../../dev/testing/platform';
import { useClockStore } from '../../../store/clock';
import { createLocation } from '../location';

const mockGeolocation = jest.requireMock('@react-native-community/geolocation');
const TIMEOUT_ERROR = { code: 3 };

function failNextRequest() {
  mockGeolocation.getCurrentPosition.mockImplementationOnce(
    (_onSuccess: unknown, onError: (error: object) => void) =>
      onError(TIMEOUT_ERROR),
  );
}

it('stops the library from prompting and from reading one position in the background', () => {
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

it('keeps the previous position when the next read times out', async () => {
  const location = createLocation();
  await location.getCurrentPosition();
  await jest.advanceTimersByTimeAsync(2 * 60_000);
  failNextRequest();
  failNextRequest();

  expect(await location.getCurrentPosition()).toEqual({
    lat: 45.69,
    lon: 5.912,
  });
});

it('does not keep a position for more than 5 minutes', async () => {
  const location = createLocation();
  await location.getCurrentPosition();
  await jest.advanceTimersByTimeAsync(6 * 60_000);
  failNextRequest();
  failNextRequest();

  await expect(location.getCurrentPosition()).rejects.toBe(TIMEOUT_ERROR);
});

describeOnPlatform('android', () => {
  it('accepts an old fix at once with approximate permission', async () => {
    jest.mocked(check).mockResolvedValueOnce('denied');

    await createLocation().getCurrentPosition();

    expect(mockGeolocation.getCurrentPosition.mock.calls[0][2]).toMatchObject({
      enableHighAccuracy: false,
      maximumAge: 20 * 60_000,
    });
  });
});

describe('watchPosition', () => {
  function emitFix(accuracy: number, timestamp: number) {
    const [onSuccess] = mockGeolocation.watchPosition.mock.lastCall;
    onSuccess({
      coords: { latitude: 45.69, longitude: 5.912, accuracy },
      timestamp,
    });
  }

  it('asks for precise fixes even at rest', () => {
    createLocation().watchPosition(jest.fn());

    expect(mockGeolocation.watchPosition.mock.lastCall[2]).toEqual({
      enableHighAccuracy: true,
      distanceFilter: 0,
    });
  });

  it("reports a fix in the app's time when the device's clock is an hour ahead", () => {
    const listener = jest.fn();
    useClockStore.setState({ clockOffsetMs: 3_600_000 });
    createLocation().watchPosition(listener);

    emitFix(12, Date.now());

    expect(listener).toHaveBeenCalledWith({
      lat: 45.69,
      lon: 5.912,
      accuracyMeters: 12,
      timeMs: Date.now() - 3_600_000,
    });
  });

  it('stops the watch on unsubscribing', () => {
    createLocation().watchPosition(jest.fn())();

    expect(mockGeolocation.clearWatch).toHaveBeenCalledWith(1000);
  });

  describeOnPlatform('ios', () => {
    it('keeps the age of a cached fix', () => {
      const listener = jest.fn();
      createLocation().watchPosition(listener);

      emitFix(12, Date.now() - 60_000);

      expect(listener.mock.lastCall[0].timeMs).toBe(Date.now() - 60_000);
    });

    it('drops an invalid fix', () => {
      const listener = jest.fn();
      createLocation().watchPosition(listener);

      emitFix(-1, Date.now());

      expect(listener).not.toHaveBeenCalled();
    });
  });

  describeOnPlatform('android', () => {
    it("does not apply the device's clock error to a satellite time", () => {
      const listener = jest.fn();
      useClockStore.setState({ clockOffsetMs: 3_600_000 });
      createLocation().watchPosition(listener);

      emitFix(12, Date.now() - 3_600_000);

      expect(listener.mock.lastCall[0].timeMs).toBe(Date.now() - 3_600_000);
    });
  });
});
