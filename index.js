import { createNativeAdapters } from './src/adapters/createNativeAdapters';
import { createReleaseConfig } from './src/adapters/createReleaseConfig';
import { registerApp } from './src/registerApp';

registerApp({
  adapters: createNativeAdapters(),
  config: createReleaseConfig(process.env.EXPO_PUBLIC_API_URL),
});
