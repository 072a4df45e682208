import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', 'benchmark/**'];
const CONFIG_FILES = ['**/*.{js,cjs}', '**/vitest.config.ts'];

// Node and Chromium have these, so neither the tests nor the type checker notice that Hermes does not.
const HERMES_MESSAGE = 'Hermes does not implement this.';
const MISSING_HERMES_GLOBALS = ['crypto', 'MessageEvent', 'CloseEvent', 'localStorage', 'document', 'Iterator'];
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'AbortSignal', property: 'abort' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
];
const MISSING_HERMES_SYNTAX = [
  'Literal[regex.flags=/v/]',
  // Iterator helpers, such as map.values().filter().
  'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/test-results', 'apps/server/src/infrastructure/database/schema.ts']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    ignores: [...TEST_FILES, ...CONFIG_FILES],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: CONFIG_FILES, rules: { 'no-undef': 'off', '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/mobile/src/**', 'packages/core/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...MISSING_HERMES_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE }))],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        ...MISSING_HERMES_SYNTAX.map((selector) => ({ selector, message: HERMES_MESSAGE })),
      ],
      'no-restricted-imports': [
        'error',
        ...['phosphor-react-native', 'date-fns'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Import one module at a time: Metro bundles everything that a barrel exports.',
        })),
      ],
    },
  },
);
