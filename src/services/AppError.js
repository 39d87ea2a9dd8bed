/**
 * A failure with a stable `code`. The server's codes come with a `message` for the user; the app's own codes
 * are translated in the `errors` namespace, and their `message` is the technical cause.
 */
export class AppError extends Error {
  /**
   * @param {string} code
   * @param {string} message
   * @param {{status?: number, retryAfterMs?: number, cause?: unknown}} [details] `status` is set only when
   *   the API itself answered, as opposed to a proxy or a captive portal.
   */
  constructor(code, message, { status = null, retryAfterMs = 0, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }
}

export function isUnreachableError(error) {
  return error?.code === 'unreachable';
}
