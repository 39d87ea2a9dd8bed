import { isPending } from '@stores/queueStore';
import { findBlocker } from '@stores/recordDependencies';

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

function findUploadableRecord(device) {
  const { records } = device.getState('queue');
  return records.find((record) => isPending(record) && !findBlocker(record, records));
}

/** Ends every failure, and lets each author sign in until nothing more can upload. */
async function drainQueue(device, users) {
  device.clearFailures();
  await device.restart();
  await openApp(device, users);
  await device.waitUntilIdle();
  for (let record = findUploadableRecord(device); record; record = findUploadableRecord(device)) {
    await device.signIn(users.find(({ id }) => id === record.userId));
    await device.waitUntilIdle();
    expect(findUploadableRecord(device)).not.toEqual(record);
  }
}

/** Runs `steps` on fresh devices at `site`, and then checks the invariants. */
export async function runSchedule(site, steps) {
  const { backend, users } = site;
  const devices = Array.from({ length: DEVICE_COUNT }, () => createSimulatedDevice(site));
  const context = {
    ...site,
    devices,
    expectationsById: new Map(),
    photoUrisByKey: new Map(),
    restoreBackup: backend.createBackup?.(),
  };
  const runOnEachDevice = (operation) => Promise.all(devices.map(operation));

  try {
    await runOnEachDevice((device, index) => setUpDevice(device, users[index % users.length]));
    for (const step of steps) {
      const device = devices[step.deviceIndex];
      await openApp(device, users);
      await STEP_HANDLERS[step.type]({ ...context, device }, step);
      if (step.waitsUntilIdle) await device.waitUntilIdle();
    }
    await runOnEachDevice((device) => drainQueue(device, users));
    await runOnEachDevice((device) => device.runCommand(({ sync }) => sync.syncNow()));
    await runOnEachDevice((device) => device.waitUntilIdle());

    devices.forEach(expectReasonForQueuedRecords);
    await expectNoRecordLost(context);
    await expectConvergence(context);
  } finally {
    devices.forEach((device) => device.kill());
  }
}
