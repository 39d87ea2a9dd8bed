import { selectLight } from '@stores/viewStore';

import { useRuntimeStore } from './useRuntimeStore';

/** @returns {import('@services/api/types').Light | null} The light with its pending records applied. */
export function useLight(airportId, lightId) {
  return useRuntimeStore('views', (state) => selectLight(state, airportId, lightId));
}
