import { createFailureInjector } from './createFailureInjector';

/** In-memory keychain with switchable failures. */
export function createFakeSecureStorage() {
  const failures = createFailureInjector();
  const values = new Map();

  return {
    async getItem(key) {
      await failures.checkRead([key]);
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      await failures.checkWrite([key]);
      values.set(key, value);
    },
    async removeItem(key) {
      await failures.checkWrite([key]);
      values.delete(key);
    },
    ...failures.controls,
  };
}
