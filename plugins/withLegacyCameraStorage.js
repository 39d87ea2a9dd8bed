const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION_NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';

/** expo-image-picker needs the storage permission to open the camera, but only up to Android 9. */
module.exports = function withLegacyCameraStorage(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const attributes = {
      'android:name': PERMISSION_NAME,
      'android:maxSdkVersion': ANDROID_9_API_LEVEL,
      'tools:replace': 'android:maxSdkVersion',
    };
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter((element) => element.$['android:name'] !== PERMISSION_NAME),
      { $: attributes },
    ];
    return manifestConfig;
  });
};
