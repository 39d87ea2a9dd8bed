import { createSyncedFixture } from '@dev/testing/createSyncFixture';
import { renderRuntimeHook } from '@dev/testing/renderRuntimeHook';

import { useAirportHistory } from './useAirportHistory';

test.each([
  [{}, ['inspection', 'fault_event', 'action']],
  [{ category: 'faults' }, ['fault_event']],
  [{ category: 'torques' }, ['action']],
  [{ search: 'CRACK' }, ['inspection']],
  [{ to: '2026-03-10T22:00:00.000Z' }, []],
])('the filters %j select the same records queued and synced', async (filters, expectedKinds) => {
  const { user, airport, device } = await createSyncedFixture();
  user.isSupervisor = true;
  async function readKinds() {
    const { result, unmount } = await renderRuntimeHook(device, () => useAirportHistory(airport.id, filters));
    await unmount();
    return result.current.entries.map(({ kind }) => kind);
  }

  device.transport.setOffline(true);
  await device.saveTorque();
  await device.saveRecord('fault');
  await device.saveRecord('inspection', { note: 'Lens cracked' });
  expect(await readKinds()).toEqual(expectedKinds);
  await device.reconnect();
  await device.restart();
  expect(await readKinds()).toEqual(expectedKinds);
});
