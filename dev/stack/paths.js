const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Returns the absolute path of `relativePath`, which is relative to the repository root. */
function resolveFromRoot(relativePath) {
  return path.join(ROOT_DIRECTORY, relativePath);
}

module.exports = { resolveFromRoot };
