function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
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

module.exports = { closeScreen, pressButton, selectRadio, selectTab, waitForHeading };
