const { readFileSync } = require('node:fs');
const path = require('node:path');
const { buffer } = require('node:stream/consumers');
const { callbackify } = require('node:util');
const PostalMime = require('postal-mime');
const { SMTPServer } = require('smtp-server');

const { LOOPBACK_HOST, bindServer, startHttpServer } = require('./network');
const { waitUntil } = require('./waitUntil');

const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/;
const DELIVERY_TIMEOUT_MS = 15_000;

function createPageListener(findLatestEntry) {
  const pageHtml = readFileSync(path.join(__dirname, 'mailPage.html'));
  return (request, response) => {
    const { pathname, searchParams } = new URL(request.url, `http://${LOOPBACK_HOST}`);
    if (pathname === '/latest') {
      const entry = findLatestEntry(searchParams.get('email')) ?? null;
      response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(entry));
    } else {
      response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' }).end(pageHtml);
    }
  };
}

/**
 * Starts a loopback SMTP server that collects sign-in codes and relays nothing, and a page that shows the
 * latest one. `GET /latest?email=` on `pageUrl` returns `{email, code, receivedAt}` or `null`.
 * A port that is left out is a free one. `onCode` receives each entry.
 */
async function startMailCatcher({ smtpPort, pagePort, onCode } = {}) {
  let entries = [];

  function findLatestEntry(email) {
    return entries.findLast((entry) => !email || entry.email === email);
  }

  async function receiveMessage(stream, { envelope }) {
    const { text } = await PostalMime.parse(await buffer(stream));
    const code = text?.match(SIGN_IN_CODE_PATTERN)?.[0];
    if (!code) throw new Error('The message text contains no six-digit code.');
    const entry = { email: envelope.rcptTo[0].address, code, receivedAt: new Date().toISOString() };
    entries.push(entry);
    onCode?.(entry);
  }

  /** Waits for a code sent to `email` and removes it, so that the next call waits for a new one. */
  async function takeSignInCode(email) {
    const { code } = await waitUntil(() => findLatestEntry(email), {
      description: `a sign-in code sent to ${email}`,
      timeoutMs: DELIVERY_TIMEOUT_MS,
    });
    entries = entries.filter((entry) => entry.email !== email);
    return code;
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: callbackify(receiveMessage),
  });
  // A client that disconnects mid-message emits this event, which would otherwise end the process.
  smtpServer.on('error', (error) => console.warn(`Mail catcher: ${error.message}`));
  const boundSmtpPort = await bindServer(smtpServer.server, smtpPort);
  const pageServer = await startHttpServer(createPageListener(findLatestEntry), pagePort);

  async function stop() {
    await Promise.all([pageServer.stop(), new Promise((resolve) => smtpServer.close(resolve))]);
  }

  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${boundSmtpPort}`,
    pageUrl: pageServer.url,
    takeSignInCode,
    stop,
  };
}

module.exports = { startMailCatcher };
