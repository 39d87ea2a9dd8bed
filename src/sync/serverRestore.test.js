import { advanceTime, createSyncedFixture } from '@dev/testing/createSyncFixture';

const SECOND_USER = { email: 'second@airport.example', displayName: 'Second Engineer' };

let server, user, airport, device, restoreBackup;

beforeEach(async () => {
  ({ server, user, airport, device } = await createSyncedFixture({ feedPageSize: 2 }));
  restoreBackup = server.createBackup();
});

async function restoreWithQueuedTorque(overrides) {
  device.transport.setOffline(true);
  const record = await device.saveTorque(overrides);
  restoreBackup();
  await device.reconnect();
  return record;
}

async function retryRecord({ id }) {
  await device.syncNow();
  await device.runtime.records.retryRecord(id);
  await advanceTime();
}

test('the device ends with exactly the restored data', async () => {
  server.addLights(airport.id, 1);
  server.addFault(user, { lightId: device.getLight().id });
  await device.syncNow();
  restoreBackup();
  await device.syncNow();
  device.transport.setOffline(true);
  await device.restart();
  expect(device.getView().lights.map(({ faultState }) => faultState)).toEqual(['none', 'none', 'none']);
  expect(device.getView().faults).toEqual([]);
});

test('the old lights stay in use when the fresh download is interrupted', async () => {
  restoreBackup();
  device.transport.dropRequests({ path: '/lights', skipCount: 2 });
  await device.syncNow();
  await device.restart();
  expect(device.getView()).toMatchObject({ isComplete: true, lights: { length: 3 } });
});

test('a record that was acknowledged before its last photo is sent again with every photo', async () => {
  const photoKeys = [await device.addPhoto(), await device.addPhoto()];
  device.transport.dropRequests({ method: 'PUT', skipCount: 1 });
  await device.saveRecord('inspection', { photoKeys });
  restoreBackup();
  await device.reconnect();
  expect(server.getRecords('inspection')).toMatchObject([{ photoKeys }]);
  expect(device.getRequests(photoKeys[0])).toHaveLength(2);
  expect(device.getQueuedRecords()).toEqual([]);
});

test('a server that never finds a photo fails the record after one more upload', async () => {
  device.transport.failRequests({ method: 'PUT', status: 404, code: 'photo_not_found' });
  await device.saveRecord('inspection', { photoKeys: [await device.addPhoto()] });
  expect(device.getRequests('/inspections')).toHaveLength(2);
  expect(device.getSyncStatus().failedCount).toBe(1);
});

describe('a queued record', () => {
  test('whose session was lost uploads after the next sign-in', async () => {
    await device.switchUser(user);
    await restoreWithQueuedTorque();
    expect(device.getSessionStatus()).toBe('expired');
    await device.signIn(user);
    expect(server.getRecords('action')).toHaveLength(1);
  });

  test.each([
    ['uploads once the account is created again', {}, ['Second Engineer']],
    ['is not credited to another person at that address', { displayName: 'Third Engineer' }, []],
  ])('whose author was lost %s', async (_, changes, expectedAuthors) => {
    await device.switchUser(server.addUser(SECOND_USER));
    await restoreWithQueuedTorque();
    await device.signIn(server.addUser({ ...SECOND_USER, ...changes }));
    expect(server.getRecords('action').map(({ userName }) => userName)).toEqual(expectedAuthors);
  });

  test('whose fault no device replays fails, and uploads once it is unlinked', async () => {
    const record = await restoreWithQueuedTorque({
      faultId: server.addFault(user, { lightId: device.getLight().id }).id,
    });
    expect(device.getQueuedRecords()).toMatchObject([{ error: { code: 'fault_not_found' } }]);
    await device.editRecord(record, { faultId: null });
    expect(server.getRecords('action')).toHaveLength(1);
  });

  test('whose light was lost fails, and a retry finds the light that is imported again', async () => {
    const [lostLight] = server.addLights(airport.id, [{ code: 'NEW-1' }]);
    await device.syncNow();
    const record = await restoreWithQueuedTorque({ lightId: lostLight.id });
    expect(device.getQueuedRecords()).toMatchObject([{ error: { code: 'light_not_found' } }]);
    const [newLight] = server.addLights(airport.id, [{ code: 'NEW-1' }]);
    await retryRecord(record);
    expect(server.getRecords('action')).toMatchObject([{ id: record.id, lightId: newLight.id }]);
  });
});

test('scanning an airport that was lost and created again replaces the old one', async () => {
  await device.addAirport(server.addAirport({ icao: 'EGYY' }));
  restoreBackup();
  const newAirport = server.addAirport({ icao: 'EGYY' });
  await device.addAirport(newAirport);
  expect(device.getAirports().map(({ id }) => id)).toEqual([airport.id, newAirport.id]);
});
