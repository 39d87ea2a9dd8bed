import { fireEvent, screen } from '@testing-library/react-native';

import { renderMap } from './renderApp';

export function selectTab(name) {
  return fireEvent.press(screen.getByRole('tab', { name }));
}

/** Launches and opens Light Detail of the scenario's first light. */
export async function renderLightDetail(scenario) {
  const { adapters, lights } = await renderMap(scenario);
  await fireEvent(screen.getByTestId('map'), 'mapPress', adapters.map.getLightPosition(lights[0].code));
  await screen.findByRole('heading', { name: lights[0].code });
  return scenario;
}
