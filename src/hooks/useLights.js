import { useMemo } from 'react';

import { selectDownloadError } from '@stores/syncStore';
import { selectView } from '@stores/viewStore';

import { useRuntimeStore } from './useRuntimeStore';

const NO_LIGHTS = [];

/**
 * The airport's lights in service, with pending records applied. The order is stable, and an unchanged light
 * keeps its object identity. Once the first download is whole, a failed download is no longer an error here.
 * @returns {{status: 'loading' | 'ready' | 'error', lights: import('@services/api/types').Light[],
 *   error: Error | null}}
 */
export function useLights(airportId) {
  const lights = useRuntimeStore('views', (state) => {
    const view = selectView(state, airportId);
    return view?.isComplete ? view.lights : null;
  });
  const error = useRuntimeStore('sync', (state) => (lights ? null : selectDownloadError(state, airportId)));

  return useMemo(() => {
    if (lights) return { status: 'ready', lights, error };
    return { status: error ? 'error' : 'loading', lights: NO_LIGHTS, error };
  }, [lights, error]);
}
