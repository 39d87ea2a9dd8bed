import { AppError } from '../AppError';

/** `Retry-After` holds either seconds or an HTTP date. */
function getRetryAfterMs(headers) {
  const value = headers.get('retry-after');
  const delayMs = Number(value) * 1000 || Date.parse(value) - Date.parse(headers.get('date'));
  return delayMs > 0 ? delayMs : 0;
}

function isApiErrorBody(data) {
  return typeof data?.code === 'string' && typeof data.message === 'string';
}

/**
 * Classifies an HTTP response. Only the API's own error body is a refusal: any other unexpected response
 * comes from a proxy or a captive portal, and must not fail a record or end a session.
 * @returns {AppError | null} Null for a success.
 */
export function getResponseError(response, isValidResponse) {
  const { status, data, headers } = response;
  if (status >= 200 && status < 300 && isValidResponse(response)) return null;

  const retryAfterMs = getRetryAfterMs(headers);
  if (status >= 400 && isApiErrorBody(data)) {
    return new AppError(data.code, data.message, { status, retryAfterMs, record: data.record });
  }
  return new AppError('unreachable', `The response with status ${status} is not from the API.`, {
    retryAfterMs,
  });
}
