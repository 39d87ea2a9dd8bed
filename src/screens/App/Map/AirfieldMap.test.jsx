import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressMapAtLight } from '@dev/testing/mapHelpers';
import { pressButton } from '@dev/testing/pressButton';
import { createScenario, renderMap } from '@dev/testing/renderApp';

// The default lights lie in a row, 13.4 m apart. This position is 3.3 m north of the third.
const POSITION = { lon: -1.9996, lat: 53.00003, accuracyMetres: 7.2 };

function moveTo({ adapters }, position) {
  return act(async () => adapters.location.setPosition(position));
}

async function renderLocated() {
  const scenario = await renderMap();
  await pressButton('Centre on me');
  await screen.findByText('Finding your position');
  await moveTo(scenario, POSITION);
  return scenario;
}

function getCenterLon({ adapters }) {
  return adapters.map.getCamera().center[0];
}

test('asks for no location until "Centre on me" is pressed', async () => {
  const scenario = createScenario();
  const requestPermission = jest.spyOn(scenario.adapters.location, 'requestPermission');

  await renderMap(scenario);

  expect(requestPermission).not.toHaveBeenCalled();
  expect(screen.queryByTestId('map-source-own-position')).toBeNull();
});

test('marks and follows the engineer', async () => {
  const scenario = await renderLocated();

  await moveTo(scenario, { lon: -1.99, lat: 53 });

  expect(screen.getByTestId('map-source-own-position')).toBeOnTheScreen();
  expect(getCenterLon(scenario)).toBeCloseTo(-1.99, 3);
});

test('stops following once the engineer moves the map', async () => {
  const scenario = await renderLocated();
  await fireEvent(screen.getByTestId('map'), 'gestureStart');

  await moveTo(scenario, { lon: -1.99, lat: 53 });

  expect(getCenterLon(scenario)).toBeCloseTo(-1.9996, 3);
});

test('lists the nearest lights with their distances and the accuracy', async () => {
  await renderLocated();

  await pressButton('Nearest lights · 3 m');

  expect(screen.getAllByText(/^L-00| away$/).map(({ props }) => props.children)).toEqual([
    ...['L-003', '3 m away'],
    ...['L-002', '14 m away'],
    ...['L-001', '27 m away'],
  ]);
  expect(screen.getByText(/^Your position may be 8 m out/)).toBeOnTheScreen();
});

test('the open list keeps its order when the position changes', async () => {
  const scenario = await renderLocated();
  await pressButton(/^Nearest lights/);

  await moveTo(scenario, { lon: -2, lat: 53 });

  expect(screen.getAllByText(/^L-00/)[0]).toHaveTextContent('L-003');
});

test('opens the light that the engineer confirms, not the nearest', async () => {
  await renderLocated();
  await pressButton(/^Nearest lights/);

  await pressButton(/^L-002/);

  expect(await screen.findByRole('heading', { name: 'L-002' })).toBeOnTheScreen();
});

test('shows the distance in kilometres away from the airfield', async () => {
  await moveTo(await renderLocated(), { lon: -2, lat: 53.2 });

  expect(screen.getByText('Nearest lights · 22.3 km')).toBeOnTheScreen();
});

test('explains a denied location, and the map keeps working', async () => {
  const scenario = await renderMap();
  scenario.adapters.location.setPermission('denied');
  await pressButton('Centre on me');
  await screen.findByRole('heading', { name: 'Location is off' });
  await pressButton('Not now');

  await pressMapAtLight(scenario, 'L-001');

  expect(await screen.findByRole('heading', { name: 'L-001' })).toBeOnTheScreen();
});
