import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createStore } from 'zustand';

import { excludeOutliers, fitCamera, focusCamera, MIN_FOCUS_ZOOM } from '@domain/map/camera';
import { listPlanPositions } from '@domain/map/planStyle';

import { useFollowMode } from './useFollowMode';

// Leaves room for the runway designators, the buttons on the right and the scale bar at the bottom.
const FIT_PADDING = { top: 48, right: 96, bottom: 40, left: 48 };
const FILTER_CHIP_PADDING = 72;

/**
 * Tracks the size and camera of a map view. It opens on the selected light, or else on the lights that
 * pass `filter`, and moves to the light of each new `selection` and to the lights of a filter by codes.
 *
 * `store` changes on every frame of a movement, and only its subscribers render then;
 * `idleCamera` changes when a movement ends. It and `size` are null until the first layout.
 */
export function useMapCamera({ lights, plan, filter, selection, selectedLight, bottomInset }) {
  const mapRef = useRef(null);
  // The destination of the movement in progress. A further change builds on it, not on a frame on the way.
  const targetRef = useRef(null);
  const [size, setSize] = useState(null);
  const [initialCamera, setInitialCamera] = useState(null);
  const [idleCamera, setIdleCamera] = useState(null);
  const [store] = useState(() => createStore(() => null));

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

  function handleCameraIdle(camera) {
    targetRef.current = null;
    store.setState(camera);
    setIdleCamera(camera);
  }

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden screen reports an empty layout.
    if (layout.height === 0) return;
    setSize(layout);
    if (initialCamera) return;
    const viewport = getViewport(layout);
    const fittedCamera = getFittedCamera(viewport);
    const camera = selectedLight
      ? focusCamera({ ...fittedCamera, zoom: MIN_FOCUS_ZOOM }, selectedLight, viewport)
      : fittedCamera;
    setInitialCamera(camera);
    handleCameraIdle(camera);
  }

  function getTarget() {
    return targetRef.current ?? store.getState();
  }

  /** @param {Partial<import('@domain/map/camera').Camera>} changes */
  function moveCamera(changes) {
    const camera = { ...getTarget(), ...changes };
    mapRef.current.moveCamera(camera);
    targetRef.current = camera;
  }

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
    mapViewProps: {
      ref: mapRef,
      initialCamera,
      onLayout: handleLayout,
      onCameraChange: store.setState,
      onCameraIdle: handleCameraIdle,
      onGestureStart: followMode.stopFollowing,
    },
  };
}
