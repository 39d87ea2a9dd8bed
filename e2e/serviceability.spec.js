const { addAndOpenAirport } = require('./support/airports');
const { expect, test } = require('./support/fixtures');
const { selectTab } = require('./support/navigation');
const { BLOCKED_REQUEST_ERROR, blockApi, getOfflineBanner } = require('./support/network');
const { reportLampOut, resolveFault } = require('./support/records');
const { generateRowRegister } = require('./support/register');

const REGISTER = generateRowRegister([
  { prefix: 'RCL', surfaceDesignator: '09', lightingSystem: 'runway_centerline', lightCount: 120 },
  { prefix: 'REL', surfaceDesignator: '09', lightingSystem: 'runway_edge', lightCount: 60 },
  { prefix: 'END', surfaceDesignator: '09', lightingSystem: 'runway_end', lightCount: 8 },
]);

test.use({ expectedConsoleError: BLOCKED_REQUEST_ERROR });

test('offline, two neighbouring lights out are below objective until one is repaired', async ({
  organization,
  createAirport,
  launchSignedInApp,
}) => {
  const [airport, page] = await Promise.all([createAirport(REGISTER), launchSignedInApp()]);
  await organization.runCommand('airport', 'update', airport.icao, '--operations', '09=takeoff_low_rvr');
  await addAndOpenAirport(page, airport);
  await blockApi(page);
  const shortfall = page.getByRole('button', { name: /Below objective.*RCL-71 and RCL-72/ });

  await reportLampOut(page, airport.lights['RCL-71']);
  await Promise.all([
    expect(page.getByText('Fault saved. Below objective')).toBeVisible(),
    reportLampOut(page, airport.lights['RCL-72']),
  ]);
  await selectTab(page, 'Overview');
  await expect(shortfall).toBeVisible();

  await selectTab(page, 'Map');
  await resolveFault(page, airport.lights['RCL-72']);
  await selectTab(page, 'Overview');
  await expect(page.getByText('Meets objective', { exact: true })).toBeVisible();
  await expect(shortfall).toBeHidden();
  await expect(getOfflineBanner(page)).toHaveText('Offline – 3 changes waiting');
});
