import Geolocation, {
  type GeolocationOptions,
} from '@react-native-community/geolocation';
import { SECOND_MS } from '../../constants/time';
import type { Coordinate } from '../../types/geometry';
import type { LocationService } from '../interfaces';

const PRECISE_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  maximumAge: 15 * SECOND_MS,
  timeout: 4 * SECOND_MS,
};

const APPROXIMATE_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: false,
  maximumAge: 60 * SECOND_MS,
  timeout: 8 * SECOND_MS,
};

function readPosition(options: GeolocationOptions): Promise<Coordinate> {
  return new Promise((resolve, reject) =>
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      reject,
      options,
    ),
  );
}

export function createLocation(): LocationService {
  Geolocation.setRNConfiguration({
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    skipPermissionRequests: true,
  });

  return {
    // On Android high accuracy means GPS alone, which fails indoors and with approximate permission.
    getCurrentPosition: () =>
      readPosition(PRECISE_OPTIONS).catch(() =>
        readPosition(APPROXIMATE_OPTIONS),
      ),
  };
}
