import { act } from '@testing-library/react-native';

import { advanceTime, createSyncedFixture } from '@dev/testing/createSyncFixture';
import { renderRuntimeHook } from '@dev/testing/renderRuntimeHook';

import { useLightHistory } from './useLightHistory';

let airport, lights, device;

beforeEach(async () => {
  ({ airport, lights, device } = await createSyncedFixture({ historyPageSize: 2 }));
  for (const torqueNm of [37, 38, 39]) {
    await device.saveTorque({ torqueNm });
    await advanceTime(60_000);
  }
  await device.restart();
});

const renderHistory = () => renderRuntimeHook(device, () => useLightHistory(airport.id, lights[0].id));
const getTorques = ({ current }) => current.entries.map(({ record }) => record.torqueNm);

test('pages through the history, newest first', async () => {
  const { result } = await renderHistory();
  expect(getTorques(result)).toEqual([39, 38]);
  await act(result.current.loadMore);
  expect(getTorques(result)).toEqual([39, 38, 37]);
  expect(result.current).toMatchObject({ status: 'ready', hasMore: false });
});

test('shows the pages already fetched when offline', async () => {
  await (await renderHistory()).unmount();
  device.transport.setOffline(true);
  await device.restart();
  const { result } = await renderHistory();
  expect(getTorques(result)).toEqual([39, 38]);
  expect(result.current.status).toBe('offline');
});

test('shows a queued record with its state and completeness', async () => {
  const { result } = await renderHistory();
  device.transport.setOffline(true);
  await act(() => device.saveTorque({ torqueNm: 50 }));
  expect(result.current.entries[0]).toMatchObject({
    syncState: 'pending',
    userName: 'Demo Engineer',
    record: { torqueNm: 50, complete: false },
  });
});

test("replaces an uploaded record with the server's copy", async () => {
  const { result } = await renderHistory();
  await act(() => device.saveTorque({ torqueNm: 41 }));
  await act(() => advanceTime());
  expect(result.current.entries.filter(({ record }) => record.torqueNm === 41)).toMatchObject([
    { syncState: 'synced', record: { receivedAt: '2026-03-10T22:03:00.000Z' } },
  ]);
});

test('keeps an uploaded record visible when the reload fails', async () => {
  const { result } = await renderHistory();
  device.transport.dropRequests({ path: '/history' });
  await act(() => device.saveTorque({ torqueNm: 41 }));
  expect(getTorques(result)).toEqual([41, 39, 38]);
});

test('reloads when the connection returns', async () => {
  device.transport.setOffline(true);
  const { result } = await renderHistory();
  await act(device.reconnect);
  await act(() => advanceTime());
  expect(getTorques(result)).toEqual([39, 38]);
});

test('shows cached fault events offline, although no page was ever fetched', async () => {
  await device.saveRecord('fault', { description: 'Dark' });
  device.transport.setOffline(true);
  await device.restart();
  const { result } = await renderHistory();
  expect(result.current.entries).toMatchObject([
    { kind: 'fault_event', syncState: 'synced', record: { type: 'reported', description: 'Dark' } },
  ]);
});

test('shows a queued report, its resolving action and the resolution once each', async () => {
  device.transport.setOffline(true);
  const { id: faultId } = await device.saveRecord('fault');
  await device.saveTorque({ faultId, resolvesFault: true });
  const { result } = await renderHistory();
  expect(result.current.entries).toMatchObject([
    { syncState: 'pending', isEditable: false, record: { type: 'resolved' } },
    { syncState: 'pending', isEditable: true, record: { type: 'torque' } },
    { syncState: 'pending', isEditable: true, record: { type: 'reported' } },
  ]);
});
