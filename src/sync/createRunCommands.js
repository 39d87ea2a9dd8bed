import { hasUncheckedBolts, isActionComplete } from '@domain/actions';
import { findContinuation, findNextIndex } from '@domain/torqueRun/runState';

const UNDO_HOLD_MS = 5000;

/**
 * Returns what the engineer can do in `run`. Each command resolves once its effect is on disk.
 * @param {import('@hooks/useTorqueRun').TorqueRun} run
 */
export function createRunCommands(run, { runtime: { records, progress, clock }, adapters }) {
  const { isReversed, wrench } = run.state;
  const lastStep = run.steps.at(-1);
  const index = run.currentIndex ?? lastStep.index;
  const getNextIndex = () => findNextIndex(run.statuses, index, isReversed);
  const addStep = (nextIndex, outcome) => progress.addStep(run.id, { index, nextIndex, outcome });
  // A step that starts at its own target is the engineer's choice, and so never a jump.
  const goToIndex = (target) => progress.addStep(run.id, { index: target, nextIndex: target });

  async function recordTorque({ torqueNm, boltsChecked, note = '' }) {
    const light = run.route[index];
    const body = {
      id: adapters.createUuid(),
      lightId: light.id,
      type: 'torque',
      torqueNm,
      boltsChecked,
      note,
      ...wrench,
    };
    const isComplete = isActionComplete(body, light);
    const outcome = isComplete ? 'done' : 'out_of_range';
    const step = { progressId: run.id, index, nextIndex: getNextIndex(), outcome };
    await records.saveRecord({ kind: 'action', airportId: run.airportId, body, holdMs: UNDO_HOLD_MS, step });
    if (isComplete && !hasUncheckedBolts(body, light)) adapters.haptics.notifySuccess();
    else adapters.haptics.notifyWarning();
  }

  async function continueRun() {
    const continuation = findContinuation(run.statuses, index, isReversed);
    await progress.updateState(run.id, { isReversed: continuation.isReversed });
    await addStep(continuation.nextIndex);
  }

  return {
    recordTorque,
    continueRun,
    goToIndex,
    confirmArrival: () => goToIndex(index),
    showSummary: () => addStep(null),
    goToNextLight: () => addStep(getNextIndex()),
    skipLight: () => addStep(getNextIndex(), run.statuses[index] === 'pending' ? 'skipped' : undefined),
    undoStep: () =>
      lastStep.outcome === 'skipped'
        ? progress.removeStep(run.id, lastStep.id)
        : records.undoRecord(lastStep.id),
    reverseDirection: () => progress.updateState(run.id, { isReversed: !isReversed }),
    /** @param {{wrench: object, setting: object}} changes */
    setWrench: (changes) =>
      progress.updateState(run.id, { ...changes, wrenchSetAt: new Date(clock.getTime()).toISOString() }),
    finishRun: () => progress.endProgress(run.id),
  };
}
