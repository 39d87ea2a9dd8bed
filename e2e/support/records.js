const { tapLight } = require('./map');
const { closeScreen } = require('./navigation');

/** Opens the Action Form of `light` from the map, and types `torqueText`. */
async function enterTorque(page, light, torqueText) {
  await tapLight(page, light);
  await page.getByRole('button', { name: 'Action', exact: true }).click();
  await page.getByLabel('Torque value').fill(torqueText);
}

/** Saves a complete torque on `light`, and returns to the map. */
async function recordTorque(page, light, torqueText) {
  await enterTorque(page, light, torqueText);
  await page.getByRole('button', { name: 'Save action' }).click();
  await page.getByRole('heading', { name: light.code }).waitFor();
  await closeScreen(page);
}

module.exports = { enterTorque, recordTorque };
