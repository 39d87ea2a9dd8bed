import { parseJson } from '@domain/parseJson';
import { openChangeSocket } from '@services/api/airports';

import { subscribeToSyncHints } from './subscribeToSyncHints';

const POLL_INTERVAL_MS = 10_000;
// Settings, plan and imagery are in no feed, and rarely change.
const POLLS_PER_SETTINGS_REFRESH = 6;

/** Keeps an open airport current. The WebSocket moves no cursor, so the poll alone is sufficient. */
export function createLiveUpdates({ adapters, sessions, connections, airportRegistry, downloader }) {
  function createChangeListener(airportId) {
    let socket = null;

    function connect() {
      const airport = airportRegistry.getVisibleAirport(airportId);
      const session = airport && sessions.getSession(airport.systemUrl);
      if (socket !== null || !session?.token) return;
      socket = openChangeSocket(connections.createClient(session), airportId);
      socket.onmessage = ({ data }) => downloader.receiveChanges(airportId, parseJson(data));
      socket.onclose = () => {
        socket = null;
      };
    }

    function disconnect() {
      if (socket === null) return;
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
      socket = null;
    }

    return { connect, disconnect };
  }

  /** @returns {() => void} Stops watching. */
  function watchAirport(airportId) {
    const changeListener = createChangeListener(airportId);
    let pollCount = 0;
    const pollTimer = setInterval(() => {
      pollCount += 1;
      if (pollCount % POLLS_PER_SETTINGS_REFRESH === 0) downloader.refreshAirport(airportId);
      else downloader.downloadChanges(airportId);
      changeListener.connect();
    }, POLL_INTERVAL_MS);
    // A change of network or a suspension can break a socket without a close event.
    const unsubscribeFromHints = subscribeToSyncHints(adapters, () => {
      changeListener.disconnect();
      changeListener.connect();
    });

    downloader.refreshAirport(airportId);
    changeListener.connect();

    return () => {
      clearInterval(pollTimer);
      unsubscribeFromHints();
      changeListener.disconnect();
    };
  }

  return { watchAirport };
}
