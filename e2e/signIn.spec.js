const { expect, test } = require('./support/fixtures');
const { enterSignInCode, requestSignInCode } = require('./support/signIn');

test('Empty start: a fresh install offers to scan an airport', async ({ launchSignedInApp }) => {
  const page = await launchSignedInApp();

  await expect(page.getByText('Scan an airport QR code', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Scan', exact: true })).toBeVisible();
});

test.describe('with a wrong sign-in code', () => {
  test.use({ expectedConsoleError: /status of 400/ });

  test("the form shows the server's reason and a retry button", async ({ server, createUser, launchApp }) => {
    const [email, page] = await Promise.all([createUser(), launchApp()]);
    await requestSignInCode(page, email);
    const mailedCode = await server.takeSignInCode(email);

    await enterSignInCode(page, mailedCode === '000000' ? '111111' : '000000');

    await expect(page.getByText('That code is wrong.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  });
});
