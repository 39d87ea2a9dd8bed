import { useRuntime } from '@context/RuntimeContext';
import { DEFAULT_TORQUE_DAY_COUNT, getStartOfDay } from '@domain/map/viewDates';

import { useRuntimeStore } from './useRuntimeStore';

/** Returns the ISO timestamp since which a torque counts: midnight on the Torque Status view's date. */
export function useTorqueSince() {
  const { clock } = useRuntime();
  const torqueSince = useRuntimeStore('mapView', (state) => state.torqueSince);
  return torqueSince ?? getStartOfDay(clock.getTime(), DEFAULT_TORQUE_DAY_COUNT);
}
