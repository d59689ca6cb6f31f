const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.*', '**/*.spec.ts'];

// A feature imports only the features listed before it.
const FEATURES = [
  'shell',
  'sharing',
  'reminders',
  'rules',
  'auth',
  'profile',
  'leagues',
  'cups',
  'organizer',
  'coupons',
  'archive',
  'standings',
  'players',
  'history',
  'seasons',
  'exports',
  'members',
  'categories',
  'teams',
  'coupon-editor',
  'results',
].map((name) => `mobile/src/features/${name}`);

const FORBIDDEN_IMPORTS = [
  { target: 'mobile/src', from: ['dev', 'mobile/src/testing'] },
  { target: 'mobile/src/!(app|features|layouts)/**', from: 'mobile/src/features' },
  ...FEATURES.map((target, index) => ({
    target,
    from: [...FEATURES.slice(index + 1), 'mobile/src/layouts'],
  })),
];

module.exports = defineConfig([
  globalIgnores(['build', 'server', '**/.expo', 'mobile/{android,ios}', '**/*.generated.ts']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // TypeScript already checks what packages export, and parsing them again is slow.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Playwright requires a pattern as the first parameter of a fixture.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    name: 'The shipped app has no development or browser code',
    files: ['mobile/src/**'],
    ignores: [...TEST_FILES, 'mobile/src/testing/**'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: FORBIDDEN_IMPORTS }],
      'no-restricted-globals': ['error', '__DEV__', 'document', 'localStorage', 'window'],
    },
  },
]);
