import { useShallow } from 'zustand/react/shallow';

import { selectLight } from '@stores/viewStore';

import { useFaults } from './useFaults';
import { useRuntimeStore } from './useRuntimeStore';

/** The result of `useFaults` without the faults of decommissioned lights. */
export function useFaultsInService(airportId) {
  const faults = useFaults(airportId);
  return useRuntimeStore(
    'views',
    useShallow((state) =>
      faults.filter(({ lightId }) => !selectLight(state, airportId, lightId)?.decommissionedAt),
    ),
  );
}
