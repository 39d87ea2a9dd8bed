import { array, number, object, string } from 'yup';

import { requireAirport } from './airports';
import { createFeedPage, listFeedRows, publishChange } from '../changes';
import { createRecordSchema, textSchema, writeRecord } from '../records';

const MAX_ITEM_COUNT = 2000;
const MAX_AGE_IN_FIRST_DOWNLOAD_MS = 30 * 24 * 3_600_000;

const coverageItemSchema = object({
  surfaceDesignator: string().nullable().default(null),
  lightingSystem: string().nullable().default(null),
  lightCount: number().required().integer().min(0),
  checkedAt: string().datetime().nullable().default(null),
}).exact();

const schema = createRecordSchema({
  airportId: string().required(),
  startedAt: string().required().datetime(),
  coverage: array(coverageItemSchema).required().min(1).max(MAX_ITEM_COUNT),
  faultIds: array(string().required()).max(MAX_ITEM_COUNT).default([]),
  note: textSchema,
});

function checkRound(context, { airportId }) {
  requireAirport(context, airportId);
  return { light: null, computedFields: { updatedAt: publishChange(context.database, airportId) } };
}

export function createInspectionRound(context) {
  return writeRecord(context, { kind: 'inspection_round', schema, checkRequest: checkRound });
}

export function getRoundFeed(context, airportId) {
  requireAirport(context, airportId);
  const minimumTime = context.query.since ? -Infinity : Date.now() - MAX_AGE_IN_FIRST_DOWNLOAD_MS;
  const rounds = listFeedRows(context.database, airportId).inspectionRounds.filter(
    (round) => Date.parse(round.occurredAt) > minimumTime,
  );
  return { status: 200, body: createFeedPage(context, rounds) };
}
