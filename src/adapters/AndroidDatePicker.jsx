import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/**
 * Android's date dialog, open while mounted. It is opened once, imperatively: the library's component
 * resets the selection whenever a callback prop changes, as it does when a sync re-renders the screen.
 */
export function AndroidDatePicker({ value, minimumDate, maximumDate, onConfirm, onDismiss }) {
  const handleValueChange = useEffectEvent((_event, date) => onConfirm(date));
  const handleDismiss = useEffectEvent(() => onDismiss());
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      maximumDate,
      onValueChange: handleValueChange,
      onDismiss: handleDismiss,
      onError: handleDismiss,
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
