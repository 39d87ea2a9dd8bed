/**
 * A failure with a stable `code`. The server's codes come with a `message` for the user; the app's own codes
 * are translated in the `errors` namespace, and their `message` is the technical cause.
 */
export class AppError extends Error {
  /**
   * @param {string} code
   * @param {string} message
   * @param {object} [details]
   * @param {number} [details.status] Set only when the API itself answered, not a proxy or a captive portal.
   * @param {number} [details.retryAfterMs]
   * @param {object} [details.record] The stored version, for `record_conflict`.
   * @param {unknown} [details.cause]
   */
  constructor(code, message, { status = null, retryAfterMs = 0, record = null, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
    this.record = record;
  }
}

export function isUnreachableError(error) {
  return error?.code === 'unreachable';
}
