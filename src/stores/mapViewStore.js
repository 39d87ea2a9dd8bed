import { createStore } from 'zustand/vanilla';

import { setStoreEntry } from './setStoreEntry';

/**
 * Holds how lights are coloured and filtered, for every screen that shows them.
 * `torqueSince` is null until it is chosen. An airport is filtered by circuits or by a light set, never both.
 */
export function createMapViewStore() {
  return createStore((set, get, store) => ({
    viewName: 'faults',
    torqueSince: null,
    baseMap: 'plan',
    filtersByAirportId: {},
    selectView: (viewName) => set({ viewName }),
    setTorqueSince: (torqueSince) => set({ torqueSince }),
    selectBaseMap: (baseMap) => set({ baseMap }),
    selectCircuits: (airportId, circuitIds) =>
      setStoreEntry(store, 'filtersByAirportId', airportId, { circuitIds }),
    /** Shows `lightSet`, a `{label, codes}` chosen on another screen, in the Faults view. */
    selectLightSet(airportId, lightSet) {
      set({ viewName: 'faults' });
      setStoreEntry(store, 'filtersByAirportId', airportId, { lightSet });
    },
  }));
}
