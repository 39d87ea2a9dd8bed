import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useAdapters } from '@context/AdaptersContext';
import { useRuntime } from '@context/RuntimeContext';
import { getStartOfDay } from '@domain/map/viewDates';
import { useFormat } from '@hooks/useFormat';
import { useStyles } from '@hooks/useStyles';

function createStyles({ colors, radius, spacing }) {
  return {
    texts: { flexShrink: 1 },
    button: {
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
  };
}

/**
 * Shows a day, and opens the date picker to change it.
 *
 * @param {object} props
 * @param {string | null} props.value The day's local midnight as an ISO timestamp, as `onChange` receives it.
 * @param {string | number} [props.minimumTime]
 * @param {string | number} [props.maximumTime]
 */
export function DayButton({ label, value, minimumTime, maximumTime, onChange }) {
  const styles = useStyles(createStyles);
  const { DatePicker } = useAdapters();
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const { formatDate } = useFormat();
  const date = value ? formatDate(value) : t('notRecorded');
  // Fixed while the picker is open, because a new Date prop would reset its selection.
  const [pickerDates, setPickerDates] = useState(null);

  function openPicker() {
    const minimumDate = minimumTime && new Date(minimumTime);
    const maximumDate = maximumTime && new Date(maximumTime);
    setPickerDates({ value: new Date(value ?? clock.getTime()), minimumDate, maximumDate });
  }

  function confirmDate(pickedDate) {
    setPickerDates(null);
    onChange(getStartOfDay(pickedDate));
  }

  return (
    <>
      <Touchable aria-label={`${label} ${date}`} onPress={openPicker} style={styles.button}>
        <Icon name="calendar" color="primary" />
        <View style={styles.texts}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text weight="bold">{date}</Text>
        </View>
      </Touchable>
      {pickerDates && (
        <DatePicker {...pickerDates} onConfirm={confirmDate} onDismiss={() => setPickerDates(null)} />
      )}
    </>
  );
}
