import { createFault } from '@domain/faultUpdates';
import { useLightFaults } from '@hooks/useLightFaults';
import { usePreferences } from '@hooks/usePreferences';
import { useQueue } from '@hooks/useQueue';

function isRefusedReport({ kind, syncState, isAcknowledged }) {
  return kind === 'fault' && syncState === 'failed' && !isAcknowledged;
}

/**
 * @param {import('./form/RecordFormLoader').FormSource} source
 * @returns {import('@domain/forms/actionForm').ActionFormContext}
 */
export function useActionFormContext({ light, editedRecord }) {
  const { torqueUnit } = usePreferences();
  const faults = useLightFaults(light.airportId, light.id);
  const records = useQueue().records.filter((record) => record.lightId === light.id);
  // A refused report is not among the light's faults, but an action stays linked to it until it is discarded.
  const refusedFaults = records
    .filter(isRefusedReport)
    .map((record) => ({ ...createFault(record, light), isRefused: true }));
  const editedIndex = records.findIndex((record) => record.id === editedRecord?.id);
  const laterRecords = editedIndex === -1 ? [] : records.slice(editedIndex + 1);
  return {
    light,
    faults: [...faults, ...refusedFaults],
    torqueUnit,
    editedBody: editedRecord?.body,
    laterBodies: laterRecords.map((record) => record.body),
  };
}
