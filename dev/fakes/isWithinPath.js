/** Whether `filePath` is `path` itself or lies in the directory tree at `path`. */
export function isWithinPath(filePath, path) {
  return filePath === path || filePath.startsWith(`${path}/`);
}
