import { createSyncFixture } from '@dev/testing/createSyncFixture';

test('concurrent changes both survive a restart', async () => {
  const device = await createSyncFixture().createDevice();
  const { updatePreferences } = device.runtime.preferences;
  await Promise.all([updatePreferences({ theme: 'dark' }), updatePreferences({ torqueUnit: 'lbfFt' })]);
  await device.restart();
  expect(device.getState('preferences')).toEqual({ theme: 'dark', torqueUnit: 'lbfFt' });
});

test('a change that cannot be stored is rejected and not applied', async () => {
  const device = await createSyncFixture().createDevice();
  device.storage.failWrites();
  const update = device.runtime.preferences.updatePreferences({ theme: 'dark' });
  await expect(update).rejects.toMatchObject({ code: 'storage_failed' });
  expect(device.getState('preferences').theme).toBe('system');
});
