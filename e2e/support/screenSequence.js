const demo = require('../../dev/demo/demo.json');
const { getAirportCard, openAirport, openScanner } = require('./airports');
const { selectMapView, tapLight, tapLightDot } = require('./map');
const {
  closeScreen,
  pressButton,
  pressCheckbox,
  selectOption,
  selectRadio,
  selectTab,
  waitForButton,
  waitForHeading,
} = require('./navigation');
const { blockApi, getOfflineBanner } = require('./network');
const { fillChecklist, openFault, takePhotos } = require('./records');
const { enterSignInCode, requestSignInCode } = require('./signIn');

const [AIRPORT] = demo.airports;
const SUPERVISOR = demo.users.find((user) => user.isSupervisor);
// Lights of the demo seed: one with inspections and torques, and one with a resolved fault.
const MAINTAINED_LIGHT = { code: 'TDZ-09L-014' };
const REPAIRED_LIGHT = { code: 'TCL-A-112' };

async function visitStartScreens({ page, server, visitScreen }) {
  await waitForHeading(page, 'Sign in');
  await visitScreen('sign-in');
  await requestSignInCode(page, SUPERVISOR.email);
  await visitScreen('sign-in-code');
  await enterSignInCode(page, await server.takeSignInCode(SUPERVISOR.email));
  await waitForHeading(page, 'Airports');
  await visitScreen('airports-empty');
  await openScanner(page);
  await visitScreen('scan-qr');
  await pressButton(page, `Scan ${AIRPORT.icao}`);
  await getAirportCard(page, AIRPORT).getByText('Synced').waitFor();
  await visitScreen('airports');
}

async function visitMapScreens({ page, visitScreen }) {
  await openAirport(page, AIRPORT);
  await visitScreen('map-faults');
  await selectTab(page, 'Lights');
  await visitScreen('light-list');
  await selectTab(page, 'Map');
  await pressButton(page, 'Map layers');
  await visitScreen('map-layers');
  await pressButton(page, 'Done');
  await selectMapView(page, 'Inspection Due');
  await visitScreen('map-inspection');
  await selectMapView(page, 'Torque Status');
  await visitScreen('map-torque');
}

async function visitFaultScreens({ page, visitScreen }) {
  await selectTab(page, 'Faults');
  await visitScreen('fault-list');
  await openFault(page, REPAIRED_LIGHT, 'Resolved');
  await visitScreen('fault-detail');
  await pressButton(page, /^Photo 1 of/);
  await visitScreen('photo-viewer');
  await pressButton(page, 'Close photo');
  await pressButton(page, 'Close fault');
  await visitScreen('fault-close-form');
  await closeScreen(page);
  await closeScreen(page);
}

async function visitOverviewScreens({ page, visitScreen }) {
  await selectTab(page, 'Overview');
  await visitScreen('overview');
  await pressButton(page, 'Shift handover');
  await visitScreen('handover');
  await pressButton(page, 'Done');
  await pressButton(page, 'Airport history');
  await visitScreen('airport-history');
  await pressButton(page, 'Export audit pack');
  await visitScreen('audit-pack');
  await closeScreen(page);
  await closeScreen(page);
}

async function visitLightDetail({ page, visitScreen }) {
  await selectTab(page, 'Map');
  await tapLight(page, MAINTAINED_LIGHT);
  for (const tabName of ['Asset', 'Circuit', 'Photometric', 'History', 'Torque']) {
    await selectTab(page, tabName);
    await visitScreen(`light-${tabName.toLowerCase()}`);
  }
  await pressButton(page, 'Mark as never torqued');
  await visitScreen('exemption-form');
  await closeScreen(page);
  await selectTab(page, 'History');
  await page.getByRole('button', { name: /^Void/ }).first().click();
  await waitForButton(page, 'Void record');
  await visitScreen('void-form');
  await closeScreen(page);
  await selectTab(page, 'Torque');
}

async function visitRecordForms({ page, visitScreen }) {
  await pressButton(page, 'Action');
  await selectRadio(page, 'Replace');
  await visitScreen('replace-form');
  await selectRadio(page, 'Torque');
  await page.getByLabel('Torque value').fill('50');
  await visitScreen('torque-form');
  await closeScreen(page);
  await visitScreen('discard-dialog');
  await pressButton(page, 'Discard');

  // Offline from here on, records stay in the queue and leave the server's demo data unchanged.
  await blockApi(page);
  await pressButton(page, 'Inspect');
  await fillChecklist(page, 'Fixing secure');
  await takePhotos(page, 2);
  await visitScreen('inspection-form');
  await pressButton(page, 'Report fault now');
  await visitScreen('fault-form');
  await pressButton(page, 'Save fault');
  await pressButton(page, 'Save inspection');
  await waitForHeading(page, MAINTAINED_LIGHT.code);
  await closeScreen(page);
}

async function visitTorqueRun({ page, visitScreen }) {
  await selectMapView(page, 'Torque Status');
  await pressButton(page, 'Start torque run');
  await selectOption(page, 'Runway or taxiway', '09L/27R');
  await selectOption(page, 'Lighting system', 'Runway centre line');
  await visitScreen('run-setup');
  await pressButton(page, /^Start with/);
  await pressButton(page, 'Confirm 40 N·m');
  await waitForHeading(page, 'RCL-09L-002');
  await waitForButton(page, 'Confirm 40 N·m');
  await visitScreen('run');
  await pressButton(page, 'Other value');
  await visitScreen('run-value');
  await closeScreen(page);
  await pressButton(page, 'Skip');
  await pressButton(page, 'Lights in this run');
  await visitScreen('run-lights');
  await closeScreen(page);
  await pressButton(page, 'End the run');
  await waitForButton(page, 'Finish run');
  await visitScreen('run-summary');
  await pressButton(page, 'Finish run');
}

async function visitInspectionRound({ page, visitScreen }) {
  await selectMapView(page, 'Faults');
  await pressButton(page, 'Start inspection round');
  await pressButton(page, /^Last round/);
  await visitScreen('round-detail');
  await closeScreen(page);
  await pressCheckbox(page, '09L');
  await visitScreen('round-setup');
  await pressButton(page, 'Start round');
  await pressCheckbox(page, /^Threshold/);
  await pressButton(page, 'Lamp out');
  await visitScreen('round-map');
  await tapLightDot(page, { code: 'RCL-09L-040' });
  await waitForButton(page, 'Report lamp out');
  await visitScreen('round-lamp-out');
  await pressButton(page, 'Report lamp out');
  await closeScreen(page);
  await visitScreen('round');
  await pressButton(page, 'Finish round');
  await visitScreen('round-finish');
  await pressButton(page, 'Save round');
}

async function visitLightFinders({ page, visitScreen }) {
  await pressButton(page, 'Scan light tag');
  await visitScreen('scan-tag');
  await closeScreen(page);
  await pressButton(page, 'Hide map views');
  await pressButton(page, 'Centre on me');
  await pressButton(page, 'Allow');
  await waitForButton(page, /^Nearest lights/);
  await visitScreen('map-position');
  await pressButton(page, /^Nearest lights/);
  await visitScreen('nearest-lights');
  await pressButton(page, 'Cancel');
}

async function visitDrawerScreens({ page, visitScreen }) {
  await getOfflineBanner(page).waitFor();
  await pressButton(page, 'Open menu');
  await visitScreen('drawer');
  await pressButton(page, /^Sync Status/);
  await visitScreen('sync-status');
  await pressButton(page, 'Open menu');
  await pressButton(page, 'Settings');
  await visitScreen('settings');
}

/** Waits until nothing is loading and two screenshots, taken `intervalMs` apart, are identical. */
async function waitUntilStable(page, intervalMs = 200) {
  await page
    .locator('[role=progressbar]:not([aria-valuenow]):visible')
    .first()
    .waitFor({ state: 'detached' });
  let previousImage;
  let image = await page.screenshot();
  do {
    await page.waitForTimeout(intervalMs);
    [previousImage, image] = [image, await page.screenshot()];
  } while (!image.equals(previousImage));
}

/**
 * Opens every screen in turn as the demo supervisor, and awaits `onScreen(name)` on each.
 * `page` shows a fresh install, and `server` has the demo seed.
 */
async function visitEveryScreen({ page, server, onScreen }) {
  async function visitScreen(name) {
    await waitUntilStable(page);
    await onScreen(name);
  }
  const sections = [
    visitStartScreens,
    visitMapScreens,
    visitFaultScreens,
    visitOverviewScreens,
    visitLightDetail,
    visitRecordForms,
    visitTorqueRun,
    visitInspectionRound,
    visitLightFinders,
    visitDrawerScreens,
  ];
  for (const visitSection of sections) await visitSection({ page, server, visitScreen });
}

module.exports = { visitEveryScreen };
