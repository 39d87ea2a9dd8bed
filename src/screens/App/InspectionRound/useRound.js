import { useRuntime } from '@context/RuntimeContext';
import { createChecklist, getRecordedCoverage, isFoundOnRound } from '@domain/inspectionRound/checklist';
import { useAdapters } from '@context/AdaptersContext';
import { useAirportUser } from '@hooks/useAirportUser';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { useFaults } from '@hooks/useFaults';
import { useFeedback } from '@hooks/useFeedback';

export const ROUND_KIND = 'inspection_round';

/** Returns the coverage, checklist and faults of the round `progress`, and the command that ticks a row. */
export function useRound(airportId, progress) {
  const runtime = useRuntime();
  const { haptics } = useAdapters();
  const { showError } = useFeedback();
  const getErrorMessage = useErrorMessage();
  const userId = useAirportUser(airportId)?.id;
  const faults = useFaults(airportId, (fault) => isFoundOnRound(fault, { progress, userId }));
  const coverage = getRecordedCoverage(progress);

  async function toggleRow({ key, checkedAt }) {
    const checkTime = checkedAt ? null : new Date(runtime.clock.getTime()).toISOString();
    try {
      await runtime.progress.updateState(progress.id, ({ checkTimesByRowKey }) => ({
        checkTimesByRowKey: { ...checkTimesByRowKey, [key]: checkTime },
      }));
      haptics.notifySuccess();
    } catch (error) {
      showError(getErrorMessage(error));
    }
  }

  return { coverage, rows: createChecklist(coverage), faults, toggleRow };
}
