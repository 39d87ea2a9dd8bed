import { randomBytes } from 'node:crypto';

import { create as createAxios } from 'axios';

import { LIGHT_COUNT } from './scheduleArbitrary';

// Seeding the real server takes seconds, while a shared airport slows each first download.
const SCHEDULES_PER_AIRPORT = 50;

async function createAirport(backend, tenantId) {
  const users = [
    { email: `engineer@${tenantId}.example`, displayName: 'Demo Engineer' },
    { email: `supervisor@${tenantId}.example`, displayName: 'Demo Supervisor', isSupervisor: true },
  ];
  const register = Array.from({ length: SCHEDULES_PER_AIRPORT * LIGHT_COUNT }, (_, index) => ({
    code: `L-${index}`,
    lat: 53,
    lon: -2 + index / 10_000,
    requiredTorqueNm: 40,
  }));
  await backend.seedOrganization({
    name: tenantId,
    tenantId,
    users,
    airport: { icao: 'EGXX', name: 'Northmoor' },
    lights: register,
  });

  const client = createAxios({ baseURL: backend.url, adapter: backend.transport.httpAdapter, proxy: false });
  const signInReplies = [];
  for (const { email } of users) {
    await client.post('/auth/start', { email });
    signInReplies.push(
      (await client.post('/auth/verify', { email, code: await backend.takeSignInCode(email) })).data,
    );
  }
  client.defaults.headers.Authorization = `Bearer ${signInReplies[0].token}`;
  const [airport] = (await client.get('/airports')).data.items;
  const unusedLights = (await client.get(`/airports/${airport.id}/lights`)).data.items;
  return {
    backend,
    client,
    signInReplies,
    users: signInReplies.map(({ user }) => user),
    airport,
    unusedLights,
  };
}

/** Returns `takeFixture()`, which gives an airport, its users, and lights that no other schedule has used. */
export function createFixtureProvider(backend) {
  let fixture = null;

  return async function takeFixture() {
    if (!fixture?.unusedLights.length)
      fixture = await createAirport(backend, `t${randomBytes(4).toString('hex')}`);
    return { ...fixture, lights: fixture.unusedLights.splice(0, LIGHT_COUNT) };
  };
}
