import { registerRootComponent } from 'expo';

import { App } from './App';

/** Registers the app as the root component, with the adapters and config of one entry point. */
export function registerApp({ adapters, config }) {
  registerRootComponent(function Root() {
    return <App adapters={adapters} config={config} />;
  });
}
