import { createLight } from '@dev/fakes/server/createLight';

import { countLights, createFaultsView, createTorqueView } from './views';

test('counts lights by fault state, including states that no light has', () => {
  const lights = [{ faultState: 'open' }, {}, {}].map(createLight);

  expect(countLights(lights, createFaultsView())).toEqual({ open: 1, in_progress: 0, none: 2 });
});

test('counts torque warnings on top of the three colours', () => {
  const lights = [
    { lastTorqueAt: '2027-01-02T00:00:00.000Z', torqueWarning: 'bolts_unchecked' },
    { lastTorqueAt: '2026-01-02T00:00:00.000Z' },
    { lastTorqueAt: null },
    { torqueNever: true },
  ].map(createLight);

  const counts = countLights(lights, createTorqueView('2027-01-01T00:00:00.000Z'));

  expect(counts).toEqual({ due: 2, torqued: 1, never: 1, warning: 1 });
});
