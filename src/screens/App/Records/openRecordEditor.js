const ROUTES_BY_KIND = {
  action: 'ActionForm',
  fault: 'FaultForm',
  inspection: 'InspectionForm',
  record_void: 'VoidForm',
  torque_exemption: 'TorqueExemptionForm',
};

export function hasRecordEditor({ kind }) {
  return kind in ROUTES_BY_KIND;
}

/** Opens the form that a draft reference names. */
export function openDraft(navigation, { kind, ...params }) {
  navigation.navigate(ROUTES_BY_KIND[kind], params);
}

export function openRecordEditor(navigation, { id, kind, airportId, lightId }) {
  openDraft(navigation, { kind, airportId, lightId, recordId: id });
}
