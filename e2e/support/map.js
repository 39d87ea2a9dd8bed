const { expect } = require('@playwright/test');

const { pickDate } = require('./navigation');

const COLOR_NAMES = {
  '#FF4D4F': 'red',
  '#FFA940': 'amber',
  '#34D17B': 'green',
  '#22D3EE': 'cyan',
  '#FFE14D': 'yellow',
  '#8B95A1': 'grey',
  '#F759AB': 'magenta',
  '#F5F5F5': 'white',
  '#4C8DFF': 'blue',
};

/** Calls one method of the probe in dev/preview/map/mapProbe.js, once the map has finished drawing. */
async function callProbe(page, method, argument) {
  await page.waitForFunction(() => window.flarepathMap?.isIdle());
  return page.evaluate(([name, value]) => window.flarepathMap[name](value), [method, argument]);
}

/** Zooms out until even far-off lights are in view, and counts the rendered dots. */
async function getDrawnLightCount(page) {
  await callProbe(page, 'jumpToMinZoom');
  return callProbe(page, 'countDrawnLights');
}

/** Zooms in on `light` and returns the name of its pixel's colour, or the hex value of an unknown one. */
async function getLightColor(page, light) {
  await callProbe(page, 'jumpToLight', light.code);
  const color = await callProbe(page, 'getLightColor', light.code);
  return COLOR_NAMES[color] ?? color;
}

/** Moves the camera to `light`, in place of a pan and pinch, and taps its dot. */
async function tapLightDot(page, light) {
  await callProbe(page, 'jumpToLight', light.code);
  const position = await callProbe(page, 'getLightPoint', light.code);
  await page.locator('canvas:visible').tap({ position });
}

/** Opens the detail of `light`, through the chooser if another light lies under the same tap. */
async function tapLight(page, light) {
  await tapLightDot(page, light);
  const chooser = page.getByRole('dialog', { name: 'Which light?' });
  await chooser.or(page.getByRole('heading', { name: light.code })).waitFor();
  if (await chooser.isVisible()) await chooser.getByText(light.code, { exact: true }).click();
}

/** @returns {Promise<{setFeatureState: number, sourceLoad: number}>} Totals since the map was created. */
function getMapCallCounts(page) {
  return callProbe(page, 'getCallCounts');
}

async function openSideBar(page) {
  const arrow = page.getByRole('button', { name: /^(Show|Hide) map views$/ });
  if ((await arrow.getAttribute('aria-expanded')) === 'false') await arrow.click();
}

async function selectMapView(page, name) {
  await openSideBar(page);
  const option = page.getByRole('radio', { name });
  await option.click();
  await expect(option).toBeChecked();
}

/** Picks `date`, given as YYYY-MM-DD, in the Torque Status view. */
async function setTorqueDate(page, date) {
  await openSideBar(page);
  await page.getByRole('button', { name: /^Torqued since/ }).click();
  await pickDate(page, date);
}

/** @returns {Promise<Record<string, number>>} The count for each legend label. */
async function getLegendCounts(page) {
  const legend = page.getByTestId('map-legend');
  await legend.waitFor();
  const labels = await legend
    .getByRole('listitem')
    .evaluateAll((items) => items.map((item) => item.ariaLabel));
  const entries = labels.map((label) => label.split(': '));
  return Object.fromEntries(entries.map(([name, count]) => [name, Number(count.replaceAll(',', ''))]));
}

module.exports = {
  getDrawnLightCount,
  getLegendCounts,
  getLightColor,
  getMapCallCounts,
  openSideBar,
  selectMapView,
  setTorqueDate,
  tapLight,
  tapLightDot,
};
