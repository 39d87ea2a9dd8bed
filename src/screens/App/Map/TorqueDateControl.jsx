import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { useAdapters } from '@context/AdaptersContext';
import { useRuntime } from '@context/RuntimeContext';
import { getStartOfDay, TORQUE_PRESET_DAY_COUNTS } from '@domain/map/torqueDate';
import { useFormat } from '@hooks/useFormat';
import { useStyles } from '@hooks/useStyles';

function createStyles({ colors, radius, spacing }) {
  return {
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
    dateButton: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      justifyContent: 'center',
      paddingHorizontal: spacing.xxs,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radius.control,
    },
    presets: { flexGrow: 1 },
  };
}

/** Chooses the day since which a torque counts. `value` is that day's midnight, as an ISO timestamp. */
export function TorqueDateControl({ value, onChange }) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const { DatePicker } = useAdapters();
  const { clock } = useRuntime();
  const date = useFormat().formatDate(value);
  // Fixed while the picker is open, because a new Date prop would reset its selection.
  const [pickerDates, setPickerDates] = useState(null);

  const presets = TORQUE_PRESET_DAY_COUNTS.map((count) => ({
    value: getStartOfDay(clock.getTime(), count),
    label: t('torqueDate.preset', { count }),
  }));

  function openPicker() {
    setPickerDates({ value: new Date(value), maximumDate: new Date(clock.getTime()) });
  }

  function confirmDate(pickedDate) {
    setPickerDates(null);
    onChange(getStartOfDay(pickedDate));
  }

  return (
    <View style={styles.row}>
      <Touchable aria-label={t('torqueDate.value', { date })} onPress={openPicker} style={styles.dateButton}>
        <Icon name="calendar" color="primary" />
        <View>
          <Text variant="caption" color="textSecondary">
            {t('torqueDate.label')}
          </Text>
          <Text weight="bold">{date}</Text>
        </View>
      </Touchable>
      <SegmentedControl
        label={t('torqueDate.presets')}
        options={presets}
        value={value}
        onChange={onChange}
        style={styles.presets}
      />
      {pickerDates && (
        <DatePicker {...pickerDates} onConfirm={confirmDate} onDismiss={() => setPickerDates(null)} />
      )}
    </View>
  );
}
