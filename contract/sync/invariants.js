import { createDataUri } from '@dev/fakes/createFakeFiles';
import { findBlocker } from '@stores/recordDependencies';

import { getTextField } from './recordTemplates';

async function fetchAllItems(client, { path, cursorName }) {
  const items = [];
  let page = { hasMore: true };
  while (page.hasMore) {
    page = (await client.get(path, { params: { [cursorName]: page.cursor } })).data;
    items.push(...page.items);
  }
  return items;
}

async function expectStoredRecord({ client, photoUrisByKey }, item, { kind, device, userId, texts }) {
  expect(item.userId).toBe(userId);
  const isEditReportedLate = device.getState('queue').conflicts.some(({ id }) => id === item.id);
  if (!isEditReportedLate) expect(texts).toContain(item.record[getTextField(kind)]);
  if (kind !== 'fault' && kind !== 'inspection') return;
  for (const key of item.record.photoKeys) {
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

/** A record stays queued only with the server's reason, or behind a record that has one. */
export function expectReasonForQueuedRecords(device) {
  const { records } = device.getState('queue');
  expect(records.filter((record) => !record.error?.message && !findBlocker(record, records))).toEqual([]);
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
