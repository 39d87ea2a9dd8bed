import { getFaultStatusPill } from './describeFault';
import { joinParts } from './joinParts';

/** Returns the name of the light's lighting system, else the register's `type`, else null. */
export function getLightKind(t, { lightingSystem, type }) {
  return lightingSystem && lightingSystem !== 'other' ? t(`lights:system.${lightingSystem}`) : type;
}

/** Returns a line such as "Touchdown zone · Circuit TDZ-2". */
export function describeLight(t, light) {
  const { circuitId } = light;
  return joinParts(getLightKind(t, light), circuitId && t('lights:circuit', { circuitId }));
}

/** Returns the StatusPill props of `faultState`. */
export function getFaultStatePill(t, faultState) {
  const status = faultState === 'none' ? 'resolved' : faultState;
  return { ...getFaultStatusPill(t, status), label: t(`lights:faultState.${faultState}`) };
}
