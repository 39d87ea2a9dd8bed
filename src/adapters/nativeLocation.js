import { LocationManager } from '@maplibre/maplibre-react-native';

export const nativeLocation = {
  /** Prompts unless the user has answered already, and resolves with whether precise location is allowed. */
  requestPermission: () => LocationManager.requestPermissions(),

  /**
   * Reports each new fix until the returned function is called.
   *
   * @param {(position: import('@sync/createPositionTracker').OwnPosition) => void} listener
   */
  subscribe(listener) {
    let isSubscribed = false;
    let previousTimestamp = null;

    function handleUpdate(update) {
      // On iOS, each change of compass heading repeats the last fix, or sends nothing before the first one.
      if (!update?.coords || update.timestamp === previousTimestamp) return;
      previousTimestamp = update.timestamp;
      const { longitude, latitude, accuracy } = update.coords;
      // addListener replays the last fix at once, however old. A negative accuracy marks an invalid fix.
      if (isSubscribed && accuracy >= 0)
        listener({ lon: longitude, lat: latitude, accuracyMetres: accuracy });
    }

    LocationManager.addListener(handleUpdate);
    isSubscribed = true;
    return () => LocationManager.removeListener(handleUpdate);
  },
};
