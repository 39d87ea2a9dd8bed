import { useState } from 'react';

import { createLightSource, updateLightSource } from '@domain/map/lightSource';

/** Returns the map source for `lights`, derived from that of the previous render. */
export function useLightSource(lights) {
  const [source, setSource] = useState(() => createLightSource(lights));
  if (source.lights !== lights) setSource(updateLightSource(source, lights));
  return source;
}
