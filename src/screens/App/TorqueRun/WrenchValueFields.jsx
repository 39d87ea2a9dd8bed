import { parseTorque } from '@domain/forms/actionForm';
import { isTorqueInRange } from '@domain/torque';
import { usePreferences } from '@hooks/usePreferences';
import { BoltsField } from '@screens/App/Records/fields/BoltsField';
import { TorqueField } from '@screens/App/Records/fields/TorqueField';
import { useFormField } from '@screens/App/Records/fields/useFormField';

/** The torque and bolt count of the enclosing form, checked against `light`. Other props go to the torque. */
export function WrenchValueFields({ light, ...torqueFieldProps }) {
  const torqueNm = parseTorque(useFormField('torque').value, usePreferences().torqueUnit);
  const isOutOfRange = torqueNm !== null && !isTorqueInRange(torqueNm, light.requiredTorqueNm);
  return (
    <>
      <TorqueField light={light} outOfRangeTorqueNm={isOutOfRange ? torqueNm : null} {...torqueFieldProps} />
      <BoltsField light={light} />
    </>
  );
}
