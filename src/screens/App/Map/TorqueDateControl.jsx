import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { DayButton } from '@components/organisms/DayButton';
import { useRuntime } from '@context/RuntimeContext';
import { getStartOfDay, TORQUE_PRESET_DAY_COUNTS } from '@domain/map/viewDates';
import { spacing } from '@themes/tokens';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  presets: { flexGrow: 1 },
});

/** Chooses the day since which a torque counts. `value` is that day's midnight, as an ISO timestamp. */
export function TorqueDateControl({ value, onChange }) {
  const { t } = useTranslation('map');
  const now = useRuntime().clock.getTime();
  const presets = TORQUE_PRESET_DAY_COUNTS.map((count) => ({
    value: getStartOfDay(now, count),
    label: t('torqueDate.preset', { count }),
  }));
  return (
    <View style={styles.row}>
      <DayButton label={t('torqueDate.label')} value={value} maximumTime={now} onChange={onChange} />
      <SegmentedControl
        label={t('torqueDate.presets')}
        options={presets}
        value={value}
        onChange={onChange}
        style={styles.presets}
      />
    </View>
  );
}
