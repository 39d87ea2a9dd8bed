import { createStore } from 'zustand/vanilla';

/** Holds how lights are coloured, for every screen that shows them. `torqueSince` is null until it is chosen. */
export function createMapViewStore() {
  return createStore((set) => ({
    viewName: 'faults',
    torqueSince: null,
    selectView: (viewName) => set({ viewName }),
    setTorqueSince: (torqueSince) => set({ torqueSince }),
  }));
}
