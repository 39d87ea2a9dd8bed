import { advanceTime, createSyncedFixture } from '@dev/testing/createSyncFixture';

let server, device;

beforeEach(async () => {
  ({ server, device } = await createSyncedFixture());
});

async function getNextStamp() {
  return (await device.saveTorque()).body.createdAt;
}

test.each(['1980-01-06T00:00:00Z', '2027-03-10T22:00:00Z'])(
  'a device clock set to %s is still corrected after an offline restart',
  async (deviceTime) => {
    device.adapters.clock.setTime(deviceTime);
    await device.syncNow();
    device.transport.setOffline(true);
    await advanceTime(60_000);
    await device.restart();
    expect(await getNextStamp()).toBe('2026-03-10T22:01:00.000Z');
  },
);

test('a clock that is reset offline never stamps before the last server time', async () => {
  device.transport.setOffline(true);
  device.adapters.clock.setTime('1980-01-06T00:00:00Z');
  await device.restart();
  expect(await getNextStamp()).toBe('2026-03-10T22:00:00.000Z');
});

test('a response that is delivered an hour late does not skew the clock', async () => {
  const resumeReplies = device.transport.pauseReplies({ path: '/auth/me' });
  device.syncNow();
  await advanceTime(3_600_000);
  resumeReplies();
  await advanceTime();
  expect(await getNextStamp()).toBe('2026-03-10T23:00:00.000Z');
});

test('the server can correct a future stamp although the clock was corrected before the upload', async () => {
  device.transport.dropRequests({ path: '/actions' });
  device.adapters.clock.setTime('2027-03-10T22:00:00Z');
  await device.saveTorque();
  await advanceTime(600_000);
  await device.syncNow();
  await device.reconnect();
  expect(server.getRecords('action')).toMatchObject([
    { createdAt: '2027-03-10T22:00:00.000Z', occurredAt: '2026-03-10T22:00:00.000Z', isFutureDated: true },
  ]);
});

test.each([
  ['2027-03-10T22:00:00Z', '2026-03-10T22:20:00Z'],
  ['2026-03-10T22:10:00Z', '1980-01-06T00:00:00Z'],
])('the later torque wins when the clock goes back from %s to %s offline', async (firstTime, secondTime) => {
  device.transport.setOffline(true);
  await advanceTime(1_800_000);
  device.adapters.clock.setTime(firstTime);
  await device.saveTorque({ torqueNm: 50 });
  device.adapters.clock.setTime(secondTime);
  await device.saveTorque({ torqueNm: 41 });
  await device.reconnect();
  expect(server.getLight(device.getLight().id)).toMatchObject({ lastTorqueNm: 41, torqueWarning: null });
});
