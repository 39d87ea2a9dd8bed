// Entry point of `npm run dev`. docs/development.md describes the options.
const { existsSync, mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');
const { concurrently } = require('concurrently');

const demo = require('./demo/demo.json');
const { createDatabaseIfMissing, getDatabaseUrl } = require('./stack/database');
const { createExpoEnvironment } = require('./stack/expoEnvironment');
const { startMailCatcher } = require('./stack/mailCatcher');
const { LOOPBACK_HOST, isPortOpen, probePort } = require('./stack/network');
const { resolveFromRoot } = require('./stack/paths');
const {
  FLAREPATH_EXECUTABLE,
  assertServerInstalled,
  createServerEnvironment,
  generateSecretKey,
  runServerCommand,
  seedDemo,
} = require('./stack/serverCommands');
const { SetupError } = require('./stack/SetupError');
const { waitUntil } = require('./stack/waitUntil');

const DATA_DIRECTORY = resolveFromRoot('.dev-data');
const STARTUP_TIMEOUT_MS = 300_000;

function parseEndpoints() {
  const { values } = parseArgs({
    options: {
      host: { type: 'string', default: LOOPBACK_HOST },
      'port-offset': { type: 'string', default: '0' },
    },
  });
  function createEndpoint(host, defaultPort) {
    const port = defaultPort + Number(values['port-offset']);
    return { host, port, url: `http://${host}:${port}` };
  }
  return {
    api: createEndpoint(values.host, 8000),
    phone: createEndpoint(values.host, 8081),
    preview: createEndpoint(LOOPBACK_HOST, 8082),
    mailPage: createEndpoint(LOOPBACK_HOST, 8025),
    smtp: createEndpoint(LOOPBACK_HOST, 2525),
  };
}

/** Returns this checkout's secret key. It is stored so that sessions survive a restart. */
function loadSecretKey() {
  const keyPath = path.join(DATA_DIRECTORY, 'secret-key');
  if (!existsSync(keyPath)) {
    mkdirSync(DATA_DIRECTORY, { recursive: true });
    writeFileSync(keyPath, generateSecretKey(), { mode: 0o600 });
  }
  return readFileSync(keyPath, 'utf8');
}

function startProcesses({ api, phone, preview, mailPage }, serverEnvironment) {
  const expoEnvironment = createExpoEnvironment(api.url);
  const phoneHostType = phone.host === LOOPBACK_HOST ? 'localhost' : 'lan';
  const commands = [
    {
      name: 'api',
      command: `"${FLAREPATH_EXECUTABLE}" serve --host ${api.host} --port ${api.port}`,
      env: serverEnvironment,
    },
    {
      name: 'phone',
      command: `expo start --dev-client --host ${phoneHostType} --port ${phone.port}`,
      cwd: resolveFromRoot('dev/phone'),
      env: expoEnvironment,
    },
    {
      name: 'preview',
      command: `expo start --web --host localhost --port ${preview.port}`,
      cwd: resolveFromRoot('dev/preview'),
      env: { ...expoEnvironment, BROWSER: 'none', EXPO_PUBLIC_DEV_MAIL_URL: mailPage.url },
    },
  ];
  return concurrently(commands, {
    killOthersOn: ['failure', 'success'],
    padPrefix: true,
    prefixColors: 'auto',
  });
}

async function printSummaryWhenReady({ api, phone, preview, mailPage }, qrPayload) {
  for (const { host, port, url } of [api, phone, preview]) {
    await waitUntil(() => isPortOpen(port, host), { description: url, timeoutMs: STARTUP_TIMEOUT_MS });
  }
  console.log(`
Flarepath is running. Ctrl-C stops it.

  Browser preview    ${preview.url}
  Sign-in codes      ${mailPage.url} (also printed here)
  API                ${api.url}
  Metro for a phone  ${phone.url}
  Test logins        ${demo.users.map((user) => user.email).join(', ')}
  Demo QR payload    ${qrPayload}
`);
}

async function main() {
  const endpoints = parseEndpoints();
  const databaseUrl = getDatabaseUrl();
  assertServerInstalled();
  await createDatabaseIfMissing(databaseUrl);
  await Promise.all(Object.values(endpoints).map(({ host, port }) => probePort(port, host)));

  const mailCatcher = await startMailCatcher({
    smtpPort: endpoints.smtp.port,
    pagePort: endpoints.mailPage.port,
    onCode: ({ email, code }) => console.log(`Sign-in code for ${email}: ${code}`),
  });
  const serverEnvironment = createServerEnvironment({
    databaseUrl,
    secretKey: loadSecretKey(),
    smtpUrl: mailCatcher.smtpUrl,
    mediaDirectory: path.join(DATA_DIRECTORY, 'media'),
    corsOrigins: [endpoints.preview.url, `http://localhost:${endpoints.preview.port}`],
  });

  console.log('Migrating and seeding the database...');
  await runServerCommand(['db', 'upgrade'], serverEnvironment);
  await seedDemo(serverEnvironment);
  const qrPayload = await runServerCommand(
    ['airport', 'export-qr', demo.airports[0].icao, '--tenant-id', demo.organization.tenantId],
    serverEnvironment,
  );

  const { result } = startProcesses(endpoints, serverEnvironment);
  printSummaryWhenReady(endpoints, qrPayload).catch((error) => console.warn(error.message));
  // concurrently has already printed the name and exit code of a failed command.
  return result.then(
    () => 0,
    () => 1,
  );
}

main().then(process.exit, (error) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
