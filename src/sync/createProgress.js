import { selectProgress } from '@stores/progressStore';
import { setStoreEntry } from '@stores/setStoreEntry';

import { createMutex } from './createMutex';

/**
 * Owns the progress store and its copy on disk. A step that belongs to a record is first stored inside that
 * record, so one write commits both. An operation on a progress that has ended does nothing.
 */
export function createProgress({ adapters, stores, repositories, sessions, clock, scheduler }) {
  const repository = repositories.progress;
  const runExclusive = createMutex();
  const unsavedStepsById = new Map();

  function getProgress(progressId) {
    return stores.progress.getState().progressById[progressId] ?? null;
  }

  function setProgress(progressId, progress) {
    setStoreEntry(stores.progress, 'progressById', progressId, progress);
  }

  function changeProgress(progressId, getChanges) {
    const progress = getProgress(progressId);
    if (progress) setProgress(progressId, { ...progress, ...getChanges(progress) });
  }

  function runWithProgress(progressId, operation) {
    return runExclusive(() => getProgress(progressId) && operation(getProgress(progressId)));
  }

  async function removeProgress(progress) {
    await repository.removeProgress(progress);
    setProgress(progress.id, undefined);
  }

  /** Replaces the user's progress of the same kind at the airport. */
  function startProgress({ kind, airportId, setup = {}, state = {} }) {
    const owner = { kind, airportId, userId: sessions.getSession().user.id };
    return runExclusive(async () => {
      const previousProgress = selectProgress(stores.progress.getState(), owner);
      if (previousProgress) await removeProgress(previousProgress);
      const progress = {
        ...owner,
        id: adapters.createUuid(),
        startedAt: clock.getTimestamp(),
        setup,
        state,
        steps: [],
      };
      await repository.writeProgress(progress);
      setProgress(progress.id, progress);
      return progress;
    });
  }

  function endProgress(progressId) {
    return runWithProgress(progressId, removeProgress);
  }

  /** @param {object | ((state: object) => object)} changes */
  function updateState(progressId, changes) {
    return runWithProgress(progressId, async (progress) => {
      const state = {
        ...progress.state,
        ...(typeof changes === 'function' ? changes(progress.state) : changes),
      };
      await repository.writeHeader({ ...progress, state });
      changeProgress(progressId, () => ({ state }));
    });
  }

  function createStep({ id: progressId, steps }, fields) {
    return { ...fields, progressId, sequence: (steps.at(-1)?.sequence ?? 0) + 1 };
  }

  function publishStep(step) {
    changeProgress(step.progressId, ({ steps }) => ({ steps: [...steps, step] }));
  }

  function unpublishStep(progressId, stepId) {
    changeProgress(progressId, ({ steps }) => ({ steps: steps.filter(({ id }) => id !== stepId) }));
  }

  /** Adds a step that has no record, such as a skipped light. */
  function addStep(progressId, fields) {
    return runWithProgress(progressId, async (progress) => {
      const step = createStep(progress, {
        id: adapters.createUuid(),
        createdAt: clock.getTimestamp(),
        ...fields,
      });
      await repository.writeStep(step);
      publishStep(step);
      return step;
    });
  }

  function removeStoredStep(stepId) {
    unsavedStepsById.delete(stepId);
    return runExclusive(() => repository.removeStep(stepId));
  }

  async function removeStep(progressId, stepId) {
    await removeStoredStep(stepId);
    unpublishStep(progressId, stepId);
  }

  /** Synchronous, so that a screen never renders the record without its step. */
  function publishRecordStep({ id, step: fields, body }) {
    const progress = getProgress(fields?.progressId);
    if (!progress || progress.steps.some((step) => step.id === id)) return;
    const step = createStep(progress, { ...fields, id, createdAt: body.createdAt });
    unsavedStepsById.set(id, step);
    publishStep(step);
  }

  async function writeUnsavedSteps() {
    for (const step of unsavedStepsById.values()) {
      if (getProgress(step.progressId)) await repository.writeStep(step);
      unsavedStepsById.delete(step.id);
    }
  }

  /** Gives published steps keys of their own, since their records leave the queue. Never rejects. */
  async function saveRecordSteps() {
    if (unsavedStepsById.size > 0)
      await scheduler.runTask('saveSteps', () => runExclusive(writeUnsavedSteps));
  }

  /** Also completes what a crash interrupted: a record's step, or the end of a progress saved as a record. */
  async function loadProgress(records) {
    await runExclusive(async () => {
      for (const progress of await repository.readProgressList()) {
        if (!getProgress(progress.id)) setProgress(progress.id, progress);
      }
    });
    records.forEach(publishRecordStep);
    await saveRecordSteps();
    await Promise.all(records.filter(({ id }) => getProgress(id)).map(({ id }) => endProgress(id)));
  }

  return {
    commands: { startProgress, updateState, addStep, removeStep, endProgress },
    loadProgress,
    publishRecordStep,
    saveRecordSteps,
    removeStoredStep,
    unpublishStep,
  };
}
