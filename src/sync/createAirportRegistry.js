import { AppError } from '@services/AppError';
import { isAirportVisible, selectVisibleAirports } from '@stores/airportStore';
import { setStoreEntry } from '@stores/setStoreEntry';

import { createMutex } from './createMutex';

/** Owns the airport store and its copy on disk: which airports are on this device. */
export function createAirportRegistry({ stores, repositories, sessions }) {
  const runExclusive = createMutex();

  /** @returns {import('@stores/airportStore').StoredAirport | null} */
  function getAirport(airportId) {
    return stores.airports.getState().airportsById[airportId] ?? null;
  }

  /** Like `getAirport`, but null when the airport belongs to no signed-in user's organisation. */
  function getVisibleAirport(airportId) {
    const airport = getAirport(airportId);
    return airport && isAirportVisible(airport, sessions.getSessions()) ? airport : null;
  }

  function findVisibleAirport({ systemUrl, icao }) {
    const airports = selectVisibleAirports(stores.airports.getState(), sessions.getSessions());
    return airports.find((airport) => airport.systemUrl === systemUrl && airport.icao === icao) ?? null;
  }

  function requireAirport(airportId) {
    const airport = getVisibleAirport(airportId);
    if (airport === null) throw new AppError('airport_removed', `Airport ${airportId} is not on the device.`);
    return airport;
  }

  function loadAirports() {
    return runExclusive(async () => {
      const { entities: airports, unreadableCount } = await repositories.airports.readEntities();
      stores.airports.setState({
        airportsById: Object.fromEntries(airports.map((airport) => [airport.id, airport])),
      });
      if (unreadableCount > 0) throw new AppError('airport_unreadable', `unreadableCount=${unreadableCount}`);
    });
  }

  async function writeAirport(airport) {
    await repositories.airports.writeEntity(airport);
    setStoreEntry(stores.airports, 'airportsById', airport.id, airport);
  }

  /** Does nothing once the airport has been removed. */
  function updateAirport(airportId, changes) {
    return runExclusive(async () => {
      const airport = getAirport(airportId);
      if (airport) await writeAirport({ ...airport, ...changes });
    });
  }

  function removeAirport(airportId) {
    return runExclusive(async () => {
      await repositories.airports.removeEntities([airportId]);
      setStoreEntry(stores.airports, 'airportsById', airportId, undefined);
    });
  }

  return {
    getAirport,
    getVisibleAirport,
    findVisibleAirport,
    requireAirport,
    getAirportIds: () => Object.keys(stores.airports.getState().airportsById),
    loadAirports,
    addAirport: (airport) => runExclusive(() => writeAirport(airport)),
    updateAirport,
    removeAirport,
  };
}
