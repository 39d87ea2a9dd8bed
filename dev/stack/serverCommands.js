const { execFile } = require('node:child_process');
const { randomBytes } = require('node:crypto');
const { existsSync } = require('node:fs');
const { promisify } = require('node:util');

const { systemUrl } = require('../demo/demo.json');
const { resolveFromRoot } = require('./paths');
const { SetupError } = require('./SetupError');

const FLAREPATH_EXECUTABLE = resolveFromRoot('server/.venv/bin/flarepath');
const PYTHON_EXECUTABLE = resolveFromRoot('server/.venv/bin/python');

function assertServerInstalled() {
  if (!existsSync(FLAREPATH_EXECUTABLE)) {
    throw new SetupError("The server's packages are not installed: run `make -C server install`.");
  }
}

function generateSecretKey() {
  return randomBytes(32).toString('hex');
}

/** Returns the environment variables of a `flarepath` process. */
function createServerEnvironment({ databaseUrl, secretKey, smtpUrl, mediaDirectory, corsOrigins }) {
  return {
    ...process.env,
    DATABASE_URL: databaseUrl,
    FLAREPATH_SECRET_KEY: secretKey,
    FLAREPATH_PUBLIC_URL: systemUrl,
    FLAREPATH_SMTP_URL: smtpUrl,
    FLAREPATH_MAIL_FROM: 'sign-in@flarepath.example',
    FLAREPATH_MEDIA_DIRECTORY: mediaDirectory,
    FLAREPATH_CORS_ORIGINS: corsOrigins.join(','),
  };
}

async function runExecutable(executable, args, environment) {
  const { stdout } = await promisify(execFile)(executable, args, {
    cwd: resolveFromRoot('.'),
    env: environment,
  });
  return stdout.trim();
}

/** Runs `flarepath ...args` and returns its stdout. A non-zero exit code rejects with its stderr. */
function runServerCommand(args, environment) {
  return runExecutable(FLAREPATH_EXECUTABLE, args, environment);
}

/** Runs `python -m ...args` with the server's packages, from the repository root. */
function runPythonModule(args, environment) {
  return runExecutable(PYTHON_EXECUTABLE, ['-m', ...args], environment);
}

/** Creates the organisation, users and airports of `dev/demo/demo.json`, unless they exist. */
function seedDemo(environment) {
  return runPythonModule(['dev.demo.seed'], environment);
}

module.exports = {
  FLAREPATH_EXECUTABLE,
  assertServerInstalled,
  createServerEnvironment,
  generateSecretKey,
  runPythonModule,
  runServerCommand,
  seedDemo,
};
