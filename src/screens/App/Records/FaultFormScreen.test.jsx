import { screen } from '@testing-library/react-native';

import { enterText, openForm, pressRadio, waitForRecords } from '@dev/testing/formHelpers';
import { pressButton } from '@dev/testing/pressButton';
import { createScenario } from '@dev/testing/renderApp';
import { renderLightDetail } from '@dev/testing/renderLightDetail';
import { createRow } from '@dev/testing/serviceabilityHelpers';

async function openFaultForm(existingFaults = []) {
  const scenario = createScenario();
  const { server, user, lights } = scenario;
  existingFaults.forEach((fault) => server.addFault(user, { lightId: lights[0].id, ...fault }));
  await renderLightDetail(scenario);
  await openForm('Report Fault');
  return scenario;
}

describe('a fault report', () => {
  it('opens a fault with the entered values', async () => {
    const { server } = await openFaultForm();
    await pressRadio('Water ingress');
    await pressRadio('High');
    await enterText('Description', 'Water behind the lens.');

    await pressButton('Save fault');

    const [{ id }] = await waitForRecords(server, 'fault');
    expect(server.getFault(id)).toMatchObject({
      status: 'open',
      category: 'water_ingress',
      severity: 'high',
      description: 'Water behind the lens.',
    });
  });

  it('needs a category', async () => {
    await openFaultForm();

    await pressButton('Save fault');

    expect(await screen.findByText('Choose a category.')).toBeOnTheScreen();
  });

  it('needs a description for the category Other', async () => {
    await openFaultForm();
    await pressRadio('Other');

    await pressButton('Save fault');

    expect(await screen.findByText('Describe the fault.')).toBeOnTheScreen();
  });

  it('points out an unresolved fault of the same category', async () => {
    await openFaultForm([{ category: 'dim', status: 'in_progress' }]);

    await pressRadio('Dim');

    expect(screen.getByText('Already reported: Dim')).toBeOnTheScreen();
  });

  it('does not point out a resolved fault, or one of another category', async () => {
    await openFaultForm([{ category: 'dim', status: 'resolved' }, { category: 'loose' }]);

    await pressRadio('Dim');

    expect(screen.queryByText(/Already reported/)).not.toBeOnTheScreen();
  });
});

it('says at once, offline, that a saved fault breaks an objective', async () => {
  const airport = { runwayOperations: { '09L': ['cat_ii_iii'] } };
  // L1 lies apart, so that a tap on the map opens it without the chooser.
  const lights = createRow('runway_centerline', 40).map((light, index) => ({
    ...light,
    lon: index === 0 ? 0.06 : index / 1000,
  }));
  const scenario = createScenario({ airport, lights });
  scenario.server.addFault(scenario.user, { lightId: 'L2' });
  await renderLightDetail(scenario);
  scenario.adapters.transport.setOffline(true);
  await openForm('Report Fault');
  await pressRadio('Lamp out');

  await pressButton('Save fault');

  expect(await screen.findByText('Fault saved. Below objective')).toBeOnTheScreen();
  expect(screen.getByText(/Adjacent lights out: L1 and L2/)).toBeOnTheScreen();
});
