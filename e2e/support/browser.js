const which = require('which');

const { SetupError } = require('../../dev/stack/SetupError');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
};

function findChromiumExecutable() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new SetupError(
      `None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH: install one, or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

module.exports = { PHONE_CONTEXT_OPTIONS, findChromiumExecutable };
