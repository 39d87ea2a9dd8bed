import { act } from '@testing-library/react-native';

import { advanceTime, createSyncedFixture } from '@dev/testing/createSyncFixture';
import { renderRuntimeHook } from '@dev/testing/renderRuntimeHook';

import { usePhoto } from './usePhoto';

test('an unavailable photo appears unaided once its author has uploaded it', async () => {
  const { airport, device, createSyncedDevice } = await createSyncedFixture();
  const key = await device.addPhoto();
  device.transport.dropRequests({ method: 'PUT', count: 1 });
  await device.saveRecord('fault', { photoKeys: [key] });
  const { result } = await renderRuntimeHook(await createSyncedDevice(), () => usePhoto(airport.id, key));
  expect(result.current.status).toBe('unavailable');
  await act(() => advanceTime(10_000));
  await act(() => advanceTime());
  expect(result.current.status).toBe('ready');
});
