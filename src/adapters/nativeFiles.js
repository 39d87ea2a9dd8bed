import { Directory, File, Paths } from 'expo-file-system';

/** Every `path` is relative to the documents directory, because iOS moves it when the app is updated. */
export const nativeFiles = {
  async readText(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.text() : null;
  },

  /** `File.write` is not atomic, so the text is moved into position only once it is complete. */
  async writeText(path, text) {
    const temporaryFile = new File(Paths.document, `${path}.tmp`);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(text);
    temporaryFile.moveSync(new File(Paths.document, path), { overwrite: true });
  },

  /** Deletes a file or a directory tree. A missing path is not an error. */
  async deletePath(path) {
    // `exists` is true only for an entry of the matching type.
    const entries = [new File(Paths.document, path), new Directory(Paths.document, path)];
    entries.find((entry) => entry.exists)?.delete();
  },
};
