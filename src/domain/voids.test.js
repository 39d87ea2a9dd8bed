import { createLight } from '@dev/fakes/server/createLight';

import { applyVoid, findFaultResolvedBy } from './voids';

const EARLIER = '2026-03-01T22:00:00.000Z';
const LATEST = '2026-03-10T22:00:00.000Z';
const LIGHT = createLight(
  { lastTorqueAt: LATEST, lastTorqueNm: 41, lastInspectedAt: LATEST, lastReplacedAt: LATEST },
  0,
);

test.each([
  [
    'the latest torque',
    'action',
    { type: 'torque', complete: true },
    { lastTorqueAt: null, lastTorqueNm: null },
  ],
  ['an earlier torque', 'action', { type: 'torque', complete: true, occurredAt: EARLIER }, {}],
  ['an incomplete torque', 'action', { type: 'torque', complete: false }, {}],
  [
    'the latest replace',
    'action',
    { type: 'replace', previousSerial: 'OLD' },
    { serial: 'OLD', lastReplacedAt: null },
  ],
  ['the latest inspection', 'inspection', {}, { lastInspectedAt: null }],
])('a queued void of %s withdraws only what that record set', (_, recordKind, fields, expectedChanges) => {
  const body = { recordKind, voidedRecord: { occurredAt: LATEST, ...fields } };
  expect(applyVoid({ light: LIGHT, faults: [] }, { body }).light).toEqual({ ...LIGHT, ...expectedChanges });
});

test('a fault that was resolved again no longer depends on its first resolution', () => {
  const events = [
    { type: 'resolved', actionId: 'first' },
    { type: 'reopened' },
    { type: 'resolved', actionId: 'second' },
  ];
  expect(findFaultResolvedBy([{ resolvedAt: LATEST, events }], 'first')).toBeNull();
});
