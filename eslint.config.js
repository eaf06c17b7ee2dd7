const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const reactNativePlugin = require('eslint-plugin-react-native');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'tests/**', 'e2e/**'];
const NON_PRODUCTION_FILES = [...TEST_FILES, 'dev/**', 'scripts/**'];

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/tests/**', '**/scripts/**'],
  message: 'Production code must not import dev/, tests/ or scripts/.',
};

const BARREL_IMPORTS = ['lucide-react-native', 'date-fns', 'date-fns/locale'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Import the subpath. Metro bundles everything that the index exports.',
}));

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map(
    property => ({ object: 'Intl', property }),
  ),
].map(restriction => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores(['dist/', 'android/', 'ios/', '**/.expo/', '.ci/', 'test-results/']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    plugins: { 'react-native': reactNativePlugin },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'react-native/no-inline-styles': 'error',
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: NON_PRODUCTION_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns: [DEV_IMPORTS] }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
  {
    // Interface text comes from locales/. Figures are lesson content, which is English only.
    files: ['screens/**/*.tsx', 'components/**/*.tsx', 'navigation/**/*.tsx'],
    ignores: [...TEST_FILES, 'components/figures/**'],
    rules: { 'react/jsx-no-literals': 'error' },
  },
  {
    files: ['domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: BARREL_IMPORTS,
          patterns: [
            {
              regex: '^(?!\\.|date-fns/|ts-fsrs)',
              message: 'domain/ is pure: it imports no React, Redux or Expo package.',
            },
          ],
        },
      ],
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: './domain', from: '.', except: ['./domain', './node_modules'] }] },
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES,
        { object: 'Math', property: 'random', message: 'Take a RandomSource argument.' },
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
      ],
    },
  },
]);
