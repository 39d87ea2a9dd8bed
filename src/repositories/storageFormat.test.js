// The snapshot is what phones in the field hold. Never edit it: migrate the format, and add a new snapshot.
import { createJpegBytes } from '@dev/fakes/createJpegBytes';
import { createSyncFixture } from '@dev/testing/createSyncFixture';
import snapshot from '@dev/testing/storageFormat1.json';

let device, airport, lightReference;

beforeEach(async () => {
  device = await createSyncFixture().createDevice();
  const { keyValueStorage, secureStorage, files } = device.adapters;
  const getTextEntries = (values) =>
    Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]);
  await keyValueStorage.multiSet(getTextEntries(snapshot.keyValueStorage));
  for (const [key, text] of getTextEntries(snapshot.secureStorage)) await secureStorage.setItem(key, text);
  for (const [path, text] of getTextEntries(snapshot.jsonFiles)) await files.writeText(path, text);
  for (const path of snapshot.photoPaths) await files.writeBytes(path, createJpegBytes());

  device.transport.setOffline(true);
  await device.restart();
  [airport] = device.getAirports();
  lightReference = { airportId: airport.id, lightId: device.getView(airport).lights[0].id };
});

describe('storage in format 1', () => {
  test('shows its cached lights and faults, with the queue applied', () => {
    expect(device.getView(airport)).toMatchObject({
      isComplete: true,
      lights: [{ code: 'L-001', lastTorqueNm: 41 }, { code: 'L-002' }],
      openFaultCount: 1,
    });
  });

  test("sends its queue with the stored session's token", () => {
    expect(device.getSyncStatus()).toMatchObject({ pendingCount: 2, failedCount: 0 });
    expect(device.getRequests('/actions/batch')[0]).toMatchObject({
      token: 'stored-token',
      body: { items: [{ torqueNm: 41 }] },
    });
  });

  test("keeps a queued record's photo", async () => {
    const [key] = device.getQueuedRecords()[1].body.photoKeys;
    expect(await device.runtime.photos.loadPhoto(airport.id, key)).toMatch(/^data:image\/jpeg/);
  });

  test('restores a draft with its photo', async () => {
    const draft = await device.runtime.drafts.readDraft({ kind: 'fault', ...lightReference });
    expect(draft.description).toBe('Lens cracked');
    expect(await device.runtime.photos.loadPhoto(airport.id, draft.photoKeys[0])).toMatch(
      /^data:image\/jpeg/,
    );
  });

  test('shows a cached history', async () => {
    const history = device.runtime.history.createHistory(lightReference);
    await history.reload();
    expect(history.store.getState().items).toMatchObject([{ record: { torqueNm: 39 } }]);
  });

  test('restores a run in progress', () => {
    expect(Object.values(device.getState('progress').progressById)).toMatchObject([
      { kind: 'torque_run', steps: [{ sequence: 1 }] },
    ]);
  });

  test('restores the preferences', () => {
    expect(device.getState('preferences').theme).toBe('dark');
  });
});
