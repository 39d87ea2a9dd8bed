import { shallow } from 'zustand/vanilla/shallow';

import { buildImagerySource, getAirportUrlPrefix, getImageryStyleUrl } from '@domain/map/imagery';
import { runStorageOperation } from '@repositories/runStorageOperation';
import { setStoreEntry } from '@stores/setStoreEntry';

import { createMutex } from './createMutex';

/**
 * @typedef {object} ImageryPack The offline copy of an airport's imagery.
 * @property {string} version
 * @property {'downloading' | 'interrupted' | 'complete'} status
 * @property {number} percentage
 */

/** Gives the map's tile requests their session tokens, and manages the offline imagery packs. */
export function createImagery({ adapters, config, stores, sessions, airportRegistry, scheduler }) {
  const runExclusive = createMutex();
  let tokensByUrlPrefix = {};

  function getBaseUrl(airport) {
    return config.resolveServerUrl(airport.systemUrl);
  }

  function setPack(airportId, pack) {
    setStoreEntry(stores.imagery, 'packsByAirportId', airportId, pack);
  }

  function runPackOperation(operation) {
    return runExclusive(() =>
      runStorageOperation('access the imagery packs', () => operation(adapters.map.tileCache)),
    );
  }

  function loadPack(airportId) {
    return runPackOperation(async (tileCache) => {
      if (airportId in stores.imagery.getState().packsByAirportId) return;
      setPack(airportId, await tileCache.getPack(airportId));
    });
  }

  /** Starts or resumes the download. Its progress appears in the `imagery` store. */
  function downloadPack(airport) {
    const { version, bounds } = airport.imagery;
    const styleUrl = getImageryStyleUrl(getBaseUrl(airport), airport.id);
    return runPackOperation((tileCache) =>
      tileCache.downloadPack({ id: airport.id, version, bounds, styleUrl }, (progress) =>
        setPack(airport.id, { version, ...progress }),
      ),
    );
  }

  /** Also cancels a download in progress. */
  function removePack(airportId) {
    return runPackOperation(async (tileCache) => {
      await tileCache.deletePack(airportId);
      setPack(airportId, null);
    });
  }

  function updateTokens() {
    const entries = airportRegistry
      .getAirportIds()
      .map(airportRegistry.getVisibleAirport)
      .filter((airport) => airport?.imagery)
      .map((airport) => [
        getAirportUrlPrefix(getBaseUrl(airport), airport.id),
        sessions.getSession(airport.systemUrl)?.token,
      ]);
    const tokens = Object.fromEntries(entries.filter(([, token]) => token));
    if (shallow(tokens, tokensByUrlPrefix)) return;
    tokensByUrlPrefix = tokens;
    adapters.map.tileCache.setTokens(tokens);
  }

  function removeOrphanedPacks({ airportsById }, previousState) {
    Object.values(previousState.airportsById)
      .filter(({ id, imagery }) => imagery && !airportsById[id]?.imagery)
      .forEach(({ id }) => scheduler.runTask(`removePack/${id}`, () => removePack(id)));
  }

  stores.session.subscribe(updateTokens);
  stores.airports.subscribe(updateTokens);
  stores.airports.subscribe(removeOrphanedPacks);

  return {
    getSource: (airport) => buildImagerySource(getBaseUrl(airport), airport),
    loadPack,
    downloadPack,
    removePack,
  };
}
