import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Dialog } from '@components/organisms/Dialog';
import { useTheme } from '@context/ThemeContext';

// In a narrower window the dialog would clip the calendar, so the wheels are shown.
const CALENDAR_MIN_WINDOW_WIDTH = 360;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });

/** iOS has only an inline picker, so it is shown in a dialog that holds the selection until confirmed. */
export function IosDatePicker({ value, minimumDate, maximumDate, onConfirm, onDismiss }) {
  const { t } = useTranslation('datePicker');
  const { colors, isDark } = useTheme();
  const { width } = useWindowDimensions();
  const [selectedDate, setSelectedDate] = useState(value);

  const actions = [
    { label: t('confirm'), onPress: () => onConfirm(selectedDate) },
    { label: t('common:cancel'), variant: 'text', size: 'compact', onPress: onDismiss },
  ];

  return (
    <Dialog title={t('title')} actions={actions} onDismiss={onDismiss}>
      <DateTimePicker
        mode="date"
        display={width >= CALENDAR_MIN_WINDOW_WIDTH ? 'inline' : 'spinner'}
        value={selectedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
    </Dialog>
  );
}
