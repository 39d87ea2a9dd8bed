const { readFile } = require('node:fs/promises');

const { addAndOpenAirport } = require('./support/airports');
const { expect, test } = require('./support/fixtures');
const { getLightColor, selectMapView, tapLight } = require('./support/map');
const { closeScreen, pressButton, selectRadio, selectTab, waitForHeading } = require('./support/navigation');
const { generateRegister } = require('./support/register');
const { postTorque } = require('./support/serverState');

const FORMATS = [
  { label: 'PDF', buttonName: 'Export PDF', signature: '%PDF' },
  { label: 'Excel', buttonName: 'Export workbook', signature: 'PK\x03\x04' },
];

let light;
let page;

test.beforeEach(async ({ api, createAirport, launchSignedInApp }) => {
  let airport;
  [airport, page] = await Promise.all([
    createAirport(generateRegister(3)),
    launchSignedInApp({ displayName: 'Second Supervisor', isSupervisor: true }),
  ]);
  light = airport.lights['L-1'];
  await postTorque(api, light, 41);
  await addAndOpenAirport(page, airport);
});

test('a voided torque stays visible, struck through, and its light needs a torque again', async () => {
  await selectMapView(page, 'Torque Status');
  await expect.poll(() => getLightColor(page, light)).toBe('yellow');
  await tapLight(page, light);
  await selectTab(page, 'History');

  await pressButton(page, /^Void/);
  await page.getByLabel('Reason').fill('Wrong light');
  await pressButton(page, 'Void record');

  await waitForHeading(page, 'L-1');
  await expect(page.getByText('41 N·m · 6 bolts', { exact: true })).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );
  await closeScreen(page);
  await expect.poll(() => getLightColor(page, light)).toBe('cyan');
});

for (const { label, buttonName, signature } of FORMATS) {
  test(`History exports the audit pack as ${label}`, async () => {
    await selectTab(page, 'Overview');
    await pressButton(page, 'Airport history');
    await pressButton(page, 'Export audit pack');
    await selectRadio(page, label);

    // The preview's share sheet is a download.
    const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)]);

    const content = await readFile(await download.path(), 'latin1');
    expect(content.slice(0, 4)).toBe(signature);
  });
}
