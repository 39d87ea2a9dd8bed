import { createSyncedFixture } from '@dev/testing/createSyncFixture';
import { selectProgress } from '@stores/progressStore';

let server, device, owner, progressId;

beforeEach(async () => {
  const fixture = await createSyncedFixture();
  ({ server, device } = fixture);
  owner = { kind: 'torque_run', airportId: fixture.airport.id, userId: fixture.user.id };
  progressId = (await startRun({ lightIds: ['a', 'b'] })).id;
});

const startRun = (setup) => device.runtime.progress.startProgress({ ...owner, setup, state: { count: 0 } });
const getRun = () => selectProgress(device.getState('progress'), owner);
const getOutcomes = () => getRun().steps.map(({ outcome }) => outcome);
const confirmLight = (options) =>
  device.saveRecord('action', {}, { step: { progressId, outcome: 'done' }, ...options });
const skipLight = () => device.runtime.progress.addStep(progressId, { outcome: 'skipped' });

test('setup, state and the order of steps survive a restart, after their records have synced', async () => {
  const incrementCount = () =>
    device.runtime.progress.updateState(progressId, ({ count }) => ({ count: count + 1 }));
  await confirmLight();
  await skipLight();
  await Promise.all([incrementCount(), incrementCount()]);
  await device.restart();
  expect(getRun()).toMatchObject({ setup: { lightIds: ['a', 'b'] }, state: { count: 2 } });
  expect(getOutcomes()).toEqual(['done', 'skipped']);
});

test('a confirm in a run of 60,000 lights writes only its record and its step', async () => {
  progressId = (await startRun({ lightIds: Array.from({ length: 60_000 }, device.adapters.createUuid) })).id;
  await device.restart();
  const multiSet = jest.spyOn(device.storage, 'multiSet');
  const writeText = jest.spyOn(device.adapters.files, 'writeText');
  const { id } = await confirmLight({ holdMs: 5_000 });
  expect(multiSet.mock.calls.map(([[[key]]]) => key)).toEqual([`queue/${id}`, `progressSteps/${id}`]);
  expect(writeText).not.toHaveBeenCalled();
});

test('a crash between the record and its step loses neither', async () => {
  device.storage.failWrites((key) => key.startsWith('progressSteps/'));
  await confirmLight({ holdMs: 5_000 });
  device.storage.clearFailures();
  await device.restart();
  await device.restart();
  expect(getOutcomes()).toEqual(['done']);
  expect(server.getRecords('action')).toHaveLength(1);
});

test('a record that cannot be saved adds no step', async () => {
  device.storage.failWrites((key) => key.startsWith('queue/'));
  await expect(confirmLight()).rejects.toMatchObject({ code: 'storage_failed' });
  expect(getOutcomes()).toEqual([]);
});

test('an undo removes the step for good', async () => {
  await device.runtime.records.undoRecord((await confirmLight({ holdMs: 5_000 })).id);
  expect(getOutcomes()).toEqual([]);
  await device.restart();
  expect(getOutcomes()).toEqual([]);
});

test('a crash during an undo keeps both the record and its step', async () => {
  const { id } = await confirmLight({ holdMs: 5_000 });
  device.storage.failWrites((key) => key.startsWith('queue/'));
  await Promise.allSettled([device.runtime.records.undoRecord(id)]);
  device.storage.clearFailures();
  await device.restart();
  expect(getOutcomes()).toEqual(['done']);
  expect(server.getRecords('action')).toHaveLength(1);
});

test('ending a run deletes its data and keeps its queued records', async () => {
  device.transport.setOffline(true);
  await confirmLight();
  await device.runtime.progress.endProgress(progressId);
  await device.restart();
  expect((await device.storage.getAllKeys()).filter((key) => key.startsWith('progress'))).toEqual([]);
  expect(await device.adapters.files.listDirectory('progress')).toEqual([]);
  expect(device.getQueuedRecords()).toHaveLength(1);
});

test('a progress that was saved as a record just before a crash is ended at the next start', async () => {
  device.transport.setOffline(true);
  await device.saveRecord('action', { id: progressId });
  await device.restart();
  expect(getRun()).toBeNull();
});

test("a new run replaces the user's own, and not a colleague's", async () => {
  await startRun({ lightIds: ['c'] });
  await device.switchUser(server.addUser({ email: 'second@airport.example' }));
  await startRun({ lightIds: ['d'] });
  await device.restart();
  expect(getRun().setup).toEqual({ lightIds: ['c'] });
});
