import { useRef, useState } from 'react';
import { createStore } from 'zustand';

/**
 * Tracks the size and camera of a map view, which opens on `getInitialCamera(size)`.
 *
 * `store` changes on every frame of a movement, and only its subscribers render then;
 * `idleCamera` changes when a movement ends. It and `size` are null until the first layout.
 */
export function useCameraState(getInitialCamera) {
  const mapRef = useRef(null);
  // The destination of the movement in progress. A further change builds on it, not on a frame on the way.
  const targetRef = useRef(null);
  const [size, setSize] = useState(null);
  const [initialCamera, setInitialCamera] = useState(null);
  const [idleCamera, setIdleCamera] = useState(null);
  const [store] = useState(() => createStore(() => null));

  function onCameraIdle(camera) {
    targetRef.current = null;
    store.setState(camera);
    setIdleCamera(camera);
  }

  function onLayout({ nativeEvent: { layout } }) {
    // A hidden screen reports an empty layout.
    if (layout.height === 0) return;
    setSize(layout);
    if (initialCamera) return;
    const camera = getInitialCamera(layout);
    setInitialCamera(camera);
    onCameraIdle(camera);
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

  const mapViewProps = { ref: mapRef, initialCamera, onLayout, onCameraChange: store.setState, onCameraIdle };
  return { size, idleCamera, store, getTarget, moveCamera, mapViewProps };
}
