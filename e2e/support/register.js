const LIGHTS_PER_ROW = 100;

/**
 * Returns the register rows of `lightCount` lights on a grid, coded L-1, L-2 and so on. Each requires 40 N·m
 * on 6 bolts and has no torque yet. `overridesByCode` replaces fields of single lights.
 */
function generateRegister(lightCount, overridesByCode = {}) {
  return Array.from({ length: lightCount }, (_, index) => {
    const code = `L-${index + 1}`;
    const rowIndex = Math.floor(index / LIGHTS_PER_ROW);
    return {
      code,
      lat: (52 + rowIndex * 0.0003).toFixed(6),
      lon: (-1 + (index % LIGHTS_PER_ROW) * 0.0005).toFixed(6),
      circuitId: `C-${rowIndex + 1}`,
      requiredTorqueNm: 40,
      boltCount: 6,
      ...overridesByCode[code],
    };
  });
}

module.exports = { generateRegister };
