const ROUTES_BY_KIND = {
  action: 'ActionForm',
  fault: 'FaultForm',
  inspection: 'InspectionForm',
  torque_exemption: 'TorqueExemptionForm',
};

export function hasRecordEditor({ kind }) {
  return kind in ROUTES_BY_KIND;
}

/** Opens the form that a draft reference names. `recordId` is set when the form edits a queued record. */
export function openDraft(navigation, { kind, airportId, lightId, recordId }) {
  navigation.navigate(ROUTES_BY_KIND[kind], { airportId, lightId, recordId });
}

export function openRecordEditor(navigation, { id, kind, airportId, lightId }) {
  openDraft(navigation, { kind, airportId, lightId, recordId: id });
}
