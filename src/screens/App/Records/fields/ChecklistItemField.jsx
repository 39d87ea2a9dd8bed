import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { FormCard } from '@components/molecules/FormCard';
import { Notice } from '@components/molecules/Notice';
import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { useTheme } from '@context/ThemeContext';
import { FAULT_CATEGORIES_BY_ITEM, INSPECTION_RESULTS } from '@domain/inspections';
import { useLightFaults } from '@hooks/useLightFaults';
import { describeFaultCategory } from '@i18n/describeFault';

import { ExistingFaultNotice } from './ExistingFaultNotice';
import { useFormField } from './useFormField';

const SELECTED_APPEARANCES = {
  pass: { tone: 'success', icon: 'check' },
  fail: { tone: 'danger', icon: 'close' },
};

/** Opens the fault form on top of the inspection, and notes the fault that was saved there, if any. */
function useFaultReport(light) {
  const navigation = useNavigation();
  const faults = useLightFaults(light.airportId, light.id);
  const [earlierFaultIds, setEarlierFaultIds] = useState(null);
  const [reportedFault, setReportedFault] = useState(undefined);

  const handleReturn = useEffectEvent(() => {
    if (earlierFaultIds === null) return;
    setReportedFault(faults.find((fault) => !earlierFaultIds.includes(fault.id)));
    setEarlierFaultIds(null);
  });
  useEffect(() => navigation.addListener('focus', () => handleReturn()), [navigation]);

  function openFaultForm(prefilledValues) {
    setEarlierFaultIds(faults.map((fault) => fault.id));
    navigation.navigate('FaultForm', { airportId: light.airportId, lightId: light.id, ...prefilledValues });
  }

  return { reportedFault, openFaultForm };
}

function ReportFaultOffer({ light, category }) {
  const { t } = useTranslation('records');
  const { reportedFault, openFaultForm } = useFaultReport(light);
  const description = useFormField('note').value;
  if (reportedFault) {
    const { label } = describeFaultCategory(t, reportedFault.category);
    return <Notice tone="success" title={t('inspection.faultReported', { category: label })} />;
  }
  return (
    <>
      <ExistingFaultNotice light={light} category={category} tone="neutral" />
      <Button
        variant="dangerOutline"
        size="compact"
        icon="alert-outline"
        label={t('inspection.reportFault')}
        onPress={() => openFaultForm({ category, description })}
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
