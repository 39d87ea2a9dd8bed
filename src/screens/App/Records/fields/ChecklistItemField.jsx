import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { FormCard } from '@components/molecules/FormCard';
import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { useTheme } from '@context/ThemeContext';
import { FAULT_CATEGORIES_BY_ITEM, INSPECTION_RESULTS } from '@domain/inspections';

import { ExistingFaultNotice } from './ExistingFaultNotice';
import { useFormField } from './useFormField';

const SELECTED_APPEARANCES = {
  pass: { tone: 'success', icon: 'check' },
  fail: { tone: 'danger', icon: 'close' },
};

/** The fault form opens on top of the inspection, which keeps its values. */
function ReportFaultOffer({ light, category }) {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const params = {
    airportId: light.airportId,
    lightId: light.id,
    category,
    description: useFormField('note').value,
  };
  return (
    <>
      <ExistingFaultNotice light={light} category={category} tone="neutral" />
      <Button
        variant="dangerOutline"
        size="compact"
        icon="alert-outline"
        label={t('inspection.reportFault')}
        onPress={() => navigation.navigate('FaultForm', params)}
      />
    </>
  );
}

export function ChecklistItemField({ light, item }) {
  const { t } = useTranslation('records');
  const { colors } = useTheme();
  const { value, setValue, error } = useFormField(`items.${item}`);
  const label = t(`history:inspectionItem.${item}`);
  const isFailed = value === 'fail';
  const options = INSPECTION_RESULTS.map((result) => ({
    value: result,
    label: t(`inspection.result.${result}`),
    ...(result === value && SELECTED_APPEARANCES[result]),
  }));
  return (
    <FormCard
      isInline
      title={label}
      error={error}
      style={isFailed && { borderColor: colors.danger }}
      footer={isFailed && <ReportFaultOffer light={light} category={FAULT_CATEGORIES_BY_ITEM[item]} />}
    >
      <SegmentedControl hasEqualWidths label={label} options={options} value={value} onChange={setValue} />
    </FormCard>
  );
}
