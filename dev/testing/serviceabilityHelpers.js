import { createLight } from '../fakes/server/createLight';

/** Returns `count` lights in one row of runway 09L. Ids equal codes: `prefix` plus the position, from 1. */
export function createRow(lightingSystem, count, { prefix = 'L', ...overrides } = {}) {
  return Array.from({ length: count }, (_, index) => {
    const code = `${prefix}${index + 1}`;
    const order = { lightRowId: prefix, lightRowIndex: index + 1 };
    return createLight({ id: code, code, lightingSystem, surfaceDesignator: '09L', ...order, ...overrides });
  });
}

/** Returns an airport with an open lamp-out fault, whose id is the light's, on each of `outCodes`. */
export function createAirportState(lights, outCodes, operation = 'cat_ii_iii') {
  const faults = outCodes.map((lightId) => ({ id: lightId, lightId, category: 'lamp_out', status: 'open' }));
  return { lights, faults, runwayOperations: { '09L': [operation] } };
}
