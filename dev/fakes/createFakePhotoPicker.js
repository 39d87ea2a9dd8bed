import { createDataUri } from './createFakeFiles';
import { createJpegBytes } from './createJpegBytes';

/** A picker that gives a new photo each time, unless a test has enqueued another result. */
export function createFakePhotoPicker() {
  const queuedResults = [];
  const pendingUris = [];

  return {
    async pickPhoto() {
      const result = await queuedResults.shift();
      if (result instanceof Error) throw result;
      return result === undefined ? createDataUri(createJpegBytes()) : result;
    },
    recoverPendingPhoto: async () => pendingUris.pop() ?? null,
    /** @param {null | Error | Promise<void>} result A cancellation, a failure, or a delay before a photo. */
    enqueueResult(result) {
      queuedResults.push(result);
    },
    /** Simulates a photo taken while Android destroyed the app. */
    setPendingPhoto() {
      pendingUris.push(createDataUri(createJpegBytes()));
    },
  };
}
