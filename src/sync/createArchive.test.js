import { advanceTime, createSyncedFixture, getStoredTorques } from '@dev/testing/createSyncFixture';

const DAY_MS = 24 * 3_600_000;

let server, user, airport, device, createSyncedDevice, restoreBackup;

beforeEach(async () => {
  ({ server, user, airport, device, createSyncedDevice } = await createSyncedFixture());
  restoreBackup = server.createBackup();
});

describe('after a restore', () => {
  test('a synced record is sent again with its original time', async () => {
    const { id } = await device.saveTorque();
    await advanceTime(DAY_MS);
    restoreBackup();
    await device.restart();
    expect(server.getRecords('action')).toMatchObject([{ id, occurredAt: '2026-03-10T22:00:00.000Z' }]);
    expect(device.getLight().lastTorqueNm).toBe(41);
  });

  test('a record that the backup holds is not duplicated', async () => {
    await device.saveTorque();
    server.createBackup()();
    await device.restart();
    expect(getStoredTorques(server)).toEqual([41]);
    expect(device.getState('queue')).toMatchObject({ records: [], conflicts: [] });
  });

  test('a record waits for its author', async () => {
    await device.saveTorque();
    await device.runtime.auth.signOut();
    restoreBackup();
    await device.signIn(server.addUser({ email: 'second@airport.example', displayName: 'Second Engineer' }));
    expect([getStoredTorques(server), device.getQueuedRecords()]).toEqual([[], []]);
    await device.switchUser(user);
    expect(server.getRecords('action')).toMatchObject([{ userName: 'Demo Engineer' }]);
  });

  test("a repair follows the colleague's report that it needs, whichever device reconnects first", async () => {
    const otherDevice = await createSyncedDevice();
    restoreBackup = server.createBackup();
    const { id: faultId } = await otherDevice.saveRecord('fault');
    await device.saveTorque({ faultId, resolvesFault: true });
    restoreBackup();
    await device.reconnect();
    await otherDevice.reconnect();
    await device.reconnect();
    expect(server.getFault(faultId).status).toBe('resolved');
  });

  test("a void follows the colleague's record, although it arrives first", async () => {
    user.isSupervisor = true;
    const otherDevice = await createSyncedDevice();
    restoreBackup = server.createBackup();
    await otherDevice.saveTorque();
    const [voidedRecord] = server.getRecords('action');
    await device.saveRecord('record_void', {
      recordKind: 'action',
      recordId: voidedRecord.id,
      reason: 'Wrong light',
      voidedRecord,
    });
    restoreBackup();
    await device.reconnect();
    await otherDevice.reconnect();
    await device.reconnect();
    expect(server.getRecords('action')).toMatchObject([{ void: { reason: 'Wrong light' } }]);
  });

  test('an unsent reopen that overtakes the replayed resolution still takes effect', async () => {
    const { id: faultId } = await device.saveRecord('fault');
    restoreBackup = server.createBackup();
    await device.saveTorque({ faultId, resolvesFault: true });
    device.transport.setOffline(true);
    await device.saveRecord('fault_reopen', { faultId });
    restoreBackup();
    await device.reconnect();
    expect(server.getFault(faultId).events.map(({ type }) => type)).toEqual([
      'reported',
      'resolved',
      'reopened',
    ]);
  });

  test('an unsent repair that overtakes the replayed report still resolves it', async () => {
    const { id: faultId } = await device.saveRecord('fault');
    device.transport.setOffline(true);
    await device.saveTorque({ faultId, resolvesFault: true });
    restoreBackup();
    await device.reconnect();
    expect(server.getFault(faultId).status).toBe('resolved');
  });

  test.each(['2026-03-10T23:00:00Z', '2027-03-10T22:00:00Z'])(
    'a record stamped %s keeps its corrected time',
    async (deviceTime) => {
      device.adapters.clock.setTime(deviceTime);
      await device.saveTorque();
      await advanceTime(DAY_MS);
      device.adapters.clock.setTime('2026-03-11T22:00:00Z');
      restoreBackup();
      await device.restart();
      expect(server.getRecords('action')).toMatchObject([{ occurredAt: '2026-03-10T22:00:00.000Z' }]);
    },
  );

  test('a future-dated record that the backup holds is not reported as a conflict', async () => {
    device.adapters.clock.setTime('2027-03-10T22:00:00Z');
    await device.saveTorque();
    server.createBackup()();
    await device.restart();
    expect(device.getState('queue')).toMatchObject({ records: [], conflicts: [] });
  });

  test('the photo of a fault that the backup holds is sent again', async () => {
    const key = await device.addPhoto();
    await device.saveRecord('fault', { photoKeys: [key] });
    server.createBackup()();
    await device.restart();
    expect(device.getRequests(key)).toHaveLength(2);
  });

  test('a record whose photo file has been deleted since is sent without it', async () => {
    await device.saveRecord('inspection', { photoKeys: [await device.addPhoto()] });
    await device.adapters.files.deletePath('photos');
    restoreBackup();
    await device.restart();
    expect(server.getRecords('inspection')).toHaveLength(1);
    expect(device.getQueuedRecords()).toEqual([]);
  });

  test('a record cannot be edited while it is being sent again', async () => {
    const record = await device.saveTorque();
    restoreBackup();
    device.transport.dropRequests({ path: '/actions' });
    await device.restart();
    await expect(device.editRecord(record)).rejects.toMatchObject({ code: 'record_already_synced' });
  });

  test("a removed airport's records are sent once it is added again", async () => {
    await device.saveTorque();
    await device.runtime.airports.removeAirport(airport.id);
    restoreBackup();
    await device.addAirport();
    expect(getStoredTorques(server)).toEqual([41]);
  });
});

test('a fault that survived one restore is replayed after the restore of an older backup', async () => {
  const { id } = await device.saveRecord('fault');
  server.createBackup()();
  await device.restart();
  restoreBackup();
  await device.restart();
  expect(server.getFault(id).status).toBe('open');
});

test('records are kept for 14 days of server time, whatever the device clock says', async () => {
  await device.saveTorque({ torqueNm: 39 });
  await advanceTime(2 * DAY_MS);
  await device.saveTorque({ torqueNm: 41 });
  await advanceTime(13 * DAY_MS);
  await device.reconnect();
  device.adapters.clock.setTime('2030-01-01T00:00:00Z');
  await device.restart();
  restoreBackup();
  await device.restart();
  expect(getStoredTorques(server)).toEqual([41]);
});
