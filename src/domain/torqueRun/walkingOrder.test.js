import { createLight } from '@dev/fakes/server/createLight';

import { sortInWalkingOrder } from './walkingOrder';

/** `east` and `north` are in steps of about 10 m. */
function createLightAt(code, east, north, fields) {
  return createLight({ code, lon: east / 10_000, lat: north / 10_000, ...fields });
}

function getOrder(lights, airportLights = lights) {
  return sortInWalkingOrder(lights, airportLights)
    .map((light) => light.code)
    .join(' ');
}

describe('sortInWalkingOrder', () => {
  it("follows the register's row, not the electrical order", () => {
    const lights = [3, 1, 2].map((index, seriesPos) =>
      createLightAt(`R${index}`, -index, 0, { lightRowId: 'R', lightRowIndex: index, seriesPos }),
    );

    expect(getOrder(lights)).toBe('R1 R2 R3');
  });

  it('walks up one edge and back down the other', () => {
    const lights = [1, 2, 3].flatMap((index) => [
      createLightAt(`L${index}`, index * 6, 0, { lightRowId: 'L', lightRowIndex: index }),
      createLightAt(`R${index}`, index * 6, 4, { lightRowId: 'R', lightRowIndex: index }),
    ]);

    expect(getOrder(lights)).toBe('L1 L2 L3 R3 R2 R1');
  });

  it('finishes each barrette before the next, also when part of one is not in the run', () => {
    const lights = [1, 2].flatMap((barretteIndex) =>
      ['A', 'B', 'C'].map((barretteId, lightRowIndex) =>
        createLightAt(`${barretteId}${barretteIndex}`, lightRowIndex, barretteIndex, {
          barretteId,
          barretteIndex,
          lightRowId: `R${barretteIndex}`,
          lightRowIndex,
        }),
      ),
    );

    expect(
      getOrder(
        lights.filter(({ code }) => code !== 'B1'),
        lights,
      ),
    ).toBe('A1 A2 B2 C1 C2');
  });

  it('goes by proximity without a register order', () => {
    const lights = [
      createLightAt('c', 0, 2),
      createLightAt('e', 2, 3),
      createLightAt('a', 0, 0),
      createLightAt('d', 0.5, 3),
      createLightAt('b', 0, 1),
    ];

    expect(getOrder(lights)).toBe('a b c d e');
  });

  it('keeps every light when several share one position', () => {
    expect(getOrder(['a', 'b', 'c'].map((code) => createLightAt(code, 0, 0)))).toBe('a b c');
  });
});
