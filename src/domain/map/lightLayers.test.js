import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { evaluatePaint } from '@dev/fakes/map/evaluatePaint';
import { createLight } from '@dev/fakes/server/createLight';
import { mapColors } from '@themes/map';

import { IMAGERY_LAYER, buildImagerySource } from './imagery';
import { createLightFilter } from './lightFilter';
import { buildLightLayers } from './lightLayers';
import { createLightSource } from './lightSource';
import { buildOwnPositionLayers, serializeOwnPosition } from './ownPosition';
import { buildBaseStyle, buildPlanLayers, serializePlan } from './planStyle';
import { createFaultsView, createInspectionView, createTorqueView } from './views';

const FAULTS_VIEW = createFaultsView();
const TORQUE_VIEW = createTorqueView('2026-10-11T00:00:00.000Z');
const INSPECTION_VIEW = createInspectionView({
  overdueBefore: '2026-12-10T00:00:00.000Z',
  dueSoonBefore: '2026-12-18T00:00:00.000Z',
});
const FILTER = createLightFilter({ searchText: 'L', circuitIds: ['C-1'], codes: ['L-001'] });
const AIRPORT = { id: 'a1', imagery: { version: 'v1', minZoom: 12, maxZoom: 17, tileSize: 256 } };

function getDotPaint(view, lightFields, state) {
  const [feature] = JSON.parse(createLightSource([createLight(lightFields)]).data).features;
  const [, dotLayer, highlightLayer] = buildLightLayers({ view, filter: FILTER }, mapColors);
  const evaluateProperty = (layer, name) => evaluatePaint(layer, name, { feature, state });
  const hasRing = evaluateProperty(highlightLayer, 'circle-stroke-width') > 0;
  return {
    color: evaluateProperty(dotLayer, 'circle-color'),
    ring: hasRing ? evaluateProperty(highlightLayer, 'circle-stroke-color') : null,
  };
}

test.each([FAULTS_VIEW, TORQUE_VIEW, INSPECTION_VIEW])('the style with the $name view is valid', (view) => {
  const style = buildBaseStyle(mapColors);
  const sources = {
    plan: { type: 'geojson', data: JSON.parse(serializePlan(null)) },
    imagery: { type: 'raster', ...buildImagerySource('https://flarepath.example', AIRPORT) },
    position: {
      type: 'geojson',
      data: JSON.parse(serializeOwnPosition({ lon: 8, lat: 50, accuracyMetres: 5 })),
    },
    lights: { type: 'geojson', data: JSON.parse(createLightSource([createLight()]).data) },
  };
  const layers = [
    ...style.layers,
    ...buildOwnPositionLayers(mapColors).map((layer) => ({ ...layer, source: 'position' })),
    { ...IMAGERY_LAYER, source: 'imagery' },
    ...buildPlanLayers(mapColors).map((layer) => ({ ...layer, source: 'plan' })),
    ...buildLightLayers({ view, filter: FILTER, selectedCode: 'L-001', hasOutline: true }, mapColors).map(
      (layer) => ({ ...layer, source: 'lights' }),
    ),
  ];

  expect(validateStyleMin({ ...style, sources, layers })).toEqual([]);
});

test.each([
  ['none', { color: '#34D17B', ring: null }],
  ['open', { color: '#FF4D4F', ring: '#FFFFFF' }],
  ['in_progress', { color: '#FFA940', ring: '#FFFFFF' }],
])('Faults paints faultState %s as %j', (faultState, expected) => {
  expect(getDotPaint(FAULTS_VIEW, { faultState })).toEqual(expected);
});

test.each([
  ['a torque at midnight on the date yellow', { lastTorqueAt: '2026-10-11T00:00:00.000Z' }, '#FFE14D', null],
  ['a torque just before the date cyan', { lastTorqueAt: '2026-10-10T23:59:59.999Z' }, '#22D3EE', '#FFFFFF'],
  ['a light without a torque cyan', { lastTorqueAt: null }, '#22D3EE', '#FFFFFF'],
  ['an exempt light grey', { torqueNever: true, lastTorqueAt: '2027-01-01T00:00:00.000Z' }, '#8B95A1', null],
  ['a warning as a red ring', { torqueWarning: 'out_of_range' }, '#22D3EE', '#FF4D4F'],
])('Torque Status paints %s', (name, lightFields, color, ring) => {
  expect(getDotPaint(TORQUE_VIEW, lightFields)).toEqual({ color, ring });
});

test.each([
  [null, { color: '#F759AB', ring: '#FFFFFF' }],
  ['2026-12-09T23:59:59.999Z', { color: '#F759AB', ring: '#FFFFFF' }],
  ['2026-12-10T00:00:00.000Z', { color: '#F5F5F5', ring: null }],
  ['2026-12-18T00:00:00.000Z', { color: '#4C8DFF', ring: null }],
])('Inspection Due paints lastInspectedAt %s as %j', (lastInspectedAt, expected) => {
  expect(getDotPaint(INSPECTION_VIEW, { lastInspectedAt })).toEqual(expected);
});

test('feature state overrides the initial properties, also when it clears a value', () => {
  const state = { lastTorqueAt: '2027-01-09T02:00:00.000Z', torqueWarning: '' };

  expect(getDotPaint(TORQUE_VIEW, { torqueWarning: 'out_of_range' }, state)).toEqual({
    color: '#FFE14D',
    ring: null,
  });
});
