import { advanceTime, createSyncedFixture } from '@dev/testing/createSyncFixture';
import { describeQueue } from '@stores/describeQueue';

let server, user, lights, device;

beforeEach(async () => {
  ({ server, user, lights, device } = await createSyncedFixture());
  user.isSupervisor = true;
  device.transport.setOffline(true);
});

const getEventTypes = (faultId) => server.getFault(faultId).events.map(({ type }) => type);
const getQueue = () => describeQueue(device.getState('queue'), device.getState('session').sessions).records;
const resolveFault = (faultId, overrides) =>
  device.saveTorque({ faultId, resolvesFault: true, ...overrides });

async function reconnectAndRejectReport() {
  device.transport.clearFailures();
  device.transport.failRequests({ method: 'POST', path: '/faults', status: 422, count: 1 });
  await device.syncNow();
}

test.each([
  ['inspection', { lastInspectedAt: '2026-03-10T22:00:00.000Z' }],
  ['fault', { faultState: 'open' }],
  ['torque_exemption', { torqueNever: true }],
])('%s changes the light offline as it then does on the server', async (kind, expectedFields) => {
  await device.saveRecord(kind);
  expect(device.getLight()).toMatchObject(expectedFields);
  await device.reconnect();
  expect(server.getLight(lights[0].id)).toMatchObject(expectedFields);
  expect(device.getQueuedRecords()).toEqual([]);
});

test("a fault's whole life, recorded offline, reaches the server in order", async () => {
  const { id: faultId } = await device.saveRecord('fault');
  await device.saveTorque({ faultId, resolvesFault: false });
  await resolveFault(faultId);
  await device.saveRecord('fault_reopen', { faultId });
  await resolveFault(faultId);
  await device.saveRecord('fault_close', { faultId });
  await device.reconnect();
  expect(getEventTypes(faultId)).toEqual([
    'reported',
    'progressed',
    'resolved',
    'reopened',
    'resolved',
    'closed',
  ]);
  expect(device.getView().faults).toMatchObject([{ status: 'closed' }]);
});

test('a fault whose reply was lost is shown once', async () => {
  device.transport.clearFailures();
  device.transport.loseReplies({ method: 'POST' });
  await device.saveRecord('fault');
  await device.syncNow();
  expect(device.getView().faults).toHaveLength(1);
});

test("a colleague's fault is still shown after an offline restart", async () => {
  server.addFault(user, { lightId: lights[1].id });
  await device.reconnect();
  device.transport.setOffline(true);
  await device.restart();
  expect(device.getView().openFaultCount).toBe(1);
});

describe('dependencies', () => {
  test('a rejected report holds back its linked action and no other record', async () => {
    const { id: faultId } = await device.saveRecord('fault');
    await resolveFault(faultId);
    await device.saveTorque({ torqueNm: 39 });
    await reconnectAndRejectReport();
    expect(server.getRecords('action')).toMatchObject([{ torqueNm: 39 }]);
    expect(getQueue()).toMatchObject([
      { syncState: 'failed' },
      { syncState: 'pending', blocker: { reason: 'rejected', kind: 'fault' } },
    ]);
  });

  test('retrying the report releases the action', async () => {
    const { id: faultId } = await device.saveRecord('fault');
    await resolveFault(faultId);
    await reconnectAndRejectReport();
    await device.runtime.records.retryRecord(faultId);
    await advanceTime();
    expect(getEventTypes(faultId)).toEqual(['reported', 'resolved']);
  });

  test('discarding the report fails the action, which is kept for editing', async () => {
    const { id: faultId } = await device.saveRecord('fault');
    await resolveFault(faultId);
    await reconnectAndRejectReport();
    await device.runtime.records.discardRecord(faultId);
    await advanceTime();
    expect(getQueue()).toMatchObject([
      { kind: 'action', error: { code: 'fault_not_found' }, isEditable: true },
    ]);
  });

  test('a reopen waits for the rejected action that was to resolve the fault', async () => {
    const { id: faultId } = await device.saveRecord('fault');
    await resolveFault(faultId, { torqueNm: 900 });
    await device.saveRecord('fault_reopen', { faultId });
    await device.reconnect();
    expect(getQueue()).toMatchObject([
      { syncState: 'failed' },
      { kind: 'fault_reopen', blocker: { reason: 'rejected', kind: 'action' }, error: null },
    ]);
  });

  test('an action that is edited to link a later report uploads after it', async () => {
    const action = await device.saveTorque();
    const { id: faultId } = await device.saveRecord('fault');
    await device.editRecord(action, { faultId });
    await device.reconnect();
    expect(server.getRecords('action')).toMatchObject([{ faultId }]);
  });
});

describe('a repair after an unsent reopen', () => {
  let faultId;

  beforeEach(async () => {
    faultId = server.addFault(user, { lightId: lights[0].id, status: 'resolved' }).id;
    await device.reconnect();
    device.transport.dropRequests({ path: '/reopen' });
    await device.saveRecord('fault_reopen', { faultId });
  });

  test("waits for another user's reopen, and then resolves the fault", async () => {
    const secondUser = server.addUser({ email: 'second@airport.example', displayName: 'Second Engineer' });
    await device.switchUser(secondUser);
    await resolveFault(faultId);
    expect(getQueue()).toMatchObject([{ blocker: { reason: 'other_user', userName: 'Demo Engineer' } }]);
    await device.reconnect();
    await device.switchUser(user);
    await device.switchUser(secondUser);
    expect(getEventTypes(faultId)).toEqual(['reported', 'resolved', 'reopened', 'resolved']);
  });

  test('is still uploaded when the reopen is refused', async () => {
    await resolveFault(faultId);
    device.transport.failRequests({ path: '/reopen', status: 409 });
    await device.syncNow();
    expect(getQueue()).toMatchObject([{ kind: 'fault_reopen', syncState: 'failed' }]);
  });
});
