export const EXPO_OFFLINE_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  // Otherwise `expo start` downloads a standalone debugger.
  EXPO_UNSTABLE_HEADLESS: '1',
};

export const METRO_ENVIRONMENT = {
  ...EXPO_OFFLINE_ENVIRONMENT,
  EXPO_PUBLIC_FOLDER: 'dev/preview/public',
};
