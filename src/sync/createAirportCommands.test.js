import { advanceTime, createSyncedFixture } from '@dev/testing/createSyncFixture';

const OTHER_SERVER_URL = 'https://other.example';

let server, user, airport, lights, device;

beforeEach(async () => {
  ({ server, user, airport, lights, device } = await createSyncedFixture());
});

function getTokensSentTo(origin) {
  const requests = device.transport.requests.filter((request) => request.origin === origin && request.token);
  return [...new Set(requests.map(({ token }) => token))];
}

test('adding an airport again only refreshes it', async () => {
  server.updateLight(lights[0].id, { serial: 'SN-NEW' });
  await advanceTime(60_000);
  await device.addAirport();
  expect(device.getAirports()).toMatchObject([{ addedAt: '2026-03-10T22:00:00.000Z' }]);
  expect(device.getLight().serial).toBe('SN-NEW');
});

test("another organisation's airport is refused", async () => {
  const foreignAirport = server.addAirport({ icao: 'EGYY', tenantId: 't_other' });
  await expect(device.addAirport(foreignAirport)).rejects.toMatchObject({ code: 'airport_not_available' });
  expect(device.getAirports()).toHaveLength(1);
});

test('a QR code for another server asks for a sign-in and contacts nobody', async () => {
  device.transport.requests.length = 0;
  await expect(device.addAirport(airport, OTHER_SERVER_URL)).rejects.toMatchObject({
    code: 'sign_in_required',
  });
  expect(device.transport.requests).toEqual([]);
});

test('each server receives only the token that it issued', async () => {
  await device.signIn(user, OTHER_SERVER_URL);
  await device.addAirport(server.addAirport({ icao: 'EGYY' }), OTHER_SERVER_URL);
  await device.restart();
  const [primarySession, otherSession] = device.getState('session').sessions;
  expect(getTokensSentTo('https://flarepath.example')).toEqual([primarySession.token]);
  expect(getTokensSentTo(OTHER_SERVER_URL)).toEqual([otherSession.token]);
});

test('removing an airport deletes its stored data, even during a download', async () => {
  server.setPlan(airport.id, { type: 'FeatureCollection', features: [] });
  server.updateLight(lights[0].id, { serial: 'SN-NEW' });
  const resumeReplies = device.transport.pauseReplies({ path: '/lights' });
  device.syncNow();
  await advanceTime();
  await device.runtime.airports.removeAirport(airport.id);
  resumeReplies();
  await advanceTime();
  expect((await device.storage.getAllKeys()).filter((key) => key.includes(airport.id))).toEqual([]);
  expect(device.adapters.files.listPaths()).toEqual([]);
  expect(device.getAirports()).toEqual([]);
});

describe("another server's copy of an airport", () => {
  beforeEach(() => device.signIn(user, OTHER_SERVER_URL));

  test('is refused while the original is on the device', async () => {
    await expect(device.addAirport(airport, OTHER_SERVER_URL)).rejects.toMatchObject({
      code: 'airport_on_other_server',
    });
    expect(device.getAirports()).toMatchObject([{ systemUrl: 'https://flarepath.example' }]);
  });

  test("does not show the original's queued records", async () => {
    device.transport.dropRequests({ path: '/actions' });
    await device.saveTorque();
    await device.runtime.airports.removeAirport(airport.id);
    await device.addAirport(airport, OTHER_SERVER_URL);
    expect(device.getLight().lastTorqueNm).toBeNull();
  });
});
