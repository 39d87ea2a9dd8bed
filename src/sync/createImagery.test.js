import { createFakeRuntimeAdapters } from '@dev/fakes/createFakeRuntimeAdapters';
import { createFakeTileCache } from '@dev/fakes/map/createFakeTileCache';
import { IMAGERY } from '@dev/fakes/map/imagery';
import { createInMemoryServer } from '@dev/fakes/server/createInMemoryServer';

import { createRuntime } from '../createRuntime';

const SERVER_URL = 'https://flarepath.example';

let runtime;
let tileCache;
let airport;

beforeEach(async () => {
  const server = createInMemoryServer();
  const { email } = server.addUser();
  const { icao, tenantId } = server.addAirport({ imagery: IMAGERY });
  tileCache = createFakeTileCache();
  runtime = createRuntime({
    adapters: { ...createFakeRuntimeAdapters({ server }), map: { tileCache } },
    config: { apiUrl: SERVER_URL, resolveServerUrl: (url) => url },
  });
  await runtime.start();
  await runtime.auth.requestCode({ email });
  await runtime.auth.verifyCode({ email, code: server.getSignInCode(email) });
  airport = await runtime.airports.addAirport({ icao, tenantId, systemUrl: SERVER_URL });
});

afterEach(() => runtime.stop());

test("the map gets the token only for the airport's own URLs", () => {
  expect(Object.keys(tileCache.getTokens())).toEqual([`https://flarepath.example/airports/${airport.id}/`]);
});

test('signing out takes the token from the map', async () => {
  await runtime.auth.signOut();

  expect(tileCache.getTokens()).toEqual({});
});

test('removing an airport deletes its offline pack', async () => {
  await runtime.imagery.downloadPack(airport);

  await runtime.airports.removeAirport(airport.id);
  await runtime.imagery.loadPack(airport.id);

  expect(await tileCache.getPack(airport.id)).toBeNull();
});
