import { useDeferredValue, useMemo, useState } from 'react';

import { createLightFilter } from '@domain/map/lightFilter';

/** Holds a search text, and returns the `matches` among `lights` for it and `circuitIds`. */
export function useLightSearch(lights, circuitIds) {
  const [searchText, setSearchText] = useState('');
  const deferredText = useDeferredValue(searchText);
  const filter = useMemo(
    () => createLightFilter({ searchText: deferredText, circuitIds }),
    [deferredText, circuitIds],
  );
  const matches = useMemo(() => filter.filterLights(lights), [filter, lights]);
  return { searchText, setSearchText, filter, matches };
}
