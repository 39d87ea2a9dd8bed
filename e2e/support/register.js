const LIGHTS_PER_ROW = 100;

function createLight(rowIndex, columnIndex) {
  return {
    lat: (52 + rowIndex * 0.0003).toFixed(6),
    lon: (-1 + columnIndex * 0.0005).toFixed(6),
    requiredTorqueNm: 40,
    boltCount: 6,
  };
}

/**
 * Returns the register rows of `lightCount` lights on a grid, coded L-1, L-2 and so on. Each requires 40 N·m
 * on 6 bolts and has no torque yet. `overridesByCode` replaces fields of single lights.
 */
function generateRegister(lightCount, overridesByCode = {}) {
  return Array.from({ length: lightCount }, (_, index) => {
    const code = `L-${index + 1}`;
    const rowIndex = Math.floor(index / LIGHTS_PER_ROW);
    const light = createLight(rowIndex, index % LIGHTS_PER_ROW);
    return { ...light, code, circuitId: `C-${rowIndex + 1}`, ...overridesByCode[code] };
  });
}

/**
 * Returns the register of one straight row of lights for each entry of `rows`, coded PREFIX-1, PREFIX-2 and
 * so on. Neighbours are on different circuits, as on a real runway.
 *
 * @param {{prefix: string, lightCount: number, surfaceDesignator: string, lightingSystem: string}[]} rows
 */
function generateRowRegister(rows) {
  return rows.flatMap(({ prefix, lightCount, ...fields }, rowIndex) =>
    Array.from({ length: lightCount }, (_, index) => ({
      ...createLight(rowIndex, index),
      ...fields,
      code: `${prefix}-${index + 1}`,
      circuitId: `${prefix}-C${(index % 2) + 1}`,
      lightRowId: prefix,
      lightRowIndex: index + 1,
    })),
  );
}

module.exports = { generateRegister, generateRowRegister };
