import { createStore } from 'zustand/vanilla';

import { setStoreEntry } from './setStoreEntry';

/**
 * Holds how lights are coloured and filtered, for every screen that shows them.
 * `torqueSince` is null until it is chosen.
 */
export function createMapViewStore() {
  return createStore((set, get, store) => ({
    viewName: 'faults',
    torqueSince: null,
    baseMap: 'plan',
    circuitIdsByAirportId: {},
    selectView: (viewName) => set({ viewName }),
    setTorqueSince: (torqueSince) => set({ torqueSince }),
    selectBaseMap: (baseMap) => set({ baseMap }),
    selectCircuits: (airportId, circuitIds) =>
      setStoreEntry(store, 'circuitIdsByAirportId', airportId, circuitIds),
  }));
}
