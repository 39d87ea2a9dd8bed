import { advanceTime, createSyncedFixture, getStoredTorques } from '@dev/testing/createSyncFixture';

const BATCH_PATH = '/actions/batch';

let server, airport, device;

beforeEach(async () => {
  ({ server, airport, device } = await createSyncedFixture());
});

async function saveTorquesOffline(torqueValues) {
  device.transport.setOffline(true);
  for (const torqueNm of torqueValues) await device.saveTorque({ torqueNm });
  device.transport.requests.length = 0;
}

const getSyncStates = () => device.getQueuedRecords().map(({ syncState }) => syncState);

describe('a successful upload', () => {
  test('follows a save at once', async () => {
    await device.saveTorque({ torqueNm: 41 });
    expect(getStoredTorques(server)).toEqual([41]);
    expect(device.getQueuedRecords()).toEqual([]);
  });

  test('keeps creation order across a restart', async () => {
    await saveTorquesOffline([38, 39, 40]);
    await device.restart();
    await device.saveTorque({ torqueNm: 41 });
    await device.reconnect();
    expect(getStoredTorques(server)).toEqual([38, 39, 40, 41]);
  });

  test('carries at most 500 records in a request', async () => {
    await saveTorquesOffline(Array(501).fill(40));
    await device.reconnect();
    expect(device.getRequests(BATCH_PATH).map(({ body }) => body.items.length)).toEqual([500, 1]);
  });

  test('never shows the light without the record', async () => {
    await saveTorquesOffline([41]);
    const shownTorques = new Set();
    device.runtime.stores.views.subscribe(() => shownTorques.add(device.getLight().lastTorqueNm));
    await device.reconnect();
    expect([...shownTorques]).toEqual([41]);
  });

  test('caches the reply, so the light is current after an offline restart', async () => {
    await device.saveTorque({ torqueNm: 41 });
    device.transport.setOffline(true);
    await device.restart();
    expect(device.getLight().lastTorqueNm).toBe(41);
  });

  test('includes a record that was saved during another upload', async () => {
    const resumeReplies = device.transport.pauseReplies({ path: BATCH_PATH });
    await device.saveTorque({ torqueNm: 39 });
    await device.saveTorque({ torqueNm: 41 });
    resumeReplies();
    await advanceTime();
    expect(getStoredTorques(server)).toEqual([39, 41]);
  });

  test('stores one record when the first reply was lost', async () => {
    device.transport.loseReplies({ path: BATCH_PATH, count: 1 });
    await device.saveTorque({ torqueNm: 41 });
    await advanceTime(5_000);
    expect(getStoredTorques(server)).toEqual([41]);
    expect(device.getQueuedRecords()).toEqual([]);
  });

  test('still happens after the airport is removed', async () => {
    await saveTorquesOffline([41]);
    await device.runtime.airports.removeAirport(airport.id);
    await device.reconnect();
    expect(getStoredTorques(server)).toEqual([41]);
    expect(device.getView()).toBeNull();
  });
});

describe('a rejection', () => {
  test('fails only the rejected record', async () => {
    await saveTorquesOffline([38, 900, 39, 40, 41]);
    await device.reconnect();
    expect(getStoredTorques(server)).toEqual([38, 39, 40, 41]);
    expect(device.getSyncStatus()).toMatchObject({ pendingCount: 0, failedCount: 1 });
  });

  test("keeps the server's message across a restart, without another attempt", async () => {
    const error = { code: 'light_locked', message: 'This light is locked.' };
    device.transport.failRequests({ path: BATCH_PATH, status: 422, ...error });
    await device.saveTorque();
    await device.restart();
    expect(device.getQueuedRecords()).toMatchObject([{ syncState: 'failed', error }]);
    expect(device.getRequests(BATCH_PATH)).toHaveLength(1);
  });

  test('takes the record off the light', async () => {
    device.transport.failRequests({ path: BATCH_PATH, status: 422 });
    await device.saveTorque();
    expect(device.getLight().lastTorqueNm).toBeNull();
  });

  test('of a whole batch leads to smaller batches', async () => {
    await saveTorquesOffline([38, 39, 40]);
    device.transport.clearFailures();
    device.transport.failRequests({ path: BATCH_PATH, status: 413, count: 1 });
    await device.syncNow();
    expect(device.getRequests(BATCH_PATH).map(({ body }) => body.items.length)).toEqual([3, 2, 1]);
    expect(getStoredTorques(server)).toEqual([38, 39, 40]);
  });
});

describe('a record stays pending', () => {
  test.each([401, 408, 429, 500, 503])('after status %i', async (status) => {
    device.transport.failRequests({ path: BATCH_PATH, status });
    await device.saveTorque();
    expect(getSyncStates()).toEqual(['pending']);
  });

  test('behind a captive portal, which counts as offline', async () => {
    device.transport.setCaptivePortal(true);
    await device.saveTorque();
    expect(device.getSyncStatus()).toMatchObject({ isOffline: true, pendingCount: 1 });
  });

  test('until its reply can be cached', async () => {
    device.storage.failWrites((key) => key.startsWith('cache/'));
    await device.saveTorque();
    expect(getSyncStates()).toEqual(['pending']);
    device.storage.clearFailures();
    await advanceTime(5_000);
    expect(getSyncStates()).toEqual([]);
  });
});

describe('an upload is retried', () => {
  test('after an offline start, with no connectivity event', async () => {
    device.transport.setOffline(true);
    await device.restart();
    await device.saveTorque({ torqueNm: 41 });
    device.transport.setOffline(false);
    await advanceTime(5_000);
    expect(getStoredTorques(server)).toEqual([41]);
  });

  test('on return to the foreground', async () => {
    await saveTorquesOffline([41]);
    device.transport.setOffline(false);
    device.adapters.foreground.emit();
    await advanceTime();
    expect(getStoredTorques(server)).toEqual([41]);
  });

  test('as soon as a poll succeeds, however long the backoff has grown', async () => {
    device.runtime.sync.watchAirport(airport.id);
    await saveTorquesOffline([41]);
    await advanceTime(90_000);
    device.transport.setOffline(false);
    await advanceTime(10_000);
    expect(getStoredTorques(server)).toEqual([41]);
  });

  test('no sooner than Retry-After', async () => {
    device.transport.failRequests({ path: BATCH_PATH, status: 429, retryAfterSeconds: 30, count: 1 });
    await device.saveTorque({ torqueNm: 41 });
    await advanceTime(29_999);
    await device.syncNow();
    expect(getStoredTorques(server)).toEqual([]);
    await advanceTime(1);
    expect(getStoredTorques(server)).toEqual([41]);
  });
});
