import { act, fireEvent, screen } from '@testing-library/react-native';

import { enterText, openForm, pressRadio, waitForRecords } from '@dev/testing/formHelpers';
import { openDrawerScreen } from '@dev/testing/openDrawerScreen';
import { pressButton } from '@dev/testing/pressButton';
import { createScenario, renderWithAirport } from '@dev/testing/renderApp';
import { renderLightDetail } from '@dev/testing/renderLightDetail';
import { selectOption } from '@dev/testing/selectOption';

async function openActionForm(type, scenario = createScenario()) {
  await renderLightDetail(scenario);
  await openForm('Action');
  await pressRadio(type);
  return scenario;
}

describe('a replace', () => {
  it('is blocked with the current serial number', async () => {
    await openActionForm('Replace');
    await enterText('New serial number', 'sn-001');

    await pressButton('Save action');

    expect(
      await screen.findByText('The new serial number must be different from the current one.'),
    ).toBeOnTheScreen();
  });

  it("sets the light's serial number from a scanned label", async () => {
    const { server, adapters, lights } = await openActionForm('Replace');
    await pressButton('Scan the serial number');
    await screen.findByTestId('code-scanner');
    await act(() => adapters.camera.scanCode('VX-204631\n'));

    await pressButton('Save action');

    await waitForRecords(server, 'action');
    expect(server.getLight(lights[0].id).serial).toBe('VX-204631');
  });
});

describe('a repair', () => {
  it('needs a note', async () => {
    await openActionForm('Repair');

    await pressButton('Save action');

    expect(await screen.findByText('A repair needs a note.')).toBeOnTheScreen();
  });
});

describe('a linked fault', () => {
  async function linkTorque(torque) {
    const scenario = createScenario();
    const { server, user, lights } = scenario;
    const { id } = server.addFault(user, { lightId: lights[0].id, category: 'loose' });
    await openActionForm('Retorque', scenario);
    await enterText('Torque value', torque);
    await selectOption('Linked fault', /^Loose/);
    return async function saveAndGetFaultStatus() {
      await pressButton(/^Save /);
      await waitForRecords(server, 'action');
      return server.getFault(id).status;
    };
  }

  const markAsResolved = () =>
    fireEvent.press(screen.getByRole('checkbox', { name: 'Mark fault as resolved' }));

  it('goes in progress by default', async () => {
    const saveAndGetFaultStatus = await linkTorque('41');

    expect(await saveAndGetFaultStatus()).toBe('in_progress');
  });

  it('is resolved on request', async () => {
    const saveAndGetFaultStatus = await linkTorque('41');

    await markAsResolved();

    expect(await saveAndGetFaultStatus()).toBe('resolved');
  });

  it('is not resolved by an incomplete action, and the form says so first', async () => {
    const saveAndGetFaultStatus = await linkTorque('50');

    await markAsResolved();

    expect(screen.getByText('An incomplete action cannot resolve a fault')).toBeOnTheScreen();
    expect(await saveAndGetFaultStatus()).toBe('in_progress');
  });
});

describe('editing a queued action', () => {
  async function showQueuedReplace(injectFailure) {
    const scenario = createScenario();
    const { adapters, airport, lights } = scenario;
    const body = {
      id: adapters.createUuid(),
      lightId: lights[0].id,
      type: 'replace',
      newSerial: 'VX-2',
      previousSerial: 'SN-001',
      note: '',
    };
    await renderWithAirport(scenario, (runtime) => {
      injectFailure(adapters.transport);
      return runtime.records.saveRecord({ kind: 'action', airportId: airport.id, body });
    });
    await openDrawerScreen('Sync Status');
    return { ...scenario, recordId: body.id };
  }

  it('keeps its id and serial numbers, though the light already shows the new one', async () => {
    const { server, adapters, recordId } = await showQueuedReplace((transport) => transport.setOffline(true));
    await openForm(/New serial VX-2/);
    await enterText('Note', 'Old unit cracked');
    adapters.transport.setOffline(false);

    await pressButton('Save changes');

    expect(await waitForRecords(server, 'action')).toMatchObject([
      { id: recordId, newSerial: 'VX-2', previousSerial: 'SN-001', note: 'Old unit cracked' },
    ]);
  });

  it("shows the server's reason for refusing it", async () => {
    await showQueuedReplace((transport) =>
      transport.failRequests({ path: '/actions', status: 422, message: 'Unknown serial.' }),
    );

    await openForm(/^Edit/);

    expect(screen.getByText('The server refused this record')).toBeOnTheScreen();
    expect(screen.getByText('Unknown serial.')).toBeOnTheScreen();
  });
});
