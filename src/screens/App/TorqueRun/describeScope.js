import { joinParts } from '@i18n/joinParts';

/** Returns a text such as "09L/27R · Runway centre line". It is empty for the full scope. */
export function describeScope(t, { surfaceDesignator, lightingSystem }) {
  return joinParts(surfaceDesignator, lightingSystem && t(`lights:system.${lightingSystem}`));
}
