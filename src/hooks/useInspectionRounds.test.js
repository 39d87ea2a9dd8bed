import { advanceTime, createSyncedFixture } from '@dev/testing/createSyncFixture';
import { renderRuntimeHook } from '@dev/testing/renderRuntimeHook';

import { useAirportHistory } from './useAirportHistory';
import { useInspectionRounds } from './useInspectionRounds';

let server, user, airport, device, createSyncedDevice;

beforeEach(async () => {
  ({ server, user, airport, device, createSyncedDevice } = await createSyncedFixture());
});

function saveRound(faultIds = []) {
  const startedAt = '2026-03-10T21:30:00.000Z';
  const coverage = [
    { surfaceDesignator: '09L', lightingSystem: 'runway_edge', lightCount: 3, checkedAt: startedAt },
  ];
  const body = {
    lightId: undefined,
    airportId: airport.id,
    startedAt,
    coverage,
    faultIds,
    note: 'Fog later',
  };
  return device.saveRecord('inspection_round', body);
}

async function readRounds(reader = device) {
  return (await renderRuntimeHook(reader, () => useInspectionRounds(airport.id))).result.current;
}

test('a round saved offline is listed as pending', async () => {
  device.transport.setOffline(true);
  await saveRound();
  expect(await readRounds()).toMatchObject([{ userName: 'Demo Engineer', syncState: 'pending' }]);
});

test("an uploaded round is listed at once, and reaches a colleague's device", async () => {
  await saveRound();
  const otherDevice = await createSyncedDevice();
  expect(await readRounds()).toMatchObject([{ syncState: 'synced' }]);
  expect(await readRounds(otherDevice)).toMatchObject([{ note: 'Fog later' }]);
});

test('a round whose reply was lost is listed once', async () => {
  device.transport.loseReplies({ method: 'POST' });
  await saveRound();
  await device.syncNow();
  expect(await readRounds()).toHaveLength(1);
});

test('a round waits for its rejected fault, and uploads without it once that is discarded', async () => {
  device.transport.failRequests({ method: 'POST', path: '/faults', status: 422, count: 1 });
  const faultIds = [(await device.saveRecord('fault')).id, (await device.saveRecord('fault')).id];
  await saveRound(faultIds);
  expect(device.getSyncStatus()).toMatchObject({ failedCount: 1, pendingCount: 1 });
  await device.runtime.records.discardRecord(faultIds[0]);
  await advanceTime();
  expect(server.getRecords('inspection_round')).toMatchObject([{ faultIds: [faultIds[1]] }]);
});

test('a round whose fault a restore has lost still reaches the server', async () => {
  const restoreBackup = server.createBackup();
  const fault = await device.saveRecord('fault');
  restoreBackup();
  await saveRound([fault.id]);
  expect(server.getRecords('inspection_round')).toHaveLength(1);
});

test("the airport's history shows cached and queued rounds offline", async () => {
  user.isSupervisor = true;
  await saveRound();
  await advanceTime(60_000);
  device.transport.setOffline(true);
  await device.restart();
  await saveRound();
  const { result } = await renderRuntimeHook(device, () =>
    useAirportHistory(airport.id, { category: 'inspections' }),
  );
  expect(result.current.entries).toMatchObject([
    { kind: 'inspection_round', lightId: null, syncState: 'pending' },
    { kind: 'inspection_round', lightId: null, syncState: 'synced' },
  ]);
});
