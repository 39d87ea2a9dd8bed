import { startInMemoryBackend, startRealBackend } from './backends';
import { describeActions } from './cases/actions';
import { describeAirports } from './cases/airports';
import { describeAuditPack } from './cases/auditPack';
import { describeAuth } from './cases/auth';
import { describeChanges } from './cases/changes';
import { describeErrors } from './cases/errors';
import { describeFaults } from './cases/faults';
import { describeHistory } from './cases/history';
import { describeLightRecords } from './cases/lightRecords';
import { describePhotos } from './cases/photos';
import { describeRegister } from './cases/register';
import { describeRounds } from './cases/rounds';
import { describeSchemas } from './cases/schemas';
import { describeVoids } from './cases/voids';
import { describeWrenches } from './cases/wrenches';
import { createFixture } from './createFixture';

describe.each([
  ['the in-memory server', startInMemoryBackend],
  ['the real server', startRealBackend],
])('%s', (_name, startBackend) => {
  // Filled in before the first case. Every subject shares it, so the real server starts once.
  const api = {};

  beforeAll(async () => {
    api.backend = await startBackend();
    Object.assign(api, await createFixture(api.backend));
  });

  afterAll(() => api.backend?.stop?.());

  describeAuth(api);
  describeErrors(api);
  describeAirports(api);
  describeActions(api);
  describeWrenches(api);
  describeRounds(api);
  describeLightRecords(api);
  describeFaults(api);
  describePhotos(api);
  describeChanges(api);
  describeHistory(api);
  describeVoids(api);
  describeAuditPack(api);
  describeSchemas(api);
  describeRegister(api);
});
