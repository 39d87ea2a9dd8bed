import { Blob, Buffer } from 'node:buffer';

import { createFailureInjector } from './createFailureInjector';
import { isWithinPath, listChildNames } from './filePaths';

const DATA_URI_PREFIX = 'data:image/jpeg;base64,';

/** The fakes' file URIs are data URIs, so a test can compare the contents of what a screen shows. */
export function createDataUri(bytes) {
  return DATA_URI_PREFIX + Buffer.from(bytes).toString('base64');
}

function createUploadBody(bytes) {
  const formData = new FormData();
  formData.append('file', new Blob([bytes], { type: 'image/jpeg' }));
  return { formData, size: bytes.length };
}

/** In-memory documents directory with switchable failures. */
export function createFakeFiles() {
  const failures = createFailureInjector();
  const buffersByPath = new Map();

  function listPaths() {
    return [...buffersByPath.keys()];
  }

  async function readFile(path, convertBuffer) {
    await failures.checkRead([path]);
    return buffersByPath.has(path) ? convertBuffer(buffersByPath.get(path)) : null;
  }

  async function writeFile(path, content) {
    await failures.checkWrite([path]);
    buffersByPath.set(path, Buffer.from(content));
  }

  return {
    readText: (path) => readFile(path, (buffer) => buffer.toString('utf8')),
    readBase64: (path) => readFile(path, (buffer) => buffer.toString('base64')),
    getUri: (path) => readFile(path, createDataUri),
    createUploadBody: (path) => readFile(path, createUploadBody),
    writeText: writeFile,
    writeBytes: writeFile,
    importFile: (uri, path) => writeFile(path, Buffer.from(uri.slice(DATA_URI_PREFIX.length), 'base64')),
    listDirectory: async (path) => listChildNames(listPaths(), path),
    async deletePath(path) {
      await failures.checkWrite([path]);
      listPaths()
        .filter((filePath) => isWithinPath(filePath, path))
        .forEach((filePath) => buffersByPath.delete(filePath));
    },
    listPaths,
    ...failures.controls,
  };
}
