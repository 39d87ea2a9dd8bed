import { createStore } from 'zustand/vanilla';

import { deriveAirportView } from './deriveAirportView';
import { getFeedItem } from './feed';
import { belongsToAirport, isAwaitingUpload } from './queueStore';

/** Holds an AirportView for each loaded airport, derived from the cache store and the queue store. */
export function createViewStore({ airportStore, cacheStore, queueStore }) {
  const viewStore = createStore(() => ({ viewsByAirportId: {} }));

  function updateViews() {
    const previousViews = viewStore.getState().viewsByAirportId;
    const { airportsById } = airportStore.getState();
    // A replayed record may since have been voided or superseded, which only the server knows.
    const pendingRecords = queueStore
      .getState()
      .records.filter((record) => isAwaitingUpload(record) && !record.isReplayed);
    const entries = Object.entries(cacheStore.getState().feedsByAirportId).map(([airportId, feeds]) => {
      const records = pendingRecords.filter((record) => belongsToAirport(record, airportsById[airportId]));
      return [airportId, deriveAirportView({ feeds, records }, previousViews[airportId])];
    });
    viewStore.setState({ viewsByAirportId: Object.fromEntries(entries) });
  }

  cacheStore.subscribe(updateViews);
  queueStore.subscribe(updateViews);
  return viewStore;
}

/** @returns {import('./deriveAirportView').AirportView | null} Null until the airport's cache is loaded. */
export function selectView({ viewsByAirportId }, airportId) {
  return viewsByAirportId[airportId] ?? null;
}

/** @returns {import('@services/api/types').Light | null} */
export function selectLight(state, airportId, lightId) {
  const view = selectView(state, airportId);
  return view && getFeedItem(view.allLights, lightId);
}
