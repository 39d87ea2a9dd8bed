import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@components/atoms/Text';
import { FormCard } from '@components/molecules/FormCard';
import { SelectField } from '@components/molecules/SelectField';
import { FULL_SCOPE, countByField, filterByScope } from '@domain/torqueRun/runScope';

import { describeScope } from '../describeScope';

/** Renders nothing when the register has no value of `field` for these lights. */
function ScopeSelect({ field, lights, scope, onChange }) {
  const { t } = useTranslation('torqueRun');
  const counts = useMemo(() => countByField(lights, field), [lights, field]);
  if (counts.length === 0) return null;
  const options = [
    { value: null, label: t(`setup.any.${field}`) },
    ...counts.map(([value, count]) => ({
      value,
      label: t('setup.option', { label: describeScope(t, { [field]: value }), count }),
    })),
  ];
  return (
    <SelectField label={t(`setup.${field}`)} options={options} value={scope[field]} onChange={onChange} />
  );
}

export function ScopeCard({ dueLights, route: { lights, scope, setScope }, isFiltered }) {
  const { t } = useTranslation('torqueRun', { keyPrefix: 'setup' });
  const { surfaceDesignator } = scope;
  const surfaceLights = useMemo(
    () => filterByScope(dueLights, { ...FULL_SCOPE, surfaceDesignator }),
    [dueLights, surfaceDesignator],
  );
  return (
    <FormCard title={t('lights')} hint={t('dueCount', { count: lights.length })}>
      <ScopeSelect
        field="surfaceDesignator"
        lights={dueLights}
        scope={scope}
        onChange={(value) => setScope({ ...FULL_SCOPE, surfaceDesignator: value })}
      />
      <ScopeSelect
        field="lightingSystem"
        lights={surfaceLights}
        scope={scope}
        onChange={(value) => setScope({ ...scope, lightingSystem: value })}
      />
      {isFiltered && <Text color="textSecondary">{t('filtered')}</Text>}
    </FormCard>
  );
}
