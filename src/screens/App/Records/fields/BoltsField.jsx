import { useTranslation } from 'react-i18next';

import { FormCard } from '@components/molecules/FormCard';
import { Notice } from '@components/molecules/Notice';
import { Stepper } from '@components/molecules/Stepper';
import { MAX_BOLT_COUNT, hasUncheckedBolts } from '@domain/actions';

import { useFormField } from './useFormField';

export function BoltsField({ light }) {
  const { t } = useTranslation('records');
  const { value, setValue, error } = useFormField('boltsChecked');
  const label = t('torque.boltsChecked');
  const hint = light.boltCount === null ? undefined : t('torque.boltCount', { count: light.boltCount });
  const warning = hasUncheckedBolts({ boltsChecked: value }, light) && (
    <Notice
      title={t('torque.uncheckedBolts', { count: light.boltCount - value })}
      message={t('torque.uncheckedBoltsEffect')}
    />
  );
  return (
    <FormCard isInline title={label} hint={hint} error={error} footer={warning}>
      <Stepper label={label} value={value} min={1} max={MAX_BOLT_COUNT} onChange={setValue} />
    </FormCard>
  );
}
