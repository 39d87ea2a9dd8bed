import { createMutex } from './createMutex';

/** Owns the preferences store and its copy on disk. */
export function createPreferences({ stores, repositories }) {
  const runExclusive = createMutex();

  async function loadPreferences() {
    stores.preferences.setState((await repositories.preferences.readValue()) ?? {});
  }

  /** @param {Partial<import('@stores/createStores').Preferences>} changes */
  function updatePreferences(changes) {
    return runExclusive(async () => {
      await repositories.preferences.writeValue({ ...stores.preferences.getState(), ...changes });
      stores.preferences.setState(changes);
    });
  }

  return { loadPreferences, updatePreferences };
}
