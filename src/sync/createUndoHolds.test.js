import { advanceTime, createSyncedFixture, getStoredTorques } from '@dev/testing/createSyncFixture';

let server, device, record;

beforeEach(async () => {
  ({ server, device } = await createSyncedFixture());
  record = await saveHeldTorque(41);
});

const saveHeldTorque = (torqueNm) => device.saveRecord('action', { torqueNm }, { holdMs: 5_000 });
const undoRecord = () => device.runtime.records.undoRecord(record.id);

test('a held record shows at once, and even Sync now sends it only when its own hold ends', async () => {
  expect(device.getLight().lastTorqueNm).toBe(41);
  await advanceTime(4_999);
  await saveHeldTorque(42);
  await device.syncNow();
  expect(getStoredTorques(server)).toEqual([]);
  await advanceTime(1);
  expect(getStoredTorques(server)).toEqual([41]);
});

test('an undone record leaves the light, and is never sent', async () => {
  await undoRecord();
  expect(device.getLight().lastTorqueNm).toBeNull();
  await device.restart();
  expect(getStoredTorques(server)).toEqual([]);
});

test('an undo on slow storage wins although the hold ends meanwhile', async () => {
  const resumeWrites = device.storage.pauseWrites();
  const undo = undoRecord();
  await advanceTime(6_000);
  resumeWrites();
  await undo;
  await advanceTime();
  expect(getStoredTorques(server)).toEqual([]);
});

test('undo is refused after the hold, although the record is still pending', async () => {
  device.transport.loseReplies({ method: 'POST' });
  await advanceTime(5_000);
  await expect(undoRecord()).rejects.toMatchObject({ code: 'undo_expired' });
});

test('saving a sent record again does not make it undoable', async () => {
  device.transport.loseReplies({ method: 'POST' });
  await advanceTime(5_000);
  await device.saveRecord('action', { id: record.id }, { holdMs: 5_000 });
  await expect(undoRecord()).rejects.toMatchObject({ code: 'undo_expired' });
});

test('a restart ends the hold and sends the record once', async () => {
  await device.restart();
  await advanceTime(10_000);
  expect(device.getRequests('/actions/batch')).toHaveLength(1);
});

test('setting the clock back does not extend the hold', async () => {
  device.adapters.clock.setTime('1980-01-06T00:00:00Z');
  await advanceTime(5_000);
  expect(getStoredTorques(server)).toEqual([41]);
});

test('a later record waits behind the held one, and goes at once when that is undone', async () => {
  await device.saveTorque({ torqueNm: 39 });
  expect(getStoredTorques(server)).toEqual([]);
  await undoRecord();
  await advanceTime();
  expect(getStoredTorques(server)).toEqual([39]);
});
