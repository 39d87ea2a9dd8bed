import { joinParts } from './joinParts';

const LOW_VISIBILITY_SYSTEMS = ['stop_bar', 'taxiway_centerline'];

export function getElementSystemLabel(t, { system }) {
  return t(system === 'approach' ? 'objectives:approach' : `lights:system.${system}`);
}

/** Returns a text such as "09L · Runway centre line · CAT II/III". */
export function describeElement(t, element) {
  const { designator, operation, system } = element;
  const condition = LOW_VISIBILITY_SYSTEMS.includes(system) && t('objectives:lowVisibility');
  return joinParts(
    designator,
    getElementSystemLabel(t, element),
    operation ? t(`objectives:operation.${operation}`) : condition,
  );
}

/** Returns one text for each reason why `element` is below its objective. */
export function describeShortfalls(t, { lights, outLights, spareCount, adjacentPairs }) {
  const pairTexts = adjacentPairs.map(([first, second]) =>
    t('objectives:adjacentPair', { first: first.code, second: second.code }),
  );
  if (spareCount >= 0) return pairTexts;
  const outCount = outLights.length;
  return [
    t('objectives:outCount', { outCount, lightCount: lights.length, allowedCount: outCount + spareCount }),
    ...pairTexts,
  ];
}
