import { requireAirport } from './routes/airports';
import { authenticateToken } from './routes/auth';
import { compareTimestamps } from './database';

/** Allocates the airport's next change timestamp, strictly increasing, and notifies its subscribers. */
export function publishChange(database, airportId) {
  const changeTime = Math.max(Date.now(), (database.changeTimesByAirportId.get(airportId) ?? 0) + 1);
  database.changeTimesByAirportId.set(airportId, changeTime);
  const cursor = new Date(changeTime).toISOString();
  for (const subscription of database.subscriptions) {
    if (subscription.airportId === airportId) subscription.notify({ cursor });
  }
  return cursor;
}

/** Calls `notify({cursor})` now and on each change of the airport. Returns the unsubscribe function. */
export function subscribeToChanges(database, { token, airportId, notify }) {
  requireAirport({ database, user: authenticateToken(database, token) }, airportId);
  const subscription = { airportId, notify };
  database.subscriptions.add(subscription);
  notify({ cursor: new Date(database.changeTimesByAirportId.get(airportId)).toISOString() });
  return () => database.subscriptions.delete(subscription);
}

/** Returns the feed page of `rows` after `query.since`. Rows that share an `updatedAt` stay on one page. */
export function createFeedPage({ database, query }, rows) {
  const since = query.since || null;
  const changedRows = rows
    .filter((row) => since === null || row.updatedAt > since)
    .sort((first, second) => compareTimestamps(first.updatedAt, second.updatedAt));
  const cursor = changedRows.slice(0, database.feedPageSize).at(-1)?.updatedAt ?? since;
  const items = changedRows.filter((row) => row.updatedAt <= cursor);
  return { items, cursor, hasMore: items.length < changedRows.length, datasetId: database.datasetId };
}
