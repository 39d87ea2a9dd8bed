import { randomUUID } from 'node:crypto';

import { describeQueue } from '@stores/describeQueue';

import { getContent, getTextField, RECORD_TEMPLATES } from './recordTemplates';

/**
 * What the user was told about a record. A command that a crash interrupted may or may not have taken effect.
 * @typedef {object} Expectation
 * @property {'saved' | 'absent' | 'unknown'} existence
 * @property {object[]} contents What the record may hold.
 * @property {object[]} previousContents What it held before an edit.
 * @property {number | null} saveTime Null when the device's clock has ever been wrong.
 */
const EXISTENCE_AFTER_SAVE = { succeeded: 'saved', refused: 'absent', interrupted: 'unknown' };
const EXISTENCE_AFTER_DELETE = { succeeded: 'absent', interrupted: 'unknown' };

function findOwnRecord(device, predicate) {
  return describeQueue(device.getState('queue'), device.getState('session').sessions).records.findLast(
    predicate,
  );
}

const isFailed = ({ syncState }) => syncState === 'failed';

async function takePhotos({ device, airport, photoUrisByKey }, photoCount) {
  const keys = [];
  await device.runCommand(async ({ photos }) => {
    while (keys.length < photoCount) {
      const key = await photos.addPhoto({ source: 'camera' });
      photoUrisByKey.set(key, await photos.loadPhoto(airport.id, key));
      keys.push(key);
    }
  });
  return keys;
}

async function saveRecord(context, { templateName, lightIndex, photoCount }) {
  const { device, airport, lights, expectationsById } = context;
  const { kind, fields, holdMs, hasPhotos, linksFault } = RECORD_TEMPLATES[templateName];
  const body = {
    id: randomUUID(),
    lightId: lights[lightIndex].id,
    ...fields,
    [getTextField(kind)]: 'Original',
  };
  if (hasPhotos) body.photoKeys = await takePhotos(context, photoCount);
  if (linksFault) {
    body.faultId = device.getView()?.faults.findLast(({ lightId }) => lightId === body.lightId)?.id;
    if (!body.faultId) return;
  }
  const userId = device.getSession()?.user.id;
  const saveTime = context.skewedDevices.has(device) ? null : Date.now();
  const outcome = await device.runCommand(({ records }) =>
    records.saveRecord({ kind, airportId: airport.id, body, holdMs }),
  );
  expectationsById.set(body.id, {
    kind,
    device,
    userId,
    existence: EXISTENCE_AFTER_SAVE[outcome],
    contents: [getContent(kind, body)],
    previousContents: [],
    saveTime,
  });
}

async function editRecord(context, { photoCount }) {
  const { device, expectationsById } = context;
  const record = findOwnRecord(device, () => true);
  if (!record) return;
  const text = `Edit ${randomUUID()}`;
  const body = { ...record.body, [getTextField(record.kind)]: text };
  if (body.torqueNm) body.torqueNm = 40;
  if (body.photoKeys)
    body.photoKeys = [...body.photoKeys.slice(1), ...(await takePhotos(context, photoCount))];

  const outcome = await device.runCommand(({ records }) => records.updateRecord({ id: record.id, body }));
  const expectation = expectationsById.get(record.id);
  if (outcome === 'succeeded') expectation.previousContents.push(...expectation.contents.splice(0));
  if (outcome !== 'refused') expectation.contents.push(getContent(record.kind, body));
}

/** Undoes a held record, or else discards a failed one. */
async function deleteRecord({ device, expectationsById }) {
  const heldId = device.getState('queue').heldIds.at(-1);
  const id = heldId ?? findOwnRecord(device, isFailed)?.id;
  if (!id) return;
  const outcome = await device.runCommand(({ records }) =>
    heldId ? records.undoRecord(id) : records.discardRecord(id),
  );
  if (outcome !== 'refused') expectationsById.get(id).existence = EXISTENCE_AFTER_DELETE[outcome];
}

async function retryRecord({ device }) {
  const record = findOwnRecord(device, isFailed);
  if (record) await device.runCommand(({ records }) => records.retryRecord(record.id));
}

async function switchUser({ device, users }) {
  const nextUser = users.find(({ id }) => id !== device.getSession()?.user.id);
  await device.runCommand(({ auth }) => auth.signOut());
  await device.signIn(nextUser);
}

function setClock({ device, skewedDevices }, { skewMs }) {
  skewedDevices.add(device);
  device.adapters.clock.setTime(new Date(Date.now() + skewMs).toISOString());
}

/** Each receives the schedule's context with the step's `device`, and the step. */
export const STEP_HANDLERS = {
  saveRecord,
  editRecord,
  deleteRecord,
  retryRecord,
  switchUser,
  syncNow: ({ device }) => device.adapters.foreground.emit(),
  failNetwork: ({ device }, { failure, requestCount }) =>
    device.adapters.transport.failRequests(failure, requestCount),
  fillStorage: ({ device }, step) => device.fillStorage(step),
  scheduleCrash: ({ device }, step) => device.scheduleCrash(step),
  restart: ({ device }) => device.restart(),
  setClock,
  restoreServer: ({ restoreBackup }) => restoreBackup?.(),
};
