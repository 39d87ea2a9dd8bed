import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@dev/testing/pressButton';
import { renderApp, renderSignedIn, restartApp } from '@dev/testing/renderApp';
import { renderWithQueuedTorque } from '@dev/testing/renderWithQueuedTorque';

const EMAIL = 'engineer@airport.example';

async function submitEmail(email) {
  await fireEvent.changeText(await screen.findByLabelText('Organisation e-mail'), email);
  await pressButton('Send code');
}

async function enterCode(text) {
  await fireEvent.changeText(await screen.findByLabelText('Six-digit code'), text);
}

async function renderCodeStep() {
  const scenario = await renderApp();
  await submitEmail(EMAIL);
  await screen.findByLabelText('Six-digit code');
  const code = scenario.server.getSignInCode(EMAIL);
  return { ...scenario, code, wrongCode: code === '000000' ? '111111' : '000000' };
}

function countRequests(adapters, path) {
  return adapters.transport.requests.filter((request) => request.path === path).length;
}

describe('the e-mail step', () => {
  test.each([
    ['', 'Enter your organisation e-mail.'],
    ['engineer.airport.example', 'That is not an e-mail address. Check it for typing mistakes.'],
  ])('refuses %j without a request', async (email, expectedMessage) => {
    const { adapters } = await renderApp();
    await submitEmail(email);
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(countRequests(adapters, '/auth/start')).toBe(0);
  });

  test('ignores the spaces that a keyboard adds around an address', async () => {
    await renderApp();
    await submitEmail(` ${EMAIL} `);
    expect(await screen.findByText(/^If engineer@airport\.example has an account/)).toBeOnTheScreen();
  });

  test('reports an unreachable server, and continues on retry', async () => {
    const { adapters } = await renderApp();
    adapters.transport.setOffline(true);
    await submitEmail(EMAIL);
    expect(await screen.findByText("Can't reach server")).toBeOnTheScreen();

    adapters.transport.setOffline(false);
    await pressButton('Retry');
    expect(await screen.findByLabelText('Six-digit code')).toBeOnTheScreen();
  });

  test("shows the server's reason for a refusal, with a retry button", async () => {
    const { adapters } = await renderApp();
    adapters.transport.failRequests({ status: 429, code: 'too_many_codes', message: 'Wait 10 minutes.' });
    await submitEmail(EMAIL);
    expect(await screen.findByText('Wait 10 minutes.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('requests one code when submitted twice on a slow connection', async () => {
    const { adapters } = await renderApp();
    const resumeReplies = adapters.transport.pauseReplies({});
    await submitEmail(EMAIL);
    await fireEvent(screen.getByLabelText('Organisation e-mail'), 'submitEditing');
    await act(resumeReplies);
    await screen.findByLabelText('Six-digit code');
    expect(countRequests(adapters, '/auth/start')).toBe(1);
  });

  test('explains an expired session and fills in its address', async () => {
    const scenario = await renderSignedIn();
    scenario.server.expireSessions();
    await restartApp(scenario);
    expect(await screen.findByText(/^Your session has expired/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Organisation e-mail')).toHaveDisplayValue(EMAIL);
  });

  test('shows when the token cannot be read', async () => {
    const scenario = await renderSignedIn();
    scenario.adapters.secureStorage.failReads();
    await restartApp(scenario);
    expect(await screen.findByLabelText('Organisation e-mail')).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  test('opens Airports on the sixth digit', async () => {
    const { code } = await renderCodeStep();
    await enterCode(code);
    expect(await screen.findByRole('heading', { name: 'Airports' })).toBeOnTheScreen();
  });

  test('accepts a code pasted with spaces', async () => {
    const { code } = await renderCodeStep();
    await enterCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`);
    expect(await screen.findByRole('heading', { name: 'Airports' })).toBeOnTheScreen();
  });

  test('refuses five digits without using up an attempt', async () => {
    const { adapters } = await renderCodeStep();
    await enterCode('12345');
    await pressButton('Sign in');
    expect(await screen.findByText('Enter all six digits from the e-mail.')).toBeOnTheScreen();
    expect(countRequests(adapters, '/auth/verify')).toBe(0);
  });

  test('accepts the right code after a wrong one', async () => {
    const { code, wrongCode } = await renderCodeStep();
    await enterCode(wrongCode);
    await screen.findByRole('button', { name: 'Retry' });
    await enterCode(code);
    expect(await screen.findByRole('heading', { name: 'Airports' })).toBeOnTheScreen();
  });

  test('does not use up an attempt on a seventh digit', async () => {
    const { adapters, wrongCode } = await renderCodeStep();
    await enterCode(wrongCode);
    await screen.findByRole('button', { name: 'Retry' });
    await enterCode(`${wrongCode}7`);
    expect(countRequests(adapters, '/auth/verify')).toBe(1);
  });

  test('resends the code and empties the field', async () => {
    const { adapters } = await renderCodeStep();
    await enterCode('123');
    await pressButton('Resend code');
    expect(await screen.findByText('New code sent')).toBeOnTheScreen();
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
    expect(countRequests(adapters, '/auth/start')).toBe(2);
  });

  test('says why a resend failed', async () => {
    const { adapters } = await renderCodeStep();
    adapters.transport.setOffline(true);
    await pressButton('Resend code');
    expect(await screen.findByText("Can't reach server")).toBeOnTheScreen();
  });

  test('keeps the address when going back to correct it', async () => {
    await renderCodeStep();
    await pressButton('Change e-mail');
    expect(screen.getByLabelText('Organisation e-mail')).toHaveDisplayValue(EMAIL);
  });
});

test('a record saved before the session expired uploads after signing in again', async () => {
  const { adapters, server } = await renderWithQueuedTorque();
  server.expireSessions();
  adapters.transport.setOffline(false);
  await act(() => adapters.connectivity.emit());
  await submitEmail(EMAIL);
  await screen.findByLabelText('Six-digit code');
  await enterCode(server.getSignInCode(EMAIL));
  await waitFor(() => expect(server.getRecords('action')).toHaveLength(1));
});
