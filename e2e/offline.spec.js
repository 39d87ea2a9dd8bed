const { addAndOpenAirport, openAirport } = require('./support/airports');
const { expect, test } = require('./support/fixtures');
const { getLightColor, selectMapView } = require('./support/map');
const { BLOCKED_REQUEST_ERROR, blockApi, getOfflineBanner, unblockApi } = require('./support/network');
const { recordTorque } = require('./support/records');
const { generateRegister } = require('./support/register');
const { fetchRecords } = require('./support/serverState');

test.use({ expectedConsoleError: BLOCKED_REQUEST_ERROR });

test.describe('a torque saved offline', () => {
  let airport;
  let light;
  let page;

  test.beforeEach(async ({ createAirport, launchSignedInApp }) => {
    [airport, page] = await Promise.all([createAirport(generateRegister(3)), launchSignedInApp()]);
    light = airport.lights['L-1'];
    await addAndOpenAirport(page, airport);
    await blockApi(page);
    await recordTorque(page, light, '41');
  });

  test('is still waiting, and still yellow, after a restart', async () => {
    await page.reload();
    await openAirport(page, airport);
    await selectMapView(page, 'Torque Status');

    await expect(getOfflineBanner(page)).toHaveText('Offline – 1 change waiting');
    await expect.poll(() => getLightColor(page, light)).toBe('yellow');
  });

  test('uploads once, with no tap, when the server is reachable again', async ({ api }) => {
    await expect(getOfflineBanner(page)).toBeVisible();

    await unblockApi(page);

    await expect.poll(() => fetchRecords(api, light)).toMatchObject([{ torqueNm: 41 }]);
    await expect(getOfflineBanner(page)).toBeHidden();
  });
});
