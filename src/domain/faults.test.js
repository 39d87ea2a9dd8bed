import stateCases from '../../contract/fault-state.json';
import transitionCases from '../../contract/fault-transitions.json';
import { canCloseFault, getFaultState, getNextFaultStatus } from './faults';

const MONDAY = '2027-01-04T02:00:00.000Z';
const TUESDAY = '2027-01-05T02:00:00.000Z';

describe('getNextFaultStatus', () => {
  it.each(transitionCases)(
    'is $expected when a fault that is $status is $eventType',
    ({ status, eventType, expected }) => {
      expect(getNextFaultStatus({ status, events: [] }, { type: eventType, occurredAt: MONDAY })).toBe(
        expected,
      );
    },
  );

  it.each([
    ['progressed', 'reopened', 'open'],
    ['resolved', 'reopened', 'open'],
    ['closed', 'resolved', 'resolved'],
    ['reopened', 'resolved', 'resolved'],
  ])('ignores a fault being %s before it was last %s', (type, latestType, status) => {
    const fault = { status, events: [{ type: latestType, occurredAt: TUESDAY }] };

    expect(getNextFaultStatus(fault, { type, occurredAt: MONDAY })).toBeNull();
  });
});

describe('getFaultState', () => {
  it.each(stateCases)('is $expected for $statuses', ({ statuses, expected }) => {
    expect(getFaultState(statuses.map((status) => ({ status })))).toBe(expected);
  });
});

describe('canCloseFault', () => {
  it.each([
    [true, 'resolved', true],
    [false, 'resolved', false],
    [false, 'open', true],
  ])('is %p for status=%s and isSupervisor=%p', (expected, status, isSupervisor) => {
    expect(canCloseFault({ status }, { isSupervisor })).toBe(expected);
  });
});
