import { isFaultUnresolved } from '../faults';
import { getPhotometricResult, isReadingFromPreviousUnit } from '../photometry';

const UNSERVICEABLE_CATEGORIES = ['lamp_out', 'dim', 'damaged'];

/** Returns a predicate for the lights that count as unserviceable, given the airport's `faults`. */
export function createOutagePredicate(faults) {
  const faultyLightIds = new Set(
    faults
      .filter((fault) => isFaultUnresolved(fault) && UNSERVICEABLE_CATEGORIES.includes(fault.category))
      .map((fault) => fault.lightId),
  );
  return (light) =>
    faultyLightIds.has(light.id) ||
    (getPhotometricResult(light) === 'fail' && !isReadingFromPreviousUnit(light));
}
