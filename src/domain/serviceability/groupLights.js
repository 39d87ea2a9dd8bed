import { STANDALONE_OBJECTIVES, SYSTEMS_WITHOUT_OBJECTIVE } from './objectives';

/** @typedef {import('@services/api/types').Light} Light */
/** @typedef {{system: string, designator: string, directions: string[], lights: Light[], outLights: Light[]}} LightGroup */

const RUNWAY_PATTERN = /^(?:RWY|RUNWAY)?(\d{1,2}[LCR]?)(?:[/–-](\d{1,2}[LCR]?))?$/;

/** Returns ["09L", "27R"] for "09L/27R" or "Rwy 9L-27R", and nothing for what is not a runway. */
function parseDirections(designator) {
  const [, ...directions] = designator.toUpperCase().replace(/\s/g, '').match(RUNWAY_PATTERN) ?? [];
  return directions.filter(Boolean).map((direction) => direction.replace(/^\d(?!\d)/, '0$&'));
}

function createGroup({ lightingSystem: system, surfaceDesignator: designator }) {
  const isRunwaySystem = !(system in STANDALONE_OBJECTIVES) && !SYSTEMS_WITHOUT_OBJECTIVE.includes(system);
  const directions = isRunwaySystem ? parseDirections(designator) : [];
  return {
    system,
    designator,
    directions,
    isAssignable: !isRunwaySystem || directions.length > 0,
    lights: [],
    outLights: [],
  };
}

/**
 * Groups `lights` by system and designator in one pass.
 * @returns {{groups: LightGroup[], unassessedLights: Light[]}}
 */
export function groupLights(lights, isOut) {
  const groupsBySystem = {};
  const unassessedLights = [];

  function getGroup(light) {
    const groupsByDesignator = (groupsBySystem[light.lightingSystem] ??= Object.create(null));
    return (groupsByDesignator[light.surfaceDesignator] ??= createGroup(light));
  }

  for (const light of lights) {
    const group = light.lightingSystem === null || light.surfaceDesignator === null ? null : getGroup(light);
    if (!group?.isAssignable) {
      unassessedLights.push(light);
      continue;
    }
    group.lights.push(light);
    if (isOut(light)) group.outLights.push(light);
  }
  return { groups: Object.values(groupsBySystem).flatMap(Object.values), unassessedLights };
}

export function mergeGroups(groups) {
  return {
    lights: [].concat(...groups.map((group) => group.lights)),
    outLights: groups.flatMap((group) => group.outLights),
  };
}
