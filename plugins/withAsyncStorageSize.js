const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const { databaseSizeMegabytes } = require('./asyncStorage.json');

/** Raises AsyncStorage's limit on Android. The default of 6 MB holds only about 11,000 lights. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(databaseSizeMegabytes),
    ),
  }));
};
