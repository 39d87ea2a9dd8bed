import { createFakeLocation } from '../fakes/createFakeLocation';
import { showPermissionPrompt } from './showPermissionPrompt';

const FIX_INTERVAL_MS = 1000;
// On runway 09L of the demo airport EGXX.
const DEFAULT_POSITION = { lon: -2.04792, lat: 54.46647, accuracyMetres: 8 };

/** Reports a simulated position, which `window.flarepathLocation.setPosition({lon, lat})` changes. */
export function createPreviewLocation() {
  const location = createFakeLocation({ showPermissionPrompt: () => showPermissionPrompt('your location') });
  let position = DEFAULT_POSITION;
  setInterval(() => location.setPosition(position), FIX_INTERVAL_MS);
  window.flarepathLocation = {
    setPosition(nextPosition) {
      position = nextPosition;
      location.setPosition(position);
    },
  };
  return location;
}
