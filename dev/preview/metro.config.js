const fs = require('node:fs');
const path = require('node:path');

const { createMetroConfig } = require('../createMetroConfig');

// maplibre-gl loads its worker from a URL, so the file is served from public/ and not bundled.
const WORKER_FILE_NAME = 'maplibre-gl-worker.mjs';
fs.cpSync(
  require.resolve(`maplibre-gl/dist/${WORKER_FILE_NAME}`),
  path.join(__dirname, 'public', WORKER_FILE_NAME),
);

module.exports = createMetroConfig(__dirname);
