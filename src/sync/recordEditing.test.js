import { advanceTime, createSyncedFixture } from '@dev/testing/createSyncFixture';

let server, device;

beforeEach(async () => {
  ({ server, device } = await createSyncedFixture());
});

const getUploadedKeys = (keys) => keys.filter((key) => server.readPhoto(key) !== null);

describe('an edit', () => {
  test('replaces the values and keeps the time', async () => {
    device.transport.setOffline(true);
    const record = await device.saveTorque({ torqueNm: 14 });
    await advanceTime(60_000);
    await device.editRecord(record, { torqueNm: 41, createdAt: undefined });
    await device.reconnect();
    expect(server.getRecords('action')).toMatchObject([
      { torqueNm: 41, createdAt: '2026-03-10T22:00:00.000Z' },
    ]);
  });

  test('sends a rejected record again', async () => {
    await device.editRecord(await device.saveTorque({ torqueNm: 900 }), { torqueNm: 41 });
    expect(server.getRecords('action')).toMatchObject([{ torqueNm: 41 }]);
  });

  test('leaves the server with exactly the edited set of photos', async () => {
    device.transport.setOffline(true);
    const keys = [await device.addPhoto(), await device.addPhoto(), await device.addPhoto()];
    const record = await device.saveRecord('inspection', { photoKeys: keys.slice(0, 2) });
    await device.editRecord(record, { photoKeys: keys.slice(1) });
    await device.reconnect();
    expect(getUploadedKeys(keys)).toEqual(keys.slice(1));
  });
});

describe('an edit is refused', () => {
  test('during the request', async () => {
    device.transport.pauseReplies({ method: 'POST' });
    await expect(device.editRecord(await device.saveTorque())).rejects.toMatchObject({
      code: 'record_uploading',
    });
  });

  test('once the record is synced', async () => {
    await expect(device.editRecord(await device.saveTorque())).rejects.toMatchObject({
      code: 'record_already_synced',
    });
  });

  test('once the record is acknowledged, although its photo is not', async () => {
    device.transport.dropRequests({ method: 'PUT' });
    const record = await device.saveRecord('inspection', { photoKeys: [await device.addPhoto()] });
    await expect(device.editRecord(record)).rejects.toMatchObject({ code: 'record_already_synced' });
  });

  test('for another user', async () => {
    const record = await device.saveTorque({ torqueNm: 900 });
    await device.switchUser(server.addUser({ email: 'second@airport.example' }));
    await expect(device.editRecord(record)).rejects.toMatchObject({ code: 'record_not_own' });
  });
});

describe('an edit after a lost reply', () => {
  beforeEach(() => device.transport.loseReplies({ method: 'POST', count: 1 }));

  test('leaves the stored version standing', async () => {
    await device.editRecord(await device.saveTorque({ torqueNm: 39 }), { torqueNm: 41 });
    expect(server.getRecords('action')).toMatchObject([{ torqueNm: 39 }]);
    expect(device.getLight().lastTorqueNm).toBe(39);
    expect(device.getQueuedRecords()).toEqual([]);
  });

  test('keeps its values across restarts until it is dismissed', async () => {
    const record = await device.saveTorque({ torqueNm: 39 });
    await device.editRecord(record, { torqueNm: 41 });
    await device.restart();
    expect(device.getState('queue').conflicts).toMatchObject([{ body: { torqueNm: 41 } }]);
    await device.runtime.records.dismissConflict(record.id);
    await device.restart();
    expect(device.getState('queue').conflicts).toEqual([]);
  });

  test("still uploads the stored version's photo, which the edit had removed", async () => {
    const keys = [await device.addPhoto(), await device.addPhoto()];
    const record = await device.saveRecord('inspection', { photoKeys: [keys[0]] });
    device.transport.setOffline(true);
    await device.editRecord(record, { photoKeys: [keys[1]] });
    await device.restart();
    await device.reconnect();
    expect(getUploadedKeys(keys)).toEqual([keys[0]]);
    expect(device.getQueuedRecords()).toEqual([]);
  });
});

describe('discarding', () => {
  test('deletes a failed record for good', async () => {
    await device.runtime.records.discardRecord((await device.saveTorque({ torqueNm: 900 })).id);
    await device.restart();
    expect(device.getQueuedRecords()).toEqual([]);
  });

  test('is refused for a pending record', async () => {
    device.transport.setOffline(true);
    const { id } = await device.saveTorque();
    await expect(device.runtime.records.discardRecord(id)).rejects.toMatchObject({
      code: 'record_uploading',
    });
  });

  test('is refused for another user', async () => {
    const { id } = await device.saveTorque({ torqueNm: 900 });
    await device.switchUser(server.addUser({ email: 'second@airport.example', isSupervisor: true }));
    await expect(device.runtime.records.discardRecord(id)).rejects.toMatchObject({ code: 'record_not_own' });
  });
});
