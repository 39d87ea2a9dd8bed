import { createNativeAdapters } from '@adapters/createNativeAdapters';

import { registerApp } from '../../src/registerApp';
import { createDevConfig } from '../createDevConfig';

registerApp({ adapters: createNativeAdapters(), config: createDevConfig() });
