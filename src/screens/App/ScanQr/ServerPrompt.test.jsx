import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@dev/testing/pressButton';
import { renderSignedIn } from '@dev/testing/renderApp';

const OTHER_ORIGIN = 'https://other.example';

async function scanOtherServersCode() {
  const scenario = await renderSignedIn();
  await pressButton('Scan');
  await screen.findByTestId('code-scanner');
  await act(() =>
    scenario.adapters.camera.scanCode(scenario.server.getQrPayload(scenario.airport.id, OTHER_ORIGIN)),
  );
  await screen.findByText('Sign in to another server?');
  return scenario;
}

async function completeSignIn({ server, user }) {
  await fireEvent.changeText(await screen.findByLabelText('Organisation e-mail'), user.email);
  await pressButton('Send code');
  const codeField = await screen.findByLabelText('Six-digit code');
  await fireEvent.changeText(codeField, server.getSignInCode(user.email));
  await screen.findByText('EGXX · 3 lights');
}

async function addOtherServersAirport() {
  const scenario = await scanOtherServersCode();
  await pressButton('Continue to sign in');
  await completeSignIn(scenario);
  return scenario;
}

function getRequests({ transport }, origin) {
  return transport.requests.filter((request) => request.origin === origin);
}

test('shows a new server for confirmation before contacting it', async () => {
  const { adapters } = await scanOtherServersCode();
  expect(screen.getByText('other.example')).toBeOnTheScreen();
  expect(getRequests(adapters, OTHER_ORIGIN)).toEqual([]);
});

test('asks again on retry after a cancel', async () => {
  await scanOtherServersCode();
  await pressButton('Cancel');
  await pressButton('Retry');
  expect(await screen.findByText('Sign in to another server?')).toBeOnTheScreen();
});

test('adds the airport after the sign-in, without a second scan', async () => {
  await addOtherServersAirport();
  expect(screen.getByText('1 on this device')).toBeOnTheScreen();
});

test("never sends the primary server's token to the other server", async () => {
  const { adapters } = await addOtherServersAirport();
  const primaryToken = getRequests(adapters, 'https://flarepath.example').find(({ token }) => token).token;
  expect(getRequests(adapters, OTHER_ORIGIN).map(({ token }) => token)).not.toContain(primaryToken);
});

test("the airport's card offers a new sign-in when only its server's session expires", async () => {
  const scenario = await addOtherServersAirport();
  scenario.adapters.transport.failRequests({ path: '/airports/', status: 401, count: 1 });
  await act(() => scenario.adapters.foreground.emit());
  await fireEvent.press(await screen.findByRole('button', { name: 'Sign in again' }));
  await completeSignIn(scenario);
  expect(screen.queryByRole('button', { name: 'Sign in again' })).toBeNull();
});
