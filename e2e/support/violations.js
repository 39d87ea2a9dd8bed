const { isForeignUrl } = require('./network');

/**
 * Returns an array that receives a line for each console error, uncaught exception and request to a foreign
 * host on `page`. Console errors that match `expectedConsoleError` are left out.
 */
function collectViolations(page, { previewUrl, expectedConsoleError }) {
  const violations = [];

  function checkDestination(connection) {
    if (isForeignUrl(new URL(connection.url()), previewUrl)) {
      violations.push(`Request to a foreign host: ${connection.url()}`);
    }
  }

  page.on('request', checkDestination);
  page.on('websocket', checkDestination);
  page.on('pageerror', (error) => violations.push(`Uncaught exception: ${error.stack}`));
  page.on('console', (message) => {
    if (message.type() === 'error' && !expectedConsoleError?.test(message.text())) {
      violations.push(`Console error: ${message.text()} (${message.location().url})`);
    }
  });
  return violations;
}

module.exports = { collectViolations };
