function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Waits until the button is enabled. */
function waitForButton(page, name) {
  return page.getByRole('button', { name, exact: true, disabled: false }).waitFor();
}

function pressCheckbox(page, name) {
  return page.getByRole('checkbox', { name, exact: true }).click();
}

/** Chooses the first option of the dropdown `name` whose label contains `text`. */
async function selectOption(page, name, text) {
  const dropdown = page.getByRole('combobox', { name });
  const label = await dropdown.locator('option', { hasText: text }).first().textContent();
  await dropdown.selectOption({ label });
}

/** Chooses `date`, given as YYYY-MM-DD, in the open date picker. */
async function pickDate(page, date) {
  await page.getByLabel('Date', { exact: true }).fill(date);
  await pressButton(page, 'OK');
}

/** `scope` is a page, or the locator of a radio group. */
function selectRadio(scope, name) {
  return scope.getByRole('radio', { name, exact: true }).click();
}

function selectTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

function waitForHeading(page, name) {
  return page.getByRole('heading', { name, exact: true }).waitFor();
}

/** Presses the toolbar's leading button on a screen that was pushed onto the stack. */
function closeScreen(page) {
  return pressButton(page, /^(Back|Close)$/);
}

module.exports = {
  closeScreen,
  pickDate,
  pressButton,
  pressCheckbox,
  selectOption,
  selectRadio,
  selectTab,
  waitForButton,
  waitForHeading,
};
