const { tapLight } = require('./map');
const { closeScreen, pressButton, selectRadio, selectTab, waitForHeading } = require('./navigation');

const CHECKLIST_ITEMS = ['Lens clean', 'No damage', 'Lamp lit', 'Fixing secure'];

/** Taps `light` on the map, and presses `buttonName` on Light Detail. */
async function openForm(page, light, buttonName) {
  await tapLight(page, light);
  await pressButton(page, buttonName);
}

/** Saves the form that `openForm` opened, and returns to the map. */
async function saveForm(page, light) {
  await pressButton(page, /^Save/);
  await waitForHeading(page, light.code);
  await closeScreen(page);
}

async function openActionForm(page, light, typeLabel) {
  await openForm(page, light, 'Action');
  await selectRadio(page, typeLabel);
}

async function enterTorque(page, light, torqueText) {
  await openActionForm(page, light, 'Torque');
  await page.getByLabel('Torque value').fill(torqueText);
}

async function recordTorque(page, light, torqueText) {
  await enterTorque(page, light, torqueText);
  await saveForm(page, light);
}

async function reportLampOut(page, light) {
  await openForm(page, light, 'Report Fault');
  await selectRadio(page, 'Lamp out');
  await saveForm(page, light);
}

/** Saves a repair that resolves the only unresolved fault of `light`. */
async function resolveFault(page, light) {
  await openActionForm(page, light, 'Repair');
  await page.getByLabel('Note', { exact: true }).fill('Fitted a new lamp');
  await page.getByRole('combobox', { name: 'Linked fault' }).selectOption({ index: 1 });
  await page.getByRole('checkbox', { name: 'Mark fault as resolved' }).check();
  await saveForm(page, light);
}

/** Passes every item of the inspection checklist except `failedItem`. */
async function fillChecklist(page, failedItem) {
  for (const name of CHECKLIST_ITEMS) {
    await selectRadio(page.getByRole('radiogroup', { name }), name === failedItem ? 'Fail' : 'Pass');
  }
}

/** Adds `photoCount` camera photos to an empty form. Scanning the airport's code has allowed the camera. */
async function takePhotos(page, photoCount) {
  for (let photoNumber = 1; photoNumber <= photoCount; photoNumber += 1) {
    await pressButton(page, 'Add photo');
    await pressButton(page, 'Take photo');
    await page.getByRole('button', { name: `Remove photo ${photoNumber}` }).waitFor();
  }
}

/** Opens the fault of `light` from the Faults tab. */
async function openFault(page, light, statusLabel) {
  await selectTab(page, 'Faults');
  await selectRadio(page, new RegExp(`^${statusLabel}:`));
  await page.getByLabel('Light ID or category').fill(light.code);
  await pressButton(page, new RegExp(`^${light.code} · ${statusLabel}`));
  await waitForHeading(page, 'Status timeline');
}

module.exports = {
  enterTorque,
  fillChecklist,
  openActionForm,
  openFault,
  openForm,
  recordTorque,
  reportLampOut,
  resolveFault,
  saveForm,
  takePhotos,
};
