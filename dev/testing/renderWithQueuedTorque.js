import { createScenario, renderWithAirport } from './renderApp';

/** Launches offline, on the Airports screen, with a torque of 41 N·m on L-001 in the upload queue. */
export function renderWithQueuedTorque(scenario = createScenario()) {
  const { adapters, airport, lights } = scenario;
  return renderWithAirport(scenario, async (runtime) => {
    adapters.transport.setOffline(true);
    const body = {
      id: adapters.createUuid(),
      lightId: lights[0].id,
      type: 'torque',
      torqueNm: 41,
      boltsChecked: 6,
      note: '',
    };
    await runtime.records.saveRecord({ kind: 'action', airportId: airport.id, body });
  });
}
