import { useMemo } from 'react';

import { useRuntime } from '@context/RuntimeContext';
import { summarizeBacklog } from '@domain/faultBacklog';
import { groupFaultsByStatus } from '@domain/faultList';
import { countLights } from '@domain/map/views';
import { useFaultsInService } from '@hooks/useFaultsInService';
import { useInspectionRounds } from '@hooks/useInspectionRounds';
import { useMapView } from '@hooks/useMapView';

/** Returns the figures that the Overview and the handover text share. They follow the map's torque date. */
export function useShiftSummary(airport, lights) {
  const { clock } = useRuntime();
  const { views, torqueSince } = useMapView(airport);
  const faults = useFaultsInService(airport.id);
  const [lastRound] = useInspectionRounds(airport.id);
  const [torqueCounts, inspectionCounts] = useMemo(
    () =>
      ['torque', 'inspection'].map((name) =>
        countLights(
          lights,
          views.find((view) => view.name === name),
        ),
      ),
    [lights, views],
  );
  return {
    torqueSince,
    torqueCounts,
    inspectionCounts,
    faultsByStatus: groupFaultsByStatus(faults),
    backlog: summarizeBacklog(faults, clock.getTime()),
    lastRound,
  };
}
