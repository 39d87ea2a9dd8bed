import { createDataUri } from '@dev/fakes/createFakeFiles';
import { advanceTime, createSyncedFixture } from '@dev/testing/createSyncFixture';

let server, airport, lights, device, createSyncedDevice;

beforeEach(async () => {
  ({ server, airport, lights, device, createSyncedDevice } = await createSyncedFixture());
});

describe('when the second of three photo uploads fails', () => {
  let photoKeys, takenPhotoUris;

  beforeEach(async () => {
    photoKeys = [await device.addPhoto(), await device.addPhoto(), await device.addPhoto()];
    takenPhotoUris = await Promise.all(
      photoKeys.map((key) => device.runtime.photos.loadPhoto(airport.id, key)),
    );
    device.transport.failRequests({ path: photoKeys[1], status: 503 });
    await device.saveRecord('inspection', { photoKeys });
    await device.restart();
  });

  test('the record is still pending after a restart', () => {
    expect(device.getSyncStatus()).toMatchObject({ pendingCount: 1, failedCount: 0 });
  });

  test('the server ends with the bytes of all three, unaided', async () => {
    device.transport.clearFailures();
    await advanceTime(60_000);
    expect(photoKeys.map((key) => createDataUri(server.readPhoto(key)))).toEqual(takenPhotoUris);
    expect(device.getQueuedRecords()).toEqual([]);
  });
});

test("storage holds a queued photo's key, and not its URI, which an app update changes", async () => {
  device.transport.setOffline(true);
  const photoKey = await device.addPhoto();
  await device.saveRecord('inspection', { photoKeys: [photoKey] });
  const storedText = (await device.storage.multiGet(await device.storage.getAllKeys())).join();
  expect(storedText).toContain(photoKey);
  expect(storedText).not.toContain(await device.runtime.photos.loadPhoto(airport.id, photoKey));
});

test('a replace whose reply was lost syncs once, although the serial now matches', async () => {
  device.transport.loseReplies({ method: 'POST', count: 1 });
  await device.saveRecord('action', {
    type: 'replace',
    torqueNm: null,
    boltsChecked: null,
    newSerial: 'SN-NEW',
  });
  await advanceTime(5_000);
  expect(server.getRecords('action')).toMatchObject([{ newSerial: 'SN-NEW' }]);
  expect(device.getQueuedRecords()).toEqual([]);
});

describe('when storage fails during a download', () => {
  let queuedRecord;

  beforeEach(async () => {
    device.transport.pauseReplies({ method: 'POST' });
    queuedRecord = await device.saveTorque();
    server.updateLight(lights[1].id, { serial: 'SN-NEW' });
    device.storage.failWrites();
    await device.runtime.airports.refreshAirport(airport.id);
  });

  test('the error shows, and the queue is unchanged', () => {
    expect(device.getSyncStatus().lastError.code).toBe('storage_failed');
    expect(device.getQueuedRecords()).toEqual([queuedRecord]);
  });

  test('the cursor stays, so the next download gets the change without a restart', async () => {
    device.storage.clearFailures();
    await advanceTime(5_000);
    expect(device.getLight(lights[1]).serial).toBe('SN-NEW');
  });
});

describe.each(['1980-01-06T00:00:00Z', '2027-03-10T22:00:00Z'])(
  'a torque saved with the clock at %s',
  (time) => {
    let otherDevice;

    beforeEach(async () => {
      device.transport.setOffline(true);
      device.adapters.clock.setTime(time);
      await device.saveTorque({ torqueNm: 38 });
      await device.reconnect();
      otherDevice = await createSyncedDevice();
    });

    test('reaches another device', () => {
      expect(otherDevice.getLight().lastTorqueNm).toBe(38);
    });

    test('does not outrank later work', async () => {
      await advanceTime(60_000);
      await otherDevice.saveTorque({ torqueNm: 42 });
      await device.syncNow();
      expect([device.getLight().lastTorqueNm, otherDevice.getLight().lastTorqueNm]).toEqual([42, 42]);
    });
  },
);

test.each([true, false])(
  'after a network change, isOffline is %s as the server answers',
  async (isOffline) => {
    device.transport.setOffline(isOffline);
    device.adapters.connectivity.emit();
    await advanceTime();
    expect(device.getSyncStatus().isOffline).toBe(isOffline);
  },
);
