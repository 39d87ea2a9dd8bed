import { advanceTime, createSyncedFixture } from '@dev/testing/createSyncFixture';

let server, airport, lights, device, otherDevice, stopWatching, createWebSocket;

beforeEach(async () => {
  const fixture = await createSyncedFixture();
  ({ server, airport, lights, device } = fixture);
  otherDevice = await fixture.createSyncedDevice();
  createWebSocket = jest.spyOn(device.transport, 'createWebSocket');
  stopWatching = device.runtime.sync.watchAirport(fixture.airport.id);
  await advanceTime();
});

test("another device's torque arrives through the WebSocket, before any poll", async () => {
  await otherDevice.saveTorque({ torqueNm: 41 });
  expect(device.getLight().lastTorqueNm).toBe(41);
});

test('the WebSocket URL is secure and holds no token', () => {
  const [{ id }] = device.getAirports();
  expect(createWebSocket.mock.calls).toEqual([[`wss://flarepath.example/airports/${id}/changes`]]);
});

test('the poll delivers a torque within 10 s when the WebSocket is blocked', async () => {
  device.transport.setWebSocketBlocked(true);
  await otherDevice.saveTorque({ torqueNm: 41 });
  expect(device.getLight().lastTorqueNm).toBeNull();
  await advanceTime(10_000);
  expect(device.getLight().lastTorqueNm).toBe(41);
});

test('a dropped WebSocket reconnects at the next poll', async () => {
  device.transport.setWebSocketBlocked(true);
  device.transport.setWebSocketBlocked(false);
  await advanceTime(10_000);
  await otherDevice.saveTorque({ torqueNm: 41 });
  expect(device.getLight().lastTorqueNm).toBe(41);
});

test('an open WebSocket is kept across polls', async () => {
  await advanceTime(30_000);
  expect(createWebSocket).toHaveBeenCalledTimes(1);
});

test('a return to the foreground replaces the WebSocket', () => {
  device.adapters.foreground.emit();
  expect(createWebSocket).toHaveBeenCalledTimes(2);
});

test('nothing is pulled once watching has stopped', async () => {
  stopWatching();
  await otherDevice.saveTorque();
  await advanceTime(60_000);
  expect(device.getLight().lastTorqueNm).toBeNull();
});

test("the offline state follows the server's answers, with no connectivity event", async () => {
  device.transport.setOffline(true);
  await advanceTime(10_000);
  expect(device.getSyncStatus().isOffline).toBe(true);
  device.transport.setOffline(false);
  await advanceTime(5_000);
  expect(device.getSyncStatus()).toMatchObject({ isOffline: false, lastError: null, nextRetryAt: null });
});

test('changed settings and a new plan arrive within a minute', async () => {
  airport.inspectionIntervalDays = 7;
  server.setPlan(airport.id, { type: 'FeatureCollection', features: [] });
  await advanceTime(60_000);
  expect(device.getAirports()).toMatchObject([{ inspectionIntervalDays: 7 }]);
  expect(device.getState('cache').plansByAirportId[airport.id].geoJson.features).toEqual([]);
});

test('decommissioned, renamed and added lights arrive at once', async () => {
  server.updateLight(lights[0].id, { decommissionedAt: '2026-03-10T22:00:00.000Z' });
  server.updateLight(lights[1].id, { code: 'RENAMED' });
  server.addLights(airport.id, 1);
  await advanceTime();
  expect(device.getView().lights.map(({ code }) => code)).toEqual(['RENAMED', 'L-003', 'L-004']);
});

test("a moved light also moves in the airport's picture", async () => {
  server.updateLight(lights[0].id, { lon: 8.5, lat: 50 });
  await advanceTime();
  expect(device.getView().samplePoints[0]).toEqual([8.5, 50]);
});

test('a pushed fault and its light need no request', async () => {
  device.transport.requests.length = 0;
  await otherDevice.saveRecord('fault');
  expect([device.getLight().faultState, device.getView().openFaultCount]).toEqual(['open', 1]);
  expect(device.transport.requests).toEqual([]);
});

test('a change too large to push is pulled at once', async () => {
  server.addLights(airport.id, 101);
  await advanceTime();
  expect(device.getView().lights).toHaveLength(104);
});

test('an idle poll is one request', async () => {
  await otherDevice.saveRecord('fault');
  await advanceTime(10_000);
  device.transport.requests.length = 0;
  await advanceTime(10_000);
  expect(device.transport.requests).toHaveLength(1);
});

test('the poll delivers a fault when the WebSocket is blocked', async () => {
  device.transport.setWebSocketBlocked(true);
  await otherDevice.saveRecord('fault');
  await advanceTime(10_000);
  expect(device.getView().openFaultCount).toBe(1);
});

test('an idle poll is one request when every round is too old for a first download', async () => {
  const createdAt = '2025-01-01T00:00:00.000Z';
  const coverage = [{ surfaceDesignator: null, lightingSystem: null, lightCount: 3, checkedAt: null }];
  server.addRecord(device.getState('session').sessions[0].user, 'inspection_round', {
    airportId: airport.id,
    createdAt,
    startedAt: createdAt,
    coverage,
  });
  await advanceTime(10_000);
  device.transport.requests.length = 0;
  await advanceTime(10_000);
  expect(device.transport.requests).toHaveLength(1);
});
