import { fireEvent, screen } from '@testing-library/react-native';

import { getLegend, pressMapAtLight, pressRole, searchLights } from '@dev/testing/mapHelpers';
import { pressButton } from '@dev/testing/pressButton';
import { createScenario, renderMap } from '@dev/testing/renderApp';

function renderCircuits() {
  const lights = [
    { code: 'RCL-1', circuitId: 'North', faultState: 'open' },
    { code: 'RCL-2', circuitId: 'South' },
    { code: 'TDZ-1', circuitId: 'South', lon: -1.98, lat: 53.01 },
  ];
  return renderMap(createScenario({ lights }));
}

async function selectCircuit(circuitId) {
  await pressButton('Show map views');
  await pressRole('checkbox', circuitId);
}

describe('search', () => {
  test('narrows the map and the legend without reloading the lights', async () => {
    const { adapters } = await renderCircuits();

    await searchLights('rcl');

    expect(adapters.map.countDrawnLights()).toBe(2);
    expect(getLegend()).toEqual(['Open fault: 1', 'In progress: 0', 'No open fault: 1']);
    expect(adapters.map.getCallCounts()).toEqual({ setFeatureState: 0, sourceLoad: 2 });
  });

  test('choosing a result moves to the light and shows its neighbours again', async () => {
    const { adapters } = await renderCircuits();
    await searchLights('tdz');

    await pressButton(/^TDZ-1/);

    expect(adapters.map.getCamera()).toMatchObject({
      center: [expect.closeTo(-1.98, 3), expect.closeTo(53.01, 3)],
      zoom: 18,
    });
    expect(adapters.map.countDrawnLights()).toBe(3);
  });

  test('the callout of the chosen light opens its detail', async () => {
    await renderCircuits();
    await searchLights('tdz');
    await pressButton(/^TDZ-1/);

    await pressButton('Open TDZ-1');

    expect(await screen.findByRole('heading', { name: 'TDZ-1' })).toBeOnTheScreen();
  });

  test('a tap on bare ground removes the callout', async () => {
    await renderCircuits();
    await searchLights('tdz');
    await pressButton(/^TDZ-1/);

    await fireEvent(screen.getByTestId('map'), 'mapPress', [-1.99, 53.005]);

    expect(screen.queryByRole('button', { name: 'Open TDZ-1' })).toBeNull();
  });

  test('says that a circuit filter limits a search without matches', async () => {
    await renderCircuits();
    await selectCircuit('North');

    await searchLights('tdz');

    expect(screen.getByText(/^A filter limits the search/)).toBeOnTheScreen();
  });
});

describe('circuit filter', () => {
  test('shows and counts only the chosen circuits', async () => {
    const { adapters } = await renderCircuits();

    await selectCircuit('South');

    expect(adapters.map.countDrawnLights()).toBe(2);
    expect(getLegend()).toEqual(['Open fault: 0', 'In progress: 0', 'No open fault: 2']);
  });

  test('stays visible on the map when the side bar closes, and clears in one tap', async () => {
    const { adapters } = await renderCircuits();
    await selectCircuit('South');
    await pressButton('Hide map views');

    await pressButton('Circuit South only. Show all lights');

    expect(adapters.map.countDrawnLights()).toBe(3);
  });

  test('is absent when the register names no circuits', async () => {
    await renderMap(createScenario({ lights: [{ circuitId: null }] }));

    await pressButton('Show map views');

    expect(screen.queryByRole('checkbox')).toBeNull();
  });
});

describe('chooser', () => {
  async function pressOverlappingLights() {
    const lights = [53.000015, 53, 53.000005].map((lat) => ({ lon: -2, lat }));
    await pressMapAtLight(await renderMap(createScenario({ lights })), 'L-002');
  }

  test('lists the lights within 2 m of a tap, nearest first', async () => {
    await pressOverlappingLights();

    expect(screen.getAllByText(/^L-00/).map(({ props }) => props.children)).toEqual([
      'L-002',
      'L-003',
      'L-001',
    ]);
  });

  test('opens the chosen light', async () => {
    await pressOverlappingLights();

    await pressButton(/^L-003/);

    expect(await screen.findByRole('heading', { name: 'L-003' })).toBeOnTheScreen();
  });
});
