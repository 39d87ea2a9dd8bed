import { act, fireEvent, screen } from '@testing-library/react-native';

import { IMAGERY } from '@dev/fakes/map/imagery';
import { pressRole } from '@dev/testing/mapHelpers';
import { pressButton } from '@dev/testing/pressButton';
import { createScenario, renderMap, restartApp } from '@dev/testing/renderApp';

function createImageryScenario() {
  return createScenario({ airport: { imagery: IMAGERY } });
}

async function openLayers(scenario = createImageryScenario()) {
  await renderMap(scenario);
  await pressButton('Map layers');
  return scenario;
}

async function downloadUntil({ adapters, airport }, progress) {
  await pressButton('Download 12.4 MB');
  await act(async () => adapters.map.tileCache.emitProgress(airport.id, progress));
}

test("satellite shows the server's tiles and their attribution without reloading the lights", async () => {
  const { adapters, airport } = await openLayers();

  await pressRole('radio', 'Satellite');
  await pressButton('Done');

  expect(screen.getByTestId('map-imagery').props.tiles).toEqual([
    `https://flarepath.example/airports/${airport.id}/tiles/{z}/{x}/{y}?v=v1`,
  ]);
  expect(screen.getByText('Synthetic imagery', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(adapters.map.getCallCounts().sourceLoad).toBe(2);
});

test('an airport without a plan or imagery says so and still draws its lights', async () => {
  const { adapters } = await openLayers(createScenario());

  expect(screen.getByText('No satellite imagery')).toBeOnTheScreen();
  expect(screen.getByText('No airfield plan')).toBeOnTheScreen();
  expect(adapters.map.countDrawnLights()).toBe(3);
});

test('shows the progress and size of the offline pack', async () => {
  await downloadUntil(await openLayers(), { status: 'downloading', percentage: 41.7 });

  expect(screen.getByText('41 % of 12.4 MB')).toBeOnTheScreen();
});

test('offers to resume a download that a restart interrupted', async () => {
  const scenario = await openLayers();
  await downloadUntil(scenario, { status: 'downloading', percentage: 40 });
  await restartApp(scenario);
  await fireEvent.press(await screen.findByText(scenario.airport.name));

  await fireEvent.press(await screen.findByRole('button', { name: 'Map layers' }));

  expect(await screen.findByRole('button', { name: 'Resume download' })).toBeOnTheScreen();
});

test('removes a saved pack from the phone', async () => {
  const scenario = await openLayers();
  await downloadUntil(scenario, { status: 'complete', percentage: 100 });

  await pressButton('Remove from this phone');

  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  expect(await scenario.adapters.map.tileCache.getPack(scenario.airport.id)).toBeNull();
});

test('marks a pack of older imagery as out of date', async () => {
  const scenario = createImageryScenario();
  await scenario.adapters.map.tileCache.downloadPack({ id: scenario.airport.id, version: 'v0' }, () => {});

  await openLayers(scenario);

  expect(await screen.findByText('Out of date')).toBeOnTheScreen();
});

test('says so when the pack cannot be stored', async () => {
  const { adapters } = await openLayers();
  jest.spyOn(adapters.map.tileCache, 'downloadPack').mockRejectedValue(new Error('disk full'));

  await pressButton('Download 12.4 MB');

  expect(await screen.findByText(/^This phone's storage is full/)).toBeOnTheScreen();
});
