import { createSyncedFixture } from '@dev/testing/createSyncFixture';
import { renderRuntimeHook } from '@dev/testing/renderRuntimeHook';

import { useQueue } from './useQueue';

let server, user, airport, device;

beforeEach(async () => {
  ({ server, user, airport, device } = await createSyncedFixture());
  device.transport.dropRequests({ path: '/actions' });
});

const readQueue = async () => (await renderRuntimeHook(device, useQueue)).result.current;

test('reports the progress of photo uploads', async () => {
  device.transport.pauseReplies({ method: 'PUT', skipCount: 1 });
  await device.saveRecord('fault', { photoKeys: [await device.addPhoto(), await device.addPhoto()] });
  expect((await readQueue()).records).toMatchObject([
    { isUploading: true, isEditable: false, photoCount: 2, uploadedPhotoCount: 1 },
  ]);
});

test("counts a colleague's records without listing them", async () => {
  await device.saveTorque();
  await device.saveTorque();
  await device.switchUser(
    server.addUser({ email: 'second@airport.example', displayName: 'Second Engineer' }),
  );
  expect(await readQueue()).toMatchObject({
    records: [],
    otherUsers: [{ userName: 'Demo Engineer', count: 2 }],
  });
});

test("reveals nothing to another organisation's user", async () => {
  await device.saveTorque();
  await device.switchUser(server.addUser({ email: 'engineer@other.example', tenantId: 't_other' }));
  expect(await readQueue()).toMatchObject({ records: [], otherUsers: [] });
});

test('names a second server whose records wait for a sign-in', async () => {
  await device.runtime.airports.removeAirport(airport.id);
  await device.signIn(user, 'https://other.example');
  await device.addAirport(airport, 'https://other.example');
  await device.saveTorque();
  await device.switchUser(user);
  expect((await readQueue()).signInServerUrls).toEqual(['https://other.example']);
});
