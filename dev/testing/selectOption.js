import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Selects the option that matches `optionPattern` in the Dropdown called `label`. */
export async function selectOption(label, optionPattern) {
  const isModal = Platform.OS === 'ios';
  if (isModal) await fireEvent.press(screen.getByRole('combobox', { name: new RegExp(`^${label}:`) }));
  const picker = screen.getByLabelText(label);
  const index = picker.props.items.findIndex((item) => item.label.match(optionPattern));
  await fireEvent(picker, 'valueChange', String(index), index);
  if (isModal) await fireEvent.press(screen.getByText('Done'));
}
