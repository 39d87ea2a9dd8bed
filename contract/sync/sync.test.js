import * as fc from 'fast-check';

import { startInMemoryBackend, startRealBackend } from '../api/backends';
import { createFixtureProvider } from './createFixtureProvider';
import { runSchedule } from './runSchedule';
import { scheduleArbitrary } from './scheduleArbitrary';

const SEED = Number(process.env.SCHEDULE_SEED ?? 1);
const TIMEOUT_PER_SCHEDULE_MS = 30_000;

describe.each([
  ['the in-memory server', startInMemoryBackend, 50],
  ['the real server', startRealBackend, 10],
])('with %s', (_name, startBackend, defaultCount) => {
  const numRuns = Number(process.env.SCHEDULE_COUNT ?? defaultCount);
  let backend;

  beforeAll(async () => {
    backend = await startBackend();
  });

  afterAll(() => backend?.stop?.());

  it(
    'three failing devices lose, duplicate and misattribute no record, and converge',
    async () => {
      const takeFixture = createFixtureProvider(backend);
      const property = fc.asyncProperty(scheduleArbitrary, async (steps) =>
        runSchedule(await takeFixture(), steps),
      );
      await fc.assert(property, {
        numRuns,
        seed: SEED,
        unbiased: true,
        includeErrorInReport: true,
        // Shrinking a failure is too slow on the real server.
        endOnFailure: startBackend === startRealBackend,
      });
    },
    numRuns * TIMEOUT_PER_SCHEDULE_MS,
  );
});
