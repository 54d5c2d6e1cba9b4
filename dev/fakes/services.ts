import type {
  PermissionService,
  ScreenReaderService,
  Services,
  SpeechService,
} from '../../src/services';
import { createPaymentGateway } from '../../src/features/tickets/payment/paymentGateway';
import { createFakeBillingClient } from './billing';
import { fakeConnectivity } from './connectivity';
import { createFakeDatabase } from './database';
import { setFakePermission, useFakeDeviceStore } from './device';
import { logDeviceEvent } from './deviceLog';
import { FakeDateTimePicker, FakeMapView } from './FakeViews';
import { fakeLocation } from './location';
import { fakeNotifications } from './notifications';
import { createFakePushGateway } from './pushGateway';
import { createFakeSecureStorage } from './secureStorage';

/** Every prompt is accepted. */
const fakePermissions: PermissionService = {
  getStatus: async name => useFakeDeviceStore.getState().permissions[name],
  async requestPermission(name) {
    if ((await fakePermissions.getStatus(name)) === 'requestable') {
      setFakePermission(name, 'granted');
    }
    return fakePermissions.getStatus(name);
  },
  openSettings: async () => logDeviceEvent('link', 'app-settings:'),
};

const fakeScreenReader: ScreenReaderService = {
  isEnabled: () => useFakeDeviceStore.getState().isScreenReaderEnabled,
  subscribe: useFakeDeviceStore.subscribe,
  announceMessage: message => logDeviceEvent('announcement', message),
  focusView: () => {},
};

const SENTENCE_DURATION_MS = 3000;

function createFakeSpeech(): SpeechService {
  let finishSpeech: (() => void) | undefined;

  return {
    speakSentences(sentences, { rate }) {
      finishSpeech?.();
      sentences.forEach(sentence => logDeviceEvent('speech', sentence));

      return new Promise(resolve => {
        finishSpeech = resolve;
        setTimeout(resolve, (sentences.length * SENTENCE_DURATION_MS) / rate);
      });
    },
    stopSpeech: () => finishSpeech?.(),
  };
}

export function createFakeServices(
  overrides: Partial<Services> = {},
): Services {
  return {
    apiBaseUrl: 'https://api.example.org',
    MapView: FakeMapView,
    DateTimePicker: FakeDateTimePicker,
    backgroundTasks: { registerTask: () => {} },
    connectivity: fakeConnectivity,
    database: createFakeDatabase(),
    display: {
      setKeepAwake: async () => {},
      setFullBrightness: async () => {},
    },
    haptics: { playEffect: effect => logDeviceEvent('haptic', effect) },
    links: {
      openUrl: async url => logDeviceEvent('link', url),
      shareText: async text => logDeviceEvent('share', text),
      getInitialUrl: async () => null,
      onUrl: () => () => {},
    },
    location: fakeLocation,
    notifications: fakeNotifications,
    paymentGateway: createPaymentGateway(createFakeBillingClient()),
    permissions: fakePermissions,
    pushGateway: createFakePushGateway(),
    screenReader: fakeScreenReader,
    secureStorage: createFakeSecureStorage(),
    speech: createFakeSpeech(),
    getPreferredLanguages: () => ['en'],
    getRandomBytes: byteCount =>
      crypto.getRandomValues(new Uint8Array(byteCount)),
    ...overrides,
  };
}
