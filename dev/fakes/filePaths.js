/** Whether `filePath` is `path` itself or lies in the directory tree at `path`. */
export function isWithinPath(filePath, path) {
  return filePath === path || filePath.startsWith(`${path}/`);
}

/** Returns the names of the files and directories directly inside `directoryPath`. */
export function listChildNames(filePaths, directoryPath) {
  const prefix = `${directoryPath}/`;
  const descendantPaths = filePaths.filter((filePath) => filePath.startsWith(prefix));
  return [...new Set(descendantPaths.map((filePath) => filePath.slice(prefix.length).split('/')[0]))];
}
