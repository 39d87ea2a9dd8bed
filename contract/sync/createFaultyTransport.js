import { getAdapter } from 'axios';

const createResponse = (config, status, data) => ({ config, status, data, headers: {} });

function throwNetworkError() {
  throw new Error('Injected network failure');
}

/** Each receives the request's axios config and a function that sends it to the server. */
export const NETWORK_FAILURES = {
  droppedRequest: throwNetworkError,
  lostReply: (_config, sendRequest) => sendRequest().then(throwNetworkError),
  duplicateRequest: async (_config, sendRequest) => (await Promise.all([sendRequest(), sendRequest()]))[1],
  serverError: (config) => createResponse(config, 503, '{"code":"database_unavailable","message":"Busy"}'),
  gatewayTimeout: (config, sendRequest) => sendRequest().then(() => createResponse(config, 504, '<html>')),
  captivePortal: (config) => createResponse(config, 200, '<html>'),
  invalidToken(config, sendRequest) {
    config.headers.set('Authorization', 'Bearer invalid');
    return sendRequest();
  },
};

/**
 * A device's connection to the backend, with switchable failures. The server limits sign-ins, so this answers
 * them itself with each user's one real session from `signInReplies`, and does not forward sign-outs.
 */
export function createFaultyTransport({ backend, signInReplies }) {
  const forwardRequest = (config) => getAdapter(backend.transport.httpAdapter)({ ...config, proxy: false });
  let failure = null;
  let remainingCount = 0;

  async function httpAdapter(config) {
    if (config.url === '/auth/sign-out') return createResponse(config, 204, '');
    if (config.url === '/auth/verify') {
      const reply = signInReplies.find(({ user }) => user.email === JSON.parse(config.data).email);
      return createResponse(config, 200, JSON.stringify(reply));
    }
    if (remainingCount === 0) return forwardRequest(config);
    remainingCount -= 1;
    return NETWORK_FAILURES[failure](config, () => forwardRequest(config));
  }

  function failRequests(failureName, requestCount) {
    failure = failureName;
    remainingCount = requestCount;
  }

  // Node's WebSocket throws an error event that has no listener; a phone's ignores it.
  const createWebSocket = (url) => Object.assign(backend.transport.createWebSocket(url), { onerror() {} });

  return { httpAdapter, createWebSocket, failRequests };
}
