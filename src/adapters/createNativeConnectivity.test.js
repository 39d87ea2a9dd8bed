import { addEventListener, configure } from '@react-native-community/netinfo';

import { createNativeConnectivity } from './createNativeConnectivity';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn(), configure: jest.fn() }));

const OFFLINE = { type: 'none', isConnected: false };
const WIFI = { type: 'wifi', isConnected: true };
const CELLULAR = { type: 'cellular', isConnected: true };

test("disables NetInfo's probe of a third-party host", () => {
  createNativeConnectivity();
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  ['ignores the initial state', [WIFI], 0],
  ['ignores a change of signal strength', [WIFI, { ...WIFI, details: { strength: 40 } }], 0],
  ['reports a reconnection', [OFFLINE, WIFI], 1],
  ['reports a lost connection', [WIFI, OFFLINE], 1],
  ['reports a change from Wi-Fi to cellular', [WIFI, CELLULAR], 1],
])('%s', (_name, states, expectedCallCount) => {
  const listener = jest.fn();
  createNativeConnectivity().subscribe(listener);
  states.forEach((state) => addEventListener.mock.lastCall[0](state));
  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});
