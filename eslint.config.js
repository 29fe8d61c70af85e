const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.model-test.ts', 'tests/**', 'e2e/**'];

const DEV_IMPORTS = {
  group: ['@/dev/*', '**/dev/*'],
  message: 'Only dev/, scripts/ and tests may import dev/.',
};
const UI_IMPORTS = {
  regex: '^(react|expo|@react-|@expo|@/(app|components|contexts|hooks|modules|services/device)/)',
  message: 'game/, recognition/ and content/ are pure: no React, React Native or Expo.',
};

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'dev/public/', 'ios/', 'android/'] },
  expoConfig,
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // The type checker covers these, and import/namespace misreads native module classes.
    rules: { 'import/namespace': 'off', 'import/no-named-as-default-member': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      // Metro bundles an asset through `require`.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(jpg|mp3|tflite|webp)$'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['dev/**', 'scripts/**', ...TEST_FILES],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }],
    },
  },
  {
    files: ['game/**', 'recognition/**', 'content/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, UI_IMPORTS] }] },
  },
]);
