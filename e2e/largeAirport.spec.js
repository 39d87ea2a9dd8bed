const { addAndOpenAirport, openAirport } = require('./support/airports');
const { expect, test } = require('./support/fixtures');
const { getDrawnLightCount, getLightColor, getMapCallCounts, selectMapView } = require('./support/map');
const { BLOCKED_REQUEST_ERROR, blockApi, blockWebSocket, getOfflineBanner } = require('./support/network');
const { reportLampOut, resolveFault } = require('./support/records');
const { generateRegister } = require('./support/register');
const { postTorque } = require('./support/serverState');

const LIGHT_POLL_URL = /\/lights\?since=/;

let airport;
let light;
let page;

test.beforeEach(async ({ createAirport, launchSignedInApp }) => {
  [airport, page] = await Promise.all([createAirport(generateRegister(10_225)), launchSignedInApp()]);
  light = airport.lights['L-7050'];
});

/** Shows `light` in Torque Status and returns just after a poll, so that the next is a whole interval away. */
async function watchLightUntilPoll() {
  await addAndOpenAirport(page, airport);
  await selectMapView(page, 'Torque Status');
  await expect.poll(() => getLightColor(page, light)).toBe('cyan');
  await page.waitForResponse(LIGHT_POLL_URL);
}

test('all 10,225 lights are drawn', async () => {
  await addAndOpenAirport(page, airport);

  await expect.poll(() => getDrawnLightCount(page)).toBe(10_225);
});

test("with polls unanswered, the WebSocket delivers a colleague's torque", async ({ api }) => {
  await watchLightUntilPoll();
  await page.route(LIGHT_POLL_URL, () => {});

  await postTorque(api, light, 41);

  await expect.poll(() => getLightColor(page, light)).toBe('yellow');
});

test("with the WebSocket blocked, the poll delivers a colleague's torque within 15 s", async ({ api }) => {
  await blockWebSocket(page);
  await page.reload();
  await watchLightUntilPoll();

  await postTorque(api, light, 41);

  await expect.poll(() => getLightColor(page, light), { timeout: 15_000 }).toBe('yellow');
});

test('a changed light is recoloured by one feature-state call and no source reload', async ({ api }) => {
  await addAndOpenAirport(page, airport);
  await selectMapView(page, 'Torque Status');
  const { sourceLoad } = await getMapCallCounts(page);

  await postTorque(api, light, 41);

  await expect.poll(() => getLightColor(page, light)).toBe('yellow');
  expect(await getMapCallCounts(page)).toEqual({ setFeatureState: 1, sourceLoad });
});

test('Fault colours on a large airport: red, then green, with no reload', async () => {
  await addAndOpenAirport(page, airport);
  await expect.poll(() => getLightColor(page, light)).toBe('green');
  const { sourceLoad } = await getMapCallCounts(page);

  await reportLampOut(page, light);
  await expect.poll(() => getLightColor(page, light)).toBe('red');

  await resolveFault(page, light);
  await expect.poll(() => getLightColor(page, light)).toBe('green');
  expect(await getMapCallCounts(page)).toMatchObject({ sourceLoad });
});

test.describe('with the API unreachable', () => {
  test.use({ expectedConsoleError: BLOCKED_REQUEST_ERROR });

  test('the app restarts with every light', async () => {
    await addAndOpenAirport(page, airport);

    await blockApi(page);
    await page.reload();
    await openAirport(page, airport);

    await expect(getOfflineBanner(page)).toHaveText('Offline – 0 changes waiting');
    await expect.poll(() => getDrawnLightCount(page)).toBe(10_225);
  });
});
