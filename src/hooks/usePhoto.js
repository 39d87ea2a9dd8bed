import { useEffect, useReducer, useState } from 'react';

import { useRuntime } from '@context/RuntimeContext';

import { useIsServerReachable } from './useIsServerReachable';

// A colleague's photo reaches the server some time after the record that names it.
const RETRY_INTERVAL_MS = 10_000;

/**
 * A photo's local file, downloaded on demand. An unavailable photo is tried again while it is on screen.
 * @returns {{status: 'loading' | 'ready' | 'unavailable', uri: string | null, reload: () => void}}
 */
export function usePhoto(airportId, key) {
  const { photos } = useRuntime();
  const isServerReachable = useIsServerReachable(airportId);
  const [attemptCount, reload] = useReducer((count) => count + 1, 0);
  const [result, setResult] = useState(null);
  const isSettled = result?.key === key;
  const uri = isSettled ? result.uri : null;

  useEffect(() => {
    if (uri !== null) return undefined;
    let isCurrent = true;
    const storeResult = (loadedUri) => isCurrent && setResult({ key, uri: loadedUri });
    photos.loadPhoto(airportId, key).then(storeResult, () => storeResult(null));
    const retryTimer = setTimeout(reload, RETRY_INTERVAL_MS);
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [photos, airportId, key, uri, isServerReachable, attemptCount]);

  if (uri !== null) return { status: 'ready', uri, reload };
  return { status: isSettled ? 'unavailable' : 'loading', uri, reload };
}
