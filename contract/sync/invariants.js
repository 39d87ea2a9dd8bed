import { createDataUri } from '@dev/fakes/createFakeFiles';
import { findBlocker } from '@stores/recordDependencies';

import { getContent } from './recordTemplates';

const TIME_TOLERANCE_MS = 1_000;

async function fetchAllItems(client, { path, cursorName }) {
  const items = [];
  let page = { hasMore: true };
  while (page.hasMore) {
    page = (await client.get(path, { params: { [cursorName]: page.cursor } })).data;
    items.push(...page.items);
  }
  return items;
}

async function expectStoredRecord({ client, photoUrisByKey }, item, expectation) {
  const { kind, device, userId, contents, previousContents, saveTime } = expectation;
  expect(item.userId).toBe(userId);
  expect(Date.parse(item.occurredAt)).toBeLessThanOrEqual(Date.now());
  if (saveTime) expect(Math.abs(Date.parse(item.occurredAt) - saveTime)).toBeLessThan(TIME_TOLERANCE_MS);

  const content = getContent(kind, item.record);
  const isEditReportedLate = device.getState('queue').conflicts.some(({ id }) => id === item.id);
  expect(isEditReportedLate ? [...previousContents, ...contents] : contents).toContainEqual(content);
  for (const key of content.photoKeys) {
    const { data } = await client.get(`/photos/${key}`, { responseType: 'arraybuffer' });
    expect(createDataUri(data)).toBe(photoUrisByKey.get(key));
  }
}

/** Every saved record is on the server once, under its author and with its photos, or is still queued. */
export async function expectNoRecordLost(context) {
  const histories = await Promise.all(
    context.lights.map(({ id }) =>
      fetchAllItems(context.client, { path: `/lights/${id}/history`, cursorName: 'cursor' }),
    ),
  );
  const items = histories.flat().filter(({ record }) => !record.actionId);
  expect(items.filter(({ id }) => !context.expectationsById.has(id))).toEqual([]);

  for (const [recordId, expectation] of context.expectationsById) {
    const { kind, existence, device } = expectation;
    const storedItems = items.filter(({ id }) => id === recordId);
    const queuedRecords = device.getState('queue').records.filter(({ id }) => id === recordId);
    const copies = [...storedItems, ...queuedRecords];
    const isExpected = existence === 'unknown' ? copies.length > 0 : existence === 'saved';
    expect({ kind, copies }).toEqual({ kind, copies: isExpected ? [expect.anything()] : [] });
    if (storedItems.length > 0) await expectStoredRecord(context, storedItems[0], expectation);
  }
}

function isRefusalJustified({ kind, body, userId, error }, { users, faults }) {
  const fault = faults.find(({ id }) => id === body.faultId);
  const needsSupervisor = kind === 'fault_close' || kind === 'torque_exemption';
  const isJustifiedByCode = {
    invalid_torque: body.torqueNm === 900,
    supervisor_required: needsSupervisor && !users.find(({ id }) => id === userId).isSupervisor,
    fault_not_found: body.faultId && !fault,
    invalid_transition: kind === 'fault_close' || kind === 'fault_reopen',
  };
  return isJustifiedByCode[error?.code];
}

/** A record stays queued only with a refusal that it has earned, or behind a record that has one. */
export function expectReasonForQueuedRecords(device, users) {
  const { records } = device.getState('queue');
  const faults = device.getView().feeds.faults.items;
  const hasReason = (record) => isRefusalJustified(record, { users, faults }) || findBlocker(record, records);
  expect(records.filter((record) => !hasReason(record))).toEqual([]);
  expect(Object.values(device.getState('sync').tasksByKey).filter(({ error }) => error)).toEqual([]);
}

export async function expectConvergence({ client, airport, devices }) {
  const indexById = (items) => Object.fromEntries(items.map((item) => [item.id, item]));
  for (const feedName of ['lights', 'faults']) {
    const items = await fetchAllItems(client, {
      path: `/airports/${airport.id}/${feedName}`,
      cursorName: 'since',
    });
    for (const device of devices)
      expect(indexById(device.getView().feeds[feedName].items)).toEqual(indexById(items));
  }
}
