import * as fc from 'fast-check';

import { NETWORK_FAILURES } from './createFaultyTransport';
import { RECORD_TEMPLATES } from './recordTemplates';

export const DEVICE_COUNT = 3;
export const LIGHT_COUNT = 2;

const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;

const defineStep = (weight, type, fields) => ({
  weight,
  arbitrary: fc.record({
    type: fc.constant(type),
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    // False lets the next step interrupt the work that this one started.
    waitsUntilIdle: fc.boolean(),
    ...fields,
  }),
});

const stepArbitrary = fc.oneof(
  defineStep(12, 'saveRecord', {
    templateName: fc.constantFrom(...Object.keys(RECORD_TEMPLATES)),
    lightIndex: fc.nat(LIGHT_COUNT - 1),
    photoCount: fc.nat(2),
  }),
  defineStep(4, 'editRecord', { photoCount: fc.nat(1) }),
  defineStep(2, 'deleteRecord'),
  defineStep(1, 'retryRecord'),
  defineStep(2, 'switchUser'),
  defineStep(1, 'syncNow'),
  defineStep(6, 'failNetwork', {
    failure: fc.constantFrom(...Object.keys(NETWORK_FAILURES)),
    requestCount: fc.constantFrom(1, 2, 5, 30),
  }),
  defineStep(2, 'fillStorage', { skipCount: fc.nat(8), failureCount: fc.constantFrom(1, 3, 12) }),
  defineStep(2, 'scheduleCrash', { skipCount: fc.nat(10) }),
  defineStep(1, 'restart'),
  defineStep(2, 'setClock', { skewMs: fc.constantFrom(0, HOUR_MS, -HOUR_MS, YEAR_MS, -46 * YEAR_MS) }),
  defineStep(1, 'restoreServer'),
);

export const scheduleArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 60, size: 'max' });
