import { screen } from '@testing-library/react-native';

import { pressRadio } from '@dev/testing/formHelpers';
import { openDrawerScreen } from '@dev/testing/openDrawerScreen';
import { pressButton } from '@dev/testing/pressButton';
import { renderSignedIn, restartApp } from '@dev/testing/renderApp';
import { renderWithQueuedTorque } from '@dev/testing/renderWithQueuedTorque';

async function renderSettings(renderFirstScreen = renderSignedIn) {
  const scenario = await renderFirstScreen();
  await openDrawerScreen('Settings');
  return scenario;
}

test('shows the user, the server and the version', async () => {
  await renderSettings();
  expect(screen.getAllByText('engineer@airport.example')[0]).toBeOnTheScreen();
  expect(screen.getByLabelText('Server: flarepath.example')).toBeOnTheScreen();
  expect(screen.getByLabelText('Version: 1.0.0')).toBeOnTheScreen();
});

test('the chosen unit applies to torques on other screens', async () => {
  await renderSettings(renderWithQueuedTorque);
  await pressRadio('lbf·ft');
  await openDrawerScreen('Sync Status');
  expect(screen.getByText('Torque · 30.24 lbf·ft · 6 bolts')).toBeOnTheScreen();
});

test('the dark theme survives a restart', async () => {
  const scenario = await renderSettings();
  await pressRadio('Dark');
  await restartApp(scenario);
  expect(await screen.findByText('Scan an airport QR code')).toHaveStyle({ color: '#FFFFFF' });
});

test('a preference that cannot be stored is reported and not applied', async () => {
  const { adapters } = await renderSettings();
  adapters.keyValueStorage.failWrites();
  await pressRadio('lbf·ft');
  expect(await screen.findByText(/storage is full or unavailable/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'N·m' })).toBeChecked();
});

test('signing out returns to an empty sign-in form', async () => {
  await renderSettings();
  await pressButton('Sign out');
  await pressButton('Sign out now');
  expect(await screen.findByLabelText('Organisation e-mail')).toHaveDisplayValue('');
});

test('signing out with a queue warns first', async () => {
  await renderSettings(renderWithQueuedTorque);
  await pressButton('Sign out');
  expect(screen.getByText('1 change has not been sent')).toBeOnTheScreen();
});
