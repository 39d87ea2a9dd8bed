const { compilerOptions } = require('./jsconfig.json');

const moduleNameMapper = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [target]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    `<rootDir>/${target.replace('*', '$1')}`,
  ]),
);

// Prefixes of the packages that publish ES modules or JSX, which Babel must transform.
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@maplibre',
  '@shopify',
];

// Tests of components and adapters run on both platforms; the others do not depend on one.
const TEST_PATTERNS = {
  ios: ['**/*.test.{js,jsx}'],
  android: ['**/*.test.jsx', '**/src/adapters/**/*.test.js'],
};

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: TEST_PATTERNS[platform],
    moduleNameMapper,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jestSetup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first screen test of a run pays for transforming React Native.
  testTimeout: 120_000,
};
