import { useMemo } from 'react';

import { TORQUE_RUN_KIND, deriveRunState } from '@domain/torqueRun/runState';
import { getFeedItem } from '@stores/feed';
import { selectView } from '@stores/viewStore';

import { useProgress } from './useProgress';
import { useRuntimeStore } from './useRuntimeStore';

/** @typedef {import('@stores/progressStore').Progress & import('@domain/torqueRun/runState').RunState} TorqueRun */

/** @returns {TorqueRun | null} The user's run at the airport. Null also while its lights are loading. */
export function useTorqueRun(airportId) {
  const progress = useProgress(TORQUE_RUN_KIND, airportId);
  const allLights = useRuntimeStore('views', (state) => {
    const view = selectView(state, airportId);
    return view?.isComplete ? view.allLights : null;
  });
  return useMemo(
    () =>
      progress &&
      allLights && { ...progress, ...deriveRunState(progress, (id) => getFeedItem(allLights, id)) },
    [progress, allLights],
  );
}
