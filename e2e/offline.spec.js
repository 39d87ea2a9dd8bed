const { addAndOpenAirport, openAirport } = require('./support/airports');
const { expect, test } = require('./support/fixtures');
const { getLightColor, selectMapView } = require('./support/map');
const { BLOCKED_REQUEST_ERROR, blockApi, getOfflineBanner, unblockApi } = require('./support/network');
const { fillChecklist, openForm, recordTorque, saveForm, takePhotos } = require('./support/records');
const { generateRegister } = require('./support/register');
const { fetchPhoto, fetchRecords } = require('./support/serverState');

test.use({ expectedConsoleError: BLOCKED_REQUEST_ERROR });

let airport;
let light;
let page;

test.beforeEach(async ({ createAirport, launchSignedInApp }) => {
  [airport, page] = await Promise.all([createAirport(generateRegister(3)), launchSignedInApp()]);
  light = airport.lights['L-1'];
  await addAndOpenAirport(page, airport);
  await blockApi(page);
});

test('Offline save: an inspection with 2 photos waits, then syncs with its photos', async ({ api }) => {
  await openForm(page, light, 'Inspect');
  await fillChecklist(page);
  await takePhotos(page, 2);
  await saveForm(page, light);
  await expect(getOfflineBanner(page)).toHaveText('Offline – 1 change waiting');

  await unblockApi(page);

  await expect.poll(() => fetchRecords(api, light)).toMatchObject([{ items: { lampLit: 'pass' } }]);
  const [{ photoKeys }] = await fetchRecords(api, light);
  await expect
    .poll(() => Promise.all(photoKeys.map((photoKey) => fetchPhoto(api, photoKey))))
    .toEqual([expect.any(Buffer), expect.any(Buffer)]);
  await expect(getOfflineBanner(page)).toBeHidden();
});

test.describe('a torque saved offline', () => {
  test.beforeEach(() => recordTorque(page, light, '41'));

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
