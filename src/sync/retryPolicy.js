const BACKOFF_DELAYS_MS = [5_000, 15_000, 60_000, 300_000];
const MAX_RETRY_AFTER_MS = 3_600_000;
// 401 needs a new sign-in, and 408 and 429 are timeouts: none is a verdict on the record.
const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

/** Whether an API status refuses the record itself, so that sending it again cannot succeed. */
export function isRejectionStatus(status) {
  return status >= 400 && status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(status);
}

/**
 * @param {number} failureCount Consecutive failures, the latest included.
 * @param {{retryAfterMs?: number}} error The latest failure. Its `Retry-After` replaces the backoff.
 */
export function getRetryDelayMs(failureCount, { retryAfterMs }) {
  if (retryAfterMs > 0) return Math.min(retryAfterMs, MAX_RETRY_AFTER_MS);
  return BACKOFF_DELAYS_MS[Math.min(failureCount, BACKOFF_DELAYS_MS.length) - 1];
}
