import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { enterText, openForm, pressRadio, waitForRecords } from '@dev/testing/formHelpers';
import { openDrawerScreen } from '@dev/testing/openDrawerScreen';
import { pressButton } from '@dev/testing/pressButton';
import { createScenario, renderWithAirport } from '@dev/testing/renderApp';
import { renderLightDetail } from '@dev/testing/renderLightDetail';
import { renderWithQueuedTorque } from '@dev/testing/renderWithQueuedTorque';

function queueRecord(runtime, { adapters, airport, lights }, kind, fields) {
  const body = { id: adapters.createUuid(), lightId: lights[0].id, ...fields };
  return runtime.records.saveRecord({ kind, airportId: airport.id, body });
}

const REPORT = { category: 'loose', severity: 'low', description: '', photoKeys: [] };

describe('a draft', () => {
  it('keeps its torque when the unit has changed since', async () => {
    const scenario = await renderLightDetail(createScenario());
    await openForm('Action');
    await enterText('Torque value', '30');
    await screen.unmount();
    await renderWithAirport(scenario, (runtime) =>
      runtime.preferences.updatePreferences({ torqueUnit: 'lbfFt' }),
    );
    await screen.unmount();

    await renderLightDetail(scenario);
    await openForm('Action');

    expect(screen.getByLabelText('Torque value')).toHaveDisplayValue('22.127');
  });

  it('is not restored into a form that was opened for another category', async () => {
    const scenario = await renderLightDetail(createScenario());
    await openForm('Report Fault');
    await pressRadio('Dim');
    await screen.unmount();
    await renderLightDetail(scenario);
    await openForm('Inspect');
    await pressRadio('Fail', 'Fixing secure');

    await openForm('Report fault now');

    expect(screen.getByRole('radio', { name: 'Loose' })).toBeChecked();
  });

  it('that cannot be removed prevents the save, so that it cannot be saved twice', async () => {
    const { server, adapters } = await renderLightDetail(createScenario());
    await openForm('Action');
    await enterText('Torque value', '41');
    adapters.keyValueStorage.failWrites((key) => key.includes('draft'));

    await pressButton('Save action');

    expect(await screen.findByText('Not saved')).toBeOnTheScreen();
    expect(server.getRecords('action')).toEqual([]);
  });
});

it("never attaches a late camera result to another light's form", async () => {
  const { adapters } = await renderLightDetail(createScenario());
  let deliverPhoto;
  adapters.photoPicker.enqueueResult(new Promise((resolve) => (deliverPhoto = resolve)));
  await openForm('Inspect');
  await pressButton('Add photo');
  await userEvent.press(screen.getByRole('button', { name: 'Take photo' }));
  await pressButton('Close');
  await pressButton('Back');
  await fireEvent(screen.getByTestId('map'), 'mapPress', adapters.map.getLightPosition('L-002'));
  await openForm('Inspect');

  await act(() => deliverPhoto());

  expect(screen.getByText('L-002 · 0 of 4 checked')).toBeOnTheScreen();
  expect(screen.getByText('0 of 5')).toBeOnTheScreen();
});

it("does not offer another user's unsent fault for linking", async () => {
  const scenario = createScenario();
  scenario.adapters.transport.failRequests({ method: 'POST', path: '/faults', status: 503 });
  await renderWithAirport(scenario, (runtime) => queueRecord(runtime, scenario, 'fault', REPORT));
  await screen.unmount();
  const user = scenario.server.addUser({ email: 'second@airport.example', displayName: 'Second Engineer' });
  await renderLightDetail({ ...scenario, user });

  await openForm('Action');

  expect(screen.getByText('No open fault')).toBeOnTheScreen();
});

describe('an edit', () => {
  it('keeps its values and is refused when the record uploaded while the form was open', async () => {
    const { server, adapters } = await renderWithQueuedTorque();
    await openDrawerScreen('Sync Status');
    await openForm(/41.N·m/);
    await enterText('Torque value', '42');
    adapters.transport.setOffline(false);
    await act(() => adapters.connectivity.emit());
    await waitForRecords(server, 'action');

    await pressButton('Save changes');

    expect(await screen.findByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Torque value')).toHaveDisplayValue('42');
    expect(server.getRecords('action')).toMatchObject([{ torqueNm: 41 }]);
  });

  it('keeps the link to a fault whose report was refused', async () => {
    const scenario = createScenario();
    scenario.adapters.transport.failRequests({ method: 'POST', path: '/faults', status: 422, count: 1 });
    await renderWithAirport(scenario, async (runtime) => {
      const { id: faultId } = await queueRecord(runtime, scenario, 'fault', REPORT);
      await queueRecord(runtime, scenario, 'action', {
        type: 'repair',
        note: 'Tightened',
        faultId,
        resolvesFault: true,
      });
    });
    await openDrawerScreen('Sync Status');
    await openForm(/Repair/);
    await enterText('Note', 'New bolts');

    await pressButton('Save changes');
    await screen.findByText('Repair saved');
    await pressButton(/^Retry/);

    const [{ faultId, note }] = await waitForRecords(scenario.server, 'action');
    expect(note).toBe('New bolts');
    expect(scenario.server.getFault(faultId).status).toBe('resolved');
  });
});
