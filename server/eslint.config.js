import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'test/**'];

const developmentImports = {
  group: ['**/dev/**', '**/bench/**', '**/test/**'],
  message: 'The production build must not import dev/, bench/ or test/.',
};

const infrastructureImports = {
  group: ['express', 'pg', 'drizzle-orm', '**/db/**', '**/http/**'],
  message: 'feeds/ and routing/ must not depend on HTTP or the database.',
};

const moduleImports = {
  group: ['**/modules/**'],
  allowTypeImports: true,
  message: 'feeds/ and routing/ may import only types from modules/.',
};

const namedZodImport = {
  selector:
    "ImportDeclaration[source.value='zod'][importKind='value'] > ImportSpecifier[imported.name='z']",
  message:
    "Use `import * as z from 'zod'`, from which the build can drop unused code.",
};

export default defineConfig(
  globalIgnores(['proto/', 'dist', '.output']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: {
      parserOptions: { tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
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
  {
    files: ['src/{feeds,routing}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [developmentImports, infrastructureImports, moduleImports],
        },
      ],
    },
  },
);
