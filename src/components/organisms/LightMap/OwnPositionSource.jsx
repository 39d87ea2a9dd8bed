import { useEffect, useEffectEvent, useMemo } from 'react';

import { useAdapters } from '@context/AdaptersContext';
import { buildOwnPositionLayers, serializeOwnPosition } from '@domain/map/ownPosition';
import { useOwnPosition } from '@hooks/useOwnPosition';
import { mapColors } from '@themes/map';

// Below the dots, so that the marker never hides the light at the engineer's feet.
const LAYERS = buildOwnPositionLayers(mapColors).map((layer) => ({ ...layer, beforeId: 'lights' }));

/** Draws the phone's position and its accuracy, and passes each new one to `onMove`. */
export function OwnPositionSource({ onMove }) {
  const { GeoJsonSource } = useAdapters().map;
  const { status, position } = useOwnPosition();
  const data = useMemo(() => serializeOwnPosition(position), [position]);

  const reportMove = useEffectEvent(() => onMove?.(position));
  useEffect(() => {
    if (position) reportMove();
  }, [position]);

  const isTracking = status === 'searching' || status === 'ready';
  return isTracking && <GeoJsonSource id="own-position" data={data} layers={LAYERS} />;
}
