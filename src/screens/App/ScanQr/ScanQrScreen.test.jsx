import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@dev/testing/pressButton';
import { createScenario, renderSignedIn, renderWithAirport } from '@dev/testing/renderApp';

const PAYLOAD = {
  v: 1,
  icao: 'EGXX',
  name: 'Northmoor International',
  systemUrl: 'https://flarepath.example',
  tenantId: 't_123',
};

function createCode(overrides) {
  return JSON.stringify({ ...PAYLOAD, ...overrides });
}

async function renderScanQr({ permission = 'undetermined', ...options } = {}) {
  const scenario = await renderSignedIn(createScenario(options));
  scenario.adapters.camera.setPermission(permission);
  await pressButton('Scan');
  await screen.findByRole('heading', { name: 'Scan QR' });
  return scenario;
}

function scanCode(adapters, text) {
  return act(() => adapters.camera.scanCode(text));
}

async function submitText(text) {
  await fireEvent.changeText(screen.getByLabelText('QR code text'), text);
  await pressButton('Add airport');
}

describe('scanning', () => {
  test('adds the airport of a valid code and downloads its lights', async () => {
    const { adapters } = await renderScanQr();
    await scanCode(adapters, createCode());
    expect(await screen.findByText('EGXX · 3 lights')).toBeOnTheScreen();
    expect(screen.getByText('EGXX added')).toBeOnTheScreen();
  });

  test('adds one airport when the scanner fires twenty times', async () => {
    const { adapters } = await renderScanQr();
    await act(() =>
      Array(20)
        .fill(createCode())
        .forEach((text) => adapters.camera.scanCode(text)),
    );
    expect(await screen.findByText('1 on this device')).toBeOnTheScreen();
    expect(adapters.transport.requests.filter(({ path }) => path === '/airports')).toHaveLength(1);
  });

  test('refuses a code of another version and adds nothing', async () => {
    const { adapters } = await renderScanQr();
    await scanCode(adapters, createCode({ v: 2 }));
    expect(screen.getByText('Not an airport code')).toBeOnTheScreen();
    await pressButton('Back');
    expect(await screen.findByText('Scan an airport QR code')).toBeOnTheScreen();
  });

  test('vibrates once for an invalid code that stays in view', async () => {
    const { adapters } = await renderScanQr();
    await scanCode(adapters, 'SN-204418');
    await scanCode(adapters, 'SN-204418');
    expect(adapters.haptics.notifyError).toHaveBeenCalledTimes(1);
  });

  test('accepts a valid code after an invalid one', async () => {
    const { adapters } = await renderScanQr();
    await scanCode(adapters, 'SN-204418');
    await scanCode(adapters, createCode());
    expect(await screen.findByText('1 on this device')).toBeOnTheScreen();
  });

  test('retries a code that was scanned without a connection', async () => {
    const { adapters } = await renderScanQr();
    adapters.transport.setOffline(true);
    await scanCode(adapters, createCode());
    expect(await screen.findByText("Can't reach server")).toBeOnTheScreen();

    adapters.transport.setOffline(false);
    await pressButton('Retry');
    expect(await screen.findByText('1 on this device')).toBeOnTheScreen();
  });

  test('only refreshes an airport that is already added', async () => {
    const { adapters, server, airport } = await renderWithAirport();
    server.addLights(airport.id, 2);
    await pressButton('Scan airport QR code');
    await screen.findByTestId('code-scanner');
    await scanCode(adapters, createCode());
    expect(await screen.findByText('EGXX · 5 lights')).toBeOnTheScreen();
    expect(screen.getByText('EGXX is already added')).toBeOnTheScreen();
  });

  test('switches the torch on', async () => {
    await renderScanQr();
    await pressButton('Turn torch on');
    expect(screen.getByTestId('code-scanner')).toHaveProp('isTorchOn', true);
  });
});

describe('with the camera denied', () => {
  test('explains why it is needed and offers manual entry', async () => {
    await renderScanQr({ permission: 'denied' });
    expect(screen.getByText(/^Flarepath needs the camera/)).toBeOnTheScreen();
    expect(screen.getByLabelText('QR code text')).toBeOnTheScreen();
    expect(screen.queryByTestId('code-scanner')).toBeNull();
  });

  test('links to the system settings', async () => {
    const { adapters } = await renderScanQr({ permission: 'denied' });
    await pressButton('Open settings');
    expect(adapters.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('starts scanning once the camera is allowed in the settings', async () => {
    const { adapters } = await renderScanQr({ permission: 'denied' });
    await act(() => adapters.camera.setPermission('granted'));
    expect(screen.getByTestId('code-scanner')).toBeOnTheScreen();
  });
});

describe('manual entry', () => {
  test('accepts curly quotes and a non-ASCII name while the camera is running', async () => {
    await renderScanQr({ airport: { icao: 'LSZH', name: 'Zürich' } });
    await submitText(createCode({ icao: 'LSZH', name: 'Zürich' }).replace(/"(.*?)"/g, '“$1”'));
    expect(await screen.findByText('Zürich')).toBeOnTheScreen();
  });

  test('keeps invalid text for correction', async () => {
    await renderScanQr();
    await submitText('{"v":1');
    expect(screen.getByText('Not an airport code')).toBeOnTheScreen();
    expect(screen.getByLabelText('QR code text')).toHaveDisplayValue('{"v":1');
  });

  test('asks for the text when the field is empty', async () => {
    await renderScanQr();
    await pressButton('Add airport');
    expect(screen.getByText('Scan the code, or enter its text here.')).toBeOnTheScreen();
  });

  test('asks before leaving typed text behind', async () => {
    await renderScanQr();
    await fireEvent.changeText(screen.getByLabelText('QR code text'), '{"v":1');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('QR code text')).toHaveDisplayValue('{"v":1');
  });

  test('pastes from the clipboard', async () => {
    const { adapters } = await renderScanQr();
    adapters.clipboard.readText.mockResolvedValue('{"v":1}');
    await pressButton('Paste');
    expect(screen.getByLabelText('QR code text')).toHaveDisplayValue('{"v":1}');
  });

  test('keeps typed text when the clipboard is empty', async () => {
    await renderScanQr();
    await fireEvent.changeText(screen.getByLabelText('QR code text'), '{"v":1');
    await pressButton('Paste');
    expect(await screen.findByText('Nothing to paste')).toBeOnTheScreen();
    expect(screen.getByLabelText('QR code text')).toHaveDisplayValue('{"v":1');
  });
});
