const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { mkdtemp, open, readFile, rm } = require('node:fs/promises');
const { tmpdir } = require('node:os');
const path = require('node:path');

const { createTemporaryDatabase } = require('./database');
const { startMailCatcher } = require('./mailCatcher');
const { LOOPBACK_HOST, findFreePort, isPortOpen } = require('./network');
const {
  FLAREPATH_EXECUTABLE,
  assertServerInstalled,
  createServerEnvironment,
  generateSecretKey,
  runServerCommand,
  seedDemo,
} = require('./serverCommands');
const { waitUntil } = require('./waitUntil');

const STARTUP_TIMEOUT_MS = 60_000;

/** Runs `flarepath serve` on a free port and returns its URL and process id once it accepts connections. */
async function startServerProcess({ environment, workerCount, logPath, addCleanup }) {
  const port = await findFreePort();
  const logFile = await open(logPath, 'w');
  addCleanup(() => logFile.close());

  const args = ['serve', `--host=${LOOPBACK_HOST}`, `--port=${port}`, `--workers=${workerCount}`];
  const child = spawn(FLAREPATH_EXECUTABLE, args, {
    env: environment,
    stdio: ['ignore', logFile.fd, logFile.fd],
  });
  const exited = once(child, 'exit');
  addCleanup(() => {
    child.kill();
    return exited;
  });

  await waitUntil(() => child.exitCode !== null || isPortOpen(port), {
    description: `flarepath serve to listen on port ${port}`,
    timeoutMs: STARTUP_TIMEOUT_MS,
  });
  if (child.exitCode !== null) {
    throw new Error(
      `flarepath serve exited with code ${child.exitCode}:\n${await readFile(logPath, 'utf8')}`,
    );
  }
  return { url: `http://${LOOPBACK_HOST}:${port}`, pid: child.pid };
}

async function startServices({ corsOrigins = [], workerCount = 1, addCleanup }) {
  const database = await createTemporaryDatabase();
  addCleanup(database.drop);
  const directory = await mkdtemp(path.join(tmpdir(), 'flarepath-server-'));
  addCleanup(() => rm(directory, { recursive: true }));
  const mailCatcher = await startMailCatcher();
  addCleanup(mailCatcher.stop);

  const environment = createServerEnvironment({
    databaseUrl: database.url,
    secretKey: generateSecretKey(),
    smtpUrl: mailCatcher.smtpUrl,
    mediaDirectory: path.join(directory, 'media'),
    corsOrigins,
  });
  await runServerCommand(['db', 'upgrade'], environment);
  const logPath = path.join(directory, 'server.log');

  return {
    ...(await startServerProcess({ environment, workerCount, logPath, addCleanup })),
    databaseUrl: database.url,
    directory,
    runCommand: (...args) => runServerCommand(args, environment),
    seedDemo: () => seedDemo(environment),
    takeSignInCode: mailCatcher.takeSignInCode,
    logPath,
  };
}

/**
 * @typedef {object} TestServer
 * @property {string} url Base URL of the API.
 * @property {number} pid Process id of `flarepath serve`.
 * @property {string} databaseUrl
 * @property {string} directory Temporary directory for input files; `stop` deletes it.
 * @property {(...args: string[]) => Promise<string>} runCommand Runs `flarepath ...args`; returns stdout.
 * @property {() => Promise<unknown>} seedDemo Adds the demo organisation, unless it exists.
 * @property {(email: string) => Promise<string>} takeSignInCode Waits for the next code sent to `email`.
 * @property {string} logPath File that receives the server's output.
 * @property {() => Promise<void>} stop Stops the processes and drops the database.
 */

/**
 * Starts the real server and a mail catcher on free loopback ports, with a migrated, empty, temporary
 * database.
 *
 * @param {{corsOrigins?: string[], workerCount?: number}} [options]
 * @returns {Promise<TestServer>}
 */
async function startTestServer(options) {
  assertServerInstalled();
  const cleanups = [];
  async function stop() {
    while (cleanups.length > 0) await cleanups.pop()();
  }
  try {
    const services = await startServices({ ...options, addCleanup: (cleanup) => cleanups.push(cleanup) });
    return { ...services, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

module.exports = { startTestServer };
