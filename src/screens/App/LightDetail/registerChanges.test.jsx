import { act, screen } from '@testing-library/react-native';

import { createScenario } from '@dev/testing/renderApp';
import { renderLightDetail, selectTab } from '@dev/testing/renderLightDetail';

describe('imported readings', () => {
  async function renderReadings(tabName) {
    const scenario = createScenario({ lights: [{ photometricMinCd: 2500 }] });
    scenario.server.addReading(scenario.lights[0].id, { measuredOn: '2024-02-01', intensityCd: 2100 });
    scenario.server.addReading(scenario.lights[0].id, { measuredOn: '2024-08-01', intensityCd: 4200 });
    await renderLightDetail(scenario);
    await selectTab(tabName);
  }

  it('are listed on the Photometric tab, except the current one', async () => {
    await renderReadings('Photometric');

    expect(await screen.findByLabelText('1 Feb 2024: 2,100 cd, below minimum')).toBeOnTheScreen();
    expect(screen.getAllByText('4,200 cd')).toHaveLength(1);
  });

  it('appear in the history with a date, and no time or author', async () => {
    await renderReadings('History');

    expect(await screen.findByText('1 Aug 2024 · Imported')).toBeOnTheScreen();
  });
});

it('says that a light was decommissioned while open, and offers no form or map', async () => {
  const { server, lights } = await renderLightDetail(createScenario({ user: { isSupervisor: true } }));
  await selectTab('Torque');

  await act(() => server.decommissionLight(lights[0].id));

  expect(await screen.findByText(/^Decommissioned on /)).toBeOnTheScreen();
  expect(
    screen.queryAllByRole('button', { name: /Inspect|Report Fault|Action|never torqued|Show on map/ }),
  ).toEqual([]);
});
