import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { installFixedClock } from '@dev/testing/installFixedClock';
import { pressMapAtLight, pressRole } from '@dev/testing/mapHelpers';
import { pressAfterGuard } from '@dev/testing/pressAfterGuard';
import { pressButton } from '@dev/testing/pressButton';
import { createScenario, renderMap, restartApp } from '@dev/testing/renderApp';

const LIGHTS = [
  { surfaceDesignator: '09', lightingSystem: 'threshold' },
  { surfaceDesignator: '09/27', lightingSystem: 'runway_edge' },
  { surfaceDesignator: 'A', lightingSystem: 'taxiway_edge' },
];
const THRESHOLD = 'Threshold · Runway 09';
const EDGE = 'Runway edge · Runway 09/27';

async function openRound() {
  await pressButton('Show map views');
  await pressButton(/inspection round$/);
}

async function renderSetup(scenario = createScenario({ lights: LIGHTS })) {
  await renderMap(scenario);
  await openRound();
  return scenario;
}

async function renderRunwayRound(existingScenario) {
  const scenario = await renderSetup(existingScenario);
  await pressRole('checkbox', '09');
  await pressButton('Start round');
  return scenario;
}

async function resumeAfterRestart(scenario) {
  await restartApp(scenario);
  await fireEvent.press(await screen.findByText(scenario.airport.name));
  await screen.findByTestId('map');
  await openRound();
}

async function pickLampOut(scenario, code) {
  await pressButton('Lamp out');
  await pressMapAtLight(scenario, code);
}

/** Returns the round as the server stored it. */
async function finishRound({ server }) {
  await pressButton('Finish round');
  await pressAfterGuard('Save round');
  await waitFor(() => expect(server.getRecords('inspection_round')).toHaveLength(1));
  return server.getRecords('inspection_round')[0];
}

installFixedClock();

describe('setting up', () => {
  test('cannot start until a surface is chosen', async () => {
    await renderSetup();
    expect(screen.getByRole('button', { name: 'Start round' })).toBeDisabled();
  });

  test('leaves a deselected system out of the record', async () => {
    const scenario = await renderSetup();
    await pressRole('checkbox', '09');
    await pressRole('checkbox', 'Threshold');
    await pressButton('Start round');
    await pressAfterGuard(EDGE, 'checkbox');
    expect((await finishRound(scenario)).coverage).toMatchObject([{ lightingSystem: 'runway_edge' }]);
  });

  test('works with a register that has no designators or systems', async () => {
    const lights = Array(2).fill({ surfaceDesignator: null, lightingSystem: null });
    const scenario = await renderSetup(createScenario({ lights }));
    await pressButton('Start round');
    await pressAfterGuard('Unclassified lights', 'checkbox');
    expect((await finishRound(scenario)).coverage).toEqual([
      { surfaceDesignator: null, lightingSystem: null, lightCount: 2, checkedAt: expect.any(String) },
    ]);
  });

  test('says that a tick is airfield-wide when the register has no designators', async () => {
    const lights = Array(2).fill({ surfaceDesignator: null, lightingSystem: 'runway_edge' });
    const scenario = await renderSetup(createScenario({ lights }));
    expect(screen.getByText(/register names no runways or taxiways/)).toBeOnTheScreen();
    await pressButton('Start round');
    await pressAfterGuard('Runway edge', 'checkbox');
    await finishRound(scenario);
    await pressButton('Start inspection round');
    expect(screen.getByText(/^2 lights airfield-wide · Runway edge/)).toBeOnTheScreen();
  });

  test('repeats the last round with nothing ticked', async () => {
    const scenario = await renderRunwayRound();
    await pressAfterGuard(THRESHOLD, 'checkbox');
    await finishRound(scenario);
    await pressButton('Start inspection round');
    await pressButton('Drive the same round');
    expect(screen.getByText('0 of 2')).toBeOnTheScreen();
  });
});

describe('the record', () => {
  test('has an unticked system as not checked', async () => {
    const scenario = await renderRunwayRound();
    await pressAfterGuard(THRESHOLD, 'checkbox');
    expect((await finishRound(scenario)).coverage).toMatchObject([
      { lightingSystem: 'threshold', checkedAt: expect.any(String) },
      { lightingSystem: 'runway_edge', checkedAt: null },
    ]);
  });

  test('is summarised by what was ticked', async () => {
    const scenario = await renderRunwayRound();
    await pressAfterGuard(THRESHOLD, 'checkbox');
    await finishRound(scenario);
    await pressButton('Start inspection round');
    expect(screen.getByText('Runway 09 · Threshold · 1 of 2 checked · No faults')).toBeOnTheScreen();
  });

  test('needs confirmation when nothing was checked or found', async () => {
    await renderRunwayRound();
    await pressButton('Finish round');
    await pressAfterGuard('Save round');
    expect(screen.getByText('Save a round with nothing checked?')).toBeOnTheScreen();
  });

  test('is saved offline, and shows its note and author to the next shift', async () => {
    const { adapters } = await renderRunwayRound();
    adapters.transport.setOffline(true);
    await pressAfterGuard(EDGE, 'checkbox');
    await pressButton('Finish round');
    await fireEvent.changeText(screen.getByLabelText('Note for the next shift'), 'Fog later');
    await pressAfterGuard('Save round');
    await screen.findByText('Offline – 1 change waiting');

    await pressButton('Start inspection round');
    await pressButton(/Last round/);
    expect(screen.getByText('Fog later')).toBeOnTheScreen();
    expect(screen.getByLabelText('Inspected by: Demo Engineer')).toBeOnTheScreen();
  });
});

describe('a round in progress', () => {
  test('keeps its ticks and note across a restart', async () => {
    const scenario = await renderRunwayRound();
    await pressAfterGuard(THRESHOLD, 'checkbox');
    await pressButton('Finish round');
    await fireEvent.changeText(screen.getByLabelText('Note for the next shift'), 'Fog later');
    await resumeAfterRestart(scenario);
    expect(screen.getByRole('checkbox', { name: THRESHOLD })).toBeChecked();
    expect((await finishRound(scenario)).note).toBe('Fog later');
  });

  test('warns on a later shift, and shows the day of its ticks', async () => {
    const scenario = await renderRunwayRound();
    await pressAfterGuard(THRESHOLD, 'checkbox');
    scenario.adapters.transport.setOffline(true);
    scenario.adapters.clock.setTime(new Date(Date.now() + 24 * 3_600_000).toISOString());
    await resumeAfterRestart(scenario);
    expect(screen.getByText(/^This round was started 1 day ago/)).toBeOnTheScreen();
    expect(screen.getByText(/^1 light · Yesterday, /)).toBeOnTheScreen();
  });

  test('does not show a tick that could not be stored', async () => {
    const { adapters } = await renderRunwayRound();
    adapters.keyValueStorage.failWrites();
    await pressAfterGuard(THRESHOLD, 'checkbox');
    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: THRESHOLD })).not.toBeChecked();
  });

  test('a bounced tap on the map does not tick the next system', async () => {
    await renderRunwayRound();
    await pressButton('Lamp out');
    await pressAfterGuard(THRESHOLD, 'checkbox');
    await pressRole('checkbox', EDGE);
    expect(screen.getByText('1 of 2 checked')).toBeOnTheScreen();
  });

  test('a bounced tap on Start round ticks nothing', async () => {
    await renderRunwayRound();
    await pressRole('checkbox', EDGE);
    expect(screen.getByText('0 of 2')).toBeOnTheScreen();
  });

  test('a bounced tap on a row does not untick it', async () => {
    await renderRunwayRound();
    await pressAfterGuard(EDGE, 'checkbox');
    await pressRole('checkbox', EDGE);
    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });

  test('on the map, a row can be skipped and a tick undone', async () => {
    await renderRunwayRound();
    await pressButton('Lamp out');
    await pressButton('Skip');
    await pressAfterGuard(EDGE, 'checkbox');
    expect(screen.getByText('Checked: Runway edge')).toBeOnTheScreen();
    await pressAfterGuard('Undo');
    expect(screen.getByRole('checkbox', { name: EDGE })).not.toBeChecked();
  });

  test('a bounced tap on Finish round cannot save it', async () => {
    await renderRunwayRound();
    await pressButton('Finish round');
    expect(screen.getByRole('button', { name: 'Save round' })).toBeDisabled();
  });

  test('is named after the chosen direction only', async () => {
    await renderRunwayRound();
    expect(screen.getByText(/^Started .* · Runway 09$/)).toBeOnTheScreen();
  });

  test('returns to the setup when discarded', async () => {
    await renderRunwayRound();
    await pressButton('Discard round');
    await pressButton('Discard');
    expect(screen.getByRole('button', { name: 'Start round' })).toBeOnTheScreen();
  });
});

describe('faults', () => {
  test('a lamp out takes three taps and is named in the record', async () => {
    const scenario = await renderRunwayRound();
    await pickLampOut(scenario, 'L-002');
    await pressAfterGuard('Report lamp out');
    await pressButton('Back');
    const { faultIds } = await finishRound(scenario);
    expect(faultIds.map(scenario.server.getFault)).toMatchObject([
      { lightCode: 'L-002', category: 'lamp_out' },
    ]);
  });

  test('a lamp that is still out joins the round without a second report', async () => {
    const scenario = createScenario({ lights: LIGHTS });
    const colleague = scenario.server.addUser({ email: 'second@airport.example' });
    const fault = scenario.server.addFault(colleague, {
      lightId: scenario.lights[0].id,
      category: 'lamp_out',
    });
    await renderRunwayRound(scenario);
    await pickLampOut(scenario, 'L-001');
    await pressAfterGuard('Still out: add to round');
    await pressButton('Back');
    expect((await finishRound(scenario)).faultIds).toEqual([fault.id]);
  });

  test('either of two overlapping lights can be reported', async () => {
    const lights = Array(2).fill({ ...LIGHTS[0], lon: -2, lat: 54 });
    const scenario = await renderSetup(createScenario({ lights }));
    await pressButton('Start round');
    await pickLampOut(scenario, 'L-001');
    await pressRole('radio', 'L-002');
    await pressAfterGuard('Report lamp out');
    await pressButton('Back');
    expect(screen.getByRole('button', { name: /L-002/ })).toBeOnTheScreen();
  });

  test('a fault from the full form joins the round, and its save tap ticks nothing', async () => {
    const scenario = await renderRunwayRound();
    await pressButton('Other fault');
    await pressMapAtLight(scenario, 'L-001');
    await fireEvent.press(await screen.findByRole('radio', { name: 'Damaged' }));
    await pressAfterGuard('Save fault');
    expect(await screen.findByRole('checkbox', { name: THRESHOLD })).toBeDisabled();
    await fireEvent.press(await screen.findByRole('button', { name: 'Back' }));
    const { faultIds } = await finishRound(scenario);
    expect(faultIds.map(scenario.server.getFault)).toMatchObject([{ category: 'damaged' }]);
  });

  test('asks which light has the other fault when a tap is ambiguous', async () => {
    const lights = LIGHTS.map((light) => ({ ...light, lon: -2 }));
    const scenario = await renderRunwayRound(createScenario({ lights }));
    await pressButton('Other fault');
    await pressMapAtLight(scenario, 'L-001');
    expect(screen.getByRole('heading', { name: 'Which light?' })).toBeOnTheScreen();
  });

  test("leaves out the inspector's earlier faults and a colleague's new ones", async () => {
    const scenario = await renderRunwayRound();
    const { server, user, lights, adapters } = scenario;
    server.addFault(user, {
      lightId: lights[0].id,
      createdAt: new Date(Date.now() - 3_600_000).toISOString(),
    });
    server.addFault(server.addUser({ email: 'second@airport.example' }), { lightId: lights[1].id });
    await act(() => adapters.foreground.emit());
    await pressAfterGuard(EDGE, 'checkbox');
    expect((await finishRound(scenario)).faultIds).toEqual([]);
  });
});
