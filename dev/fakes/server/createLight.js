import { randomUUID } from 'node:crypto';

const LIGHTS_PER_ROW = 200;
const SPACING_DEGREES = 0.0002;

/**
 * Returns a complete light that requires 40 N·m on 6 bolts and has no history.
 * @param {Partial<import('@services/api/types').Light>} [overrides]
 * @param {number} [index] Sets the default code (0 gives "L-001"), serial and position on a grid.
 */
export function createLight(overrides = {}, index = 0) {
  const paddedNumber = String(index + 1).padStart(3, '0');
  return {
    id: randomUUID(),
    airportId: null,
    code: `L-${paddedNumber}`,
    type: 'Inset',
    manufacturer: 'Veltrix Aero',
    model: 'TC-8',
    serial: `SN-${paddedNumber}`,
    installDate: '2020-05-01',
    lat: 53 + Math.floor(index / LIGHTS_PER_ROW) * SPACING_DEGREES,
    lon: -2 + (index % LIGHTS_PER_ROW) * SPACING_DEGREES,
    circuitId: 'C-1',
    ccr: 'CCR-1',
    loop: null,
    seriesPos: index + 1,
    requiredTorqueNm: 40,
    boltCount: 6,
    photometricMinCd: null,
    lastIntensityCd: null,
    photometricDate: null,
    torqueNever: false,
    lastTorqueAt: null,
    lastTorqueNm: null,
    lastTorqueAttemptAt: overrides.lastTorqueAt ?? null,
    torqueWarning: null,
    faultState: 'none',
    lastInspectedAt: null,
    lastReplacedAt: null,
    decommissionedAt: null,
    lightingSystem: null,
    surfaceDesignator: null,
    lightRowId: null,
    lightRowIndex: null,
    barretteId: null,
    barretteIndex: null,
    updatedAt: '2020-05-01T00:00:00.000Z',
    ...overrides,
  };
}
