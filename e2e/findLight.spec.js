const { addAndOpenAirport } = require('./support/airports');
const { expect, test } = require('./support/fixtures');
const { generateRegister } = require('./support/register');

test('a light opened from a list of 6,000 can be shown on the map', async ({
  createAirport,
  launchSignedInApp,
}) => {
  const [airport, page] = await Promise.all([createAirport(generateRegister(6000)), launchSignedInApp()]);
  await addAndOpenAirport(page, airport);
  await page.getByRole('tab', { name: 'Lights' }).click();
  await page.getByText('L-3', { exact: true }).click();

  await page.getByRole('button', { name: 'Show on map' }).last().click();

  await expect(page.getByRole('button', { name: 'Open L-3' })).toBeInViewport();
});
