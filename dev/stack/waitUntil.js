const { setTimeout: sleep } = require('node:timers/promises');

const POLL_INTERVAL_MS = 25;

/** Polls `getValue` and returns its first truthy result. `description` names it in the timeout error. */
async function waitUntil(getValue, { description, timeoutMs }) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}.`);
}

module.exports = { waitUntil };
