import { createSyncedFixture } from '@dev/testing/createSyncFixture';

let server, user, device;

beforeEach(async () => {
  ({ server, user, device } = await createSyncedFixture());
  device.transport.dropRequests({ path: '/inspections' });
  await device.saveRecord('inspection', { note: 'Łódź', photoKeys: [await device.addPhoto()] });
});

async function shareRecordsAs(userFields) {
  await device.switchUser(server.addUser({ email: 'second@airport.example', ...userFields }));
  await device.runtime.records.shareRecords({ userId: user.id });
}

test("a supervisor shares a colleague's records with their photos, and they stay queued", async () => {
  await shareRecordsAs({ isSupervisor: true });
  expect(JSON.parse(device.adapters.shareFile.sharedFiles[0].content).records).toMatchObject([
    {
      userName: 'Demo Engineer',
      lightCode: 'L-001',
      body: { note: 'Łódź' },
      photos: [{ jpegBase64: expect.stringMatching(/^\/9j\//) }],
    },
  ]);
  expect(device.getQueuedRecords()).toHaveLength(1);
});

test.each([
  ['an engineer', {}],
  ["another organisation's supervisor", { isSupervisor: true, tenantId: 't_other' }],
])('%s cannot share them', async (_, userFields) => {
  await expect(shareRecordsAs(userFields)).rejects.toMatchObject({ code: 'sharing_refused' });
});
