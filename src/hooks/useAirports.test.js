import { act } from '@testing-library/react-native';

import { createSyncedFixture, createSyncFixture } from '@dev/testing/createSyncFixture';
import { renderRuntimeHook } from '@dev/testing/renderRuntimeHook';

import { useAirports } from './useAirports';

test('reports the progress and the error of a first download until it is whole', async () => {
  const device = await createSyncFixture({ lightCount: 5, feedPageSize: 2 }).createSignedInDevice();
  device.transport.dropRequests({ path: '/lights', skipCount: 2 });
  await device.addAirport();
  const { result } = await renderRuntimeHook(device, useAirports);
  expect(result.current).toMatchObject([
    { download: { loadedCount: 4, totalCount: 5 }, error: { code: 'unreachable' }, openFaultCount: null },
  ]);
  await act(device.reconnect);
  expect(result.current).toMatchObject([{ download: null, error: null, openFaultCount: 0 }]);
});

test('sorts the airports by name', async () => {
  const { server, device } = await createSyncedFixture();
  await device.addAirport(server.addAirport({ icao: 'EGYY', name: 'Ashby Field' }));
  const { result } = await renderRuntimeHook(device, useAirports);
  expect(result.current.map(({ icao }) => icao)).toEqual(['EGYY', 'EGXX']);
});
