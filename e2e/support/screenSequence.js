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

async function visitStartScreens({ page, server, visit }) {
  await waitForHeading(page, 'Sign in');
  await visit('sign-in');
  await requestSignInCode(page, SUPERVISOR.email);
  await visit('sign-in-code');
  await enterSignInCode(page, await server.takeSignInCode(SUPERVISOR.email));
  await waitForHeading(page, 'Airports');
  await visit('airports-empty');
  await openScanner(page);
  await visit('scan-qr');
  await pressButton(page, `Scan ${AIRPORT.icao}`);
  await getAirportCard(page, AIRPORT).getByText('Synced').waitFor();
  await visit('airports');
}

async function visitMapScreens({ page, visit }) {
  await openAirport(page, AIRPORT);
  await visit('map-faults');
  await selectTab(page, 'Lights');
  await visit('light-list');
  await selectTab(page, 'Map');
  await pressButton(page, 'Map layers');
  await visit('map-layers');
  await pressButton(page, 'Done');
  await selectMapView(page, 'Inspection Due');
  await visit('map-inspection');
  await selectMapView(page, 'Torque Status');
  await visit('map-torque');
}

async function visitFaultScreens({ page, visit }) {
  await selectTab(page, 'Faults');
  await visit('fault-list');
  await openFault(page, REPAIRED_LIGHT, 'Resolved');
  await visit('fault-detail');
  await pressButton(page, /^Photo 1 of/);
  await visit('photo-viewer');
  await pressButton(page, 'Close photo');
  await pressButton(page, 'Close fault');
  await visit('fault-close-form');
  await closeScreen(page);
  await closeScreen(page);
}

async function visitOverviewScreens({ page, visit }) {
  await selectTab(page, 'Overview');
  await visit('overview');
  await pressButton(page, 'Shift handover');
  await visit('handover');
  await pressButton(page, 'Done');
  await pressButton(page, 'Airport history');
  await visit('airport-history');
  await pressButton(page, 'Export audit pack');
  await visit('audit-pack');
  await closeScreen(page);
  await closeScreen(page);
}

async function visitLightDetail({ page, visit }) {
  await selectTab(page, 'Map');
  await tapLight(page, MAINTAINED_LIGHT);
  for (const tabName of ['Asset', 'Circuit', 'Photometric', 'History', 'Torque']) {
    await selectTab(page, tabName);
    await visit(`light-${tabName.toLowerCase()}`);
  }
  await pressButton(page, 'Mark as never torqued');
  await visit('exemption-form');
  await closeScreen(page);
  await selectTab(page, 'History');
  await page.getByRole('button', { name: /^Void/ }).first().click();
  await waitForButton(page, 'Void record');
  await visit('void-form');
  await closeScreen(page);
  await selectTab(page, 'Torque');
}

async function visitRecordForms({ page, visit }) {
  await pressButton(page, 'Action');
  await selectRadio(page, 'Replace');
  await visit('replace-form');
  await selectRadio(page, 'Torque');
  await page.getByLabel('Torque value').fill('50');
  await visit('torque-form');
  await closeScreen(page);
  await visit('discard-dialog');
  await pressButton(page, 'Discard');

  // Offline from here on, records stay in the queue and leave the server's demo data unchanged.
  await blockApi(page);
  await pressButton(page, 'Inspect');
  await fillChecklist(page, 'Fixing secure');
  await takePhotos(page, 2);
  await visit('inspection-form');
  await pressButton(page, 'Report fault now');
  await visit('fault-form');
  await pressButton(page, 'Save fault');
  await pressButton(page, 'Save inspection');
  await waitForHeading(page, MAINTAINED_LIGHT.code);
  await closeScreen(page);
}

async function visitTorqueRun({ page, visit }) {
  await selectMapView(page, 'Torque Status');
  await pressButton(page, 'Start torque run');
  await selectOption(page, 'Runway or taxiway', '09L/27R');
  await selectOption(page, 'Lighting system', 'Runway centre line');
  await visit('run-setup');
  await pressButton(page, /^Start with/);
  await pressButton(page, 'Confirm 40 N·m');
  await waitForHeading(page, 'RCL-09L-002');
  await waitForButton(page, 'Confirm 40 N·m');
  await visit('run');
  await pressButton(page, 'Other value');
  await visit('run-value');
  await closeScreen(page);
  await pressButton(page, 'Skip');
  await pressButton(page, 'Lights in this run');
  await visit('run-lights');
  await closeScreen(page);
  await pressButton(page, 'End the run');
  await waitForButton(page, 'Finish run');
  await visit('run-summary');
  await pressButton(page, 'Finish run');
}

async function visitInspectionRound({ page, visit }) {
  await selectMapView(page, 'Faults');
  await pressButton(page, 'Start inspection round');
  await pressButton(page, /^Last round/);
  await visit('round-detail');
  await closeScreen(page);
  await pressCheckbox(page, '09L');
  await visit('round-setup');
  await pressButton(page, 'Start round');
  await pressCheckbox(page, /^Threshold/);
  await pressButton(page, 'Lamp out');
  await visit('round-map');
  await tapLightDot(page, { code: 'RCL-09L-040' });
  await waitForButton(page, 'Report lamp out');
  await visit('round-lamp-out');
  await pressButton(page, 'Report lamp out');
  await closeScreen(page);
  await visit('round');
  await pressButton(page, 'Finish round');
  await visit('round-finish');
  await pressButton(page, 'Save round');
}

async function visitLightFinders({ page, visit }) {
  await pressButton(page, 'Scan light tag');
  await visit('scan-tag');
  await closeScreen(page);
  await pressButton(page, 'Hide map views');
  await pressButton(page, 'Centre on me');
  await pressButton(page, 'Allow');
  await waitForButton(page, /^Nearest lights/);
  await visit('map-position');
  await pressButton(page, /^Nearest lights/);
  await visit('nearest-lights');
  await pressButton(page, 'Cancel');
}

async function visitDrawerScreens({ page, visit }) {
  await getOfflineBanner(page).waitFor();
  await pressButton(page, 'Open menu');
  await visit('drawer');
  await pressButton(page, /^Sync Status/);
  await visit('sync-status');
  await pressButton(page, 'Open menu');
  await pressButton(page, 'Settings');
  await visit('settings');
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
  async function visit(name) {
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
  for (const visitSection of sections) await visitSection({ page, server, visit });
}

module.exports = { visitEveryScreen };
