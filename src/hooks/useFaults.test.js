import { createSyncedFixture } from '@dev/testing/createSyncFixture';
import { renderRuntimeHook } from '@dev/testing/renderRuntimeHook';

import { useFaults } from './useFaults';

let server, airport, device;

beforeEach(async () => {
  ({ server, airport, device } = await createSyncedFixture());
});

const readFaults = async () => (await renderRuntimeHook(device, () => useFaults(airport.id))).result.current;

test('an uploaded fault is synced', async () => {
  await device.saveRecord('fault');
  expect(await readFaults()).toMatchObject([{ syncState: 'synced', events: [{ syncState: 'synced' }] }]);
});

test('a fault is pending until its photos are uploaded', async () => {
  device.transport.dropRequests({ method: 'PUT' });
  await device.saveRecord('fault', { photoKeys: [await device.addPhoto()] });
  expect(await readFaults()).toMatchObject([{ syncState: 'pending', isLinkable: true }]);
});

test("another user's unsent fault is shown, but cannot be linked", async () => {
  device.transport.dropRequests({ method: 'POST', path: '/faults' });
  await device.saveRecord('fault');
  await device.switchUser(server.addUser({ email: 'second@airport.example' }));
  expect(await readFaults()).toMatchObject([{ syncState: 'pending', isLinkable: false }]);
});
