import { createFakeEventSource } from './createFakeEventSource';

/**
 * A location service whose permission and fixes are driven from outside.
 *
 * @param {{showPermissionPrompt?: () => Promise<'granted' | 'denied'>}} [options]
 */
export function createFakeLocation({ showPermissionPrompt = async () => 'granted' } = {}) {
  const fixes = createFakeEventSource();
  let permission = null;
  return {
    requestPermission: async () => (permission ?? (await showPermissionPrompt())) === 'granted',
    subscribe: fixes.subscribe,
    /** Settles the permission as the system settings would, so that no prompt shows. */
    setPermission(status) {
      permission = status;
    },
    /** Delivers one fix to the current subscribers. */
    setPosition: ({ lon, lat, accuracyMetres = 5 }) => fixes.emit({ lon, lat, accuracyMetres }),
  };
}
