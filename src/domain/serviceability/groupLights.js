import { getDesignatorKey, parseDirections } from './designators';
import { STANDALONE_OBJECTIVES, SYSTEMS_WITHOUT_OBJECTIVE } from './objectives';

/** @typedef {import('@services/api/types').Light} Light */
/** @typedef {{system: string, designator: string, directions: string[], lights: Light[], outLights: Light[]}} LightGroup */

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
  const groupsByKey = {};
  const unassessedLights = [];

  function getGroupOfAnySpelling(light) {
    return (groupsByKey[`${light.lightingSystem}/${getDesignatorKey(light.surfaceDesignator)}`] ??=
      createGroup(light));
  }

  function getGroup(light) {
    const groupsByDesignator = (groupsBySystem[light.lightingSystem] ??= Object.create(null));
    return (groupsByDesignator[light.surfaceDesignator] ??= getGroupOfAnySpelling(light));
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
  return { groups: Object.values(groupsByKey), unassessedLights };
}

export function mergeGroups(groups) {
  return {
    lights: [].concat(...groups.map((group) => group.lights)),
    outLights: groups.flatMap((group) => group.outLights),
  };
}

/**
 * Returns, as groups, the rows that run on from one of `groups` into another and have lights out in both. A row id
 * whose indexes repeat is instead taken to name a separate row in each group.
 */
export function findSharedRows(groups) {
  const groupsByRowId = new Map();
  for (const group of groups) {
    for (const { lightRowId } of group.outLights) {
      groupsByRowId.set(lightRowId, (groupsByRowId.get(lightRowId) ?? new Set()).add(group));
    }
  }
  const sharedRowIds = [...groupsByRowId.keys()].filter(
    (rowId) => rowId !== null && groupsByRowId.get(rowId).size > 1,
  );
  return sharedRowIds
    .map((rowId) => {
      const { lights, outLights } = mergeGroups(groups);
      const isInRow = (light) => light.lightRowId === rowId && light.lightRowIndex !== null;
      return {
        groups: groupsByRowId.get(rowId),
        lights: lights.filter(isInRow),
        outLights: outLights.filter(isInRow),
      };
    })
    .filter(({ lights }) => new Set(lights.map((light) => light.lightRowIndex)).size === lights.length);
}

/** Returns `group` together with the rest of each shared row that passes through it. */
export function extendAlongRows(group, sharedRows) {
  const ownRows = sharedRows.filter((row) => row.groups.has(group));
  if (ownRows.length === 0) return group;
  const { lights, outLights } = mergeGroups([group, ...ownRows]);
  return { lights, outLights: [...new Set(outLights)] };
}
