import { screen } from '@testing-library/react-native';

import { getLegend, getPastDate } from '@dev/testing/mapHelpers';
import { pressButton } from '@dev/testing/pressButton';
import { createScenario, renderWithAirport } from '@dev/testing/renderApp';
import { selectTab } from '@dev/testing/renderLightDetail';
import { renderWithQueuedTorque } from '@dev/testing/renderWithQueuedTorque';

const getPastTimestamp = (dayCount) => getPastDate(dayCount).toISOString();

async function renderOverview(scenario = createScenario(), renderAirports = renderWithAirport) {
  await renderAirports(scenario);
  await pressButton(/Northmoor International/);
  await screen.findByTestId('map');
  await selectTab('Overview');
  return scenario;
}

async function shareHandover({ adapters }) {
  await pressButton('Shift handover');
  await pressButton('Share');
  return adapters.shareText.mock.lastCall[0].text;
}

function addFaults({ server, user, lights }, overrides) {
  lights.forEach(({ id }) => server.addFault(user, { lightId: id, category: 'lamp_out', ...overrides }));
}

function addRound({ server, user, airport }, dayCount) {
  const createdAt = getPastTimestamp(dayCount);
  const coverage = [{ surfaceDesignator: '09', lightingSystem: 'papi', lightCount: 4, checkedAt: createdAt }];
  server.addRecord(user, 'inspection_round', {
    airportId: airport.id,
    createdAt,
    startedAt: createdAt,
    coverage,
    faultIds: [],
    note: 'Łódź <b>fog</b>',
  });
}

describe('the tiles', () => {
  const lights = [
    { lastTorqueAt: getPastTimestamp(1), lastInspectedAt: getPastTimestamp(1) },
    { lastTorqueAt: getPastTimestamp(120), lastInspectedAt: getPastTimestamp(27) },
    { torqueNever: true },
    {},
  ];

  test('the torque tile opens the map with the same counts', async () => {
    await renderOverview(createScenario({ lights }));
    await pressButton(/^Torque: 2 to do · 1 torqued since .* · 1 never torqued$/);
    expect(getLegend()).toEqual(
      expect.arrayContaining(['Needs torque: 2', 'Torqued: 1', 'Never torqued: 1']),
    );
  });

  test('a light that was never inspected is overdue', async () => {
    await renderOverview(createScenario({ lights }));
    expect(
      screen.getByLabelText('Inspections: 2 overdue · 1 due within 7 days · 1 up to date'),
    ).toBeOnTheScreen();
  });

  test('unresolved faults are counted by severity and age', async () => {
    const scenario = createScenario({ lights: 2 });
    addFaults(scenario, { severity: 'high', createdAt: getPastTimestamp(10) });
    await renderOverview(scenario);
    expect(
      screen.getByLabelText('Faults: 2 unresolved · 2 open · 0 in progress · High severity, Older: 2'),
    ).toBeOnTheScreen();
  });

  test('the last round opens with its note', async () => {
    const scenario = createScenario();
    addRound(scenario, 1);
    await renderOverview(scenario);
    await pressButton(/Last round/);
    expect(screen.getByText('Łódź <b>fog</b>')).toBeOnTheScreen();
  });
});

describe('the handover', () => {
  test('names an objective that is not met, with its lights', async () => {
    const lights = [1, 2].map((lightRowIndex) => ({
      lightingSystem: 'taxiway_centerline',
      surfaceDesignator: 'A',
      lightRowId: 'A',
      lightRowIndex,
    }));
    const scenario = createScenario({ lights });
    addFaults(scenario);
    expect(await shareHandover(await renderOverview(scenario))).toMatch(
      /Below objective: A · Taxiway centre line.*L-001.*L-002/,
    );
  });

  test('does not present an unclassified register as meeting its objectives', async () => {
    const lights = Array(2).fill({ lightingSystem: null, surfaceDesignator: null });
    const text = await shareHandover(await renderOverview(createScenario({ lights })));
    expect(text).toContain('SERVICEABILITY\nNot assessed: 2 lights\n\n');
  });

  test.each([
    ['high', 12],
    ['low', 10],
  ])('of twelve %s faults lists %i', async (severity, expectedCount) => {
    const scenario = createScenario({ lights: 12 });
    addFaults(scenario, { severity });
    const text = await shareHandover(await renderOverview(scenario));
    expect(text.match(/^• L-/gm)).toHaveLength(expectedCount);
  });

  test('counts the outages among lights that are not assessed', async () => {
    const scenario = createScenario({ lights: [{ lightingSystem: null }] });
    addFaults(scenario);
    expect(await shareHandover(await renderOverview(scenario))).toContain('1 of those lights out');
  });

  test('mentions unsent work', async () => {
    const text = await shareHandover(await renderOverview(createScenario(), renderWithQueuedTorque));
    expect(text).toContain('1 change on this phone is waiting to upload');
  });

  test.each([
    [1, '“Łódź <b>fog</b>”'],
    [31, 'No inspection round in the last 30 days.'],
  ])('with a round %i days ago ends with %s', async (dayCount, expectedLine) => {
    const scenario = createScenario();
    addRound(scenario, dayCount);
    const text = await shareHandover(await renderOverview(scenario));
    expect(text.split('\n').at(-1)).toBe(expectedLine);
  });
});
