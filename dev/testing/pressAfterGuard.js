import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a control once the guard against bounced taps has ended. Needs fake timers. */
export async function pressAfterGuard(name, role = 'button') {
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await fireEvent.press(screen.getByRole(role, { name }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}
