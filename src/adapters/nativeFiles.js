import { Directory, File, Paths } from 'expo-file-system';

function findFile(path) {
  const file = new File(Paths.document, path);
  return file.exists ? file : null;
}

function moveFile(file, path) {
  const destination = new File(Paths.document, path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  file.moveSync(destination, { overwrite: true });
}

/** `File.write` is not atomic, so the file is moved to `path` only once it is complete. */
async function writeFile(path, content) {
  const temporaryFile = new File(Paths.document, `${path}.tmp`);
  temporaryFile.create({ intermediates: true, overwrite: true });
  temporaryFile.write(content);
  moveFile(temporaryFile, path);
}

/**
 * Every `path` is relative to the documents directory, because iOS moves it when the app is updated.
 * Reading a missing file gives null.
 */
export const nativeFiles = {
  readText: async (path) => findFile(path)?.text() ?? null,
  readBase64: async (path) => findFile(path)?.base64() ?? null,
  getUri: async (path) => findFile(path)?.uri ?? null,
  writeText: writeFile,
  writeBytes: writeFile,
  importFile: async (temporaryUri, path) => moveFile(new File(temporaryUri), path),

  /** Returns a multipart body whose `file` field React Native streams from the JPEG at `path`. */
  async createUploadBody(path) {
    const file = findFile(path);
    if (!file) return null;
    const formData = new FormData();
    formData.append('file', { uri: file.uri, name: file.name, type: 'image/jpeg' });
    return { formData, size: file.size };
  },

  async listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  /** Deletes a file or a directory tree. A missing path is not an error. */
  async deletePath(path) {
    // `exists` is true only for an entry of the matching type.
    const entries = [new File(Paths.document, path), new Directory(Paths.document, path)];
    entries.find((entry) => entry.exists)?.delete();
  },
};
