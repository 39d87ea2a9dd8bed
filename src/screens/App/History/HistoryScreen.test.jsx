import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { enterText, pressRadio } from '@dev/testing/formHelpers';
import { installFixedClock } from '@dev/testing/installFixedClock';
import { getPastDate } from '@dev/testing/mapHelpers';
import { pressButton } from '@dev/testing/pressButton';
import { createScenario, renderMap } from '@dev/testing/renderApp';
import { selectTab } from '@dev/testing/renderLightDetail';
import { selectOption } from '@dev/testing/selectOption';

/** TORQUE-1 was torqued yesterday by a colleague, FAULT-1 reported 2 days ago, and OLD-1 torqued 20 days ago. */
function createHistoryScenario() {
  const lights = [
    { code: 'TORQUE-1', circuitId: 'A' },
    { code: 'FAULT-1', circuitId: 'B' },
    { code: 'OLD-1', circuitId: 'B' },
  ];
  const scenario = createScenario({ user: { isSupervisor: true }, lights });
  const { server, user } = scenario;
  const [torqueLight, faultLight, oldLight] = scenario.lights;
  const colleague = server.addUser({ email: 'second@airport.example', displayName: 'Second Engineer' });
  const torque = { type: 'torque', torqueNm: 40, boltsChecked: 6 };
  server.addRecord(colleague, 'action', {
    ...torque,
    lightId: torqueLight.id,
    createdAt: getPastDate(1).toISOString(),
  });
  server.addFault(user, { lightId: faultLight.id, createdAt: getPastDate(2).toISOString() });
  server.addRecord(user, 'action', {
    ...torque,
    lightId: oldLight.id,
    createdAt: getPastDate(20).toISOString(),
  });
  return scenario;
}

async function renderHistory(scenario = createHistoryScenario(), prepareTransport) {
  await renderMap(scenario);
  await selectTab('Overview');
  prepareTransport?.(scenario.adapters.transport);
  await pressButton('Airport history');
  await screen.findByRole('heading', { name: 'History' });
  return scenario;
}

function waitForLightCodes(expectedCodes) {
  const getCodes = () => screen.queryAllByText(/^[A-Z]+-1$/).map((element) => element.props.children);
  return waitFor(() => expect(getCodes()).toEqual(expectedCodes));
}

installFixedClock();

test('lists the last 7 days under day headings, newest first, with a total', async () => {
  await renderHistory();

  await waitForLightCodes(['TORQUE-1', 'FAULT-1']);
  expect(screen.getAllByRole('heading', { name: 'Yesterday' })[0]).toBeOnTheScreen();
  expect(screen.getByText(/^2 records · /)).toBeOnTheScreen();
});

test('filters by type', async () => {
  await renderHistory();

  await pressRadio('Faults');

  await waitForLightCodes(['FAULT-1']);
});

test.each([
  ['Dates', 'Last 30 days', ['TORQUE-1', 'FAULT-1', 'OLD-1']],
  ['Circuit', 'B', ['FAULT-1']],
  ['Person', 'Second Engineer', ['TORQUE-1']],
])('filters by %s', async (label, option, expectedCodes) => {
  await renderHistory();
  await waitForLightCodes(['TORQUE-1', 'FAULT-1']);

  await selectOption(label, option);

  await waitForLightCodes(expectedCodes);
});

test('filters by chosen dates', async () => {
  await renderHistory();
  await selectOption('Dates', 'Choose dates');

  await pressButton(/^To \d/);
  await fireEvent(screen.getByTestId('date-picker'), 'confirm', getPastDate(2));

  await waitForLightCodes(['FAULT-1']);
});

test('a search applies until it is closed', async () => {
  await renderHistory();

  await pressButton('Search');
  await enterText('Light ID, circuit or note', 'fault-');
  await waitForLightCodes(['FAULT-1']);
  await pressButton('Close search');

  await waitForLightCodes(['TORQUE-1', 'FAULT-1']);
});

test('offers all records when none match', async () => {
  await renderHistory();
  await pressRadio('Inspections');
  await screen.findByText('No records match');

  await pressButton('Show all records');

  await waitForLightCodes(['TORQUE-1', 'FAULT-1', 'OLD-1']);
});

test('an entry opens its light', async () => {
  await renderHistory();

  await fireEvent.press(await screen.findByText('TORQUE-1'));

  expect(await screen.findByRole('heading', { name: 'TORQUE-1' })).toBeOnTheScreen();
});

test('a fault entry opens the fault', async () => {
  await renderHistory();

  await fireEvent.press(await screen.findByText('FAULT-1'));

  expect(await screen.findByRole('heading', { name: 'Fault' })).toBeOnTheScreen();
});

test('says offline that records may be missing', async () => {
  await renderHistory(createHistoryScenario(), (transport) => transport.setOffline(true));

  expect(await screen.findByText('Records may be missing')).toBeOnTheScreen();
});

test("shows the server's reason for a failure, and retries", async () => {
  await renderHistory(createHistoryScenario(), (transport) =>
    transport.failRequests({ path: '/history', status: 503, message: 'The server is busy.', count: 1 }),
  );
  await screen.findByText('The server is busy.');

  await pressButton('Retry');

  await waitForLightCodes(['TORQUE-1', 'FAULT-1']);
});

test('a round is among the inspections, and opens even if it is too old for the feed', async () => {
  const scenario = createHistoryScenario();
  const time = getPastDate(60).toISOString();
  const coverage = [{ surfaceDesignator: '09L', lightingSystem: 'papi', lightCount: 4, checkedAt: time }];
  const round = { airportId: scenario.airport.id, startedAt: time, createdAt: time, coverage };
  scenario.server.addRecord(scenario.user, 'inspection_round', round);
  await renderHistory(scenario);
  await selectOption('Dates', 'Last 90 days');
  await pressRadio('Inspections');

  await fireEvent.press(await screen.findByText('Inspection round'));

  expect(await screen.findByLabelText(/^Finished: /)).toBeOnTheScreen();
});
