import { useMemo, useState } from 'react';

import {
  listCoverageItems,
  listSurfaces,
  listSystems,
  selectItemsOnSurfaces,
} from '@domain/inspectionRound/coverage';

/** Holds the surfaces and systems chosen for a round. Every system of a chosen surface starts selected. */
export function useCoverageChoice(lights) {
  const items = useMemo(() => listCoverageItems(lights), [lights]);
  const surfaces = useMemo(() => listSurfaces(items), [items]);
  const [surfaceIds, setSurfaceIds] = useState([]);
  const [excludedSystems, setExcludedSystems] = useState([]);

  const hasSurfaceChoice = surfaces.length > 1;
  const surfaceItems = hasSurfaceChoice ? selectItemsOnSurfaces(items, surfaceIds) : items;
  const systems = listSystems(surfaceItems);

  return {
    items,
    surfaces: hasSurfaceChoice ? surfaces : [],
    surfaceIds,
    setSurfaceIds,
    systems,
    selectedSystems: systems.filter((system) => !excludedSystems.includes(system)),
    setSelectedSystems: (selected) =>
      setExcludedSystems(systems.filter((system) => !selected.includes(system))),
    coverage: surfaceItems.filter(({ lightingSystem }) => !excludedSystems.includes(lightingSystem)),
  };
}
