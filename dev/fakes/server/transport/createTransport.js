import { createFakeWebSocket } from './createFakeWebSocket';
import { createHttpAdapter } from './createHttpAdapter';
import { handleRequest } from '../router';

const CAPTIVE_PORTAL_RESPONSE = { status: 200, body: '<html><body>Sign in to airport Wi-Fi</body></html>' };

/**
 * @typedef {object} RequestFilter An empty filter selects every request until `clearFailures`.
 * @property {string} [method] Upper case.
 * @property {string} [path] A substring of the request's path.
 * @property {number} [skipCount] How many matching requests pass first.
 * @property {number} [count] How many matching requests are affected after those.
 */

/** One device's connection to the in-memory server: the app's `transport` adapter plus failure switches. */
export function createTransport(database) {
  const requests = [];
  let connections = [];
  let interceptors = [];
  let conditions = {};

  function addInterceptor({ method, path = '', skipCount = 0, count = Infinity } = {}, intercept) {
    let matchCount = 0;
    function claimRequest(request) {
      if ((method && method !== request.method) || !request.path.includes(path)) return false;
      matchCount += 1;
      return matchCount > skipCount && matchCount <= skipCount + count;
    }
    interceptors.push({ claimRequest, intercept });
  }

  async function sendRequest(request) {
    requests.push(request);
    if (conditions.isOffline) return null;
    if (conditions.isCaptivePortal) return CAPTIVE_PORTAL_RESPONSE;
    const forwardRequest = () => handleRequest(database, request);
    const interceptor = interceptors.findLast(({ claimRequest }) => claimRequest(request));
    return interceptor ? interceptor.intercept(forwardRequest) : forwardRequest();
  }

  function isWebSocketReachable() {
    return !Object.values(conditions).includes(true);
  }

  function createWebSocket(url) {
    const connection = createFakeWebSocket({ database, url, isReachable: isWebSocketReachable() });
    connections.push(connection);
    return connection.socket;
  }

  function updateConditions(changes) {
    conditions = { ...conditions, ...changes };
    if (isWebSocketReachable()) return;
    connections.forEach((connection) => connection.dropConnection());
    connections = [];
  }

  /** Answers with an error `status` in place of the server, which never sees the request. */
  function failRequests({
    status,
    code = 'injected_failure',
    message = 'The server refused this request.',
    retryAfterSeconds,
    ...filter
  }) {
    const headers = retryAfterSeconds === undefined ? {} : { 'retry-after': String(retryAfterSeconds) };
    addInterceptor(filter, () => ({
      status,
      headers,
      body: { code, message, detail: `Injected status=${status}.` },
    }));
  }

  /** The server processes the request, and the device sees a network failure. */
  function loseReplies(filter) {
    addInterceptor(filter, (forwardRequest) => {
      forwardRequest();
      return null;
    });
  }

  /** The server processes the request, and the reply is delayed until the returned function is called. */
  function pauseReplies(filter) {
    let resumeReplies;
    const barrier = new Promise((resolve) => {
      resumeReplies = resolve;
    });
    addInterceptor(filter, async (forwardRequest) => {
      const response = forwardRequest();
      await barrier;
      return response;
    });
    return resumeReplies;
  }

  function clearFailures() {
    interceptors = [];
    conditions = {};
  }

  return {
    httpAdapter: createHttpAdapter(sendRequest),
    createWebSocket,
    /** Every request that the device attempted, oldest first. */
    requests,
    setOffline: (isOffline) => updateConditions({ isOffline }),
    setCaptivePortal: (isCaptivePortal) => updateConditions({ isCaptivePortal }),
    setWebSocketBlocked: (isWebSocketBlocked) => updateConditions({ isWebSocketBlocked }),
    dropRequests: (filter) => addInterceptor(filter, () => null),
    failRequests,
    loseReplies,
    pauseReplies,
    clearFailures,
  };
}
