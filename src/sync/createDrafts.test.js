import { advanceTime, createSyncedFixture } from '@dev/testing/createSyncFixture';

let server, lights, device, reference;

beforeEach(async () => {
  const fixture = await createSyncedFixture();
  ({ server, lights, device } = fixture);
  reference = { kind: 'inspection', airportId: fixture.airport.id, lightId: lights[0].id };
  await device.runtime.drafts.writeDraft(reference, { note: 'Lens cracked' });
  device.runtime.drafts.openDraft(reference);
});

async function killAppBehindCamera() {
  device.adapters.photoPicker.enqueueResult(new Promise(() => {}));
  device.addPhoto();
  await advanceTime();
  device.adapters.photoPicker.setPendingPhoto();
  await device.restart();
}

test("a draft keeps its photo's file across a restart", async () => {
  await device.runtime.drafts.writeDraft(reference, { photoKeys: [await device.addPhoto()] });
  await device.restart();
  expect(device.adapters.files.listPaths()).toHaveLength(1);
});

test("another light's form has no draft", async () => {
  expect(await device.runtime.drafts.readDraft({ ...reference, lightId: lights[1].id })).toBeNull();
});

test.each([{ faultId: 'other-fault' }, { category: 'dim' }])(
  'a form opened for %j has its own draft',
  async (fields) => {
    expect(await device.runtime.drafts.readDraft({ ...reference, ...fields })).toBeNull();
  },
);

test('a removal wins over a write that is still in progress', async () => {
  const { writeDraft, removeDraft, readDraft } = device.runtime.drafts;
  await Promise.all([writeDraft(reference, { note: 'Late' }), removeDraft(reference)]);
  expect(await readDraft(reference)).toBeNull();
});

test('a form that was killed behind the camera returns once, with its values and the photo', async () => {
  await killAppBehindCamera();
  const { resumeInterruptedDraft, readDraft } = device.runtime.drafts;
  expect([await resumeInterruptedDraft(), await resumeInterruptedDraft()]).toEqual([reference, null]);
  expect(await readDraft(reference)).toEqual({ note: 'Lens cracked', photoKeys: [expect.any(String)] });
});

test('another user gets neither that form nor its draft', async () => {
  await killAppBehindCamera();
  await device.switchUser(server.addUser({ email: 'second@airport.example' }));
  expect(await device.runtime.drafts.resumeInterruptedDraft()).toBeNull();
  expect(await device.runtime.drafts.readDraft(reference)).toBeNull();
});

test('a form is not reopened after the picker has returned', async () => {
  await device.addPhoto();
  await device.restart();
  expect(await device.runtime.drafts.resumeInterruptedDraft()).toBeNull();
});
