import { TORQUE_TOLERANCE_PERCENT } from '@domain/torque';

export const TORQUE_STATUS_APPEARANCES = {
  torqued: { tone: 'success', icon: 'check' },
  due: { tone: 'info', icon: 'wrench' },
  never: { tone: 'neutral', icon: 'minus-circle-outline' },
};

/** Returns a text such as "Required 40 N·m ±10 %". `requiredTorqueNm` may be null. */
export function describeRequiredTorque({ t, format }, requiredTorqueNm) {
  if (requiredTorqueNm === null) return t('lightDetail:torque.noRequiredTorque');
  return t('records:torque.required', {
    torque: format.formatTorque(requiredTorqueNm),
    tolerance: TORQUE_TOLERANCE_PERCENT,
  });
}
