import { createChecklist } from './checklist';
import { listCoverageItems, listSurfaces, selectItemsOnSurfaces } from './coverage';

function listItems(...lights) {
  return listCoverageItems(
    lights.map(([surfaceDesignator, lightingSystem]) => ({ surfaceDesignator, lightingSystem })),
  );
}

test('a runway direction includes the lights that both directions share', () => {
  const items = listItems(['09L', 'threshold'], ['27R', 'threshold'], ['09L/27R', 'runway_edge']);
  expect(selectItemsOnSurfaces(items, ['runway:27R'])).toEqual([
    { surfaceDesignator: '09L/27R', lightingSystem: 'runway_edge', lightCount: 1 },
    { surfaceDesignator: '27R', lightingSystem: 'threshold', lightCount: 1 },
  ]);
});

test('the lights of all stands are one item', () => {
  expect(listItems(['101', 'other'], ['12', 'other'])).toEqual([
    { surfaceDesignator: null, lightingSystem: 'other', lightCount: 2 },
  ]);
});

test.each([
  ['09', null, 'runway'],
  ['A2', null, 'taxiway'],
  ['12', 'taxiway_edge', 'taxiway'],
  [null, 'runway_edge', 'other'],
])('designator %s with system %s is of the kind %s', (designator, system, expectedKind) => {
  expect(listSurfaces(listItems([designator, system]))).toMatchObject([{ kind: expectedKind }]);
});

test('taxiways are listed in natural order', () => {
  const surfaces = listSurfaces(listItems(['A10', 'stop_bar'], ['A2', 'stop_bar']));
  expect(surfaces.map(({ name }) => name)).toEqual(['A2', 'A10']);
});

test("a taxiway's systems share one checklist row", () => {
  const items = listItems(['A', 'taxiway_edge'], ['A', 'stop_bar']);
  expect(createChecklist(items)).toMatchObject([{ surfaceDesignator: 'A', lightCount: 2 }]);
});

test('a taxiway with one unchecked system is not checked', () => {
  const [edge, stopBar] = listItems(['A', 'taxiway_edge'], ['A', 'stop_bar']);
  expect(createChecklist([edge, { ...stopBar, checkedAt: '2027-01-09T01:20:00.000Z' }])).toMatchObject([
    { checkedAt: null },
  ]);
});
