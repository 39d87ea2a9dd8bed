/**
 * Switchable read and write failures, shared by the fake storage adapters.
 *
 * `controls` is the test's side; `checkRead` and `checkWrite` are awaited by the adapter before it
 * touches its data, so a failed operation changes nothing.
 */
export function createFailureInjector() {
  const keyPredicates = { read: null, write: null };
  let writeBarrier = null;

  function throwIfFailing(operation, keys) {
    const failingKey = keys.find((key) => keyPredicates[operation]?.(key));
    if (failingKey !== undefined) {
      throw new Error(`Injected ${operation} failure: key=${failingKey}`);
    }
  }

  return {
    async checkRead(keys) {
      throwIfFailing('read', keys);
    },
    async checkWrite(keys) {
      await writeBarrier;
      throwIfFailing('write', keys);
    },
    controls: {
      /** @param {(key: string) => boolean} [matchesKey] Defaults to every key. */
      failReads(matchesKey = () => true) {
        keyPredicates.read = matchesKey;
      },
      /** @param {(key: string) => boolean} [matchesKey] Defaults to every key. Deletes are writes. */
      failWrites(matchesKey = () => true) {
        keyPredicates.write = matchesKey;
      },
      clearFailures() {
        keyPredicates.read = null;
        keyPredicates.write = null;
      },
      /** Simulates slow storage: writes stay pending until the returned function is called. */
      pauseWrites() {
        let resumeWrites;
        writeBarrier = new Promise((resolve) => {
          resumeWrites = resolve;
        });
        return resumeWrites;
      },
    },
  };
}
