import { createStore } from 'zustand/vanilla';

import { createAirportStore } from './airportStore';
import { createMapViewStore } from './mapViewStore';
import { createProgressStore } from './progressStore';
import { createQueueStore } from './queueStore';
import { createSessionStore } from './sessionStore';
import { createSyncStore } from './syncStore';
import { createViewStore } from './viewStore';

/** @typedef {{theme: 'system' | 'light' | 'dark', torqueUnit: 'Nm' | 'lbfFt' | 'lbfIn'}} Preferences */

/** @type {Preferences} */
const DEFAULT_PREFERENCES = { theme: 'system', torqueUnit: 'Nm' };

/** Creates the app's in-memory state. Modules in `sync/` write it, and hooks read it. */
export function createStores() {
  const airports = createAirportStore();
  const cache = createStore(() => ({ feedsByAirportId: {}, plansByAirportId: {} }));
  const queue = createQueueStore();
  return {
    session: createSessionStore(),
    preferences: createStore(() => DEFAULT_PREFERENCES),
    airports,
    sync: createSyncStore(),
    progress: createProgressStore(),
    openedRounds: createStore(() => ({ roundsById: {} })),
    mapView: createMapViewStore(),
    position: createStore(() => ({ isGranted: null, position: null })),
    imagery: createStore(() => ({ packsByAirportId: {} })),
    cache,
    queue,
    views: createViewStore({ airportStore: airports, cacheStore: cache, queueStore: queue }),
  };
}
