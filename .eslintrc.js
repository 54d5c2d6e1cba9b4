const { readdirSync } = require('node:fs');
const path = require('node:path');

const FEATURES = readdirSync(path.join(__dirname, 'src/features'));

const SHARED_DIRECTORIES = [
  'api',
  'components',
  'constants',
  'hooks',
  'i18n',
  'services',
  'store',
  'theme',
  'types',
  'utils',
].map(directory => `src/${directory}`);

const TESTS_AND_STORIES = ['**/__tests__/**', '**/*.stories.tsx', 'e2e/**'];

const LAYER_ZONES = [
  {
    target: SHARED_DIRECTORIES,
    from: ['src/features', 'src/navigation', 'src/bootstrap', 'App.tsx'],
  },
  {
    target: 'src/features',
    from: ['src/navigation', 'src/bootstrap', 'App.tsx'],
  },
  { target: 'src/navigation', from: ['src/bootstrap', 'App.tsx'] },
].map(zone => ({
  ...zone,
  message:
    'Imports go from entries to navigation to features to shared directories.',
}));

const FEATURE_ZONES = FEATURES.map(feature => ({
  target: [
    'App.tsx',
    'index.js',
    'src/bootstrap',
    'src/navigation',
    ...FEATURES.filter(other => other !== feature).map(
      other => `src/features/${other}`,
    ),
  ],
  from: `src/features/${feature}`,
  except: ['./index.ts'],
  message: 'Import a feature through its index.ts.',
}));

const DEV_ZONE = {
  target: ['App.tsx', 'index.js', 'src'],
  from: ['dev', 'server'],
  message: 'The release must build without dev/ and server/.',
};

const NATIVE_LIBRARIES = {
  group: [
    '@notifee/*',
    '@react-native-community/datetimepicker',
    '@react-native-community/geolocation',
    '@react-native-community/netinfo',
    'expo',
    'expo-*',
    'react-native-background-fetch',
    'react-native-keychain',
    'react-native-localize',
    'react-native-maps',
    'react-native-permissions',
    'react-native-tts',
  ],
  message: 'Only src/services/native imports this. Use useServices().',
};

const LARGE_ENTRY_POINTS = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>.',
  },
  ...['moment', 'moment-timezone'].map(name => ({
    name,
    allowTypeImports: true,
    message: 'Import moment from src/i18n/moment.',
  })),
];

const DEVICE_CLOCK_READS = [
  'MemberExpression[object.name="Date"][property.name="now"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'CallExpression[callee.name="moment"][arguments.length=0]',
].map(selector => ({
  selector,
  message: "The device's clock can be wrong. Use src/store/clock.",
}));

// Prettier writes this for a space that an edit has left between two tags.
const SPACE_OUTSIDE_TEXT = {
  selector:
    ':matches(JSXFragment, JSXElement[openingElement.name.name!="Text"]) > JSXExpressionContainer > Literal[value=" "]',
  message: 'A string outside <Text> is an error on a phone, but not in Jest.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['server/', 'src/api/schema.d.ts', '!.storybook'],
  settings: {
    'import/extensions': ['.ts', '.tsx'],
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'no-nested-ternary': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TESTS_AND_STORIES,
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['App.tsx', 'index.js', 'src/**/*.{ts,tsx}'],
      excludedFiles: TESTS_AND_STORIES,
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [...LAYER_ZONES, ...FEATURE_ZONES, DEV_ZONE],
          },
        ],
      },
    },
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}'],
      excludedFiles: ['src/services/native/**'],
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          { paths: LARGE_ENTRY_POINTS, patterns: [NATIVE_LIBRARIES] },
        ],
      },
    },
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}'],
      excludedFiles: [...TESTS_AND_STORIES, 'src/store/clock.ts'],
      rules: {
        'no-restricted-syntax': [
          'error',
          ...DEVICE_CLOCK_READS,
          SPACE_OUTSIDE_TEXT,
        ],
      },
    },
  ],
};
