import { randomUUID } from 'node:crypto';

import { createFakeClock } from './createFakeClock';
import { createFakeEventSource } from './createFakeEventSource';
import { createFakeFiles } from './createFakeFiles';
import { createFakeKeyValueStorage } from './createFakeKeyValueStorage';
import { createFakePhotoPicker } from './createFakePhotoPicker';
import { createFakeSecureStorage } from './createFakeSecureStorage';

function createFakeShareFile() {
  async function shareFile(file) {
    shareFile.sharedFiles.push(file);
  }
  shareFile.sharedFiles = [];
  return shareFile;
}

/**
 * The adapters that `createRuntime` needs. Nothing here imports React Native, so it loads in plain Node.
 * One result is one device: pass it to a second runtime to simulate a restart.
 *
 * @param {{server: {createTransport: () => object}}} options
 */
export function createFakeRuntimeAdapters({ server }) {
  return {
    keyValueStorage: createFakeKeyValueStorage(),
    secureStorage: createFakeSecureStorage(),
    files: createFakeFiles(),
    photoPicker: createFakePhotoPicker(),
    shareFile: createFakeShareFile(),
    connectivity: createFakeEventSource(),
    foreground: createFakeEventSource(),
    transport: server.createTransport(),
    clock: createFakeClock(),
    createUuid: () => randomUUID(),
  };
}
