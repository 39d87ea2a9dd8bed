import { parseJson } from '@domain/parseJson';

import { createEntityRepository } from './createEntityRepository';
import { runStorageOperation } from './runStorageOperation';

function accessSetup(progressId, operation) {
  const path = `progress/${progressId}.json`;
  return runStorageOperation(`access ${path}`, () => operation(path));
}

/** Stores a Progress in three parts, so that a change rewrites little: a setup file, a header, and steps. */
export function createProgressRepository({ storage, files }) {
  const headers = createEntityRepository({ storage, keyPrefix: 'progress/' });
  const steps = createEntityRepository({ storage, keyPrefix: 'progressSteps/' });

  /** @returns {Promise<import('@stores/progressStore').Progress[]>} Omits one whose setup is unreadable. */
  async function readProgressList() {
    const { entities: allSteps } = await steps.readEntities();
    allSteps.sort((first, second) => first.sequence - second.sequence);
    const progressList = [];
    for (const header of (await headers.readEntities()).entities) {
      const setup = parseJson(await accessSetup(header.id, (path) => files.readText(path)).catch(() => null));
      const ownSteps = allSteps.filter(({ progressId }) => progressId === header.id);
      if (setup !== null) progressList.push({ ...header, setup, steps: ownSteps });
    }
    return progressList;
  }

  function writeHeader({ id, kind, airportId, userId, startedAt, state }) {
    return headers.writeEntity({ id, kind, airportId, userId, startedAt, state });
  }

  async function writeProgress(progress) {
    await accessSetup(progress.id, (path) => files.writeText(path, JSON.stringify(progress.setup)));
    await writeHeader(progress);
  }

  /** Without its header a progress no longer exists, so a failure to delete the rest only wastes space. */
  async function removeProgress(progress) {
    await headers.removeEntities([progress.id]);
    await Promise.allSettled([
      steps.removeEntities(progress.steps.map(({ id }) => id)),
      accessSetup(progress.id, (path) => files.deletePath(path)),
    ]);
  }

  return {
    readProgressList,
    writeProgress,
    writeHeader,
    removeProgress,
    writeStep: steps.writeEntity,
    removeStep: (stepId) => steps.removeEntities([stepId]),
  };
}
