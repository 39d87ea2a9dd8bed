import dayjs from 'dayjs';

import { parseTorque } from '../actionForm';
import { convertFromNm } from '../units';
import { getRequirement } from './runState';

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

/** Returns the setting that valid form `values` describe, with the requirement that it was chosen for. */
export function createWrenchSetting(values, light, torqueUnit) {
  return {
    torqueNm: parseTorque(values.torque, torqueUnit),
    boltsChecked: values.boltsChecked,
    requirement: getRequirement(light),
  };
}
