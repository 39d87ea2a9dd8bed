import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDatePicker } from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function createPicker(props) {
  return (
    <AndroidDatePicker value={new Date(2027, 0, 1)} onConfirm={() => {}} onDismiss={() => {}} {...props} />
  );
}

beforeEach(() => jest.clearAllMocks());

test('does not reset the open dialog when the screen renders again', async () => {
  await render(createPicker());
  await screen.rerender(createPicker());
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('passes the chosen date to the latest onConfirm', async () => {
  const onConfirm = jest.fn();
  await render(createPicker());
  await screen.rerender(createPicker({ onConfirm }));
  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2026, 9, 8));
  expect(onConfirm).toHaveBeenCalledWith(new Date(2026, 9, 8));
});

test('closes the dialog on unmount', async () => {
  await render(createPicker());
  await screen.unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
