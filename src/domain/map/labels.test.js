import { getRunwayLabelSide, listLabels, selectVisibleLabels } from './labels';

function createLabelFeature(layer, designator, lon = 0) {
  return { properties: { layer, designator }, geometry: { type: 'Point', coordinates: [lon, 0] } };
}

function getVisibleTexts(features, { zoom = 14, width = 400 } = {}) {
  const camera = { center: [0, 0], zoom, bearing: 0 };
  return selectVisibleLabels(listLabels({ features }), camera, { width, height: 600 }).map(
    ({ text }) => text,
  );
}

test('an airport without a plan has no labels', () => {
  expect(listLabels(null)).toEqual([]);
});

test('a runway designator displaces an overlapping taxiway designator', () => {
  const features = [createLabelFeature('taxiway_label', 'A'), createLabelFeature('runway_label', '09L')];

  expect(getVisibleTexts(features)).toEqual(['09L']);
});

test('omits labels outside the screen', () => {
  expect(getVisibleTexts([createLabelFeature('taxiway_label', 'A', 0.01)])).toEqual([]);
});

test('shows numbered taxiways only when zoomed in', () => {
  const features = [createLabelFeature('taxiway_label', 'A1')];

  expect([13, 14].map((zoom) => getVisibleTexts(features, { zoom }))).toEqual([[], ['A1']]);
});

test('shows a repeated designator once on a screen', () => {
  const features = [-0.005, 0.005].map((lon) => createLabelFeature('taxiway_label', 'A', lon));

  expect(getVisibleTexts(features)).toEqual(['A']);
});

test('close parallel runways have their labels on their outer sides', () => {
  const labels = listLabels({
    features: [
      createLabelFeature('runway_label', '36L', 0),
      createLabelFeature('runway_label', '36R', 0.003),
    ],
  });

  const sides = labels.map((label) =>
    getRunwayLabelSide(label, labels, { center: [0, 0], zoom: 12, bearing: 0 }),
  );

  expect(sides).toEqual(['left', 'right']);
});

test('shows at most 30 labels', () => {
  const features = Array.from({ length: 50 }, (_, index) =>
    createLabelFeature('taxiway_label', `A${index}`, index / 100),
  );

  expect(getVisibleTexts(features, { width: 100_000 })).toHaveLength(30);
});
