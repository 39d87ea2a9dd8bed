import { act, fireEvent, screen } from '@testing-library/react-native';

import { enterText, pressRadio } from '@dev/testing/formHelpers';
import { pressAfterGuard } from '@dev/testing/pressAfterGuard';
import { pressButton } from '@dev/testing/pressButton';
import { createScenario, renderMap } from '@dev/testing/renderApp';
import { selectOption } from '@dev/testing/selectOption';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const expectCurrentLight = (code) => expect(screen.getByRole('heading', { name: code })).toBeOnTheScreen();

async function openSetup(lights = 3) {
  const scenario = await renderMap(createScenario({ lights }));
  await pressButton('Show map views');
  await pressRadio('Torque Status');
  await pressButton(/^Start torque run/);
  return scenario;
}

async function startRun(lights) {
  const scenario = await openSetup(lights);
  await pressAfterGuard(/^Start with/);
  return scenario;
}

async function getUploadedCodes({ server }) {
  await advanceTime(6000);
  return server.getRecords('action').map(({ lightId }) => server.getLight(lightId).code);
}

describe('setup', () => {
  it('leaves out torqued and exempt lights, and narrows to one taxiway', async () => {
    await openSetup([
      { surfaceDesignator: 'A' },
      { surfaceDesignator: 'B' },
      { torqueNever: true },
      { lastTorqueAt: new Date().toISOString() },
    ]);
    expect(screen.getByText('2 need a torque')).toBeOnTheScreen();

    await selectOption('Runway or taxiway', /^B/);
    await pressAfterGuard('Start with 1 light');

    expectCurrentLight('L-002');
  });

  it('suggests the nearest light, which the engineer confirms', async () => {
    const { adapters, lights } = await openSetup();
    await pressAfterGuard('Nearest');
    await act(() =>
      adapters.location.setPosition({ lon: lights[1].lon, lat: lights[1].lat, accuracyMetres: 4 }),
    );

    await pressButton('L-002 · 0 m');
    await pressAfterGuard(/^Start with/);

    expectCurrentLight('L-002');
  });

  it('keeps a typed torque when only the bolt count of the first light changes', async () => {
    await openSetup([{}, { boltCount: 4 }]);
    await enterText('Wrench setting', '42');

    await pressAfterGuard('Reverse');

    expect(screen.getByLabelText('Wrench setting')).toHaveDisplayValue('42');
  });

  it('warns of an expired calibration', async () => {
    await openSetup();

    await pressButton(/^Calibration due/);
    await fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(2020, 2, 1));

    expect(screen.getByText('Calibration expired on 1 Mar 2020')).toBeOnTheScreen();
  });
});

describe('a run', () => {
  it('saves one ordinary torque a tap, with the wrench, in the chosen direction', async () => {
    const scenario = await openSetup();
    await pressButton('Reverse');
    await enterText('Wrench ID', 'TW-07');
    await pressAfterGuard(/^Start with/);

    await pressAfterGuard(/^Confirm/);
    await pressAfterGuard(/^Confirm/);

    expect(await getUploadedCodes(scenario)).toEqual(['L-003', 'L-002']);
    expect(scenario.server.getRecords('action')[0]).toMatchObject({
      type: 'torque',
      torqueNm: 40,
      boltsChecked: 6,
      wrenchId: 'TW-07',
    });
    expect(scenario.adapters.haptics.notifySuccess).toHaveBeenCalledTimes(2);
  });

  it('ignores a bounced tap', async () => {
    const scenario = await startRun();

    await pressAfterGuard(/^Confirm/);
    await advanceTime(300);
    await pressButton(/^Confirm/);

    expect(await getUploadedCodes(scenario)).toEqual(['L-001']);
  });

  it('returns to the light after Undo, and uploads nothing', async () => {
    const scenario = await startRun();
    await pressAfterGuard(/^Confirm/);

    await pressAfterGuard('Undo');

    expectCurrentLight('L-001');
    expect(await getUploadedCodes(scenario)).toEqual([]);
  });

  it('offers no Undo after 5 s', async () => {
    await startRun();
    await pressAfterGuard(/^Confirm/);

    await advanceTime(5000);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it.each([{ requiredTorqueNm: 25 }, { boltCount: 4 }])(
    'stops at a light with %j until the wrench is set',
    async (requirement) => {
      await startRun([{}, requirement]);
      await pressAfterGuard(/^Confirm/);
      expect(screen.queryByRole('button', { name: /^Confirm/ })).not.toBeOnTheScreen();

      await pressAfterGuard('Set the wrench');
      await pressAfterGuard('The wrench is set');
      await pressAfterGuard(/^Confirm/);

      expect(screen.getByLabelText('Done: 2')).toBeOnTheScreen();
    },
  );

  it('stays on a light that a colleague has torqued until the engineer moves on', async () => {
    const { server, user, lights } = await startRun();

    await act(() =>
      lights
        .slice(0, 2)
        .forEach(({ id }) => server.addRecord(user, 'action', { lightId: id, type: 'torque', torqueNm: 40 })),
    );
    await advanceTime(1000);

    expectCurrentLight('L-001');
    expect(screen.queryByRole('button', { name: /^Confirm/ })).not.toBeOnTheScreen();
    await pressAfterGuard('Go to the next light');
    expectCurrentLight('L-003');
  });

  it('asks the engineer to confirm arrival at a distant light', async () => {
    const scenario = await startRun([{}, { lon: -1.99 }]);
    await pressAfterGuard(/^Confirm/);
    expect(screen.getByText('Not the next light: 670 m away')).toBeOnTheScreen();

    await pressAfterGuard('I am at this light');
    await pressAfterGuard(/^Confirm/);

    expect(await getUploadedCodes(scenario)).toEqual(['L-001', 'L-002']);
  });

  it('asks for the wrench again after a long pause, and records the new one', async () => {
    const scenario = await startRun();
    jest.setSystemTime(Date.now() + 86_400_000);
    await advanceTime(30_000);

    await pressAfterGuard('Set the wrench');
    await enterText('Wrench ID', 'TW-09');
    await pressAfterGuard('The wrench is set');
    await pressAfterGuard(/^Confirm/);

    expect(await getUploadedCodes(scenario)).toEqual(['L-001']);
    expect(scenario.server.getRecords('action')[0].wrenchId).toBe('TW-09');
  });

  it('stays on the light when its record cannot be stored', async () => {
    const { adapters } = await startRun();
    adapters.keyValueStorage.failWrites();

    await pressAfterGuard(/^Confirm/);

    expectCurrentLight('L-001');
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });

  it('resumes at the same light after a restart', async () => {
    const scenario = await startRun();
    await pressAfterGuard(/^Confirm/);
    await screen.unmount();

    await renderMap(scenario);
    await pressButton(/^Resume torque run/);

    expectCurrentLight('L-002');
    expect(await getUploadedCodes(scenario)).toEqual(['L-001']);
  });

  it('ends with a summary of done, out of range and skipped', async () => {
    await startRun();
    await pressAfterGuard(/^Confirm/);
    await pressAfterGuard('Skip');
    await pressAfterGuard('Other value');
    await enterText('Torque value', '50');

    await pressAfterGuard('Save and go on');

    expect(screen.getByLabelText('Done: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Out of range: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Skipped: 1')).toBeOnTheScreen();
    expect(screen.getByText('2 lights still need a torque')).toBeOnTheScreen();
  });
});
