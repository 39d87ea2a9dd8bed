const { pressButton, waitForHeading } = require('./navigation');

async function requestSignInCode(page, email) {
  await page.getByLabel('Organisation e-mail').fill(email);
  await pressButton(page, 'Send code');
  await page.getByLabel('Six-digit code').waitFor();
}

/** Types `code`. The form submits itself on the sixth digit. */
async function enterSignInCode(page, code) {
  await page.getByLabel('Six-digit code').fill(code);
}

/** Signs in from the sign-in screen. `takeSignInCode(email)` resolves to the code that was mailed. */
async function signIn(page, email, takeSignInCode) {
  await requestSignInCode(page, email);
  await enterSignInCode(page, await takeSignInCode(email));
  await waitForHeading(page, 'Airports');
}

module.exports = { enterSignInCode, requestSignInCode, signIn };
