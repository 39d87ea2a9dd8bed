import { useTranslation } from 'react-i18next';

import { useRuntime } from '@context/RuntimeContext';
import { findElementsBrokenBy } from '@domain/serviceability/assessServiceability';
import { describeElement, describeShortfalls } from '@i18n/describeObjective';
import { selectView } from '@stores/viewStore';

import { useFeedback } from './useFeedback';

const BROKEN_OBJECTIVE_DURATION_MS = 10_000;

function findBrokenElements(stores, airportId, faultId) {
  const view = selectView(stores.views.getState(), airportId);
  if (!view?.isComplete) return [];
  const { runwayOperations } = stores.airports.getState().airportsById[airportId];
  return findElementsBrokenBy({ lights: view.lights, faults: view.faults, runwayOperations }, faultId);
}

/**
 * Returns `announceFault(faultId, successTitle)`, to call once a fault is saved. It names the objective that the
 * fault breaks, or else shows `successTitle`.
 */
export function useFaultFeedback(airportId) {
  const { t } = useTranslation('objectives');
  const { stores } = useRuntime();
  const { showSuccess, showError } = useFeedback();

  return function announceFault(faultId, successTitle) {
    const [element, ...otherElements] = findBrokenElements(stores, airportId, faultId);
    if (!element) return showSuccess(successTitle);
    const lines = [describeElement(t, element), ...describeShortfalls(t, element)];
    if (otherElements.length > 0) lines.push(t('otherObjectives', { count: otherElements.length }));
    return showError(t('broken'), lines.join('\n'), { visibilityTime: BROKEN_OBJECTIVE_DURATION_MS });
  };
}
