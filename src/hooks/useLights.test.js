import { act } from '@testing-library/react-native';

import { createSyncFixture } from '@dev/testing/createSyncFixture';
import { renderRuntimeHook } from '@dev/testing/renderRuntimeHook';

import { useLights } from './useLights';

const SECOND_PAGE = { path: '/lights', skipCount: 1 };

let airport, device;

beforeEach(async () => {
  const fixture = createSyncFixture({ lightCount: 3, feedPageSize: 2 });
  airport = fixture.airport;
  device = await fixture.createSignedInDevice();
});

async function renderLights() {
  await device.addAirport();
  return renderRuntimeHook(device, () => useLights(airport.id));
}

test('shows no light while the first download is partial', async () => {
  device.transport.pauseReplies(SECOND_PAGE);
  const { result } = await renderLights();
  expect(result.current).toEqual({ status: 'loading', lights: [], error: null });
});

test('reports a failed first download', async () => {
  device.transport.dropRequests(SECOND_PAGE);
  const { result } = await renderLights();
  expect(result.current).toMatchObject({ status: 'error', error: { code: 'unreachable' } });
});

test('stays ready when a later download fails', async () => {
  const { result } = await renderLights();
  device.transport.setOffline(true);
  await act(device.syncNow);
  expect(result.current).toMatchObject({ status: 'ready', lights: { length: 3 }, error: null });
});
