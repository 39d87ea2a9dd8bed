import { createSyncedFixture } from '@dev/testing/createSyncFixture';

let airport, device, otherDevice, key;

beforeEach(async () => {
  const fixture = await createSyncedFixture();
  ({ airport, device } = fixture);
  otherDevice = await fixture.createSyncedDevice();
  key = await device.addPhoto();
});

const loadPhoto = ({ runtime }) => runtime.photos.loadPhoto(airport.id, key);
const reportFault = () => device.saveRecord('fault', { photoKeys: [key] });

describe("a colleague's photo", () => {
  test('is downloaded once, and then shown offline', async () => {
    await reportFault();
    await Promise.all([loadPhoto(otherDevice), loadPhoto(otherDevice)]);
    otherDevice.transport.setOffline(true);
    await otherDevice.restart();
    expect(await loadPhoto(otherDevice)).toBe(await loadPhoto(device));
    expect(otherDevice.getRequests(key)).toHaveLength(1);
  });

  test('that is not uploaded yet does not put the app offline', async () => {
    device.transport.dropRequests({ method: 'PUT' });
    await reportFault();
    await expect(loadPhoto(otherDevice)).rejects.toMatchObject({ code: 'photo_not_found' });
    expect(otherDevice.getSyncStatus().isOffline).toBe(false);
  });

  test("is never replaced by a captive portal's page", async () => {
    await reportFault();
    otherDevice.transport.setCaptivePortal(true);
    await expect(loadPhoto(otherDevice)).rejects.toMatchObject({ code: 'unreachable' });
    expect(otherDevice.adapters.files.listPaths()).toEqual([]);
  });
});

describe('clean-up', () => {
  test('deletes at start a photo that nothing names', async () => {
    await device.restart();
    expect(await device.adapters.files.listDirectory('photos')).toEqual([]);
  });

  test('keeps a synced photo until its airport is removed', async () => {
    await reportFault();
    await device.restart();
    expect(await device.adapters.files.listDirectory('photos')).toEqual([`${key}.jpg`]);
    await device.runtime.airports.removeAirport(airport.id);
    expect(await device.adapters.files.listDirectory('photos')).toEqual([]);
  });

  test('deletes nothing while a record is unreadable', async () => {
    device.transport.setOffline(true);
    await reportFault();
    device.storage.failReads((storageKey) => storageKey.startsWith('queue/'));
    await device.restart();
    expect(await device.adapters.files.listDirectory('photos')).toHaveLength(1);
  });
});
