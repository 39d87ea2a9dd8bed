const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// Directories of src/, outermost first. A layer imports only from itself and from later layers.
const LAYERS = [
  ['screens'],
  ['components', 'hooks', 'context'],
  ['stores', 'repositories', 'sync'],
  ['services'],
  ['domain'],
];

// Modules that need a device. Only src/adapters imports them; other code receives an adapter.
const DEVICE_MODULES = [
  '@maplibre/maplibre-react-native',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  'expo-*',
  '!expo-image',
  '!expo-status-bar',
];

const TEST_FILES = ['**/*.test.{js,jsx}'];

const getSourcePath = (directory) => `./src/${directory}`;

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map(getSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(getSourcePath),
  message: 'Imports point inward: see docs/architecture.md.',
}));

function restrictImports(group, message) {
  return { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] };
}

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', '**/*.d.ts', '.dev-data/', 'dev/preview/public/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
    rules: {
      'import/no-unresolved': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './src', from: './dev', message: 'Releases exclude dev/.' }] },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/adapters/**', ...TEST_FILES],
    rules: restrictImports([...DEVICE_MODULES, '@adapters/*'], 'Receive it through useAdapters().'),
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: restrictImports(['react', 'react-*', 'expo*', '@adapters/*'], 'src/domain holds pure rules.'),
  },
  { ignores: ['src/**'], languageOptions: { globals: globals.node } },
  { files: [...TEST_FILES, 'dev/testing/**', 'contract/**'], languageOptions: { globals: globals.jest } },
]);
