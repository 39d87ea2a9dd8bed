/** A missing prerequisite. Its one-line message names the remedy, so it is printed without a stack trace. */
class SetupError extends Error {
  name = 'SetupError';
}

module.exports = { SetupError };
