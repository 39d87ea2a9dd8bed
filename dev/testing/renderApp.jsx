import { fireEvent, render, screen } from '@testing-library/react-native';

import { parseQrPayload } from '@domain/qrPayload';

import { App } from '../../src/App';
import { createRuntime } from '../../src/createRuntime';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { createInMemoryServer } from '../fakes/server/createInMemoryServer';

const CONFIG = {
  apiUrl: 'https://flarepath.example',
  appVersion: '1.0.0',
  resolveServerUrl: (origin) => origin,
};

/**
 * Creates a server with one user and one airport, and the adapters of a device with a fresh install.
 *
 * @param {object} [options] `server` holds its options; `user` and `airport` hold field overrides.
 * @param {number | object[]} [options.lights] A count of default lights, or the overrides of each.
 */
export function createScenario({ server: serverOptions, user, airport: airportOverrides, lights = 3 } = {}) {
  const server = createInMemoryServer(serverOptions);
  const airport = server.addAirport(airportOverrides);
  return {
    server,
    airport,
    user: server.addUser(user),
    lights: server.addLights(airport.id, lights),
    adapters: createFakeAdapters({ server }),
  };
}

/** Signs in and runs `prepare(runtime)` without the UI, as an earlier launch would have. */
async function prepareSignedInDevice({ server, user: { email }, adapters }, prepare) {
  const runtime = createRuntime({ adapters, config: CONFIG });
  await runtime.start();
  await runtime.auth.requestCode({ email });
  await runtime.auth.verifyCode({ email, code: server.getSignInCode(email) });
  await prepare?.(runtime);
  await runtime.sync.syncNow();
  runtime.stop();
}

/** Launches the real app on the scenario's device, with whatever that device has stored. */
export async function renderApp(scenario = createScenario()) {
  await render(<App adapters={scenario.adapters} config={CONFIG} />);
  return scenario;
}

/** Closes the app and launches it again. */
export async function restartApp(scenario) {
  await screen.unmount();
  return renderApp(scenario);
}

/** Launches on an empty Airports screen. */
export async function renderSignedIn(scenario = createScenario()) {
  await prepareSignedInDevice(scenario);
  await renderApp(scenario);
  await screen.findByRole('heading', { name: 'Airports' });
  return scenario;
}

/** Launches on the Airports screen, after downloading the airport and running `prepare(runtime)`. */
export async function renderWithAirport(scenario = createScenario(), prepare) {
  const payload = parseQrPayload(scenario.server.getQrPayload(scenario.airport.id));
  await prepareSignedInDevice(scenario, async (runtime) => {
    await runtime.airports.addAirport(payload);
    await runtime.sync.syncNow();
    await prepare?.(runtime);
  });
  await renderApp(scenario);
  await screen.findByText(scenario.airport.name);
  return scenario;
}

/** Launches and opens the map of the scenario's airport. */
export async function renderMap(scenario = createScenario()) {
  await renderWithAirport(scenario);
  await fireEvent.press(screen.getByText(scenario.airport.name));
  await screen.findByTestId('map');
  return scenario;
}
