import { postActionBatch } from '@services/api/actions';

/**
 * How each kind of queued record is uploaded. `sendRecords(client, records, deviceTime)` receives at most
 * `maxBatchSize` records and returns `{status, record, error}` for each, in the same order.
 */
export const RECORD_KINDS = {
  action: {
    maxBatchSize: 500,
    sendRecords: (client, records, deviceTime) =>
      postActionBatch(client, { actions: records.map(({ body }) => body), deviceTime }),
  },
};
