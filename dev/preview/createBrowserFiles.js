import { createStore, delMany, get, keys, set } from 'idb-keyval';

import { isWithinPath, listChildNames } from '../fakes/filePaths';

function readDataUri(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

function createUploadBody(blob) {
  const formData = new FormData();
  formData.append('file', new Blob([blob], { type: 'image/jpeg' }));
  return { formData, size: blob.size };
}

/** The documents directory as an IndexedDB database keyed by path. */
export function createBrowserFiles(databaseName) {
  const store = createStore(databaseName, 'entries');

  async function readFile(path, convertBlob) {
    const content = await get(path, store);
    return content === undefined ? null : convertBlob(new Blob([content]));
  }

  function writeFile(path, content) {
    return set(path, content, store);
  }

  return {
    readText: (path) => readFile(path, (blob) => blob.text()),
    readBase64: (path) => readFile(path, async (blob) => (await readDataUri(blob)).split(',')[1]),
    getUri: (path) => readFile(path, readDataUri),
    createUploadBody: (path) => readFile(path, createUploadBody),
    writeText: writeFile,
    writeBytes: writeFile,
    async importFile(objectUrl, path) {
      const response = await fetch(objectUrl);
      await writeFile(path, await response.arrayBuffer());
      URL.revokeObjectURL(objectUrl);
    },
    listDirectory: async (path) => listChildNames(await keys(store), path),
    async deletePath(path) {
      const deletedPaths = (await keys(store)).filter((filePath) => isWithinPath(filePath, path));
      await delMany(deletedPaths, store);
    },
  };
}
