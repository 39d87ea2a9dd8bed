const { execFile } = require('node:child_process');
const { mkdtemp, rm } = require('node:fs/promises');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { promisify } = require('node:util');
const sirv = require('sirv');

const { createExpoEnvironment } = require('../../dev/stack/expoEnvironment');
const { LOOPBACK_HOST, startHttpServer } = require('../../dev/stack/network');
const { resolveFromRoot } = require('../../dev/stack/paths');
const { findChromiumExecutable } = require('./browser');

// An export inlines the API's URL, and Metro caches the result. So the export names this constant host,
// and each browser resolves it to the port of its own server.
const API_HOSTNAME = 'api.flarepath.localhost';

/** Exports the browser preview to a temporary directory and serves it on a free port. */
async function startPreviewServer() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'flarepath-preview-'));
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: resolveFromRoot('dev/preview'),
    env: createExpoEnvironment(`http://${API_HOSTNAME}`),
  });
  const httpServer = await startHttpServer(sirv(outputDirectory));

  async function stop() {
    await httpServer.stop();
    await rm(outputDirectory, { recursive: true });
  }
  return { url: httpServer.url, stop };
}

/** Returns launch options for a Chromium that resolves `API_HOSTNAME` to `serverUrl`, and no other name. */
function createLaunchOptions(serverUrl) {
  const rules = [
    `MAP ${API_HOSTNAME} ${new URL(serverUrl).host}`,
    'MAP * ~NOTFOUND',
    `EXCLUDE ${LOOPBACK_HOST}`,
  ];
  return { executablePath: findChromiumExecutable(), args: [`--host-resolver-rules=${rules.join(',')}`] };
}

module.exports = { API_HOSTNAME, createLaunchOptions, startPreviewServer };
