import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openDrawerScreen } from '@dev/testing/openDrawerScreen';
import { pressButton } from '@dev/testing/pressButton';
import { createScenario, renderMap, renderSignedIn, renderWithAirport } from '@dev/testing/renderApp';
import { renderWithQueuedTorque } from '@dev/testing/renderWithQueuedTorque';

async function renderPendingRecord() {
  const scenario = await renderWithQueuedTorque();
  await openDrawerScreen('Sync Status');
  return scenario;
}

async function renderFailedRecord() {
  const scenario = await renderPendingRecord();
  const { transport } = scenario.adapters;
  transport.setOffline(false);
  transport.failRequests({
    path: '/actions',
    count: 1,
    status: 409,
    code: 'light_decommissioned',
    message: 'This light is out of service.',
  });
  await pressButton('Sync now');
  await screen.findByText('Needs attention (1)');
  return scenario;
}

async function renderAsSecondUser({ isSupervisor }) {
  const scenario = await renderWithQueuedTorque();
  await screen.unmount();
  scenario.server.expireSessions();
  scenario.adapters.transport.setOffline(false);
  const user = scenario.server.addUser({
    email: 'second@airport.example',
    displayName: 'Second Engineer',
    isSupervisor,
  });
  await renderSignedIn({ ...scenario, user });
  await openDrawerScreen('Sync Status');
  return scenario;
}

test('lists a pending record with its light and values', async () => {
  await renderPendingRecord();
  expect(screen.getByText('Waiting to upload (1)')).toBeOnTheScreen();
  expect(screen.getByText('L-001')).toBeOnTheScreen();
  expect(screen.getByText('Torque · 41 N·m · 6 bolts')).toBeOnTheScreen();
});

test('shows the last error and the time to the next try', async () => {
  await renderPendingRecord();
  expect(screen.getByText("Last error: Can't reach server")).toBeOnTheScreen();
  expect(await screen.findByText(/^Your work is saved here\. Next try in \d+ s\.$/)).toBeOnTheScreen();
});

test('Sync now uploads without waiting for the next try', async () => {
  const { adapters, server } = await renderPendingRecord();
  adapters.transport.setOffline(false);
  await pressButton('Sync now');
  expect(await screen.findByText('Nothing waiting')).toBeOnTheScreen();
  expect(server.getRecords('action')).toHaveLength(1);
});

test('the drawer counts the unsent changes', async () => {
  await renderWithQueuedTorque();
  await pressButton('Open menu');
  expect(screen.getByHintText('1 change not sent', { includeHiddenElements: true })).toHaveAccessibleName(
    'Sync Status',
  );
});

test("opens from the map's toolbar, and goes back to the map", async () => {
  await renderMap();
  await pressButton('Everything is synced');
  await screen.findByText('Nothing waiting');
  await pressButton('Back');
  expect(await screen.findByTestId('map')).toBeOnTheScreen();
});

test('an edit after a lost reply shows its values until dismissed', async () => {
  const {
    adapters: { transport },
    server,
  } = await renderPendingRecord();
  transport.setOffline(false);
  transport.loseReplies({});
  await pressButton('Sync now');
  await waitFor(() => expect(server.getRecords('action')).toHaveLength(1));
  await fireEvent.press(await screen.findByText('Edit'));
  await fireEvent.changeText(await screen.findByLabelText(/^Torque value/), '42');
  transport.clearFailures();
  await pressButton('Save changes');

  expect(await screen.findByText(/^This edit came too late/)).toBeOnTheScreen();
  expect(screen.getByText('Torque · 42 N·m · 6 bolts')).toBeOnTheScreen();
  await pressButton('Dismiss');
  await pressButton('Dismiss edit');
  expect(await screen.findByText('Nothing waiting')).toBeOnTheScreen();
});

test('a late edit shows the photo that it added, and warns before deleting it', async () => {
  const scenario = createScenario();
  const { adapters, airport, lights } = scenario;
  const id = adapters.createUuid();
  const body = {
    id,
    lightId: lights[0].id,
    category: 'dim',
    severity: 'low',
    description: '',
    photoKeys: [],
  };
  await renderWithAirport(scenario, async ({ records, photos, sync }) => {
    adapters.transport.loseReplies({ method: 'POST' });
    await records.saveRecord({ kind: 'fault', airportId: airport.id, body });
    await sync.syncNow();
    const photoKeys = [await photos.addPhoto({ source: 'camera' })];
    await records.updateRecord({ id, body: { ...body, photoKeys } });
    adapters.transport.clearFailures();
  });
  await openDrawerScreen('Sync Status');

  await pressButton('Photo 1 of 1');
  expect(screen.queryByText('Photo not downloaded')).toBeNull();
  await pressButton('Close photo');
  await pressButton('Dismiss');
  expect(screen.getByText(/any photo that it added, will be deleted/)).toBeOnTheScreen();
});

test('an action says that it waits for its refused fault report', async () => {
  const scenario = createScenario();
  const { adapters, airport, lights } = scenario;
  const lightId = lights[0].id;
  const fault = { id: adapters.createUuid(), lightId, category: 'dim', severity: 'low', photoKeys: [] };
  const repair = { id: adapters.createUuid(), lightId, type: 'repair', note: 'Cleaned', faultId: fault.id };
  adapters.transport.failRequests({ method: 'POST', path: '/faults', status: 422 });
  await renderWithAirport(scenario, async ({ records }) => {
    await records.saveRecord({ kind: 'fault', airportId: airport.id, body: fault });
    await records.saveRecord({ kind: 'action', airportId: airport.id, body: repair });
  });
  await openDrawerScreen('Sync Status');
  expect(screen.getByText('Waits for its fault report, which the server refused')).toBeOnTheScreen();
});

describe('a refused record', () => {
  test("shows the server's message", async () => {
    await renderFailedRecord();
    expect(screen.getByText('This light is out of service.')).toBeOnTheScreen();
  });

  test('uploads on retry', async () => {
    const { server } = await renderFailedRecord();
    await pressButton('Retry');
    await screen.findByText('Nothing waiting');
    expect(server.getRecords('action')).toHaveLength(1);
  });

  test('opens in its form with its values', async () => {
    await renderFailedRecord();
    await pressButton('Edit');
    expect(await screen.findByLabelText(/^Torque value/)).toHaveDisplayValue('41');
  });

  test('stays when the discard is not confirmed', async () => {
    await renderFailedRecord();
    await pressButton('Discard');
    await pressButton('Keep record');
    expect(screen.getByText('Needs attention (1)')).toBeOnTheScreen();
  });

  test('is never uploaded once discarded', async () => {
    const { server } = await renderFailedRecord();
    await pressButton('Discard');
    await pressButton('Discard record');
    await screen.findByText('Nothing waiting');
    expect(server.getRecords('action')).toEqual([]);
  });
});

describe("another user's unsent records", () => {
  test('are only counted for an engineer', async () => {
    await renderAsSecondUser({ isSupervisor: false });
    expect(screen.getByText('1 change waiting for Demo Engineer')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share as a file' })).toBeNull();
  });

  test('can be shared as a file by a supervisor', async () => {
    const { adapters } = await renderAsSecondUser({ isSupervisor: true });
    await pressButton('Share as a file');
    await waitFor(() => expect(adapters.shareFile.sharedFiles[0].content).toContain('L-001'));
  });
});
