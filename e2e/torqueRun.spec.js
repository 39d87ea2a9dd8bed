const { addAndOpenAirport } = require('./support/airports');
const { expect, test } = require('./support/fixtures');
const { selectMapView } = require('./support/map');
const { pickDate, pressButton, selectOption, waitForHeading } = require('./support/navigation');
const { BLOCKED_REQUEST_ERROR, blockApi, getOfflineBanner, unblockApi } = require('./support/network');
const { generateRowRegister } = require('./support/register');
const { fetchAirportHistory } = require('./support/serverState');
const { startTapCounter } = require('./support/tapCounter');

const CENTER_LINE = { prefix: 'RCL', surfaceDesignator: '09/27', lightingSystem: 'runway_centerline' };

async function openRunSetup(page) {
  await selectMapView(page, 'Torque Status');
  await pressButton(page, 'Start torque run');
}

/** Confirms each of `codes` in turn, and fails if the run shows another light. */
async function confirmLights(page, codes) {
  for (const code of codes) {
    await waitForHeading(page, code);
    await pressButton(page, 'Confirm 40 N·m');
  }
}

test.describe('offline', () => {
  test.use({ expectedConsoleError: BLOCKED_REQUEST_ERROR });

  test('a 120-light run takes 133 taps, and uploads 120 actions with their own times and the wrench', async ({
    api,
    createAirport,
    launchSignedInApp,
  }) => {
    test.slow();
    const register = generateRowRegister([
      { ...CENTER_LINE, lightCount: 120 },
      { prefix: 'REL', surfaceDesignator: '09/27', lightingSystem: 'runway_edge', lightCount: 60 },
      { prefix: 'TCL', surfaceDesignator: 'A', lightingSystem: 'taxiway_centerline', lightCount: 60 },
    ]);
    const codes = register.slice(0, 120).map((light) => light.code);
    const [airport, page] = await Promise.all([createAirport(register), launchSignedInApp()]);
    await addAndOpenAirport(page, airport);
    await blockApi(page);
    const getTapCount = await startTapCounter(page);

    await openRunSetup(page);
    await selectOption(page, 'Runway or taxiway', '09/27');
    await selectOption(page, 'Lighting system', 'Runway centre line');
    await page.getByLabel('Wrench ID').click();
    await page.keyboard.type('TW-07');
    await pressButton(page, /^Calibration due/);
    await pickDate(page, '2099-06-30');
    await pressButton(page, 'Start with 120 lights');
    await confirmLights(page, codes);
    await pressButton(page, 'Finish run');

    await expect(getOfflineBanner(page)).toHaveText('Offline – 120 changes waiting');
    expect(await getTapCount()).toBe(133);

    const reconnectionTime = Date.now();
    await unblockApi(page);
    await expect(page.getByRole('button', { name: /Everything is synced/ })).toBeVisible();

    const history = await fetchAirportHistory(api, airport.lights['RCL-1'].airportId);
    const record = {
      type: 'torque',
      complete: true,
      wrenchId: 'TW-07',
      wrenchCalibrationDueDate: '2099-06-30',
    };
    const times = history.map((item) => Date.parse(item.occurredAt));
    expect(history).toMatchObject(codes.map((lightCode) => ({ lightCode, record })));
    expect(new Set(times).size).toBe(120);
    expect(Math.max(...times)).toBeLessThan(reconnectionTime);
  });
});

test('two devices that start at opposite ends meet in the middle and miss no light', async ({
  api,
  createAirport,
  launchSignedInApp,
}) => {
  const [airport, westPage, eastPage] = await Promise.all([
    createAirport(generateRowRegister([{ ...CENTER_LINE, lightCount: 7 }])),
    launchSignedInApp(),
    launchSignedInApp({ displayName: 'Second Engineer' }),
  ]);
  const pages = [westPage, eastPage];
  for (const page of pages) {
    await addAndOpenAirport(page, airport);
    await openRunSetup(page);
  }
  await pressButton(eastPage, 'Reverse');
  for (const page of pages) await pressButton(page, 'Start with 7 lights');

  await Promise.all([
    confirmLights(westPage, ['RCL-1', 'RCL-2', 'RCL-3']),
    confirmLights(eastPage, ['RCL-7', 'RCL-6', 'RCL-5']),
  ]);
  for (const page of pages) await expect(page.getByText('3 done · 1 to go')).toBeVisible();
  await confirmLights(westPage, ['RCL-4']);

  for (const page of pages) await expect(page.getByText('Every light is torqued')).toBeVisible();
  const history = await fetchAirportHistory(api, airport.lights['RCL-1'].airportId);
  expect(history.map((item) => `${item.lightCode} ${item.userName}`).sort()).toEqual([
    'RCL-1 Demo Engineer',
    'RCL-2 Demo Engineer',
    'RCL-3 Demo Engineer',
    'RCL-4 Demo Engineer',
    'RCL-5 Second Engineer',
    'RCL-6 Second Engineer',
    'RCL-7 Second Engineer',
  ]);
});
