const { addAndOpenAirport } = require('./support/airports');
const { expect, test } = require('./support/fixtures');
const { getLegendCounts, getLightColor, selectMapView, setTorqueDate } = require('./support/map');
const { enterTorque, recordTorque } = require('./support/records');
const { generateRegister } = require('./support/register');
const { fetchLightsByCode, fetchRecords } = require('./support/serverState');

const REGISTER = generateRegister(3, {
  'L-1': { requiredTorqueNm: 40, lastTorqueNm: 39, lastTorqueAt: '2024-06-15T12:00:00Z' },
  'L-2': { torqueNever: true, lastTorqueNm: 40, lastTorqueAt: '2024-06-15T12:00:00Z' },
});

let airport;
let light;
let page;

test.beforeEach(async ({ createAirport, launchSignedInApp }) => {
  [airport, page] = await Promise.all([createAirport(REGISTER), launchSignedInApp()]);
  light = airport.lights['L-1'];
  await addAndOpenAirport(page, airport);
  await selectMapView(page, 'Torque Status');
  await expect.poll(() => getLightColor(page, light)).toBe('cyan');
});

test('Torque in range: 41 N·m is complete and turns the light yellow', async ({ api }) => {
  await recordTorque(page, light, '41');

  await expect.poll(() => getLightColor(page, light)).toBe('yellow');
  await expect
    .poll(() => fetchRecords(api, light))
    .toMatchObject([{ type: 'torque', torqueNm: 41, complete: true, userName: 'Demo Engineer' }]);
});

test('Torque out of range: 50 N·m warns, is incomplete and keeps the last torque', async ({ api }) => {
  await enterTorque(page, light, '50');
  await expect(page.getByText('50 N·m is outside 36–44 N·m')).toBeVisible();

  await page.getByRole('button', { name: 'Save as incomplete' }).click();

  await expect.poll(() => fetchRecords(api, light)).toMatchObject([{ torqueNm: 50, complete: false }]);
  expect(await fetchLightsByCode(api, airport.icao)).toMatchObject({ 'L-1': { lastTorqueNm: 39 } });
});

test('Never torqued: the light is grey whatever the date', async () => {
  const exemptLight = airport.lights['L-2'];

  await setTorqueDate(page, '2024-06-15');
  await expect.poll(() => getLightColor(page, light)).toBe('yellow');
  expect(await getLightColor(page, exemptLight)).toBe('grey');

  await setTorqueDate(page, '2024-06-16');
  await expect.poll(() => getLightColor(page, light)).toBe('cyan');
  expect(await getLightColor(page, exemptLight)).toBe('grey');
});

test('Torque from another device: the light turns yellow within 15 s', async ({ launchSignedInApp }) => {
  const otherPage = await launchSignedInApp({ displayName: 'Second Engineer' });
  await addAndOpenAirport(otherPage, airport);
  await enterTorque(otherPage, light, '41');

  await otherPage.getByRole('button', { name: 'Save action' }).click();

  await expect.poll(() => getLightColor(page, light), { timeout: 15_000 }).toBe('yellow');
});

test('the legend counts each colour for the chosen date', async () => {
  await setTorqueDate(page, '2024-06-15');

  await expect
    .poll(() => getLegendCounts(page))
    .toMatchObject({ 'Needs torque': 1, Torqued: 1, 'Never torqued': 1 });
});

test('a torque above 500 N·m is refused and records nothing', async ({ api }) => {
  await enterTorque(page, light, '501');

  await page.getByRole('button', { name: /^Save/ }).click();

  await expect(page.getByText('The torque must be greater than 0 and no more than 500 N·m.')).toBeVisible();
  expect(await fetchRecords(api, light)).toEqual([]);
});
