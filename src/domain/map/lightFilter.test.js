import { featureFilter } from '@maplibre/maplibre-gl-style-spec';

import { createLight } from '@dev/fakes/server/createLight';

import { createLightFilter } from './lightFilter';
import { createLightSource } from './lightSource';

const LIGHTS = [
  { code: 'RCL-09L-071', circuitId: 'North-1' },
  { code: 'RCL-09L-072', circuitId: 'North-10' },
  { code: 'node/5 (old)', circuitId: null },
].map(createLight);

describe.each([
  ['no criteria', '  ', [], ['RCL-09L-071', 'RCL-09L-072', 'node/5 (old)']],
  ['part of a code', '072', [], ['RCL-09L-072']],
  ['a code in lower case with spaces', ' rcl 09l 071', [], ['RCL-09L-071']],
  ['a circuit as text', 'north10', [], ['RCL-09L-072']],
  ['text with regular expression syntax', '(old', [], ['node/5 (old)']],
  ['text that spans code and circuit', '071north', [], []],
  ['one circuit, which is a prefix of another', '', ['North-1'], ['RCL-09L-071']],
  ['two circuits', '', ['North-1', 'North-10'], ['RCL-09L-071', 'RCL-09L-072']],
  ['text outside the chosen circuit', '072', ['North-1'], []],
])('a filter with %s', (name, searchText, circuitIds, expectedCodes) => {
  const { filterLights, expression } = createLightFilter({ searchText, circuitIds });

  test('selects lights for the list and legend', () => {
    expect(filterLights(LIGHTS).map(({ code }) => code)).toEqual(expectedCodes);
  });

  test('selects the same features for the map', () => {
    const { filter } = featureFilter(expression, 'filter');
    const { features } = JSON.parse(createLightSource(LIGHTS).data);

    const drawn = features.filter((feature) => filter({ zoom: 14 }, feature));

    expect(drawn.map(({ properties }) => properties.code)).toEqual(expectedCodes);
  });
});
