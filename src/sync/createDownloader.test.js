import { advanceTime, createSyncedFixture, createSyncFixture } from '@dev/testing/createSyncFixture';

const PLAN = { type: 'FeatureCollection', features: [] };

describe('the first download', () => {
  let device;

  beforeEach(async () => {
    device = await createSyncFixture({ lightCount: 5, feedPageSize: 2 }).createSignedInDevice();
  });

  test('follows the cursor through every page', async () => {
    await device.addAirport();
    expect(device.getView().lights.map(({ code }) => code)).toEqual([
      'L-001',
      'L-002',
      'L-003',
      'L-004',
      'L-005',
    ]);
    expect(device.getAirports()).toMatchObject([{ lastSyncAt: '2026-03-10T22:00:00.000Z' }]);
  });

  test('is incomplete when a page fails', async () => {
    device.transport.dropRequests({ path: '/lights', skipCount: 1 });
    await device.addAirport();
    expect(device.getView().isComplete).toBe(false);
    expect(device.getAirports()).toMatchObject([{ lastSyncAt: null }]);
  });

  test('resumes from the stored cursor after a restart', async () => {
    device.transport.dropRequests({ path: '/lights', skipCount: 2, count: 1 });
    await device.addAirport();
    device.transport.requests.length = 0;
    await device.restart();
    expect(device.getRequests('/lights')).toHaveLength(1);
    expect(device.getView().lights).toHaveLength(5);
  });
});

describe('a later download', () => {
  let server, airport, lights, device;

  beforeEach(async () => {
    ({ server, airport, lights, device } = await createSyncedFixture({ lightCount: 600 }));
  });

  async function listCacheWrites() {
    const multiSet = jest.spyOn(device.storage, 'multiSet');
    await device.syncNow();
    const keys = multiSet.mock.calls.flatMap(([entries]) => entries.map(([key]) => key));
    return keys
      .filter((key) => key.startsWith('cache/'))
      .map((key) => key.replace(`cache/${airport.id}/`, ''));
  }

  test('writes the one changed chunk, and then the cursor', async () => {
    server.updateLight(lights[300].id, { serial: 'SN-NEW' });
    expect(await listCacheWrites()).toEqual(['lights/chunk/1', 'lights/metadata']);
  });

  test('writes no cache and keeps the view when nothing changed', async () => {
    const view = device.getView();
    expect(await listCacheWrites()).toEqual([]);
    expect(device.getView()).toBe(view);
  });

  test("receives a change that preceded this device's own upload", async () => {
    server.updateLight(lights[1].id, { serial: 'SN-NEW' });
    await device.saveTorque();
    await device.syncNow();
    expect(device.getLight(lights[1]).serial).toBe('SN-NEW');
  });

  test.each(['chunk', 'metadata'])(
    'reports a failed %s write, and fetches the change again',
    async (keyPart) => {
      server.updateLight(lights[0].id, { serial: 'SN-NEW' });
      device.storage.failWrites((key) => key.includes(keyPart));
      await device.syncNow();
      expect(device.getSyncStatus().lastError.code).toBe('storage_failed');
      device.storage.clearFailures();
      await device.restart();
      expect(device.getLight().serial).toBe('SN-NEW');
    },
  );

  test('starts afresh when a cached chunk is corrupt', async () => {
    await device.storage.multiSet([[`cache/${airport.id}/lights/chunk/1`, '[{"id":']]);
    await device.restart();
    expect(device.getView().lights).toHaveLength(600);
  });

  test('never mixes new chunks with a damaged feed when it is interrupted', async () => {
    device.transport.setOffline(true);
    await device.saveTorque();
    await device.storage.multiRemove([`cache/${airport.id}/lights/chunk/0`]);
    await device.restart();
    const { multiSet } = device.storage;
    device.storage.multiSet = (entries) =>
      entries[0][0].endsWith('metadata') ? Promise.reject(new Error('Interrupted')) : multiSet(entries);
    device.transport.clearFailures();
    device.transport.dropRequests({ path: '/lights', count: 1 });
    await device.syncNow();
    device.storage.multiSet = multiSet;
    await device.restart();
    expect(device.getView().lights).toHaveLength(600);
  });

  test('starts afresh for a new dataset, and keeps the queue', async () => {
    device.transport.dropRequests({ path: '/actions' });
    await device.saveTorque({ torqueNm: 41 });
    // A restore changes a light without advancing its `updatedAt`.
    server.getLight(lights[1].id).serial = 'SN-RESTORED';
    server.rotateDatasetId();
    await device.syncNow();
    expect(device.getLight(lights[1]).serial).toBe('SN-RESTORED');
    expect(device.getLight().lastTorqueNm).toBe(41);
  });

  test('ignores a page that was requested before the airport was removed and added again', async () => {
    const resumeReplies = device.transport.pauseReplies({ path: '/lights', count: 1 });
    device.syncNow();
    await advanceTime();
    await device.runtime.airports.removeAirport(airport.id);
    device.transport.dropRequests({ path: '/lights', count: 1 });
    await device.addAirport();
    resumeReplies();
    await advanceTime(5_000);
    expect(device.getView().lights).toHaveLength(600);
  });

  test('fetches a plan once, and keeps it for offline use', async () => {
    server.setPlan(airport.id, PLAN);
    await device.syncNow();
    await device.syncNow();
    device.transport.setOffline(true);
    await device.restart();
    expect(device.getState('cache').plansByAirportId[airport.id].geoJson).toEqual(PLAN);
    expect(device.getRequests('/plan')).toHaveLength(1);
  });

  test('delivers lights although the plan fails', async () => {
    server.setPlan(airport.id, PLAN);
    server.updateLight(lights[0].id, { serial: 'SN-NEW' });
    device.transport.failRequests({ path: '/plan', status: 500, code: 'internal_error' });
    await device.syncNow();
    expect(device.getLight().serial).toBe('SN-NEW');
    expect(device.getSyncStatus().lastError.code).toBe('internal_error');
  });

  test('is needed after a change of storage format, which keeps the queue', async () => {
    device.transport.setOffline(true);
    await device.saveTorque();
    await device.storage.multiSet([['formatVersion', '0']]);
    await device.restart();
    expect(device.getView().lights).toEqual([]);
    expect(device.getQueuedRecords()).toHaveLength(1);
  });
});

test("airports of 10,000 and 6,500 lights load offline within Android's storage limits", async () => {
  const { server, device } = await createSyncedFixture({ lightCount: 10_000 });
  const secondAirport = server.addAirport({ icao: 'EGYY' });
  server.addLights(secondAirport.id, 6_500);
  await device.addAirport(secondAirport);
  device.transport.setOffline(true);
  await device.restart();
  await device.saveTorque();
  expect([device.getView().lights.length, device.getView(secondAirport).lights.length]).toEqual([
    10_000, 6_500,
  ]);
  expect(device.getQueuedRecords()).toHaveLength(1);
});

describe('a re-import that spans several pages', () => {
  let device;

  beforeEach(async () => {
    const fixture = await createSyncedFixture({ lightCount: 5, feedPageSize: 2 });
    device = fixture.device;
    fixture.lights.forEach(({ id }) => fixture.server.updateLight(id, { model: 'NEW' }));
  });

  const countUpdatedLights = () => device.getView().lights.filter(({ model }) => model === 'NEW').length;

  test('changes the cache once', async () => {
    const listener = jest.fn();
    device.runtime.stores.cache.subscribe(listener);
    await device.syncNow();
    expect(countUpdatedLights()).toBe(5);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('keeps the pages that arrived before a failure, and reports it', async () => {
    device.transport.dropRequests({ path: '/lights', skipCount: 2 });
    await device.syncNow();
    expect(countUpdatedLights()).toBe(4);
    expect(device.getSyncStatus().lastError.code).toBe('unreachable');
  });
});
