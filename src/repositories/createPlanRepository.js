import { parseJson } from '@domain/parseJson';

import { runStorageOperation } from './runStorageOperation';

/** @typedef {{updatedAt: string | null, geoJson: object}} CachedPlan */

function getPlanPath(airportId) {
  return `plans/${encodeURIComponent(airportId)}.json`;
}

/** Stores each plan as a file: one can exceed the size limit of a key-value entry. */
export function createPlanRepository({ files }) {
  /** @returns {Promise<CachedPlan | null>} */
  async function readPlan(airportId) {
    const path = getPlanPath(airportId);
    return parseJson(await runStorageOperation(`read ${path}`, () => files.readText(path)));
  }

  function writePlan(airportId, plan) {
    const path = getPlanPath(airportId);
    return runStorageOperation(`write ${path}`, () => files.writeText(path, JSON.stringify(plan)));
  }

  function removePlan(airportId) {
    const path = getPlanPath(airportId);
    return runStorageOperation(`delete ${path}`, () => files.deletePath(path));
  }

  return { readPlan, writePlan, removePlan };
}
