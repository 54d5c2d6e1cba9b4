/** Makes Expo's CLI serve the preview's files and stay off the network. */
export const METRO_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_PUBLIC_FOLDER: 'dev/preview/public',
  EXPO_UNSTABLE_HEADLESS: '1',
};
