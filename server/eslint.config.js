import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import { noImportCycle } from './eslint/noImportCycle.js';

const TEST_FILES = ['**/__tests__/**', 'test/**'];

/** The directories of src/. Each may import only those after it; the entries may import all. */
const LAYERS = [
  'modules',
  'runtime',
  'live',
  'dataset',
  'mail',
  'http',
  'db',
  'geocoding',
  'routing',
  'region',
  'feeds',
  'model',
  'geometry',
  'utils',
];

const ENTRIES = 'cli/|(main|server|app|config|metrics|openApiDocument)\\.js';

const developmentImports = {
  group: ['**/dev/**', '**/bench/**', '**/test/**'],
  message: 'The production build must not import dev/, bench/ or test/.',
};

const infrastructureImports = {
  group: ['express', 'pg', 'drizzle-orm'],
  message: 'Directories below db/ must not depend on HTTP or the database.',
};

const namedZodImport = {
  selector:
    "ImportDeclaration[source.value='zod'][importKind='value'] > ImportSpecifier[imported.name='z']",
  message:
    "Use `import * as z from 'zod'`, from which the build can drop unused code.",
};

function createLayerConfig(layer, layerIndex) {
  const upperLayers = LAYERS.slice(0, layerIndex).map(name => `${name}/`);
  const upwardImports = {
    regex: `^(\\.\\./)+(${[ENTRIES, ...upperLayers].join('|')})`,
    message: `${layer}/ may import only the layers below it: see docs/architecture.md.`,
  };
  const patterns = [developmentImports, upwardImports];
  if (layerIndex > LAYERS.indexOf('db')) {
    patterns.push(infrastructureImports);
  }

  return {
    files: [`src/${layer}/**/*.ts`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['proto/', 'dist', '.output']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: {
      parserOptions: { tsconfigRootDir: import.meta.dirname },
    },
    plugins: { local: { rules: { 'no-import-cycle': noImportCycle } } },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'local/no-import-cycle': 'error',
      'no-nested-ternary': 'error',
      'no-restricted-syntax': ['error', namedZodImport],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['src/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [developmentImports] }],
    },
  },
  LAYERS.map(createLayerConfig),
);
