import dayjs from 'dayjs';

import { parseTorque } from '../forms/actionForm';
import { convertFromNm } from '../units';

export const MAX_WRENCH_ID_LENGTH = 60;

/** A calibration is valid through its due date, in the device's time zone. `dueDate` may be null. */
export function isCalibrationExpired(dueDate, time) {
  return Boolean(dueDate) && dayjs(time).isAfter(dueDate, 'day');
}

/** Returns the form values that the register suggests for `light`. */
export function suggestWrenchValues({ requiredTorqueNm, boltCount }, torqueUnit) {
  const torque =
    requiredTorqueNm === null ? '' : String(Number(convertFromNm(requiredTorqueNm, torqueUnit).toFixed(1)));
  return { torque, boltsChecked: boltCount ?? 0 };
}

/** Without a required torque, only the kind of light hints that it needs another setting. */
function getRequirement({ requiredTorqueNm, boltCount, lightingSystem, type }) {
  return JSON.stringify([requiredTorqueNm ?? [lightingSystem, type], boltCount]);
}

/** Whether `setting` was chosen for a light with the same requirement as `light`. */
export function meetsRequirement(setting, light) {
  return setting.requirement === getRequirement(light);
}

/** Returns the form values of a wrench's record fields. */
export function getWrenchValues({ wrenchId, wrenchCalibrationDueDate = null } = {}) {
  return { wrenchId: wrenchId ?? '', wrenchCalibrationDueDate };
}

/** Returns the record fields of the wrench that the form values name. */
export function createWrench({ wrenchId, wrenchCalibrationDueDate }) {
  return { wrenchId: wrenchId.trim() || null, wrenchCalibrationDueDate };
}

/** Returns the setting that valid form `values` describe, with the requirement that it was chosen for. */
export function createWrenchSetting(values, light, torqueUnit) {
  return {
    torqueNm: parseTorque(values.torque, torqueUnit),
    boltsChecked: values.boltsChecked,
    requirement: getRequirement(light),
  };
}
