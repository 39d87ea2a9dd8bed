import { useMemo } from 'react';

import { useRuntime } from '@context/RuntimeContext';
import { getInspectionThresholds } from '@domain/map/inspectionDue';
import { getStartOfDay } from '@domain/map/viewDates';
import { createFaultsView, createInspectionView, createTorqueView } from '@domain/map/views';

import { useRuntimeStore } from './useRuntimeStore';
import { useTorqueSince } from './useTorqueSince';

const ALL_CIRCUITS = [];

/** Returns the views and the filter that an airport's map and light list share, with their setters. */
export function useMapView({ id: airportId, inspectionIntervalDays }) {
  const state = useRuntimeStore('mapView');
  const torqueSince = useTorqueSince();
  const today = getStartOfDay(useRuntime().clock.getTime());
  const views = useMemo(
    () => [
      createFaultsView(),
      createTorqueView(torqueSince),
      createInspectionView(getInspectionThresholds(today, inspectionIntervalDays)),
    ],
    [torqueSince, today, inspectionIntervalDays],
  );
  const { circuitIds = ALL_CIRCUITS, lightSet = null } = state.filtersByAirportId[airportId] ?? {};
  return {
    views,
    view: views.find(({ name }) => name === state.viewName),
    selectView: state.selectView,
    torqueSince,
    setTorqueSince: state.setTorqueSince,
    circuitIds,
    lightSet,
    isFiltered: circuitIds.length > 0 || lightSet !== null,
    clearFilter: () => state.selectCircuits(airportId, ALL_CIRCUITS),
    selectCircuits: (circuitIds) => state.selectCircuits(airportId, circuitIds),
  };
}
