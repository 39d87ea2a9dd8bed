import { postActionBatch } from '@services/api/actions';
import { postRecord } from '@services/api/records';

/** @param {(queuedBody: object) => {path: string, body: object}} getRequest */
function defineSingleRecordKind(getRequest) {
  return {
    maxBatchSize: 1,
    async sendRecords(client, [{ body }], deviceTime) {
      return [{ record: await postRecord(client, { ...getRequest(body), deviceTime }) }];
    },
  };
}

function defineStatusChangeKind(operation) {
  return defineSingleRecordKind(({ lightId, faultId, ...body }) => ({
    path: `/faults/${faultId}/${operation}`,
    body,
  }));
}

/**
 * How each kind of queued record is uploaded. `sendRecords(client, records, deviceTime)` receives at most
 * `maxBatchSize` records, and returns `{record}` or `{status, error}` for each, in the same order.
 */
export const RECORD_KINDS = {
  action: {
    maxBatchSize: 500,
    sendRecords: (client, records, deviceTime) =>
      postActionBatch(client, { actions: records.map(({ body }) => body), deviceTime }),
  },
  inspection: defineSingleRecordKind((body) => ({ path: '/inspections', body })),
  inspection_round: defineSingleRecordKind((body) => ({ path: '/inspection-rounds', body })),
  fault: defineSingleRecordKind((body) => ({ path: '/faults', body })),
  fault_close: defineStatusChangeKind('close'),
  fault_reopen: defineStatusChangeKind('reopen'),
  record_void: defineSingleRecordKind(({ lightId, voidedRecord, ...body }) => ({
    path: '/record-voids',
    body,
  })),
  torque_exemption: defineSingleRecordKind(({ lightId, ...body }) => ({
    path: `/lights/${lightId}/torque-exemptions`,
    body,
  })),
};
