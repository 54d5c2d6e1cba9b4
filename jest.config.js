// Inlined into index.js by Babel; the environment overrides .env.
process.env.API_BASE_URL = 'https://api.example.org';

// Name prefixes of the packages that ship only JSX, Flow or ES modules.
const UNCOMPILED_PACKAGES = [
  '@digitalbazaar',
  '@gorhom',
  '@noble',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@scure',
  '@shopify/flash-list',
  '@storybook',
  'expo',
  'kdbush',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
  'storybook',
  'supercluster',
];

const sharedConfig = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__', '<rootDir>/dev', '<rootDir>/src'],
  setupFiles: [
    '<rootDir>/dev/testing/setupLibraries.ts',
    '<rootDir>/dev/testing/setupNativeLibraries.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setupTests.ts'],
  clearMocks: true,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
  ],
  // Jest ignores the "react-native" entry field, which Metro resolves for these packages.
  moduleNameMapper: {
    '^(@gorhom/bottom-sheet|react-native-sortables)$': '$1/src',
  },
};

module.exports = {
  maxWorkers: '100%',
  // A worker's heap grows past 1 GB, and freeing it can exceed the 500 ms that Jest allows for an exit.
  workerIdleMemoryLimit: '400MB',
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'ios',
      testMatch: ['**/*.test.{ts,tsx}'],
    },
    {
      ...sharedConfig,
      displayName: 'android',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['<rootDir>/**/native/**/*.test.{ts,tsx}'],
    },
  ],
};
