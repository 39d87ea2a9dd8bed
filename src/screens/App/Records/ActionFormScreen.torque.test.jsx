import { act, screen } from '@testing-library/react-native';

import { enterText, openForm, pressRadio, waitForRecords } from '@dev/testing/formHelpers';
import { pressButton } from '@dev/testing/pressButton';
import { createScenario } from '@dev/testing/renderApp';
import { renderLightDetail } from '@dev/testing/renderLightDetail';

import { createRuntime } from '../../../createRuntime';

async function openActionForm(lightOverrides = {}, preferences = {}) {
  const scenario = createScenario({ lights: [lightOverrides] });
  await createRuntime({ adapters: scenario.adapters, config: {} }).preferences.updatePreferences(preferences);
  await renderLightDetail(scenario);
  await openForm('Action');
  return scenario;
}

const enterTorque = (text) => enterText('Torque value', text);
const waitForActions = (server) => waitForRecords(server, 'action');

describe('a torque in range', () => {
  it('is uploaded as complete with the entered values', async () => {
    const { server } = await openActionForm();
    await pressRadio('Retorque');
    await enterTorque('40,5');
    await enterText('Note', 'New washers');

    await pressButton('Save action');

    expect(await waitForActions(server)).toMatchObject([
      { type: 'retorque', torqueNm: 40.5, boltsChecked: 6, note: 'New washers', complete: true },
    ]);
  });

  it('closes the form with a toast and a haptic', async () => {
    const { adapters } = await openActionForm();
    await enterTorque('41');

    await pressButton('Save action');

    expect(await screen.findByText('Torque saved')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Torque value')).not.toBeOnTheScreen();
    expect(adapters.haptics.notifySuccess).toHaveBeenCalledTimes(1);
  });

  it("is entered in the user's unit and stored in N·m", async () => {
    const { server } = await openActionForm({}, { torqueUnit: 'lbfFt' });
    expect(screen.getByText('Required 29.5 lbf·ft ±10 %')).toBeOnTheScreen();
    await enterTorque('30');

    await pressButton('Save action');

    expect(await waitForActions(server)).toMatchObject([{ torqueNm: 40.675 }]);
  });

  it('is queued while offline', async () => {
    const { adapters } = await openActionForm();
    adapters.transport.setOffline(true);
    await enterTorque('41');

    await pressButton('Save action');

    expect(await screen.findByText('Offline – 1 change waiting')).toBeOnTheScreen();
  });
});

describe('a torque out of range', () => {
  it('shows a warning before saving', async () => {
    await openActionForm({ lastTorqueNm: 41, lastTorqueAt: '2025-01-06T02:14:00.000Z' });

    await enterTorque('50');

    expect(screen.getByText('50 N·m is outside 36–44 N·m')).toBeOnTheScreen();
    expect(screen.getByText(/The last torque stays at 41 N·m\./)).toBeOnTheScreen();
  });

  it('is saved as incomplete', async () => {
    const { server } = await openActionForm();
    await enterTorque('50');

    await pressButton('Save as incomplete');

    expect(await waitForActions(server)).toMatchObject([{ torqueNm: 50, complete: false }]);
    expect(screen.getByText('Saved as incomplete')).toBeOnTheScreen();
  });

  it('does not exist for a light without a required torque', async () => {
    await openActionForm({ requiredTorqueNm: null });

    await enterTorque('499');

    expect(screen.getByText('No required torque set')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save action' })).toBeOnTheScreen();
  });
});

describe('validation', () => {
  it.each([
    ['', 'Enter the torque value.'],
    ['40abc', 'Enter a number, such as 40 or 40.5.'],
    ['501', 'The torque must be greater than 0 and no more than 500 N·m.'],
  ])('refuses the torque "%s" and names the cause', async (text, expected) => {
    const { server } = await openActionForm();
    await enterTorque(text);

    await pressButton('Save action');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(server.getRecords('action')).toEqual([]);
  });

  it('asks for the bolt count when the register has none', async () => {
    await openActionForm({ boltCount: null });
    await enterTorque('41');

    await pressButton('Save action');

    expect(await screen.findByText('Set how many bolts you checked.')).toBeOnTheScreen();
  });

  it('warns when a bolt is left unchecked', async () => {
    await openActionForm();

    await pressButton('Decrease: Bolts checked');

    expect(screen.getByText('1 bolt not checked')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('stores one record when Save is tapped three times on slow storage', async () => {
    const { server, adapters } = await openActionForm();
    await enterTorque('41');
    const resumeWrites = adapters.keyValueStorage.pauseWrites();

    await pressButton('Save action');
    await pressButton('Save action');
    await pressButton('Save action');
    await act(resumeWrites);

    expect(await waitForActions(server)).toHaveLength(1);
  });

  it('keeps the form open and says so when the write fails', async () => {
    const { adapters } = await openActionForm();
    await enterTorque('41');
    adapters.keyValueStorage.failWrites();

    await pressButton('Save action');

    expect(await screen.findByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Torque value')).toHaveDisplayValue('41');
  });

  it('succeeds on a second attempt after a failed write', async () => {
    const { server, adapters } = await openActionForm();
    await enterTorque('41');
    adapters.keyValueStorage.failWrites();
    await pressButton('Save action');
    await screen.findByText('Not saved');
    adapters.keyValueStorage.clearFailures();

    await pressButton('Save action');

    expect(await waitForActions(server)).toMatchObject([{ torqueNm: 41 }]);
  });
});

describe('closing', () => {
  it('asks nothing when the form is unchanged', async () => {
    await openActionForm();

    await pressButton('Close');

    expect(screen.queryByLabelText('Torque value')).not.toBeOnTheScreen();
  });

  it('keeps the values after "Keep editing"', async () => {
    await openActionForm();
    await enterTorque('41');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Torque value')).toHaveDisplayValue('41');
  });

  it('leaves the next form empty after "Discard"', async () => {
    await openActionForm();
    await enterTorque('41');

    await pressButton('Close');
    await pressButton('Discard');
    await openForm('Action');

    expect(screen.getByLabelText('Torque value')).toHaveDisplayValue('');
  });
});
