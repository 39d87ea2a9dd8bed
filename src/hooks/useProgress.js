import { selectProgress } from '@stores/progressStore';

import { useRuntimeStore } from './useRuntimeStore';
import { useSession } from './useSession';

/** @returns {import('@stores/progressStore').Progress | null} The signed-in user's run or round. */
export function useProgress(kind, airportId) {
  const userId = useSession().user?.id;
  return useRuntimeStore('progress', (state) => selectProgress(state, { kind, airportId, userId }));
}
