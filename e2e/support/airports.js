const { pressButton } = require('./navigation');

/** Opens Scan QR from Airports, and answers the camera permission prompt with the button `promptAnswer`. */
async function openScanner(page, promptAnswer = 'Allow') {
  await pressButton(page, /^Scan/);
  await pressButton(page, promptAnswer);
}

async function scanQrCode(page, text) {
  await openScanner(page);
  await page.getByLabel('Text to scan').fill(text);
  await pressButton(page, 'Simulate scan');
}

function getAirportCard(page, airport) {
  return page.getByRole('button', { name: new RegExp(`^${airport.name}`) });
}

/** Opens the map from Airports, and waits until its lights have loaded. */
async function openAirport(page, airport) {
  await getAirportCard(page, airport).click();
  await page.getByTestId('map-legend').waitFor();
}

async function addAndOpenAirport(page, airport) {
  await scanQrCode(page, airport.qrPayload);
  await openAirport(page, airport);
}

module.exports = { addAndOpenAirport, getAirportCard, openAirport, openScanner, scanQrCode };
