import { useRef, useState } from 'react';
import { createStore } from 'zustand';

import { fitCamera } from '@domain/map/camera';

// Leaves room for the buttons on the right, the scale bar at the bottom and runway designators on the left.
const FIT_PADDING = { top: 16, right: 64, bottom: 32, left: 48 };

/**
 * Tracks the size and camera of a map view, and opens it on `lights`.
 *
 * `cameraStore` changes on every frame of a movement, and only its subscribers render then;
 * `idleCamera` changes when a movement ends. It and `size` are null until the first layout.
 */
export function useMapCamera(lights, bottomInset) {
  const mapRef = useRef(null);
  const [size, setSize] = useState(null);
  const [initialCamera, setInitialCamera] = useState(null);
  const [idleCamera, setIdleCamera] = useState(null);
  const [cameraStore] = useState(() => createStore(() => null));

  function getFittedCamera({ width, height }) {
    const padding = { ...FIT_PADDING, bottom: FIT_PADDING.bottom + bottomInset };
    return fitCamera(lights, { width, height, padding });
  }

  function handleCameraIdle(camera) {
    cameraStore.setState(camera);
    setIdleCamera(camera);
  }

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden screen reports an empty layout.
    if (layout.height === 0) return;
    setSize(layout);
    if (initialCamera) return;
    const camera = getFittedCamera(layout);
    setInitialCamera(camera);
    handleCameraIdle(camera);
  }

  /** @param {Partial<import('@domain/map/camera').Camera>} changes */
  function moveCamera(changes) {
    mapRef.current.moveCamera({ ...cameraStore.getState(), ...changes });
  }

  return {
    size,
    idleCamera,
    cameraStore,
    moveCamera,
    fitLights: () => moveCamera(getFittedCamera(size)),
    mapViewProps: {
      ref: mapRef,
      initialCamera,
      onLayout: handleLayout,
      onCameraChange: cameraStore.setState,
      onCameraIdle: handleCameraIdle,
    },
  };
}
