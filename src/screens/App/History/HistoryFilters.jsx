import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@components/atoms/Row';
import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { HISTORY_CATEGORIES, HISTORY_PERIODS, selectPeriod } from '@domain/historyFilters';
import { listCircuitIds } from '@domain/map/lightOrder';
import { useLights } from '@hooks/useLights';
import { useUsers } from '@hooks/useUsers';
import { spacing } from '@themes/tokens';

import { DayRangeButtons } from './DayRangeButtons';
import { FilterDropdown } from './FilterDropdown';

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.xxs },
  gutter: { marginHorizontal: spacing.md },
  chips: { flexWrap: 'wrap', rowGap: spacing.xs, paddingHorizontal: spacing.md },
});

function PeriodDropdown({ value, onChange }) {
  const { t } = useTranslation('airportHistory', { keyPrefix: 'period' });
  const options = HISTORY_PERIODS.map((period) => ({
    value: period,
    label: typeof period === 'number' ? t('days', { count: period }) : t(period),
  }));
  return (
    <FilterDropdown
      label={t('label')}
      options={options}
      value={value}
      isActive={value !== 'all'}
      onChange={onChange}
    />
  );
}

/** Offers `options` after one with the value null. `name` is the key prefix of its texts. */
function OptionalDropdown({ name, options, value, onChange }) {
  const { t } = useTranslation('airportHistory', { keyPrefix: name });
  const allOptions = [{ value: null, label: t('all') }, ...options];
  return (
    <FilterDropdown
      label={t('label')}
      options={allOptions}
      value={value}
      isActive={value !== null}
      onChange={onChange}
    />
  );
}

export function HistoryFilters({ airportId, filters, currentTime, onChange }) {
  const { t } = useTranslation('airportHistory');
  const { lights } = useLights(airportId);
  const circuitOptions = useMemo(
    () => listCircuitIds(lights).map((id) => ({ value: id, label: id })),
    [lights],
  );
  const userOptions = useUsers(airportId).map(({ id, displayName }) => ({ value: id, label: displayName }));
  const categoryOptions = HISTORY_CATEGORIES.map((value) => ({ value, label: t(`category.${value}`) }));
  const getFieldProps = (key) => ({
    value: filters[key],
    onChange: (value) => onChange({ ...filters, [key]: value }),
  });

  return (
    <View style={styles.filters}>
      <SegmentedControl
        label={t('category.label')}
        options={categoryOptions}
        style={styles.gutter}
        {...getFieldProps('category')}
      />
      <Row style={styles.chips}>
        <PeriodDropdown
          value={filters.period}
          onChange={(period) => onChange(selectPeriod(filters, period, currentTime))}
        />
        <OptionalDropdown name="circuit" options={circuitOptions} {...getFieldProps('circuitId')} />
        <OptionalDropdown name="person" options={userOptions} {...getFieldProps('userId')} />
      </Row>
      {filters.period === 'custom' && (
        <DayRangeButtons currentTime={currentTime} style={styles.gutter} {...getFieldProps('customDays')} />
      )}
    </View>
  );
}
