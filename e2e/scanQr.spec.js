const { getAirportCard, openAirport, openScanner, scanQrCode } = require('./support/airports');
const { expect, test } = require('./support/fixtures');
const { getDrawnLightCount } = require('./support/map');
const { closeScreen } = require('./support/navigation');
const { generateRegister } = require('./support/register');

test('Valid QR: the airport appears and its lights are drawn', async ({
  createAirport,
  launchSignedInApp,
}) => {
  const [airport, page] = await Promise.all([createAirport(generateRegister(12)), launchSignedInApp()]);

  await scanQrCode(page, airport.qrPayload);

  await expect(getAirportCard(page, airport)).toContainText('EGXX');
  await openAirport(page, airport);
  await expect.poll(() => getDrawnLightCount(page)).toBe(12);
});

test('Invalid QR: a payload with v = 2 adds nothing', async ({ createAirport, launchSignedInApp }) => {
  const [airport, page] = await Promise.all([createAirport(generateRegister(1)), launchSignedInApp()]);

  await scanQrCode(page, JSON.stringify({ ...JSON.parse(airport.qrPayload), v: 2 }));

  await expect(page.getByText('Not an airport code', { exact: true })).toBeVisible();
  await closeScreen(page);
  await expect(page.getByText('Scan an airport QR code', { exact: true })).toBeVisible();
});

test('Camera denied: an explanation and manual entry appear', async ({ launchSignedInApp }) => {
  const page = await launchSignedInApp();

  await openScanner(page, "Don't allow");

  await expect(page.getByText('Flarepath needs the camera to read your airport’s QR code.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await expect(page.getByLabel('QR code text')).toBeEditable();
});

test('manual entry adds an airport without the camera', async ({ createAirport, launchSignedInApp }) => {
  const [airport, page] = await Promise.all([createAirport(generateRegister(12)), launchSignedInApp()]);
  await openScanner(page, "Don't allow");

  await page.getByLabel('QR code text').fill(airport.qrPayload);
  await page.getByRole('button', { name: 'Add airport' }).click();

  await expect(getAirportCard(page, airport)).toContainText('12 lights');
});
