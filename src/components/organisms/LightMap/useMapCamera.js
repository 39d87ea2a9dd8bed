import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createStore } from 'zustand';

import { excludeOutliers, fitCamera, focusCamera } from '@domain/map/camera';

// Leaves room for the runway designators, the buttons on the right and the scale bar at the bottom.
const FIT_PADDING = { top: 32, right: 96, bottom: 40, left: 48 };

/**
 * Tracks the size and camera of a map view. It opens on the selected light, or else on the lights that
 * pass `filter`, and moves to the light of each new `selection`.
 *
 * `store` changes on every frame of a movement, and only its subscribers render then;
 * `idleCamera` changes when a movement ends. It and `size` are null until the first layout.
 */
export function useMapCamera({ lights, filter, selection, selectedLight, bottomInset }) {
  const mapRef = useRef(null);
  const [size, setSize] = useState(null);
  const [initialCamera, setInitialCamera] = useState(null);
  const [idleCamera, setIdleCamera] = useState(null);
  const [store] = useState(() => createStore(() => null));

  function getViewport({ width, height }) {
    return { width, height, padding: { ...FIT_PADDING, bottom: FIT_PADDING.bottom + bottomInset } };
  }

  function getFittedCamera(viewport) {
    const airfieldLights = excludeOutliers(lights);
    const matches = filter.filterLights(airfieldLights);
    return fitCamera(matches.length > 0 ? matches : airfieldLights, viewport);
  }

  function handleCameraIdle(camera) {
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
    const camera = selectedLight ? focusCamera(fittedCamera, selectedLight, viewport) : fittedCamera;
    setInitialCamera(camera);
    handleCameraIdle(camera);
  }

  /** @param {Partial<import('@domain/map/camera').Camera>} changes */
  function moveCamera(changes) {
    mapRef.current.moveCamera({ ...store.getState(), ...changes });
  }

  const showSelectedLight = useEffectEvent(() => {
    if (size && selectedLight) moveCamera(focusCamera(store.getState(), selectedLight, getViewport(size)));
  });
  useEffect(() => showSelectedLight(), [selection]);

  return {
    size,
    idleCamera,
    store,
    moveCamera,
    fitLights: () => moveCamera(getFittedCamera(getViewport(size))),
    mapViewProps: {
      ref: mapRef,
      initialCamera,
      onLayout: handleLayout,
      onCameraChange: store.setState,
      onCameraIdle: handleCameraIdle,
    },
  };
}
