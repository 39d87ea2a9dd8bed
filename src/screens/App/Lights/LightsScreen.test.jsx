import { screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { getLegend, pressRole, searchLights } from '@dev/testing/mapHelpers';
import { pressButton } from '@dev/testing/pressButton';
import { createScenario, renderMap } from '@dev/testing/renderApp';

const LIGHTS = [
  { code: 'L-10', circuitId: 'North' },
  { code: 'L-9', circuitId: 'South', faultState: 'open' },
  { code: 'L-2', circuitId: 'South', torqueWarning: 'out_of_range' },
];

async function renderLightList(scenario = createScenario({ lights: LIGHTS })) {
  await renderMap(scenario);
  await pressRole('tab', 'Lights');
  await screen.findAllByText(/^L-\d+$/);
  return scenario;
}

function getItemIndex(element) {
  return element.props.index ?? getItemIndex(element.parent);
}

/** The list recycles its cells, so their order in the tree is not their order on screen. */
function getListedCodes() {
  return screen
    .queryAllByText(/^L-\d+$/)
    .sort((first, second) => getItemIndex(first) - getItemIndex(second))
    .map(({ props }) => props.children);
}

// The list decides how many cells to render by measuring views, which have no size in Jest.
beforeAll(() => {
  jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementation((parent, onMeasure) => onMeasure(0, 0, 390, 100));
});

test('lists the lights in the natural order of their IDs', async () => {
  await renderLightList();

  expect(getListedCodes()).toEqual(['L-2', 'L-9', 'L-10']);
});

test.each([
  ['Circuit', ['L-10', 'L-2', 'L-9']],
  ['Status', ['L-9', 'L-2', 'L-10']],
])('sorts by %s', async (field, expectedCodes) => {
  await renderLightList();

  await pressRole('radio', field);

  expect(getListedCodes()).toEqual(expectedCodes);
});

test('choosing the current field again reverses the order', async () => {
  await renderLightList();

  await pressRole('radio', 'ID');

  expect(getListedCodes()).toEqual(['L-10', 'L-9', 'L-2']);
});

test('renders only a screenful of 6,000 lights', async () => {
  await renderLightList(createScenario({ lights: 6000 }));

  expect(screen.getByText('6,000 lights')).toBeOnTheScreen();
  expect(getListedCodes().length).toBeLessThan(30);
});

test('names the unresolved faults of a light', async () => {
  const scenario = createScenario();
  scenario.server.addFault(scenario.user, {
    lightId: scenario.lights[0].id,
    category: 'dim',
    severity: 'high',
  });

  await renderLightList(scenario);

  expect(screen.getByText('Dim · High severity')).toBeOnTheScreen();
});

test('shows torque warnings in the Torque Status view', async () => {
  await renderLightList();

  await pressButton('View and circuits');
  await pressRole('radio', 'Torque Status');

  expect(screen.getByText('The latest torque was out of range')).toBeOnTheScreen();
});

test('shares its circuit filter with the map', async () => {
  await renderLightList();
  await pressButton('View and circuits');
  await pressRole('checkbox', 'North');
  expect(getListedCodes()).toEqual(['L-10']);

  await pressRole('tab', 'Map');

  expect(getLegend()).toEqual(['Open fault: 0', 'In progress: 0', 'No open fault: 1']);
});

test('a search without matches offers to show all lights', async () => {
  await renderLightList();
  await searchLights('papi');
  expect(screen.getByRole('heading', { name: 'No light matches' })).toBeOnTheScreen();

  await pressButton('Show all lights');

  expect(getListedCodes()).toEqual(['L-2', 'L-9', 'L-10']);
});

test('tapping a light opens its detail', async () => {
  await renderLightList();

  await pressButton(/^L-9/);

  expect(await screen.findByRole('heading', { name: 'L-9' })).toBeOnTheScreen();
});
