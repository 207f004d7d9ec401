const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const startRule = require('./tools/startRule.eslint');

/** Imports point down this list. Folders on one line may import each other. */
const LAYERS = [
  ['test', 'tools'],
  ['index.ts', 'dev'],
  ['platform', 'modules'],
  ['boot'],
  ['app'],
  ['components'],
  ['hooks'],
  ['services'],
  ['stores'],
  ['theme', 'i18n', 'locales', 'data'],
  ['rules'],
  ['ports'],
  ['types'],
];

const downwardOnly = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point down the layers in docs/architecture.md.',
}));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'android/', 'ios/', 'test-results/'] },
  expo,
  startRule,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: downwardOnly }],
      'no-empty': 'error',
      // The type checker covers these, and they parse every dependency to do it.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // All text comes from i18next.
      'react/jsx-no-literals': ['error', { noStrings: true, ignoreProps: true }],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
