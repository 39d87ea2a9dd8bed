import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import WebSocket from 'ws';

import { createInMemoryServer } from '@dev/fakes/server/createInMemoryServer';
import { deleteAllPhotoFiles } from '@dev/fakes/server/photoFiles';
import { createOrganization } from '@dev/stack/createOrganization';
import { startTestServer } from '@dev/stack/startTestServer';

/**
 * @typedef {object} Backend What the suite needs from a server under test.
 * @property {string} url
 * @property {{httpAdapter: unknown, createWebSocket: (url: string) => object}} transport
 * @property {(organization: object) => unknown} seedOrganization
 * @property {(location: object, light: object, readings: object[]) => unknown} importReadings
 * @property {(location: object, light: object) => unknown} decommissionLight `location` is `{tenantId, icao}`.
 * @property {(email: string) => string | Promise<string>} takeSignInCode
 * @property {() => () => void} [createBackup] Returns the function that restores it.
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
    importReadings: (_location, light, readings) =>
      readings.forEach((reading) => server.addReading(light.id, reading)),
    decommissionLight: (_location, light) => server.decommissionLight(light.id),
    takeSignInCode: server.getSignInCode,
    createBackup: server.createBackup,
    stop: deleteAllPhotoFiles,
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

  function runAirportCommand({ tenantId, icao }, ...args) {
    return server.runCommand(...args, '--icao', icao, '--tenant-id', tenantId);
  }

  async function importReadings(location, light, readings) {
    const filePath = path.join(server.directory, 'readings.csv');
    const lines = readings.map(({ intensityCd, measuredOn }) => `${light.code},${intensityCd},${measuredOn}`);
    await writeFile(filePath, ['code,candela,date', ...lines].join('\n'));
    await runAirportCommand(location, 'photometry', 'import', filePath);
  }

  return {
    ...server,
    importReadings,
    decommissionLight: (location, light) => runAirportCommand(location, 'lights', 'decommission', light.code),
    transport: { httpAdapter: 'http', createWebSocket: (url) => new WebSocket(url) },
    seedOrganization,
  };
}
