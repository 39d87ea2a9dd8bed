import { advanceTime, createSyncedFixture } from '@dev/testing/createSyncFixture';

let server, airport, device, photoKeys;

beforeEach(async () => {
  ({ server, airport, device } = await createSyncedFixture());
  photoKeys = [await device.addPhoto(), await device.addPhoto(), await device.addPhoto()];
});

const getUploadFlags = () => photoKeys.map((key) => server.readPhoto(key) !== null);

test('a fault is on the server before its photos, and is synced only after them', async () => {
  device.transport.dropRequests({ method: 'PUT' });
  const { id } = await device.saveRecord('fault', { photoKeys });
  expect(server.getFault(id).status).toBe('open');
  expect(device.getSyncStatus().pendingCount).toBe(1);
  await device.reconnect();
  expect(getUploadFlags()).toEqual([true, true, true]);
  expect(device.getSyncStatus().pendingCount).toBe(0);
});

test('a slow photo delays no later record', async () => {
  device.transport.pauseReplies({ method: 'PUT' });
  await device.saveRecord('inspection', { photoKeys });
  await device.saveTorque();
  expect(server.getRecords('action')).toHaveLength(1);
});

test('a restart after the second photo failed resumes with that photo', async () => {
  device.transport.failRequests({ method: 'PUT', status: 503, skipCount: 1, count: 1 });
  await device.saveRecord('inspection', { photoKeys });
  await device.restart();
  expect(photoKeys.map((key) => device.getRequests(key).length)).toEqual([1, 2, 1]);
  expect(device.getQueuedRecords()).toEqual([]);
});

test('a refused photo fails the record after the others, and a retry completes it', async () => {
  device.transport.failRequests({ method: 'PUT', status: 422, code: 'invalid_photo', count: 1 });
  const { id } = await device.saveRecord('inspection', { photoKeys });
  expect(getUploadFlags()).toEqual([false, true, true]);
  expect(device.getQueuedRecords()).toMatchObject([
    { syncState: 'failed', error: { code: 'invalid_photo' } },
  ]);
  await device.runtime.records.retryRecord(id);
  await advanceTime();
  expect(getUploadFlags()).toEqual([true, true, true]);
});

test('a missing file fails the record with a reason', async () => {
  await device.adapters.files.deletePath(`photos/${photoKeys[0]}.jpg`);
  await device.saveRecord('inspection', { photoKeys });
  expect(device.getQueuedRecords()).toMatchObject([
    { syncState: 'failed', error: { code: 'photo_missing' } },
  ]);
});

test("photos never upload with another user's token", async () => {
  device.transport.dropRequests({ method: 'PUT', count: 1 });
  await device.saveRecord('inspection', { photoKeys });
  await device.switchUser(server.addUser({ email: 'second@airport.example' }));
  expect(device.getRequests(photoKeys[0])).toHaveLength(1);
});

test('photos still upload after their airport is removed', async () => {
  device.transport.setOffline(true);
  await device.saveRecord('inspection', { photoKeys });
  await device.restart();
  await device.runtime.airports.removeAirport(airport.id);
  await device.reconnect();
  expect(getUploadFlags()).toEqual([true, true, true]);
});

test.each([
  ['keeps getting status 500', (key) => device.transport.failRequests({ path: key, status: 500 })],
  ['cannot be read', (key) => device.adapters.files.failReads((path) => path.includes(key))],
])('a photo that %s holds back no other photo', async (_, injectFailure) => {
  injectFailure(photoKeys[0]);
  const { id } = await device.saveRecord('inspection', { photoKeys: photoKeys.slice(0, 2) });
  await device.saveRecord('inspection', { photoKeys: photoKeys.slice(2) });
  expect(getUploadFlags()).toEqual([false, true, true]);
  expect(device.getQueuedRecords()).toMatchObject([{ id, syncState: 'pending' }]);
});
