/** The real server's catalogue, as `code: [status, message]`. The contract suite keeps the two equal. */
const ERRORS = {
  invalid_code: [400, 'That code is wrong. Check the newest e-mail and try again.'],
  unauthenticated: [401, 'Your session has expired. Sign in again.'],
  supervisor_required: [403, 'Only a supervisor can do this.'],
  not_photo_author: [403, 'Only the person who made the record can upload its photos.'],
  airport_not_found: [404, "This airport isn't registered for your organisation."],
  light_not_found: [404, "This light isn't in your organisation's register."],
  fault_not_found: [404, "This fault isn't on the server."],
  photo_not_found: [404, "This photo doesn't belong to any record on the server."],
  record_not_found: [404, "This record isn't on the server."],
  route_not_found: [404, "The server doesn't support this request. It may need updating."],
  record_conflict: [409, "This record was already uploaded with different values, and can't be changed."],
  invalid_transition: [409, 'This fault was resolved again in the meantime. Check the newer work first.'],
  already_voided: [409, 'This record has already been voided.'],
  photo_conflict: [409, "A different photo was already uploaded in its place, and can't be changed."],
  photo_too_large: [413, 'This photo is too large. It must be under 2 MB and at most 4096 pixels a side.'],
  invalid_request: [422, "The server couldn't read this request. It or the app may need updating."],
  invalid_torque: [422, 'The torque must be greater than 0 and no more than 500 N·m.'],
  serial_required: [422, "Enter the new unit's serial number."],
  serial_unchanged: [422, 'The new serial number must be different from the current one.'],
  note_required: [422, 'A repair needs a note saying what was done.'],
  fault_on_other_light: [422, 'The linked fault belongs to a different light.'],
  reason_required: [422, 'Give a reason for voiding this record.'],
  invalid_date_range: [422, 'The first day must not be after the last day.'],
  empty_scope: [422, 'No lights match this runway, taxiway or circuit.'],
  invalid_photo: [422, "This photo is incomplete or isn't a JPEG."],
};

const LABELS_BY_FIELD = {
  boltsChecked: 'number of bolts',
  createdAt: "device's date",
  email: 'e-mail address',
  torqueNm: 'torque',
  wrenchCalibrationDueDate: 'calibration due date',
  wrenchId: 'wrench ID',
};

export class RequestError extends Error {
  /** @param {object} [fields] Added to the response body; `message` overrides the catalogue's. */
  constructor(code, detail, fields = {}) {
    super(detail);
    const [status, message] = ERRORS[code];
    this.status = status;
    this.body = { code, message, detail, ...fields };
  }
}

/** Returns the `{status, body}` of `handle`, or of the RequestError that it throws. */
export function catchRequestError(handle) {
  try {
    return handle();
  } catch (error) {
    if (!(error instanceof RequestError)) throw error;
    return { status: error.status, body: error.body };
  }
}

/** Returns `body` cast by the yup `schema`. */
export function parseBody(schema, body) {
  try {
    return schema.validateSync(body);
  } catch (error) {
    const label = LABELS_BY_FIELD[error.path];
    throw new RequestError(
      'invalid_request',
      error.message,
      label && { message: `The ${label} isn't valid.` },
    );
  }
}
