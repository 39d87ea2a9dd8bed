const NO_POINTS = [];

/**
 * @typedef {object} AirportState
 * @property {number | null} openFaultCount Null until the cache is loaded and complete.
 * @property {number | null} inProgressFaultCount Null whenever `openFaultCount` is.
 * @property {[number, number][]} samplePoints
 * @property {{loadedCount: number, totalCount: number} | null} download Progress of the first download.
 * @property {Error | null} error The failure of the latest download.
 */

/** @typedef {import('./airportStore').StoredAirport & AirportState} AirportSummary */

/** @returns {AirportSummary} */
export function summarizeAirport({ airport, view, error }) {
  const isDownloaded = view ? view.isComplete : airport.lastSyncAt !== null;
  const loadedCount = view?.lights.length ?? 0;
  return {
    ...airport,
    lightCount: view?.isComplete ? loadedCount : airport.lightCount,
    openFaultCount: view?.isComplete ? view.openFaultCount : null,
    inProgressFaultCount: view?.isComplete ? view.inProgressFaultCount : null,
    samplePoints: view?.samplePoints ?? NO_POINTS,
    download: isDownloaded ? null : { loadedCount, totalCount: Math.max(airport.lightCount, loadedCount) },
    error,
  };
}
