import { requireAirport } from './routes/airports';
import { authenticateToken } from './routes/auth';
import { compareTimestamps } from './database';

const MAX_PUSHED_ROW_COUNT = 100;

/** Returns every row of the airport, by feed name. */
export function listFeedRows({ lights, faults, records }, airportId) {
  const selectRows = (rows) => [...rows].filter((row) => row.airportId === airportId);
  const rounds = [...records.values()].filter(({ kind }) => kind === 'inspection_round');
  return {
    lights: selectRows(lights.values()),
    faults: selectRows(faults.values()),
    inspectionRounds: selectRows(rounds.map(({ record }) => record)),
  };
}

function createChangeMessage(database, airportId, cursor) {
  const entries = Object.entries(listFeedRows(database, airportId)).map(([name, rows]) => [
    name,
    rows.filter(({ updatedAt }) => updatedAt === cursor),
  ]);
  if (entries.flatMap(([, rows]) => rows).length > MAX_PUSHED_ROW_COUNT) return { cursor };
  return { cursor, datasetId: database.datasetId, changes: Object.fromEntries(entries) };
}

/** Allocates the airport's next change timestamp, strictly increasing, and notifies its subscribers. */
export function publishChange(database, airportId) {
  const changeTime = Math.max(Date.now(), (database.changeTimesByAirportId.get(airportId) ?? 0) + 1);
  database.changeTimesByAirportId.set(airportId, changeTime);
  const cursor = new Date(changeTime).toISOString();
  for (const subscription of database.subscriptions) {
    if (subscription.airportId !== airportId) continue;
    // Deferred until the caller has stamped its rows.
    Promise.resolve().then(() => subscription.notify(createChangeMessage(database, airportId, cursor)));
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
