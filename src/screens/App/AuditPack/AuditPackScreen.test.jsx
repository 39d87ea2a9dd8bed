import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressRadio } from '@dev/testing/formHelpers';
import { pressButton } from '@dev/testing/pressButton';
import { createScenario, renderWithAirport } from '@dev/testing/renderApp';
import { selectTab } from '@dev/testing/renderLightDetail';
import { selectOption } from '@dev/testing/selectOption';

const LIGHTS = [
  { surfaceDesignator: '09/27', lightingSystem: 'runway_edge', circuitId: 'REL-1' },
  { surfaceDesignator: 'A', lightingSystem: 'taxiway_edge', circuitId: 'TEL-1' },
];

const createSupervisorScenario = () => createScenario({ user: { isSupervisor: true }, lights: LIGHTS });

async function renderHistory(scenario = createSupervisorScenario(), prepare) {
  const { adapters, airport } = await renderWithAirport(scenario, prepare);
  await fireEvent.press(screen.getByText(airport.name));
  await selectTab('Overview');
  await pressButton('Airport history');
  const packFilter = { path: `/airports/${airport.id}/audit-pack` };
  return { transport: adapters.transport, sharedFiles: adapters.shareFile.sharedFiles, packFilter };
}

async function renderAuditPack(...args) {
  const device = await renderHistory(...args);
  await pressButton('Export audit pack');
  return device;
}

async function pickDay(buttonName, date) {
  await pressButton(buttonName);
  await fireEvent(screen.getByTestId('date-picker'), 'confirm', date);
}

test('shares the pack of the chosen days and format', async () => {
  const { sharedFiles } = await renderAuditPack();
  await pickDay(/^From/, new Date(2025, 0, 1));
  await pickDay(/^To/, new Date(2025, 2, 31));
  await pressRadio('Excel');

  await pressButton('Export workbook');

  await waitFor(() =>
    expect(sharedFiles).toMatchObject([{ fileName: 'EGXX-audit-pack-2025-01-01-to-2025-03-31.xlsx' }]),
  );
});

test.each([
  ['Last 30 days', '30 days'],
  ['All dates', '1 year'],
])('starts from the History period "%s" as "%s"', async (historyPeriod, expectedPreset) => {
  await renderHistory();
  await selectOption('Dates', historyPeriod);

  await pressButton('Export audit pack');

  expect(screen.getByRole('radio', { name: expectedPreset })).toBeChecked();
});

test("shows the server's refusal of a scope without lights", async () => {
  await renderHistory();
  await selectOption('Circuit', 'TEL-1');
  await pressButton('Export audit pack');
  await selectOption('Runway or taxiway', 'Runway 09/27');

  await pressButton('Export PDF');

  expect(await screen.findByText('No lights match this runway, taxiway or circuit.')).toBeOnTheScreen();
});

test('says that an export needs a connection', async () => {
  const { transport } = await renderAuditPack();
  await act(() => transport.setOffline(true));

  await pressButton('Export PDF');

  expect(await screen.findByText(/exporting needs a connection/)).toBeOnTheScreen();
});

test('warns that an unsent record is left out', async () => {
  const scenario = createSupervisorScenario();
  const { adapters, airport, lights } = scenario;
  const body = { id: adapters.createUuid(), lightId: lights[0].id, type: 'repair', note: 'New gasket' };
  adapters.transport.failRequests({ path: '/actions', status: 422 });

  await renderAuditPack(scenario, ({ records }) =>
    records.saveRecord({ kind: 'action', airportId: airport.id, body }),
  );

  expect(screen.getByText(/The pack holds only what has reached the server/)).toBeOnTheScreen();
});

test('does not share a pack that arrives after the screen has closed', async () => {
  const { transport, sharedFiles, packFilter } = await renderAuditPack();
  const resumeReplies = transport.pauseReplies(packFilter);
  // Unlike fireEvent, userEvent does not await the handler's promise.
  await userEvent.press(screen.getByRole('button', { name: 'Export PDF' }));
  await screen.findByRole('button', { name: 'Preparing the pack…' });
  await pressButton('Close');

  resumeReplies();
  await pressButton('Export audit pack');
  await pressRadio('Excel');
  await pressButton('Export workbook');

  await waitFor(() => expect(sharedFiles).toMatchObject([{ fileName: expect.stringMatching(/xlsx$/) }]));
});
