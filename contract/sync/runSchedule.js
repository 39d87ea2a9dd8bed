import { createSimulatedDevice } from './createSimulatedDevice';
import { expectConvergence, expectNoRecordLost, expectReasonForQueuedRecords } from './invariants';
import { DEVICE_COUNT } from './scheduleArbitrary';
import { STEP_HANDLERS } from './steps';

async function setUpDevice(device, user) {
  await device.restart();
  await device.signIn(user);
  await device.addAirport();
  await device.waitUntilIdle();
}

/** Does what a user would on picking up the device: launches the app, and signs in if it asks. */
async function openApp(device, [defaultUser]) {
  if (!device.isAlive()) await device.restart();
  if (!device.getSession()?.token) await device.signIn(device.getSession()?.user ?? defaultUser);
}

/** Ends every failure, and signs each user in on each device until nothing changes any more. */
async function drainQueues(devices, users) {
  const serializeState = () =>
    JSON.stringify(
      devices.map((device) => [device.getState('queue').records, device.getView()?.feeds.lights.cursor]),
    );
  async function signInEachUser(device) {
    for (const user of users) {
      await device.signIn(user);
      await device.waitUntilIdle();
    }
  }

  devices.forEach((device) => device.clearFailures());
  await Promise.all(devices.map((device) => device.restart()));
  let previousState = null;
  let state = '';
  while (state !== previousState) {
    await Promise.all(devices.map(signInEachUser));
    [previousState, state] = [state, serializeState()];
  }
}

/** Runs `steps` on fresh devices at the airport of `fixture`, and then checks the invariants. */
export async function runSchedule(fixture, steps) {
  const { backend, users } = fixture;
  const devices = Array.from({ length: DEVICE_COUNT }, () => createSimulatedDevice(fixture));
  const context = {
    ...fixture,
    devices,
    expectationsById: new Map(),
    photoUrisByKey: new Map(),
    skewedDevices: new Set(),
    restoreBackup: backend.createBackup?.(),
  };

  try {
    await Promise.all(devices.map((device, index) => setUpDevice(device, users[index % users.length])));
    for (const step of steps) {
      const device = devices[step.deviceIndex];
      await openApp(device, users);
      await STEP_HANDLERS[step.type]({ ...context, device }, step);
      if (step.waitsUntilIdle) await device.waitUntilIdle();
    }
    await drainQueues(devices, users);

    devices.forEach((device) => expectReasonForQueuedRecords(device, users));
    await expectNoRecordLost(context);
    await expectConvergence(context);
  } finally {
    devices.forEach((device) => device.kill());
  }
}
