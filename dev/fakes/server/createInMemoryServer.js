import { randomUUID } from 'node:crypto';

import { createBackup } from './createBackup';
import { createTransport } from './transport/createTransport';
import { createDatabase } from './database';
import { createRecordSeeder } from './recordSeeding';
import { createSeeder } from './seeding';

/**
 * A stand-in for the API that needs no network, database or timer. It answers on any origin, and has no
 * rate limits: inject a 429 with `failRequests`. `contract/api` holds it to the real server's behaviour.
 */
export function createInMemoryServer({ feedPageSize = 2000, historyPageSize = 50 } = {}) {
  const database = createDatabase({ feedPageSize, historyPageSize });

  return {
    ...createSeeder(database),
    ...createRecordSeeder(database),
    ...database.photoFiles,
    createTransport: () => createTransport(database),
    /** Returns the active code that the real server would have e-mailed, if there is one. */
    getSignInCode: (email) => database.signInCodesByEmail.get(email)?.code,
    /** Returns the text of the airport's QR code. */
    getQrPayload(airportId, systemUrl = 'https://flarepath.example') {
      const { icao, name, tenantId } = database.airports.get(airportId);
      return JSON.stringify({ v: 1, icao, name, systemUrl, tenantId });
    },
    getLight: (lightId) => database.lights.get(lightId),
    getFault: (faultId) => database.faults.get(faultId),
    /** Returns the stored records of `kind`, such as 'action', in insertion order. */
    getRecords(kind) {
      return [...database.records.values()]
        .filter((stored) => stored.kind === kind)
        .map(({ record }) => record);
    },
    createBackup: () => createBackup(database),
    expireSessions: () => database.usersByToken.clear(),
    rotateDatasetId() {
      database.datasetId = randomUUID();
    },
  };
}
