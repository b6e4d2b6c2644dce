import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const HERMES_MESSAGE = 'Hermes, the JavaScript engine on phones, does not support this.';

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/*.d.ts', 'e2e/test-results/']),
  js.configs.recommended,
  typescript.configs.strictTypeChecked,
  {
    languageOptions: {
      parserOptions: {
        project: ['./tsconfig.json', './app/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: ['app/**', 'dev/browser/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['app/src/**', 'domain/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: HERMES_MESSAGE },
        'window',
        'document',
        'localStorage',
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts'].map((property) => ({ property, message: HERMES_MESSAGE })),
        ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  // Typed rules would need the benchmark's own dependencies, which the root install leaves out.
  { files: ['bench/**'], extends: [typescript.configs.disableTypeChecked] },
  {
    files: [...TEST_FILES, '**/*.{js,cjs}', 'vitest.config.ts'],
    extends: [typescript.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      // Playwright reads a fixture's dependencies from its destructuring pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['**/*.cjs'],
    languageOptions: { sourceType: 'commonjs', globals: { module: 'readonly' } },
  },
);
