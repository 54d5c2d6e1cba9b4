import { getRandomValues } from 'expo-crypto';
import { Platform } from 'react-native';
import { getLocales } from 'react-native-localize';
import type { PaymentGateway, Services } from '../interfaces';
import { createPushGateway } from '../pushGateway';
import { backgroundTasks } from './backgroundTasks';
import { createConnectivity } from './connectivity';
import { createDatabase } from './database';
import { display } from './display';
import { haptics } from './haptics';
import { createLinks } from './links';
import { createLocation } from './location';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeMapView } from './NativeMapView';
import { createNotifications } from './notifications';
import { createPermissions } from './permissions';
import { createScreenReader } from './screenReader';
import { secureStorage } from './secureStorage';
import { createSpeech } from './speech';

interface NativeServicesOptions {
  apiBaseUrl: string;
  /** Google Maps crashes when it is mounted without a key. */
  hasAndroidMapsKey: boolean;
  paymentGateway: PaymentGateway;
}

export function createNativeServices({
  apiBaseUrl,
  hasAndroidMapsKey,
  paymentGateway,
}: NativeServicesOptions): Services {
  const hasMap = Platform.OS === 'ios' || hasAndroidMapsKey;

  return {
    apiBaseUrl,
    MapView: hasMap ? NativeMapView : null,
    DateTimePicker: NativeDateTimePicker,
    backgroundTasks,
    connectivity: createConnectivity(apiBaseUrl),
    database: createDatabase(),
    display,
    haptics,
    links: createLinks(),
    location: createLocation(),
    notifications: createNotifications(),
    paymentGateway,
    permissions: createPermissions(),
    pushGateway: createPushGateway(),
    screenReader: createScreenReader(),
    secureStorage,
    speech: createSpeech(),
    getPreferredLanguages: () =>
      getLocales().map(locale => locale.languageCode),
    // expo-crypto's getRandomBytes can fall back to Math.random in debug builds.
    getRandomBytes: byteCount => getRandomValues(new Uint8Array(byteCount)),
  };
}
