import WebSocket from 'ws';

import { createInMemoryServer } from '@dev/fakes/server/createInMemoryServer';
import { createOrganization } from '@dev/stack/createOrganization';
import { startTestServer } from '@dev/stack/startTestServer';

/**
 * @typedef {object} Backend What the suite needs from a server under test.
 * @property {string} url
 * @property {{httpAdapter: unknown, createWebSocket: (url: string) => object}} transport
 * @property {(organization: object) => unknown} seedOrganization
 * @property {(email: string) => string | Promise<string>} takeSignInCode
 * @property {() => Promise<void>} [stop]
 */

/** @returns {Backend} */
export function startInMemoryBackend() {
  const server = createInMemoryServer();

  function seedOrganization({ tenantId, users, airport, lights }) {
    users.forEach((user) => server.addUser({ ...user, tenantId }));
    server.addLights(server.addAirport({ ...airport, tenantId }).id, lights);
  }

  return {
    url: 'https://flarepath.example',
    transport: server.createTransport(),
    seedOrganization,
    takeSignInCode: server.getSignInCode,
  };
}

/** @returns {Promise<Backend>} */
export async function startRealBackend() {
  const server = await startTestServer();

  async function seedOrganization({ name, tenantId, users, airport, lights }) {
    const organization = await createOrganization(server, { name, tenantId });
    await Promise.all([organization.createAirport(airport), ...users.map(organization.createUser)]);
    await organization.importLights(airport.icao, lights);
  }

  return {
    ...server,
    transport: { httpAdapter: 'http', createWebSocket: (url) => new WebSocket(url) },
    seedOrganization,
  };
}
