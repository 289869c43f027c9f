const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const PRODUCT_FILES = ['App.tsx', 'index.ts', 'src/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];
const HERMES_MESSAGE = 'Hermes does not implement it.';

const PRODUCT_IMPORT_PATTERNS = [
  { regex: '(^|/)(dev|tests)/', message: 'Product code must not import from dev/ or tests/.' },
  { regex: '^expo-file-system/legacy', message: 'Use File, Directory and Paths.' },
  { regex: '^@expo/vector-icons$', message: 'Import the icon set by path; the index bundles every font.' },
  {
    regex: '^expo-file-system$',
    allowImportNames: ['File', 'Directory', 'Paths'],
    message: 'The legacy functions throw at run time.',
  },
];
const NATIVE_MAP_PATTERN = {
  regex: '^react-native-maps$',
  allowTypeImports: true,
  message: 'Use the injected map primitives.',
};
const SERVICE_IMPORT_PATTERN = {
  regex: '^(react|react-native|zustand)$|/store(/|$)',
  allowTypeImports: true,
  message: 'Services run under Node and import neither React nor the store.',
};

function restrictImports(...patterns) {
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] };
}

module.exports = defineConfig([
  globalIgnores(['**/.expo/', '**/dist/', '**/.venv/', '.data/', 'test-results/', 'src/services/api/generated/']),
  expoConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // tsc checks these, and the rules would parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: PRODUCT_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      ...restrictImports(...PRODUCT_IMPORT_PATTERNS, NATIVE_MAP_PATTERN),
    },
  },
  {
    files: ['src/**/services/**/*.ts'],
    ignores: TEST_FILES,
    rules: restrictImports(...PRODUCT_IMPORT_PATTERNS, NATIVE_MAP_PATTERN, SERVICE_IMPORT_PATTERN),
  },
  { files: ['src/platform/**/*.{ts,tsx}'], ignores: TEST_FILES, rules: restrictImports(...PRODUCT_IMPORT_PATTERNS) },
  // Playwright names the continuation of a fixture `use`, which the rule takes for React's hook, and it
  // requires a destructuring pattern even in a fixture without dependencies.
  { files: ['tests/**/*.ts'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
]);
