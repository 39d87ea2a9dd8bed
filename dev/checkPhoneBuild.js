// Checks what can be known about a release without building it natively: both JavaScript bundles compile
// and hold nothing from dev/, and the generated manifests ask only for the permissions in use.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { databaseSizeMegabytes } = require('../plugins/asyncStorage.json');
const { createExpoEnvironment } = require('./stack/expoEnvironment');

const PLATFORMS = ['ios', 'android'];
const EXPECTED_ANDROID_PERMISSIONS = ['CAMERA', 'INTERNET', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE'];
// expo-dev-client adds the local network text, and a build phase that removes it from a release.
const EXPECTED_IOS_USAGE_DESCRIPTIONS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const DEV_SOURCE_PATTERN = /^\/?dev\/|node_modules\/(react-native-web|maplibre-gl|idb-keyval)\//;

function runExpo(args) {
  return execFileSync('npx', ['expo', ...args], {
    cwd: path.dirname(__dirname),
    env: createExpoEnvironment(),
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function checkNativeConfig() {
  const { android, ios } = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']))._internal
    .modResults;

  const androidPermissions = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
  assert.deepEqual(androidPermissions.sort(), EXPECTED_ANDROID_PERMISSIONS);

  const usageDescriptions = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageDescriptions.sort(), EXPECTED_IOS_USAGE_DESCRIPTIONS);

  const sizeProperty = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  assert.equal(sizeProperty?.value, String(databaseSizeMegabytes));
  console.log('Native config: permissions and storage size are as expected.');
}

function checkBundleSources(outputDirectory, platform) {
  const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(outputDirectory, 'metadata.json')));
  const sourceMapPath = path.join(outputDirectory, `${fileMetadata[platform].bundle}.map`);
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath));

  assert.ok(
    sources.includes('/src/App.jsx'),
    `Expected paths relative to the repository in ${sourceMapPath}`,
  );
  assert.deepEqual(
    sources.filter((source) => DEV_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(`${platform} bundle: ${sources.length} modules, none from dev/.`);
}

function checkBundles() {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'flarepath-export-'));
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  try {
    // The Hermes compiler is not published for Linux on Arm.
    runExpo(['export', ...platformArgs, '--source-maps', '--no-bytecode', '--output-dir', outputDirectory]);
    PLATFORMS.forEach((platform) => checkBundleSources(outputDirectory, platform));
  } finally {
    fs.rmSync(outputDirectory, { recursive: true, force: true });
  }
}

checkNativeConfig();
checkBundles();
