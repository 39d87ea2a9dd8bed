import { randomUUID } from 'node:crypto';

import { createAction } from './routes/actions';
import { closeFault, reopenFault, reportFault } from './routes/faults';
import { createInspection } from './routes/inspections';
import { createInspectionRound } from './routes/rounds';
import { createTorqueExemption } from './routes/torqueExemptions';

const WRITERS_BY_KIND = {
  action: createAction,
  inspection: createInspection,
  inspection_round: createInspectionRound,
  fault: reportFault,
  fault_close: (context) => closeFault(context, context.body.faultId),
  fault_reopen: (context) => reopenFault(context, context.body.faultId),
  torque_exemption: (context) => createTorqueExemption(context, context.body.lightId),
};

/** Returns the functions that store records through the routes' own rules, as another device would. */
export function createRecordSeeder(database) {
  /** Returns the reply. `body` is a queued record's; `id` and `createdAt` have defaults. */
  function addRecord(user, kind, body) {
    const request = { id: randomUUID(), createdAt: new Date().toISOString(), ...body };
    return WRITERS_BY_KIND[kind]({ database, user, body: request }).body;
  }

  /** Reports a fault on `fields.lightId`, adds the records that bring it to `status`, and returns it. */
  function addFault(user, { status = 'open', createdAt = new Date().toISOString(), ...fields }) {
    const { id: faultId } = addRecord(user, 'fault', {
      category: 'lamp_out',
      severity: 'medium',
      createdAt,
      ...fields,
    });
    if (status !== 'open') {
      const repair = {
        lightId: fields.lightId,
        type: 'repair',
        note: 'Fitted a new lamp',
        faultId,
        createdAt,
      };
      addRecord(user, 'action', { ...repair, resolvesFault: status !== 'in_progress' });
    }
    if (status === 'closed')
      addRecord({ ...user, isSupervisor: true }, 'fault_close', { faultId, createdAt });
    return database.faults.get(faultId);
  }

  return { addRecord, addFault };
}
