import { View } from 'react-native';

/** Drive it with `fireEvent(screen.getByTestId('date-picker'), 'confirm', date)`, or `'dismiss'`. */
export function FakeDatePicker(props) {
  return <View testID="date-picker" {...props} />;
}
