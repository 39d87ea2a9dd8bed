import { screen } from '@testing-library/react-native';

import { createScenario, renderMap } from './renderApp';
import { selectTab } from './renderLightDetail';

/**
 * Launches on the Faults tab of an airport with one light for each entry of `faults`, coded L-1, L-2 and so
 * on. A colleague reported them. Returns the scenario with `faults` and `colleague`.
 */
export async function renderFaults(faultFields, { user } = {}) {
  const lights = faultFields.map((_, index) => ({ code: `L-${index + 1}` }));
  const scenario = createScenario({ user, lights });
  const colleague = scenario.server.addUser({
    email: 'second@airport.example',
    displayName: 'Second Engineer',
    isSupervisor: true,
  });
  const faults = faultFields.map((fields, index) =>
    scenario.server.addFault(colleague, { lightId: scenario.lights[index].id, ...fields }),
  );
  await renderMap(scenario);
  await selectTab('Faults');
  await screen.findByRole('heading', { name: 'Faults' });
  return { ...scenario, faults, colleague };
}
