import { createLight } from '@dev/fakes/server/createLight';

import { createCodeSorter, selectBestMatches, sortLights } from './lightOrder';
import { createFaultsView, createTorqueView } from './views';

const LIGHTS_BY_CODE = [
  { code: 'A', circuitId: null, torqueNever: true },
  { code: 'B', circuitId: 'C-10', faultState: 'in_progress' },
  { code: 'C', circuitId: 'C-2', torqueWarning: 'out_of_range' },
  { code: 'D', circuitId: 'C-2', faultState: 'open', lastTorqueAt: '2027-01-02T00:00:00.000Z' },
].map(createLight);

const createLights = (codes) => codes.map((code) => createLight({ code }));
const getCodes = (lights) => lights.map(({ code }) => code);

test('sorts codes in natural order, in any letter case', () => {
  const lights = createLights(['B-1', 'A-10', 'a-9', 'A-010-2', 'A-2']);

  expect(getCodes(createCodeSorter()(lights))).toEqual(['A-2', 'a-9', 'A-10', 'A-010-2', 'B-1']);
});

test('a reused sorter orders a different set of lights', () => {
  const sortByCode = createCodeSorter();
  sortByCode(createLights(['C', 'B', 'A']));

  expect(getCodes(sortByCode(createLights(['X', 'Z', 'Y'])))).toEqual(['X', 'Y', 'Z']);
});

test.each([
  ['code', true, ['D', 'C', 'B', 'A']],
  ['circuit', false, ['C', 'D', 'B', 'A']],
  ['circuit', true, ['B', 'C', 'D', 'A']],
  ['status', false, ['D', 'B', 'A', 'C']],
  ['status', true, ['A', 'C', 'B', 'D']],
])('sorts by %s with isDescending %s', (field, isDescending, expectedCodes) => {
  const order = { field, isDescending, view: createFaultsView() };

  expect(getCodes(sortLights(LIGHTS_BY_CODE, order))).toEqual(expectedCodes);
});

test('torque status sorts warnings first and exempt lights last', () => {
  const order = { field: 'status', isDescending: false, view: createTorqueView('2027-01-01T00:00:00.000Z') };

  expect(getCodes(sortLights(LIGHTS_BY_CODE, order))).toEqual(['C', 'B', 'D', 'A']);
});

test('the best search matches start with the exact code', () => {
  const matches = createLights(['A-100', 'A-12', 'A-11', 'A-1', 'A-13']);

  expect(getCodes(selectBestMatches(matches, 3))).toEqual(['A-1', 'A-11', 'A-12']);
});
