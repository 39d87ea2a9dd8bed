import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { assessServiceability } from '@domain/serviceability/assessServiceability';
import { selectView } from '@stores/viewStore';

import { useRuntimeStore } from './useRuntimeStore';
import { useStoredAirport } from './useStoredAirport';

/**
 * @returns {import('@domain/serviceability/assessServiceability').Assessment | null} With queued records counted.
 *   Null until the airport's first download is whole.
 */
export function useServiceability(airportId) {
  const runwayOperations = useStoredAirport(airportId)?.runwayOperations;
  const latestView = useRuntimeStore('views', (state) => selectView(state, airportId));
  // A hidden tab stays mounted, and must not assess the airport again for each torque of a run.
  const [view, setView] = useState(latestView);
  if (useIsFocused() && view !== latestView) setView(latestView);
  return useMemo(
    () =>
      view?.isComplete && runwayOperations
        ? assessServiceability({ lights: view.lights, faults: view.faults, runwayOperations })
        : null,
    [view, runwayOperations],
  );
}
