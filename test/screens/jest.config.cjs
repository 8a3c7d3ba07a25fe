const { readdirSync } = require('node:fs');
const path = require('node:path');

const MOCKS_DIRECTORY = path.join(__dirname, 'mocks');

/** These packages publish only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'gifted-charts-core',
  'immer',
  'react-redux',
  'uuid',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = transform['\\.[jt]sx?$'];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: path.join(__dirname, '../..'),
    roots: ['<rootDir>/test/screens'],
    testMatch: ['**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/mobile/$1' },
    transform: {
      '\\.[jt]sx?$': [
        babelJest,
        {
          caller: babelOptions.caller,
          presets: ['babel-preset-expo'],
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: readdirSync(MOCKS_DIRECTORY).map((name) => path.join(MOCKS_DIRECTORY, name)),
  };
}

module.exports = { testTimeout: 180_000, projects: ['ios', 'android'].map(createProject) };
