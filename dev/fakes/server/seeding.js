import { randomUUID } from 'node:crypto';

import { isLatest } from '@domain/timestamps';

import { publishChange } from './changes';
import { createLight } from './createLight';

const DEFAULT_TENANT_ID = 't_123';

/** Returns the functions that populate `database`, as the `flarepath` commands do on the real server. */
export function createSeeder(database) {
  function ensureOrganization(tenantId) {
    if (!database.orgIdsByTenantId.has(tenantId)) database.orgIdsByTenantId.set(tenantId, randomUUID());
    return database.orgIdsByTenantId.get(tenantId);
  }

  function addUser({ tenantId = DEFAULT_TENANT_ID, ...overrides } = {}) {
    const user = {
      id: randomUUID(),
      email: 'engineer@airport.example',
      displayName: 'Demo Engineer',
      isSupervisor: false,
      orgId: ensureOrganization(tenantId),
      ...overrides,
    };
    database.usersByEmail.set(user.email, user);
    return user;
  }

  function addAirport(overrides = {}) {
    const airport = {
      id: randomUUID(),
      icao: 'EGXX',
      name: 'Northmoor International',
      tenantId: DEFAULT_TENANT_ID,
      timeZone: 'Europe/London',
      lightCount: 0,
      inspectionIntervalDays: 30,
      planUpdatedAt: null,
      imagery: null,
      runwayOperations: {},
      ...overrides,
    };
    ensureOrganization(airport.tenantId);
    database.airports.set(airport.id, airport);
    publishChange(database, airport.id);
    return airport;
  }

  function setPlan(airportId, plan) {
    database.plansByAirportId.set(airportId, plan);
    database.airports.get(airportId).planUpdatedAt = publishChange(database, airportId);
  }

  /** @param {number | object[]} lights A count of default lights, or the overrides of each light. */
  function addLights(airportId, lights) {
    const airport = database.airports.get(airportId);
    const overridesList = Array.isArray(lights) ? lights : Array(lights).fill({});
    let updatedAt;
    return overridesList.map((overrides, index) => {
      // A feed page never splits rows that share a timestamp, so each page needs its own.
      if (index % database.feedPageSize === 0) updatedAt = publishChange(database, airportId);
      const light = createLight({ ...overrides, airportId, updatedAt }, airport.lightCount);
      database.lights.set(light.id, light);
      airport.lightCount += 1;
      return light;
    });
  }

  function updateLight(lightId, changes) {
    const light = database.lights.get(lightId);
    database.lights.set(lightId, {
      ...light,
      ...changes,
      updatedAt: publishChange(database, light.airportId),
    });
  }

  function decommissionLight(lightId) {
    updateLight(lightId, { decommissionedAt: new Date().toISOString() });
    database.airports.get(database.lights.get(lightId).airportId).lightCount -= 1;
  }

  /** Stores a photometric reading. `measuredOn` is a date, which is ordered as noon UTC. */
  function addReading(lightId, { measuredOn, intensityCd }) {
    const times = { occurredAt: `${measuredOn}T12:00:00.000Z`, receivedAt: new Date().toISOString() };
    const record = { id: randomUUID(), lightId, measuredOn, intensityCd, ...times };
    database.records.set(record.id, { kind: 'photometric_reading', lightId, request: {}, record });
    const isNewest = isLatest(measuredOn, database.lights.get(lightId).photometricDate);
    updateLight(lightId, isNewest ? { lastIntensityCd: intensityCd, photometricDate: measuredOn } : {});
  }

  return { addUser, addReading, decommissionLight, addAirport, setPlan, addLights, updateLight };
}
