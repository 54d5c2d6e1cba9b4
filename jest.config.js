// Inlined into index.js by Babel; the environment overrides .env.
process.env.API_BASE_URL = 'https://api.example.org';

// Name prefixes of the packages that ship standard JavaScript as ES modules. SWC converts them.
const ES_MODULE_PACKAGES = [
  '@digitalbazaar',
  '@noble',
  '@react-navigation',
  '@scure',
  '@shopify/flash-list',
  '@storybook',
  'kdbush',
  'lucide-react-native',
  'react-native-reanimated',
  'react-native-worklets',
  'standard-navigation',
  'storybook',
  'supercluster',
].join('|');

// Name prefixes of the packages that ship Flow, TypeScript or worklets. Babel compiles all but React Native.
const UNCOMPILED_PACKAGES = [
  '@gorhom',
  '@notifee',
  '@react-native',
  'expo',
  'react-native',
].join('|');

const swcOptions = {
  jsc: {
    parser: { syntax: 'ecmascript', jsx: true },
    transform: { react: { runtime: 'automatic' } },
  },
};

// For React Native's own sources, which SWC compiles much faster than Babel.
const swcFlowOptions = {
  jsc: {
    parser: {
      syntax: 'flow',
      jsx: true,
      all: true,
      components: true,
      enums: true,
    },
    transform: {
      react: { runtime: 'automatic' },
      useDefineForClassFields: false,
    },
  },
};

const babelOptions = {
  configFile: require.resolve('./dev/testing/babel.config.js'),
  // As on a phone. Without an engine, the preset also compiles classes and async functions to ES5.
  caller: { name: 'babel-jest', engine: 'hermes' },
};

const sharedConfig = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__', '<rootDir>/dev', '<rootDir>/src'],
  setupFiles: [
    '<rootDir>/dev/testing/setupLibraries.ts',
    '<rootDir>/dev/testing/setupNativeLibraries.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setupTests.ts'],
  clearMocks: true,
  // Each read of a global crosses the boundary of Jest's sandbox, and React reads these for every element.
  sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
  transform: {
    [`node_modules/(${ES_MODULE_PACKAGES}).+\\.m?js$`]: [
      '@swc/jest',
      swcOptions,
    ],
    'node_modules/(@react-native|react-native)/.+\\.js$': [
      '@swc/jest',
      swcFlowOptions,
    ],
    '^.+\\.(js|ts|tsx)$': ['babel-jest', babelOptions],
  },
  transformIgnorePatterns: [
    `node_modules/(?!${ES_MODULE_PACKAGES}|${UNCOMPILED_PACKAGES})`,
    '/lib/commonjs/.+\\.js$',
  ],
  // Jest ignores the "react-native" entry field, which Metro resolves for these packages.
  moduleNameMapper: {
    '^(@gorhom/bottom-sheet|react-native-sortables)$': '$1/src',
  },
};

module.exports = {
  maxWorkers: '100%',
  // A worker's heap grows with each file. A restart costs seconds, because it empties the caches.
  workerIdleMemoryLimit: '1GB',
  // With an empty cache, the first test of a file includes the compilation of the app.
  testTimeout: 180_000,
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
