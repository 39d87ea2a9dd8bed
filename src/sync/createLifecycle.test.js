import { advanceTime, createSyncedFixture, getStoredTorques } from '@dev/testing/createSyncFixture';

let server, device, firstRecordKey;

beforeEach(async () => {
  ({ server, device } = await createSyncedFixture());
  device.transport.setOffline(true);
  firstRecordKey = `queue/${(await device.saveTorque({ torqueNm: 39 })).id}`;
  await device.saveTorque({ torqueNm: 41 });
  device.transport.setOffline(false);
});

test.each(['preferences', 'clock', 'formatVersion', '/metadata', '/chunk/'])(
  'an unreadable %s key blocks neither the queue nor the lights',
  async (keyPart) => {
    device.storage.failReads((key) => key.includes(keyPart));
    await device.restart();
    expect(getStoredTorques(server)).toEqual([39, 41]);
    expect(device.getQueuedRecords()).toEqual([]);
    expect(device.getView().lights).toHaveLength(3);
  },
);

test('a start during which every read fails destroys nothing', async () => {
  device.transport.setOffline(true);
  device.storage.failReads();
  await device.restart();
  device.storage.clearFailures();
  await device.restart();
  expect(device.getView().lights).toHaveLength(3);
  expect(device.getQueuedRecords()).toHaveLength(2);
});

test('an unreadable record holds back no other, and uploads once it can be read', async () => {
  device.storage.failReads((key) => key === firstRecordKey);
  await device.restart();
  expect(getStoredTorques(server)).toEqual([41]);
  device.storage.clearFailures();
  await advanceTime(5_000);
  expect(getStoredTorques(server)).toEqual([41, 39]);
  expect(device.getSyncStatus()).toMatchObject({ failedCount: 0, lastError: null });
});

test('a corrupt record is reported as failed and stays in storage', async () => {
  await device.storage.multiSet([[firstRecordKey, '{"id":']]);
  await device.restart();
  expect(device.getSyncStatus()).toMatchObject({ failedCount: 1, lastError: { code: 'record_unreadable' } });
  expect(await device.storage.getAllKeys()).toContain(firstRecordKey);
});

test('an unreadable airport is reported, and its records still upload', async () => {
  device.storage.failReads((key) => key.startsWith('airports/'));
  await device.restart();
  expect(device.getSyncStatus().lastError.code).toBe('airport_unreadable');
  expect(getStoredTorques(server)).toEqual([39, 41]);
});
