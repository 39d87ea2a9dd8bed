import { subscribeToChanges } from '../changes';
import { RequestError } from '../errors';

const READY_STATE = { connecting: 0, open: 1, closed: 3 };
const NORMAL_CLOSE_CODE = 1000;
const ABNORMAL_CLOSE_CODE = 1006;
/** A refusal closes the socket with this plus the HTTP status. */
const REFUSAL_CLOSE_CODE_BASE = 4000;

/**
 * The client end of `WS /airports/{id}/changes`. Events reach its `on…` handlers in microtasks, so
 * fake timers do not delay them.
 *
 * @returns {{socket: object, dropConnection: () => void}}
 */
export function createFakeWebSocket({ database, url, isReachable }) {
  const [, airportId] = url.match(/\/airports\/([^/]+)\/changes$/);
  const socket = { readyState: READY_STATE.connecting, send, close };
  let unsubscribe = null;

  function emitEvent(type, fields) {
    Promise.resolve().then(() => socket[`on${type}`]?.({ type, ...fields }));
  }

  function close(code = NORMAL_CLOSE_CODE) {
    if (socket.readyState === READY_STATE.closed) return;
    socket.readyState = READY_STATE.closed;
    unsubscribe?.();
    emitEvent('close', { code });
  }

  function send(text) {
    if (socket.readyState === READY_STATE.connecting) throw new Error('send() called before the open event.');
    if (socket.readyState === READY_STATE.closed) return;
    const notify = (message) => emitEvent('message', { data: JSON.stringify(message) });
    try {
      unsubscribe ??= subscribeToChanges(database, { token: JSON.parse(text).token, airportId, notify });
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      close(REFUSAL_CLOSE_CODE_BASE + error.status);
    }
  }

  function completeHandshake() {
    if (!isReachable) close(ABNORMAL_CLOSE_CODE);
    if (socket.readyState === READY_STATE.closed) return;
    socket.readyState = READY_STATE.open;
    emitEvent('open');
  }

  Promise.resolve().then(completeHandshake);
  return { socket, dropConnection: () => close(ABNORMAL_CLOSE_CODE) };
}
