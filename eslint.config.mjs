import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'bench/**'];

const HERMES_MESSAGE = 'Hermes, the JavaScript engine on phones, does not implement it.';
const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted', message: HERMES_MESSAGE },
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'],
    message: HERMES_MESSAGE,
  },
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/test-results/']),
  expoConfig,
  {
    // The compiler and dependency-cruiser check these, in a fraction of the time.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/export': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptConfigs.strict.map(({ rules }) => rules)),
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': [
        'error',
        { allowedNames: ['createStore', 'createStores', 'createInstantColumn'] },
      ],
    },
  },
  {
    files: ['{core,mobile}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/*.web.{ts,tsx}'],
    rules: { 'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES] },
  },
  {
    files: ['mobile/{app,components,hooks}/**'],
    rules: {
      'react/jsx-no-literals': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours come from the theme.',
        },
      ],
    },
  },
);
