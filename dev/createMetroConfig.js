const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** Metro's config for a dev entry, whose Expo root is `projectRoot` and whose sources are the app's. */
function createMetroConfig(projectRoot) {
  const repositoryRoot = path.dirname(__dirname);
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [repositoryRoot];
  config.resolver.blockList = [
    config.resolver.blockList,
    /[\\/](\.venv|\.dev-data|test-results)[\\/]/,
  ].flat();
  return config;
}

module.exports = { createMetroConfig };
