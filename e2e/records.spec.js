const { addAndOpenAirport } = require('./support/airports');
const { expect, test } = require('./support/fixtures');
const { pressButton, selectRadio } = require('./support/navigation');
const { openActionForm, openFault, openForm, saveForm, takePhotos } = require('./support/records');
const { generateRegister } = require('./support/register');
const { fetchFaults, fetchRecords, postResolvedFault } = require('./support/serverState');

let airport;
let light;
let page;

test.beforeEach(async ({ createAirport, launchSignedInApp }) => {
  const register = generateRegister(3, { 'L-1': { serial: 'SN-1001' } });
  [airport, page] = await Promise.all([createAirport(register), launchSignedInApp()]);
  light = airport.lights['L-1'];
  await addAndOpenAirport(page, airport);
});

test('Closing a fault: only a supervisor has the Close button', async ({ api, launchSignedInApp }) => {
  await postResolvedFault(api, light);
  await openFault(page, light, 'Resolved');
  await expect(page.getByRole('button', { name: 'Reopen' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Close fault' })).toHaveCount(0);

  const supervisorPage = await launchSignedInApp({ displayName: 'Demo Supervisor', isSupervisor: true });
  await addAndOpenAirport(supervisorPage, airport);
  await openFault(supervisorPage, light, 'Resolved');
  await pressButton(supervisorPage, 'Close fault');
  await pressButton(supervisorPage, 'Confirm and close');

  await expect.poll(() => fetchFaults(api, light.airportId)).toMatchObject([{ status: 'closed' }]);
});

test('Replace serial: the current serial blocks saving with a message', async ({ api }) => {
  await openActionForm(page, light, 'Replace');
  await page.getByLabel('New serial number').fill('SN-1001');

  await pressButton(page, 'Save action');

  await expect(page.getByText('The new serial number must be different from the current one.')).toBeVisible();
  expect(await fetchRecords(api, light)).toEqual([]);
});

test("a colleague sees a fault's photo, resized to 2048 px", async ({ launchSignedInApp }) => {
  await openForm(page, light, 'Report Fault');
  await selectRadio(page, 'Damaged');
  await takePhotos(page, 1);
  await saveForm(page, light);

  const otherPage = await launchSignedInApp({ displayName: 'Second Engineer' });
  await addAndOpenAirport(otherPage, airport);
  await openFault(otherPage, light, 'Open');

  const image = otherPage.getByRole('button', { name: 'Photo 1 of 1' }).locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 2048);
});
