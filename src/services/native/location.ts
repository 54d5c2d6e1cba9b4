import Geolocation, {
  type GeolocationError,
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { check, PERMISSIONS } from 'react-native-permissions';
import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import {
  correctDeviceTimeMs,
  getCurrentTimeMs,
  getDeviceTimeMs,
} from '../../store/clock';
import type { LocationService, PositionFix } from '../interfaces';

const TIMEOUT_ERROR_CODE = 3;
/** How long the previous fix stands in for one that times out. */
const MAX_PREVIOUS_FIX_AGE_MS = 5 * MINUTE_MS;

const GPS_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  maximumAge: 15 * SECOND_MS,
  timeout: 4 * SECOND_MS,
};

const NETWORK_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: false,
  maximumAge: 60 * SECOND_MS,
  timeout: 8 * SECOND_MS,
};

/** With approximate permission, Android computes a fix at most every 10 minutes. */
const APPROXIMATE_OPTIONS: GeolocationOptions = {
  ...NETWORK_OPTIONS,
  maximumAge: 20 * MINUTE_MS,
};

const WATCH_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  distanceFilter: 0,
};

function toPositionFix({
  coords,
  timestamp,
}: GeolocationResponse): PositionFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyMeters: coords.accuracy,
    // Android reports only new fixes, dated by the satellites and not by the device's clock.
    timeMs:
      Platform.OS === 'android'
        ? getCurrentTimeMs()
        : correctDeviceTimeMs(timestamp),
  };
}

function requestFix(options: GeolocationOptions): Promise<GeolocationResponse> {
  return new Promise((resolve, reject) =>
    Geolocation.getCurrentPosition(resolve, reject, options),
  );
}

async function requestBestFix(): Promise<GeolocationResponse> {
  const isApproximate =
    Platform.OS === 'android' &&
    (await check(PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION)) !== 'granted';

  // On Android high accuracy means GPS alone, which fails indoors.
  return isApproximate
    ? requestFix(APPROXIMATE_OPTIONS)
    : requestFix(GPS_OPTIONS).catch(() => requestFix(NETWORK_OPTIONS));
}

export function createLocation(): LocationService {
  let previousFix: GeolocationResponse | undefined;

  // The library's patch allows background updates on iOS while a position is watched, and only then.
  Geolocation.setRNConfiguration({
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    skipPermissionRequests: true,
  });

  function reusePreviousFix(error: GeolocationError): GeolocationResponse {
    if (
      error.code === TIMEOUT_ERROR_CODE &&
      previousFix &&
      getDeviceTimeMs() - previousFix.timestamp <= MAX_PREVIOUS_FIX_AGE_MS
    ) {
      return previousFix;
    }
    throw error;
  }

  return {
    async getCurrentPosition() {
      previousFix = await requestBestFix().catch(reusePreviousFix);
      return {
        lat: previousFix.coords.latitude,
        lon: previousFix.coords.longitude,
      };
    },
    watchPosition(listener) {
      const watchId = Geolocation.watchPosition(
        response => {
          // iOS marks an invalid coordinate with a negative accuracy.
          if (response.coords.accuracy >= 0) {
            listener(toPositionFix(response));
          }
        },
        // An outage needs no report: fixes stop, and resume by themselves.
        () => {},
        WATCH_OPTIONS,
      );
      return () => Geolocation.clearWatch(watchId);
    },
  };
}
