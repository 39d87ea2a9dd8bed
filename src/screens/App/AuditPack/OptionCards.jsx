import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/vanilla/shallow';

import { Text } from '@components/atoms/Text';
import { FormCard } from '@components/molecules/FormCard';
import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { SelectField } from '@components/molecules/SelectField';
import { getDayRange } from '@domain/historyFilters';
import { getSurfaceKind, listCoverageItems } from '@domain/inspectionRound/coverage';
import { listCircuitIds } from '@domain/map/lightOrder';
import { useLights } from '@hooks/useLights';
import { DayRangeButtons } from '@screens/App/History/DayRangeButtons';

const PRESET_DAY_COUNTS = [7, 30, 90, 365];
const FORMAT_ICONS = { pdf: 'file-document-outline', xlsx: 'file-table-outline' };

export function PeriodCard({ value, currentTime, onChange }) {
  const { t } = useTranslation('auditPack', { keyPrefix: 'period' });
  const getPresetDays = (period) => getDayRange({ period }, currentTime);
  return (
    <FormCard title={t('title')} hint={t('hint')}>
      <SegmentedControl
        label={t('presets')}
        options={PRESET_DAY_COUNTS.map((dayCount) => ({ value: dayCount, label: t(`preset.${dayCount}`) }))}
        value={PRESET_DAY_COUNTS.find((dayCount) => shallow(getPresetDays(dayCount), value))}
        onChange={(dayCount) => onChange(getPresetDays(dayCount))}
      />
      <DayRangeButtons value={value} currentTime={currentTime} onChange={onChange} />
    </FormCard>
  );
}

function listScopeOptions(t, lights) {
  const labelsByDesignator = new Map([[null, t('scope.wholeAirfield')]]);
  for (const item of listCoverageItems(lights)) {
    const name = item.surfaceDesignator;
    if (name !== null) labelsByDesignator.set(name, t(`round:${getSurfaceKind(item)}`, { name }));
  }
  const circuits = listCircuitIds(lights).map((circuitId) => ({
    value: circuitId,
    label: t('lights:circuit', { circuitId }),
  }));
  return {
    surfaceDesignator: [...labelsByDesignator].map(([value, label]) => ({ value, label })),
    circuitId: [{ value: null, label: t('airportHistory:circuit.all') }, ...circuits],
  };
}

export function ScopeCard({ airportId, value, onChange }) {
  const { t } = useTranslation('auditPack');
  const { lights } = useLights(airportId);
  const optionsByField = useMemo(() => listScopeOptions(t, lights), [t, lights]);
  const getFieldProps = (field) => ({
    options: optionsByField[field],
    value: value[field],
    onChange: (fieldValue) => onChange({ ...value, [field]: fieldValue }),
  });
  return (
    <FormCard title={t('scope.title')}>
      <SelectField label={t('scope.surface')} {...getFieldProps('surfaceDesignator')} />
      <SelectField label={t('airportHistory:circuit.label')} {...getFieldProps('circuitId')} />
    </FormCard>
  );
}

export function FormatCard({ value, onChange }) {
  const { t } = useTranslation('auditPack', { keyPrefix: 'format' });
  const options = Object.entries(FORMAT_ICONS).map(([format, icon]) => ({
    value: format,
    icon,
    label: t(`${format}.label`),
  }));
  return (
    <FormCard title={t('title')}>
      <SegmentedControl
        hasEqualWidths
        label={t('title')}
        options={options}
        value={value}
        onChange={onChange}
      />
      <Text color="textSecondary">{t(`${value}.description`)}</Text>
    </FormCard>
  );
}
