import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@context/AdaptersContext';
import { useRuntime } from '@context/RuntimeContext';
import { createFaultBody, getInitialFaultValues } from '@domain/forms/faultForm';
import { isFaultUnresolved } from '@domain/faults';
import { useCommand } from '@hooks/useCommand';
import { useFaultFeedback } from '@hooks/useFaultFeedback';
import { useFeedback } from '@hooks/useFeedback';
import { useLightFaults } from '@hooks/useLightFaults';

const CATEGORY = 'lamp_out';

/** Returns the command that reports `light` as out, or adds its `knownFault` to the round without a duplicate. */
export function useLampOutReport({ light, roundId, onReported }) {
  const { t } = useTranslation('round', { keyPrefix: 'map' });
  const { records, progress } = useRuntime();
  const { createUuid } = useAdapters();
  const { showSuccess } = useFeedback();
  const [faultId] = useState(createUuid);
  const { airportId } = light;
  const announceFault = useFaultFeedback(airportId);
  const knownFault = useLightFaults(airportId, light.id).find(
    (fault) =>
      fault.id !== faultId && fault.category === CATEGORY && isFaultUnresolved(fault) && fault.isLinkable,
  );

  const report = useCommand(async () => {
    if (knownFault) {
      await progress.addStep(roundId, { faultId: knownFault.id });
      showSuccess(t('added'));
    } else {
      const body = { id: faultId, ...createFaultBody(getInitialFaultValues({ category: CATEGORY }), light) };
      await records.saveRecord({ kind: 'fault', airportId, body, step: { progressId: roundId, faultId } });
      announceFault(faultId, t('reported'));
    }
    onReported();
  });

  return { knownFault, report };
}
