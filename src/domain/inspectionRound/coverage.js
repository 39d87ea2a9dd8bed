import { compareNaturally } from '../map/lightOrder';

/**
 * The lights of one system on one runway or taxiway. Either is null where the register does not say.
 * @typedef {{surfaceDesignator: string | null, lightingSystem: string | null, lightCount: number}} CoverageItem
 */

const RUNWAY_DESIGNATOR = /^\d{1,2}[LRC]?([/-]\d{1,2}[LRC]?)?$/i;
// In the order in which a vehicle passes them.
const RUNWAY_SYSTEMS = [
  'approach_outer',
  'approach_inner',
  'threshold',
  'papi',
  'touchdown_zone',
  'runway_edge',
  'runway_centerline',
  'runway_end',
];
const TAXIWAY_SYSTEMS = ['taxiway_centerline', 'taxiway_edge', 'stop_bar'];
const SYSTEM_ORDER = [...RUNWAY_SYSTEMS, ...TAXIWAY_SYSTEMS, 'other', null];

export const SURFACE_KINDS = ['runway', 'taxiway', 'other'];

/** @returns {'runway' | 'taxiway' | 'other'} For a light or a coverage item. */
export function getSurfaceKind({ surfaceDesignator, lightingSystem }) {
  if (surfaceDesignator === null || lightingSystem === 'other') return 'other';
  if (lightingSystem === null) return RUNWAY_DESIGNATOR.test(surfaceDesignator) ? 'runway' : 'taxiway';
  return RUNWAY_SYSTEMS.includes(lightingSystem) ? 'runway' : 'taxiway';
}

/** Lights of no listed system, such as those of each stand, are one item for the whole airfield. */
function getCoveredDesignator({ surfaceDesignator, lightingSystem }) {
  return lightingSystem === 'other' ? null : surfaceDesignator;
}

/** A light has the same key as the coverage item that it belongs to. */
export function getCoverageKey(lightOrItem) {
  return `${lightOrItem.lightingSystem}:${getCoveredDesignator(lightOrItem) ?? ''}`;
}

function compareItems(first, second) {
  return (
    SURFACE_KINDS.indexOf(getSurfaceKind(first)) - SURFACE_KINDS.indexOf(getSurfaceKind(second)) ||
    compareNaturally(first.surfaceDesignator ?? '', second.surfaceDesignator ?? '') ||
    SYSTEM_ORDER.indexOf(first.lightingSystem) - SYSTEM_ORDER.indexOf(second.lightingSystem)
  );
}

/** @returns {CoverageItem[]} Every light is in exactly one item. */
export function listCoverageItems(lights) {
  const itemsByKey = new Map();
  for (const light of lights) {
    const key = getCoverageKey(light);
    if (!itemsByKey.has(key)) {
      const { lightingSystem } = light;
      itemsByKey.set(key, { surfaceDesignator: getCoveredDesignator(light), lightingSystem, lightCount: 0 });
    }
    itemsByKey.get(key).lightCount += 1;
  }
  return [...itemsByKey.values()].sort(compareItems);
}

/** The lights of "09L/27R" serve both of its directions. */
function getItemSurfaces(item) {
  const kind = getSurfaceKind(item);
  const isSplittable = kind === 'runway' && RUNWAY_DESIGNATOR.test(item.surfaceDesignator);
  const names = isSplittable ? item.surfaceDesignator.split(/[/-]/) : [item.surfaceDesignator];
  return names.map((name) => ({ id: `${kind}:${name}`, kind, name }));
}

/** @returns {{id: string, kind: string, name: string | null}[]} Runway directions, taxiways and the rest. */
export function listSurfaces(items) {
  const surfacesById = new Map(items.flatMap(getItemSurfaces).map((surface) => [surface.id, surface]));
  return [...surfacesById.values()].sort((first, second) =>
    compareNaturally(first.name ?? '', second.name ?? ''),
  );
}

export function selectItemsOnSurfaces(items, surfaceIds) {
  return items.filter((item) => getItemSurfaces(item).some(({ id }) => surfaceIds.includes(id)));
}

export function listSystems(items) {
  return SYSTEM_ORDER.filter((system) => items.some(({ lightingSystem }) => lightingSystem === system));
}

/** Returns those of `lightsOrItems` that `coverage` includes. */
export function selectCovered(lightsOrItems, coverage) {
  const keys = new Set(coverage.map(getCoverageKey));
  return lightsOrItems.filter((lightOrItem) => keys.has(getCoverageKey(lightOrItem)));
}
