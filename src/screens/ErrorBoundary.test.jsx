import { screen } from '@testing-library/react-native';

import { pressButton } from '@dev/testing/pressButton';
import { renderWithQueuedTorque } from '@dev/testing/renderWithQueuedTorque';

async function renderCrashedApp() {
  const { adapters } = await renderWithQueuedTorque();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  adapters.camera.useCameraPermission = () => {
    throw new Error('Camera module is missing');
  };
  await pressButton('Scan airport QR code');
}

afterEach(() => console.error.mockRestore());

test('a screen that fails to render is replaced by its cause', async () => {
  await renderCrashedApp();
  expect(screen.getByText('For your administrator: Error: Camera module is missing')).toBeOnTheScreen();
});

test('the app recovers with its queue intact', async () => {
  await renderCrashedApp();
  await pressButton('Back to the start');
  expect(await screen.findByText('Offline – 1 change waiting')).toBeOnTheScreen();
});
