import { useEffect } from 'react';

import { useRuntime } from '@context/RuntimeContext';

/** Keeps the airport current, by poll and WebSocket, while the component is mounted. */
export function useLiveUpdates(airportId) {
  const { sync } = useRuntime();
  useEffect(() => sync.watchAirport(airportId), [sync, airportId]);
}
