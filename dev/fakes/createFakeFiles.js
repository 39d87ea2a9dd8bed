import { createFailureInjector } from './createFailureInjector';
import { isWithinPath } from './isWithinPath';

/** In-memory documents directory with switchable failures. */
export function createFakeFiles() {
  const failures = createFailureInjector();
  const contentsByPath = new Map();

  function listPaths() {
    return [...contentsByPath.keys()];
  }

  return {
    async readText(path) {
      await failures.checkRead([path]);
      return contentsByPath.get(path) ?? null;
    },
    async writeText(path, text) {
      await failures.checkWrite([path]);
      contentsByPath.set(path, text);
    },
    async deletePath(path) {
      await failures.checkWrite([path]);
      listPaths()
        .filter((filePath) => isWithinPath(filePath, path))
        .forEach((filePath) => contentsByPath.delete(filePath));
    },
    listPaths,
    ...failures.controls,
  };
}
