import { shallow } from 'zustand/vanilla/shallow';

/** @typedef {{lon: number, lat: number, accuracyMetres: number}} OwnPosition */

// An older fix would suggest the wrong lights to someone who has moved on.
const FIX_TIMEOUT_MS = 30_000;
// Bridges a change of screen. On iOS, the location service also ignores a start that directly follows a stop.
const STOP_DELAY_MS = 3000;

/** Keeps the `position` store current while a screen watches it. The position is never stored or sent. */
export function createPositionTracker({ adapters, stores }) {
  let watcherCount = 0;
  let unsubscribe = null;
  let fixTimer;
  let stopTimer;

  function clearPosition() {
    stores.position.setState({ position: null });
  }

  function handleFix(position) {
    clearTimeout(fixTimer);
    fixTimer = setTimeout(clearPosition, FIX_TIMEOUT_MS);
    if (!shallow(position, stores.position.getState().position)) stores.position.setState({ position });
  }

  function stopUpdates() {
    unsubscribe();
    unsubscribe = null;
    clearTimeout(fixTimer);
    clearPosition();
  }

  /** Requires the permission. Returns the function that ends this watch. */
  function watchPosition() {
    watcherCount += 1;
    clearTimeout(stopTimer);
    unsubscribe ??= adapters.location.subscribe(handleFix);
    return () => {
      watcherCount -= 1;
      if (watcherCount === 0) stopTimer = setTimeout(stopUpdates, STOP_DELAY_MS);
    };
  }

  /** Asks for the permission unless it is granted already, and resolves with whether it is. */
  async function requestPermission() {
    const isGranted = stores.position.getState().isGranted || (await adapters.location.requestPermission());
    stores.position.setState({ isGranted });
    return isGranted;
  }

  return { watchPosition, requestPermission };
}
