import { createFakeKeyValueStorage } from '@dev/fakes/createFakeKeyValueStorage';
import { advanceTime, createSyncedFixture } from '@dev/testing/createSyncFixture';

let fixture, device;

beforeEach(async () => {
  fixture = await createSyncedFixture();
  device = fixture.device;
  device.transport.setOffline(true);
});

test('a saved record names its author, its light and its time', async () => {
  expect(await device.saveTorque()).toMatchObject({
    userId: fixture.user.id,
    userName: 'Demo Engineer',
    lightCode: 'L-001',
    syncState: 'pending',
    body: { createdAt: '2026-03-10T22:00:00.000Z' },
  });
});

test('a record saved offline is applied to its light after a restart', async () => {
  await device.saveTorque({ torqueNm: 41 });
  await device.restart();
  expect(device.getLight().lastTorqueNm).toBe(41);
});

test('three saves of one form on slow storage queue one record', async () => {
  const id = device.adapters.createUuid();
  const resumeWrites = device.storage.pauseWrites();
  const saves = [device.saveTorque({ id }), device.saveTorque({ id }), device.saveTorque({ id })];
  resumeWrites();
  await Promise.all(saves);
  expect(device.getQueuedRecords()).toHaveLength(1);
});

test('a repeated save after the upload sends nothing more', async () => {
  await device.reconnect();
  const { id } = await device.saveTorque();
  await advanceTime(300);
  await device.saveTorque({ id });
  expect(device.getRequests('/actions/batch')).toHaveLength(1);
});

test('a failed write rejects the save and queues nothing', async () => {
  device.storage.failWrites();
  await expect(device.saveTorque()).rejects.toMatchObject({ code: 'storage_failed' });
  expect(device.getQueuedRecords()).toEqual([]);
});

test('the same form can be saved after a failed write', async () => {
  const id = device.adapters.createUuid();
  device.storage.failWrites();
  await Promise.allSettled([device.saveTorque({ id })]);
  device.storage.clearFailures();
  await device.saveTorque({ id });
  expect(device.getQueuedRecords()).toMatchObject([{ id }]);
});

test('a save for a removed airport is refused', async () => {
  await device.runtime.airports.removeAirport(fixture.airport.id);
  await expect(device.saveTorque()).rejects.toMatchObject({ code: 'airport_removed' });
});

test('a cache that fills the storage leaves room for 500 records', async () => {
  const keyValueStorage = createFakeKeyValueStorage({ maxTotalBytes: 1_000_000 });
  const fullDevice = await fixture.createSyncedDevice({ keyValueStorage });
  while (fullDevice.getSyncStatus().lastError === null) {
    fixture.server.addLights(fixture.airport.id, 20);
    await fullDevice.syncNow();
  }
  fullDevice.transport.setOffline(true);
  for (let count = 0; count < 500; count += 1) await fullDevice.saveTorque();
  await fullDevice.restart();
  expect(fullDevice.getQueuedRecords()).toHaveLength(500);
});
