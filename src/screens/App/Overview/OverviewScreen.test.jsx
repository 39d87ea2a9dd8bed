import { screen } from '@testing-library/react-native';

import { getLegend, pressRole, searchLights } from '@dev/testing/mapHelpers';
import { pressButton } from '@dev/testing/pressButton';
import { createScenario, renderMap } from '@dev/testing/renderApp';

function createRow(prefix, lightingSystem, surfaceDesignator, length) {
  return Array.from({ length }, (_, index) => ({
    code: `${prefix}-${index + 1}`,
    lightingSystem,
    surfaceDesignator,
    lightRowId: prefix,
    lightRowIndex: index,
  }));
}

const LIGHTS = [
  ...createRow('RCL', 'runway_centerline', '09/27', 120),
  ...createRow('STB', 'stop_bar', 'A1', 8),
];

async function renderOverview({ outCodes = [], lights = LIGHTS, user } = {}) {
  const runwayOperations = { 27: ['cat_i', 'takeoff_low_rvr'] };
  const scenario = createScenario({ lights, user, airport: { runwayOperations } });
  scenario.lights
    .filter(({ code }) => outCodes.includes(code))
    .forEach(({ id }) => scenario.server.addFault(scenario.user, { lightId: id, category: 'lamp_out' }));
  await renderMap(scenario);
  await pressRole('tab', 'Overview');
  return scenario;
}

async function selectTakeOff() {
  await pressRole('radio', /^27/);
  await pressRole('radio', /^Take-off/);
}

test('shows the percentage, the margin and the paragraph applied', async () => {
  await renderOverview({ outCodes: ['RCL-1', 'RCL-3'] });

  await selectTakeOff();

  expect(screen.getByRole('button', { name: /^Runway centre line/ })).toHaveTextContent(
    /118 of 120.*98\.3 %.*4 more can fail.*Objective 95 %/,
  );
  expect(screen.getByText(/^ADR\.OPS\.C\.015 \(b\)\(7\)/)).toBeOnTheScreen();
});

test('opens on the direction and operation that are below objective, and names the adjacent lights', async () => {
  await renderOverview({ outCodes: ['RCL-7', 'RCL-8'] });

  expect(screen.getByText('Runway 27')).toBeOnTheScreen();
  expect(screen.getByText('Adjacent lights out: RCL-7 and RCL-8')).toBeOnTheScreen();
});

test('a direction without operations says so', async () => {
  await renderOverview();

  expect(screen.getByText(/^No operations are set for this direction/)).toBeOnTheScreen();
});

test('a register without systems counts its lights as not assessed and passes nothing', async () => {
  await renderOverview({ lights: 3 });

  expect(screen.getByText('3 lights not assessed')).toBeOnTheScreen();
  expect(screen.queryByText('Meets objective')).toBeNull();
});

test('a light that is out and has no designator is counted, and explains why its system is not assessed', async () => {
  await renderOverview({
    lights: [...LIGHTS, ...createRow('LOST', 'stop_bar', null, 2)],
    outCodes: ['LOST-1'],
  });

  expect(screen.getByText('2 lights not assessed · 1 out')).toBeOnTheScreen();
  expect(screen.getByText(/^1 light of this system is out/)).toBeOnTheScreen();
});

test('lists a stop bar that has too many lights out', async () => {
  await renderOverview({ outCodes: ['STB-1', 'STB-3', 'STB-5'] });

  expect(screen.getByText('3 of 8 out, 2 allowed')).toBeOnTheScreen();
});

test('Fix first opens the one light that separates three neighbours', async () => {
  await renderOverview({ outCodes: ['RCL-7', 'RCL-8', 'RCL-9'] });

  await pressButton(/Repairing it restores.*27 · Runway centre line/);

  expect(await screen.findByRole('heading', { name: 'RCL-8' })).toBeOnTheScreen();
});

describe('opening lights on the map', () => {
  test('a row shows only its lights, whatever the map was searching for', async () => {
    const { adapters } = await renderOverview({ outCodes: ['RCL-7', 'RCL-8'] });
    await pressRole('tab', 'Map');
    await searchLights('stb');
    await pressRole('tab', 'Overview');

    await pressButton(/^Runway centre line/);

    expect(adapters.map.countDrawnLights()).toBe(120);
    expect(getLegend()).toEqual(['Open fault: 2', 'In progress: 0', 'No open fault: 118']);
  });

  test('a shortfall zooms in on the lights that cause it', async () => {
    const { adapters } = await renderOverview({ outCodes: ['RCL-7', 'RCL-8', 'RCL-100'] });

    await pressButton(/Adjacent lights out/);

    expect(adapters.map.countDrawnLights()).toBe(2);
    expect(adapters.map.getCamera().zoom).toBe(18);
  });

  test('the filter clears in one tap', async () => {
    const { adapters } = await renderOverview();
    await pressButton(/^Stop bars/);

    await pressButton('Stop bars. Show all lights');

    expect(adapters.map.countDrawnLights()).toBe(128);
  });
});

test('a supervisor can open the airport history', async () => {
  await renderOverview({ user: { isSupervisor: true } });

  await pressButton('Airport history');

  expect(await screen.findByRole('heading', { name: 'History' })).toBeOnTheScreen();
});

test('an engineer has no history button', async () => {
  await renderOverview();

  expect(screen.queryByRole('button', { name: 'Airport history' })).toBeNull();
});
