import { createLight } from '@dev/fakes/server/createLight';

import { deriveAirportView } from './deriveAirportView';
import { createFeed } from './feed';

const LIGHTS = ['a', 'b', 'c'].map((id, index) => createLight({ id }, index));

function createFeeds({ lights = LIGHTS, faults = [] } = {}) {
  return { lights: createFeed({ items: lights }), faults: createFeed({ items: faults }) };
}

function createTorque(lightId) {
  const body = {
    lightId,
    type: 'torque',
    torqueNm: 41,
    boltsChecked: 6,
    createdAt: '2026-03-10T22:00:00.000Z',
  };
  return { kind: 'action', lightId, body };
}

test('applies a record to its own light only', () => {
  const view = deriveAirportView({ feeds: createFeeds(), records: [createTorque('b')] });
  expect(view.lights.map(({ lastTorqueNm }) => lastTorqueNm)).toEqual([null, 41, null]);
});

test('a new record changes the identity of no other light', () => {
  const inputs = { feeds: createFeeds(), records: [createTorque('a')] };
  const previousView = deriveAirportView(inputs);
  const view = deriveAirportView(
    { ...inputs, records: [...inputs.records, createTorque('b')] },
    previousView,
  );
  expect(view.lights.map((light, index) => light === previousView.lights[index])).toEqual([
    true,
    false,
    true,
  ]);
});

test('ignores a record whose light is not cached', () => {
  expect(deriveAirportView({ feeds: createFeeds(), records: [createTorque('z')] }).lights).toEqual(LIGHTS);
});

test('leaves a decommissioned light and its faults out of the counts', () => {
  const lights = [LIGHTS[0], { ...LIGHTS[1], decommissionedAt: '2026-01-01T00:00:00.000Z' }];
  const feeds = createFeeds({ lights, faults: [{ id: 'fault', lightId: 'b', status: 'open' }] });
  expect(deriveAirportView({ feeds, records: [] })).toMatchObject({
    lights: [{ id: 'a' }],
    openFaultCount: 0,
    inProgressFaultCount: 0,
  });
});

test('counts open and in-progress faults', () => {
  const faults = ['open', 'in_progress', 'resolved', 'closed'].map((status) => ({
    id: status,
    lightId: 'a',
    status,
  }));
  expect(deriveAirportView({ feeds: createFeeds({ faults }), records: [] })).toMatchObject({
    openFaultCount: 1,
    inProgressFaultCount: 1,
  });
});

test('samples 1,500 points evenly from a large airport', () => {
  const lights = Array.from({ length: 3000 }, (_, index) => ({ id: String(index), lon: index, lat: 50 }));
  const { samplePoints } = deriveAirportView({ feeds: createFeeds({ lights }), records: [] });
  expect([samplePoints.length, samplePoints[1], samplePoints.at(-1)]).toEqual([1500, [2, 50], [2998, 50]]);
});
