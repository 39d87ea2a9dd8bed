const { addAndOpenAirport } = require('./support/airports');
const { expect, test } = require('./support/fixtures');
const { openSideBar, tapLightDot } = require('./support/map');
const { pressButton, pressCheckbox, waitForHeading } = require('./support/navigation');
const { generateRowRegister } = require('./support/register');
const { fetchFaults, fetchRounds } = require('./support/serverState');
const { startTapCounter } = require('./support/tapCounter');

const SYSTEMS = [
  { prefix: 'APP', lightingSystem: 'approach_inner' },
  { prefix: 'THR', lightingSystem: 'threshold' },
  { prefix: 'TDZ', lightingSystem: 'touchdown_zone' },
  { prefix: 'RCL', lightingSystem: 'runway_centerline' },
  { prefix: 'REL', lightingSystem: 'runway_edge' },
  { prefix: 'END', lightingSystem: 'runway_end' },
];

const REGISTER = generateRowRegister([
  ...SYSTEMS.map((system) => ({ ...system, surfaceDesignator: '09', lightCount: 10 })),
  { prefix: 'TCL', lightingSystem: 'taxiway_centerline', surfaceDesignator: 'A', lightCount: 10 },
]);

test('a round of six lighting systems with six lamps out takes 26 taps', async ({
  api,
  createAirport,
  launchSignedInApp,
}) => {
  const [airport, page] = await Promise.all([createAirport(REGISTER), launchSignedInApp()]);
  const { airportId } = airport.lights['APP-1'];
  await addAndOpenAirport(page, airport);
  const getTapCount = await startTapCounter(page);

  await openSideBar(page);
  await pressButton(page, 'Start inspection round');
  await pressCheckbox(page, '09');
  await pressButton(page, 'Start round');
  await pressButton(page, 'Lamp out');
  await waitForHeading(page, 'Lamp out');
  for (const { prefix } of SYSTEMS) {
    await tapLightDot(page, { code: `${prefix}-3` });
    await pressButton(page, 'Report lamp out');
    await pressCheckbox(page, /Runway 09$/);
  }
  await pressButton(page, 'Finish round');
  await page.getByLabel('Note for the next shift').click();
  await page.keyboard.type('Bring six lamps');
  await pressButton(page, 'Save round');

  expect(await getTapCount()).toBe(26);
  await expect.poll(() => fetchRounds(api, airportId)).toMatchObject([{ note: 'Bring six lamps' }]);
  const [[round], faults] = await Promise.all([fetchRounds(api, airportId), fetchFaults(api, airportId)]);
  const faultyCodes = round.faultIds.map((faultId) => faults.find(({ id }) => id === faultId).lightCode);
  expect(faultyCodes).toEqual(['APP-3', 'THR-3', 'TDZ-3', 'RCL-3', 'REL-3', 'END-3']);
  expect(round.coverage.filter((item) => item.checkedAt !== null)).toHaveLength(6);
});
