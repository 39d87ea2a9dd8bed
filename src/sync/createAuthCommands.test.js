import { advanceTime, createSyncedFixture } from '@dev/testing/createSyncFixture';

let server, user, secondUser, device, createDevice;

beforeEach(async () => {
  ({ server, user, device, createDevice } = await createSyncedFixture());
  secondUser = server.addUser({ email: 'second@airport.example', displayName: 'Second Engineer' });
});

async function expireSession() {
  server.expireSessions();
  await device.syncNow();
}

describe('a session', () => {
  test('survives an offline restart', async () => {
    device.transport.setOffline(true);
    await device.restart();
    expect(device.getSessionStatus()).toBe('signedIn');
  });

  test('keeps its token out of the key-value storage', async () => {
    const entries = await device.storage.multiGet(await device.storage.getAllKeys());
    const [{ token }] = device.getState('session').sessions;
    expect(entries.filter(([, value]) => value.includes(token))).toEqual([]);
  });

  test('is not created by a wrong code', async () => {
    const newDevice = await createDevice();
    const verification = newDevice.runtime.auth.verifyCode({ email: user.email, code: '000000' });
    await expect(verification).rejects.toMatchObject({ status: 400 });
    expect(newDevice.getSessionStatus()).toBe('signedOut');
  });

  test('picks up a new supervisor flag', async () => {
    user.isSupervisor = true;
    await device.syncNow();
    expect(device.getState('session').sessions).toMatchObject([{ user: { isSupervisor: true } }]);
  });

  test('stays expired across an offline restart', async () => {
    await expireSession();
    await advanceTime();
    device.transport.setOffline(true);
    await device.restart();
    expect(device.getSessionStatus()).toBe('expired');
  });

  test("is not ended by a late 401 for its predecessor's token", async () => {
    server.expireSessions();
    const resumeReplies = device.transport.pauseReplies({ path: '/auth/me', count: 1 });
    device.syncNow();
    await advanceTime();
    await device.signIn(user);
    resumeReplies();
    await advanceTime();
    expect(device.getSessionStatus()).toBe('signedIn');
  });

  test('is revoked and forgotten on sign-out', async () => {
    await device.runtime.auth.signOut();
    await device.restart();
    expect(device.getRequests('/auth/sign-out')).toHaveLength(1);
    expect(device.getSessionStatus()).toBe('signedOut');
  });
});

describe('the queue', () => {
  test('uploads after the author of an expired session signs in again', async () => {
    server.expireSessions();
    await device.saveTorque();
    expect(device.getSessionStatus()).toBe('expired');
    await device.signIn(user);
    expect(server.getRecords('action')).toHaveLength(1);
  });

  test('is kept when the token cannot be read', async () => {
    device.transport.setOffline(true);
    await device.saveTorque();
    device.adapters.secureStorage.failReads();
    await device.restart();
    expect(device.getSessionStatus()).toBe('signedOut');
    expect(device.getQueuedRecords()).toHaveLength(1);
  });
});

describe('on a shared device', () => {
  test('a record waits for its author and is never credited to the next user', async () => {
    device.transport.setOffline(true);
    await device.saveTorque({ torqueNm: 39 });
    await device.runtime.auth.signOut();
    await device.reconnect();
    await device.signIn(secondUser);
    await device.saveTorque({ torqueNm: 41 });
    await device.runtime.auth.signOut();
    await device.signIn(user);
    expect(server.getRecords('action')).toMatchObject([
      { torqueNm: 41, userName: 'Second Engineer' },
      { torqueNm: 39, userName: 'Demo Engineer' },
    ]);
  });

  test('a colleague sees the cached airports', async () => {
    await device.runtime.auth.signOut();
    await device.signIn(secondUser);
    expect(device.getAirports()).toMatchObject([{ icao: 'EGXX' }]);
  });

  test("another organisation's user sees none of them", async () => {
    await device.runtime.auth.signOut();
    await device.signIn(server.addUser({ email: 'engineer@other.example', tenantId: 't_other' }));
    expect(device.getAirports()).toEqual([]);
    expect(device.getSyncStatus().lastError).toBeNull();
  });

  test('the next user inherits no session on another server', async () => {
    await device.signIn(user, 'https://other.example');
    await expireSession();
    await device.signIn(secondUser);
    expect(device.getSessionStatus('https://other.example')).toBe('signedOut');
  });
});
