import { fireEvent, screen } from '@testing-library/react-native';

/** Presses the button whose accessible name matches `name`. */
export function pressButton(name) {
  return fireEvent.press(screen.getByRole('button', { name }));
}
