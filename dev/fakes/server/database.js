import { randomUUID } from 'node:crypto';

import { createPhotoFiles } from './photoFiles';

/** The server's whole state. Rows have their wire shape; maps are keyed by id unless named otherwise. */
export function createDatabase({ feedPageSize, historyPageSize }) {
  return {
    feedPageSize,
    historyPageSize,
    datasetId: randomUUID(),
    orgIdsByTenantId: new Map(),
    usersByEmail: new Map(),
    signInCodesByEmail: new Map(),
    usersByToken: new Map(),
    airports: new Map(),
    plansByAirportId: new Map(),
    changeTimesByAirportId: new Map(),
    lights: new Map(),
    faults: new Map(),
    photoFiles: createPhotoFiles(),
    /** `{kind, lightId, faultId, request, record}` in insertion order. */
    records: new Map(),
    /** `{airportId, notify}` for each authenticated WebSocket. */
    subscriptions: new Set(),
  };
}

/** Sort comparator for ISO timestamps, ascending. */
export function compareTimestamps(first, second) {
  return Date.parse(first) - Date.parse(second);
}
