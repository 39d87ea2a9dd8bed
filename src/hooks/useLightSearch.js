import { useDeferredValue, useMemo, useState } from 'react';

import { createLightFilter } from '@domain/map/lightFilter';

/** Holds a search text, and returns the `matches` among `lights` for it and any filter of `useMapView`. */
export function useLightSearch(lights, { circuitIds, lightSet } = {}) {
  const [searchText, setSearchText] = useState('');
  const [previousLightSet, setPreviousLightSet] = useState(lightSet);
  if (lightSet !== previousLightSet) {
    setPreviousLightSet(lightSet);
    // An earlier search would hide a part of the set that was just asked for.
    if (lightSet) setSearchText('');
  }
  const deferredText = useDeferredValue(searchText);
  const filter = useMemo(
    () => createLightFilter({ searchText: deferredText, circuitIds, codes: lightSet?.codes }),
    [deferredText, circuitIds, lightSet],
  );
  const matches = useMemo(() => filter.filterLights(lights), [filter, lights]);
  return { searchText, setSearchText, filter, matches };
}
