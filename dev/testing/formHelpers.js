import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { pressButton } from './pressButton';

/** Presses a button that opens a record form, and waits for the form. */
export async function openForm(buttonName) {
  await pressButton(buttonName);
  await screen.findByRole('button', { name: /^Save / });
}

export function enterText(label, text) {
  return fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Presses the radio button `name`, within the group `groupLabel` where several have that name. */
export function pressRadio(name, groupLabel) {
  const scope = groupLabel ? within(screen.getByLabelText(groupLabel)) : screen;
  return fireEvent.press(scope.getByRole('radio', { name }));
}

/** Waits until `server` has a record of `kind`, and returns all of that kind. */
export async function waitForRecords(server, kind) {
  await waitFor(() => expect(server.getRecords(kind)).not.toEqual([]));
  return server.getRecords(kind);
}
