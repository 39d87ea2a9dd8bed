import Constants from 'expo-constants';

import { createNativeAdapters } from './src/adapters/createNativeAdapters';
import { createReleaseConfig } from './src/adapters/createReleaseConfig';
import { registerApp } from './src/registerApp';

registerApp({
  adapters: createNativeAdapters(),
  config: createReleaseConfig(Constants.expoConfig),
});
