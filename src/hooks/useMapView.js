import { useMemo } from 'react';

import { createFaultsView, createTorqueView } from '@domain/map/views';

import { useRuntimeStore } from './useRuntimeStore';
import { useTorqueSince } from './useTorqueSince';

/** Returns the map's views, the selected one, and the functions that change the selection. */
export function useMapView() {
  const { viewName, selectView, setTorqueSince } = useRuntimeStore('mapView');
  const torqueSince = useTorqueSince();
  const views = useMemo(() => [createFaultsView(), createTorqueView(torqueSince)], [torqueSince]);
  const view = views.find(({ name }) => name === viewName);
  return { views, view, selectView, torqueSince, setTorqueSince };
}
