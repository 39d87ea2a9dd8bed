const CHECKLIST = { lensClean: 'pass', noDamage: 'pass', lampLit: 'pass', fixingSecure: 'fail' };

const defineTorque = (torqueNm, options) => ({
  kind: 'action',
  fields: { type: 'torque', torqueNm, boltsChecked: 6 },
  ...options,
});

/** What a device can save. `linksFault` names the newest fault that the device shows for the light. */
export const RECORD_TEMPLATES = {
  torque: defineTorque(41),
  heldTorque: defineTorque(39, { holdMs: 5_000 }),
  invalidTorque: defineTorque(900),
  inspection: { kind: 'inspection', fields: { items: CHECKLIST }, hasPhotos: true },
  fault: { kind: 'fault', fields: { category: 'dim', severity: 'low' }, hasPhotos: true },
  lampOut: { kind: 'fault', fields: { category: 'lamp_out', severity: 'high', photoKeys: [] } },
  repair: { kind: 'action', fields: { type: 'repair', resolvesFault: true }, linksFault: true },
  reopen: { kind: 'fault_reopen', linksFault: true },
  close: { kind: 'fault_close', linksFault: true },
  exemption: { kind: 'torque_exemption', fields: { torqueNever: true } },
};

/** The free text, which tells a record's versions apart. */
export function getTextField(kind) {
  return kind === 'fault' ? 'description' : 'note';
}

/** The editable values of a request body or of a stored record. */
export function getContent(kind, record) {
  const photoKeys = kind === 'fault' || kind === 'inspection' ? record.photoKeys : [];
  return { text: record[getTextField(kind)], torqueNm: record.torqueNm ?? null, photoKeys };
}
