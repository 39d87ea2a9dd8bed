/** Presses the toolbar's leading button on a screen that was pushed onto the stack. */
async function closeScreen(page) {
  await page.getByRole('button', { name: /^(Back|Close)$/ }).click();
}

module.exports = { closeScreen };
