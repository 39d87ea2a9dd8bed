import { useEffect, useEffectEvent } from 'react';

import { excludeOutliers, fitCamera, focusCamera, MIN_FOCUS_ZOOM } from '@domain/map/camera';
import { listPlanPositions } from '@domain/map/planStyle';

import { useCameraState } from './useCameraState';
import { useFollowMode } from './useFollowMode';

// Leaves room for the runway designators, the buttons on the right and the scale bar at the bottom.
const FIT_PADDING = { top: 48, right: 96, bottom: 40, left: 48 };
const FILTER_CHIP_PADDING = 72;

/**
 * Directs the camera of a LightMap. It opens on the selected light, or else on the lights that
 * pass `filter`, and moves to the light of each new `selection` and to the lights of a filter by codes.
 */
export function useMapCamera({ lights, plan, filter, selection, selectedLight, bottomInset }) {
  function getViewport({ width, height }) {
    const top = filter.hasCodes ? FILTER_CHIP_PADDING : FIT_PADDING.top;
    return { width, height, padding: { ...FIT_PADDING, top, bottom: FIT_PADDING.bottom + bottomInset } };
  }

  function getFittedCamera(viewport) {
    if (lights.length === 0) return fitCamera(excludeOutliers(listPlanPositions(plan)), viewport);
    const airfieldLights = excludeOutliers(lights);
    const matches = filter.filterLights(airfieldLights);
    return fitCamera(matches.length > 0 ? matches : airfieldLights, viewport, airfieldLights);
  }

  const { size, idleCamera, store, getTarget, moveCamera, mapViewProps } = useCameraState((initialSize) => {
    const viewport = getViewport(initialSize);
    const camera = getFittedCamera(viewport);
    return selectedLight ? focusCamera({ ...camera, zoom: MIN_FOCUS_ZOOM }, selectedLight, viewport) : camera;
  });

  function showPosition(position, { shouldZoomIn }) {
    const camera = getTarget();
    const zoom = shouldZoomIn ? Math.max(camera.zoom, MIN_FOCUS_ZOOM) : camera.zoom;
    moveCamera(focusCamera({ ...camera, zoom }, position, getViewport(size)));
  }

  const followMode = useFollowMode(showPosition);

  function fitLights() {
    followMode.stopFollowing();
    moveCamera(getFittedCamera(getViewport(size)));
  }

  const showSelectedLight = useEffectEvent(() => {
    if (!size || !selectedLight) return;
    followMode.stopFollowing();
    showPosition(selectedLight, { shouldZoomIn: true });
  });
  useEffect(() => showSelectedLight(), [selection]);

  const showListedLights = useEffectEvent(() => {
    if (size && filter.hasCodes && !filter.hasSearch) fitLights();
  });
  useEffect(() => showListedLights(), [filter]);

  return {
    size,
    idleCamera,
    store,
    moveCamera,
    fitLights,
    zoomBy: (step) => moveCamera({ zoom: getTarget().zoom + step }),
    ...followMode,
    mapViewProps: { ...mapViewProps, onGestureStart: followMode.stopFollowing },
  };
}
