import { parseQrPayload } from '@domain/qrPayload';
import { selectVisibleAirports } from '@stores/airportStore';
import { deriveSyncStatus } from '@stores/deriveSyncStatus';
import { selectSessionStatus } from '@stores/sessionStore';
import { selectLight, selectView } from '@stores/viewStore';

import { createRuntime } from '../../src/createRuntime';
import { createFakeRuntimeAdapters } from '../fakes/createFakeRuntimeAdapters';
import { createInMemoryServer } from '../fakes/server/createInMemoryServer';

const CONFIG = { apiUrl: 'https://flarepath.example', resolveServerUrl: (serverUrl) => serverUrl };

const DEFAULT_BODIES = {
  action: { type: 'torque', torqueNm: 41, boltsChecked: 6, note: '' },
  inspection: {
    items: { lensClean: 'pass', noDamage: 'pass', lampLit: 'pass', fixingSecure: 'pass' },
    note: '',
    photoKeys: [],
  },
  fault: { category: 'lamp_out', severity: 'high', description: '', photoKeys: [] },
  fault_close: { note: '' },
  fault_reopen: { note: 'Out again' },
  torque_exemption: { torqueNever: true, note: 'Bonded base' },
};

/** Advances the fake timers, and lets every background task run as far as it can. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function getStoredTorques(server) {
  return server.getRecords('action').map(({ torqueNm }) => torqueNm);
}

function createDeviceCommands(device, { server, airport, lights }) {
  async function restart() {
    device.runtime?.stop();
    device.runtime = createRuntime({ adapters: device.adapters, config: CONFIG });
    await device.runtime.start();
    await advanceTime();
  }

  async function signIn({ email }, serverUrl) {
    await device.runtime.auth.requestCode({ email, serverUrl });
    await device.runtime.auth.verifyCode({ email, code: server.getSignInCode(email), serverUrl });
    await advanceTime();
  }

  async function addAirport({ id } = airport, systemUrl) {
    await device.runtime.airports.addAirport(parseQrPayload(server.getQrPayload(id, systemUrl)));
    await advanceTime();
  }

  async function saveRecord(kind, overrides, options) {
    const body = {
      id: device.adapters.createUuid(),
      lightId: lights[0].id,
      ...DEFAULT_BODIES[kind],
      ...overrides,
    };
    const record = await device.runtime.records.saveRecord({ kind, airportId: airport.id, body, ...options });
    await advanceTime();
    return record;
  }

  async function editRecord({ id, body }, changes) {
    await device.runtime.records.updateRecord({ id, body: { ...body, ...changes } });
    await advanceTime();
  }

  async function switchUser(user) {
    await device.runtime.auth.signOut();
    await signIn(user);
  }

  async function reconnect() {
    device.transport.clearFailures();
    device.adapters.connectivity.emit();
    await advanceTime();
  }

  return {
    restart,
    signIn,
    switchUser,
    addAirport,
    saveRecord,
    saveTorque: (overrides) => saveRecord('action', overrides),
    editRecord,
    addPhoto: () => device.runtime.photos.addPhoto({ source: 'camera' }),
    reconnect,
    syncNow: () => device.runtime.sync.syncNow(),
  };
}

function createDeviceQueries(device, { airport, lights }) {
  const getState = (storeName) => device.runtime.stores[storeName].getState();
  const getAirports = () => selectVisibleAirports(getState('airports'), getState('session').sessions);

  return {
    getState,
    getAirports,
    getView: ({ id } = airport) => selectView(getState('views'), id),
    getLight: ({ id } = lights[0]) => selectLight(getState('views'), airport.id, id),
    getQueuedRecords: () => getState('queue').records,
    getSessionStatus: (serverUrl) => selectSessionStatus(getState('session'), serverUrl),
    getSyncStatus: () =>
      deriveSyncStatus({
        ...getState('sync'),
        ...getState('session'),
        ...getState('queue'),
        airports: getAirports(),
      }),
    getRequests: (pathSuffix) => device.transport.requests.filter(({ path }) => path.endsWith(pathSuffix)),
  };
}

/**
 * Switches to fake timers at 2026-03-10T22:00Z, and seeds an in-memory server with one user and one airport.
 * A device is the real runtime on fake adapters; its helpers default to that airport and its first light.
 */
export function createSyncFixture({ lightCount = 3, ...serverOptions } = {}) {
  jest.useFakeTimers({ now: new Date('2026-03-10T22:00:00.000Z') });
  const server = createInMemoryServer(serverOptions);
  const user = server.addUser();
  const airport = server.addAirport();
  const seed = { server, user, airport, lights: server.addLights(airport.id, lightCount) };

  /** Returns a started device on which nobody is signed in. */
  async function createDevice(adapterOverrides) {
    const adapters = { ...createFakeRuntimeAdapters({ server }), ...adapterOverrides };
    const device = { adapters, transport: adapters.transport, storage: adapters.keyValueStorage };
    Object.assign(device, createDeviceCommands(device, seed), createDeviceQueries(device, seed));
    await device.restart();
    return device;
  }

  async function createSignedInDevice(adapterOverrides) {
    const device = await createDevice(adapterOverrides);
    await device.signIn(user);
    return device;
  }

  /** Returns a signed-in device that has downloaded the airport. */
  async function createSyncedDevice(adapterOverrides) {
    const device = await createSignedInDevice(adapterOverrides);
    await device.addAirport();
    return device;
  }

  return { ...seed, createDevice, createSignedInDevice, createSyncedDevice };
}

/** `createSyncFixture` with one synced `device`. */
export async function createSyncedFixture(options) {
  const fixture = createSyncFixture(options);
  return { ...fixture, device: await fixture.createSyncedDevice() };
}
