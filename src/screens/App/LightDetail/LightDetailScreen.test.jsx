import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@dev/testing/pressButton';
import { createScenario, renderMap } from '@dev/testing/renderApp';
import { renderLightDetail, selectTab } from '@dev/testing/renderLightDetail';

async function renderTab(tabName, lightOverrides = {}) {
  const scenario = createScenario({ user: { displayName: 'Demo Engineer' }, lights: [lightOverrides] });
  await renderLightDetail(scenario);
  await selectTab(tabName);
  return scenario;
}

async function saveTorque(value, buttonName = 'Save action') {
  await pressButton('Action');
  await fireEvent.changeText(await screen.findByLabelText('Torque value'), value);
  await pressButton(buttonName);
}

describe('the Asset tab', () => {
  it('shows a western longitude without a minus sign', async () => {
    await renderTab('Asset', { lon: -1.5 });
    expect(screen.getByLabelText('Longitude: 1.500000° W')).toBeOnTheScreen();
  });

  it('shows "Not recorded" for a missing value', async () => {
    await renderTab('Asset', { manufacturer: null });
    expect(screen.getByLabelText('Manufacturer: Not recorded')).toBeOnTheScreen();
  });
});

describe('a light with an open fault', () => {
  async function renderFaultyLight() {
    const scenario = createScenario({ lights: 1 });
    const fault = { lightId: scenario.lights[0].id, category: 'dim', description: 'Half as bright' };
    scenario.server.addFault(scenario.user, fault);
    await renderLightDetail(scenario);
  }

  it('opens the fault from the Asset tab', async () => {
    await renderFaultyLight();
    await selectTab('Asset');
    await fireEvent.press(screen.getByText('Dim'));
    expect(await screen.findByText('Half as bright')).toBeOnTheScreen();
  });

  it('opens the fault from the History tab', async () => {
    await renderFaultyLight();
    await selectTab('History');
    await fireEvent.press(await screen.findByText('Fault reported'));
    expect(await screen.findByText('Half as bright')).toBeOnTheScreen();
  });
});

describe('the Circuit tab', () => {
  it('shows a series position of 0', async () => {
    await renderTab('Circuit', { seriesPos: 0 });
    expect(screen.getByLabelText('Series position: 0')).toBeOnTheScreen();
  });
});

describe('the Photometric tab', () => {
  it('shows "No data" without a reading', async () => {
    await renderTab('Photometric', { lastIntensityCd: null });
    expect(screen.getByLabelText('Result: No data')).toBeOnTheScreen();
  });

  it('labels a reading from before a replacement', async () => {
    const reading = { lastIntensityCd: 900, photometricDate: '2026-03-01' };
    await renderTab('Photometric', { ...reading, lastReplacedAt: '2026-04-01T02:00:00.000Z' });
    expect(screen.getByText('This reading is from the previous unit')).toBeOnTheScreen();
  });

  it('fails a reading below the minimum', async () => {
    await renderTab('Photometric', { lastIntensityCd: 2499, photometricMinCd: 2500 });
    expect(screen.getByLabelText('Result: Fail')).toBeOnTheScreen();
  });
});

describe('the Torque tab', () => {
  it('says when the register has no required torque', async () => {
    await renderTab('Torque', { requiredTorqueNm: null });
    expect(screen.getByText('No required torque set')).toBeOnTheScreen();
  });

  it('names the author of the last torque', async () => {
    await renderTab('Torque');
    await saveTorque('41');
    expect(await screen.findByLabelText('Recorded by: Demo Engineer')).toBeOnTheScreen();
  });

  it('warns after a torque that was out of range', async () => {
    await renderTab('Torque');
    await saveTorque('50', 'Save as incomplete');
    expect(await screen.findByText('The latest torque was out of range')).toBeOnTheScreen();
  });
});

describe('the History tab', () => {
  it('has an empty state', async () => {
    await renderTab('History');
    expect(await screen.findByText('Nothing recorded yet')).toBeOnTheScreen();
  });

  it('says offline that older entries need a connection', async () => {
    const { adapters } = await renderMap(createScenario({ lights: 1 }));
    adapters.transport.setOffline(true);
    await fireEvent(screen.getByTestId('map'), 'mapPress', adapters.map.getLightPosition('L-001'));

    await selectTab('History');

    expect(await screen.findByText('Older entries need a connection.')).toBeOnTheScreen();
  });

  it('opens a queued fault report for editing', async () => {
    const { adapters } = await renderTab('History');
    adapters.transport.setOffline(true);
    await pressButton('Report Fault');
    await fireEvent.press(await screen.findByRole('radio', { name: 'Dim' }));
    await pressButton('Save fault');

    await pressButton('Edit');

    expect(await screen.findByRole('radio', { name: 'Dim' })).toBeChecked();
  });

  it('opens a queued record for editing', async () => {
    const { adapters } = await renderTab('History');
    adapters.transport.setOffline(true);
    await saveTorque('41');

    await pressButton('Edit');

    expect(await screen.findByLabelText('Torque value')).toHaveDisplayValue('41');
  });

  it('lists a queued record as pending', async () => {
    const { adapters } = await renderTab('History');
    adapters.transport.setOffline(true);

    await saveTorque('41');

    expect(await screen.findByText('41 N·m · 6 bolts')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });
});
