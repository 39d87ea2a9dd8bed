import '@expo/metro-runtime';

import { registerApp } from '../../src/registerApp';
import { createDevConfig } from '../createDevConfig';
import { createBrowserAdapters } from './createBrowserAdapters';

registerApp({ adapters: createBrowserAdapters(), config: createDevConfig() });
