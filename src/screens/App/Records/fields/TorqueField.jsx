import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormCard } from '@components/molecules/FormCard';
import { Notice } from '@components/molecules/Notice';
import { TextField } from '@components/molecules/TextField';
import { MAX_TORQUE_NM, getTorqueRange } from '@domain/torque';
import { useFormat } from '@hooks/useFormat';
import { describeRequiredTorque } from '@i18n/describeTorque';
import { fontWeights, sizes, typography } from '@themes/tokens';

import { useFormField } from './useFormField';

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.mainButton,
    fontSize: typography.headline.fontSize,
    fontWeight: fontWeights.bold,
  },
});

function OutOfRangeNotice({ light, torqueNm, isEdit }) {
  const { t } = useTranslation('records');
  const { formatTorque, formatTorqueValue } = useFormat();
  const { minNm, maxNm } = getTorqueRange(light.requiredTorqueNm);
  const sentences = [t('torque.willBeIncomplete')];
  // During an edit, the light's last torque may be the very value that is being changed.
  if (!isEdit && light.lastTorqueNm !== null) {
    sentences.push(t('torque.lastTorqueStays', { torque: formatTorque(light.lastTorqueNm) }));
  }
  const title = t('torque.outOfRange', {
    torque: formatTorque(torqueNm),
    min: formatTorqueValue(minNm),
    max: formatTorque(maxNm),
  });
  return <Notice title={title} message={sentences.join(' ')} />;
}

/** The torque in the user's unit. `outOfRangeTorqueNm` is the entered value while it is out of range. */
export function TorqueField({ light, outOfRangeTorqueNm, isEdit, label, autoFocus }) {
  const { t } = useTranslation('records');
  const format = useFormat();
  const { value, setValue, error } = useFormField('torque', { max: format.formatTorque(MAX_TORQUE_NM) });
  const title = label ?? t('torque.value');
  const hint = describeRequiredTorque({ t, format }, light.requiredTorqueNm);
  return (
    <FormCard title={title} hint={hint}>
      <TextField
        label={title}
        autoFocus={autoFocus}
        accessibilityHint={hint}
        inputMode="decimal"
        returnKeyType="done"
        suffix={format.torqueUnitLabel}
        value={value}
        error={error}
        onChangeText={setValue}
        inputStyle={styles.input}
      />
      {outOfRangeTorqueNm !== null && (
        <OutOfRangeNotice light={light} torqueNm={outOfRangeTorqueNm} isEdit={isEdit} />
      )}
      {light.torqueNever && <Notice tone="neutral" message={t('torque.exempt')} />}
    </FormCard>
  );
}
