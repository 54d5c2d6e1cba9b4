// Mocks of the libraries behind src/services/native: each library's own, where it has one.

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('@react-native-community/geolocation', () => ({
  clearWatch: jest.fn(),
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  getCurrentPosition: jest.fn(onSuccess =>
    onSuccess({
      coords: { latitude: 45.69, longitude: 5.912 },
      timestamp: Date.now(),
    }),
  ),
}));

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(async () => 0.4),
  restoreSystemBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
}));

jest.mock('expo-crypto', () => ({
  getRandomValues: require('node:crypto').randomFillSync,
}));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics/src/Haptics.types'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => {
    const connection = await require('../fakes/database').openSqlJsConnection();
    return {
      execAsync: connection.executeScript,
      getAllAsync: connection.execute,
    };
  }),
}));

jest.mock('react-native-background-fetch', () => ({
  NETWORK_TYPE_ANY: 1,
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();

  return {
    ...jest.requireActual('react-native-keychain/lib/commonjs/enums'),
    getGenericPassword: jest.fn(
      async ({ service }) => credentialsByService.get(service) ?? false,
    ),
    resetGenericPassword: jest.fn(async ({ service }) =>
      credentialsByService.delete(service),
    ),
    setGenericPassword: jest.fn(async (username, password, { service }) =>
      credentialsByService.set(service, { username, password }),
    ),
  };
});

jest.mock('react-native-tts', () => {
  const { DeviceEventEmitter } = require('react-native');

  return {
    addListener: jest.fn((eventName, listener) =>
      DeviceEventEmitter.addListener(eventName, listener),
    ),
    getInitStatus: jest.fn(),
    setDefaultLanguage: jest.fn(),
    setDefaultRate: jest.fn(),
    setDucking: jest.fn(),
    setIgnoreSilentSwitch: jest.fn(),
    // Every utterance lasts one second, and its id is its text.
    speak: jest.fn(async text => {
      setTimeout(() => DeviceEventEmitter.emit('tts-finish'), 1000);
      return text;
    }),
    stop: jest.fn(),
  };
});

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
