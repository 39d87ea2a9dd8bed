import { fireEvent, screen, within } from '@testing-library/react-native';

const DAY_MS = 86_400_000;

export function getPastDate(dayCount) {
  return new Date(Date.now() - dayCount * DAY_MS);
}

/** Returns the legend's entries, such as "Open fault: 1". */
export function getLegend() {
  const entries = within(screen.getByTestId('map-legend')).getAllByRole('listitem');
  return entries.map(({ props }) => props['aria-label']);
}

export function pressMapAtLight({ adapters }, code) {
  return fireEvent(screen.getByTestId('map'), 'mapPress', adapters.map.getLightPosition(code));
}

export function pressRole(role, name) {
  return fireEvent.press(screen.getByRole(role, { name }));
}

export function searchLights(text) {
  return fireEvent.changeText(screen.getByLabelText('Light ID or circuit'), text);
}
