import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@dev/testing/pressButton';
import { createScenario, renderSignedIn, renderWithAirport, restartApp } from '@dev/testing/renderApp';
import { renderWithQueuedTorque } from '@dev/testing/renderWithQueuedTorque';

const SECOND_LIGHT_PAGE = { path: '/lights', skipCount: 1 };

function renderWithTwoPageAirport() {
  return renderSignedIn(createScenario({ server: { feedPageSize: 900 }, lights: 1200 }));
}

async function addAirport({ server, airport }) {
  await pressButton('Scan');
  await fireEvent.changeText(await screen.findByLabelText('QR code text'), server.getQrPayload(airport.id));
  await pressButton('Add airport');
}

test('a fresh install shows the empty message and the Scan button', async () => {
  await renderSignedIn();
  expect(screen.getByText('Scan an airport QR code')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Scan' })).toBeOnTheScreen();
});

test('a card shows the ICAO code, light count, last sync time and open fault count', async () => {
  await renderWithAirport();
  expect(await screen.findByText('No open faults')).toBeOnTheScreen();
  expect(screen.getByText('EGXX · 3 lights')).toBeOnTheScreen();
  expect(screen.getByText('Synced just now')).toBeOnTheScreen();
});

test('a card counts faults in progress apart from open ones', async () => {
  const scenario = createScenario();
  ['open', 'open', 'in_progress'].forEach((status, index) => {
    scenario.server.addFault(scenario.user, { lightId: scenario.lights[index].id, status });
  });
  await renderWithAirport(scenario);
  expect(await screen.findByText('2 open faults')).toBeOnTheScreen();
  expect(screen.getByText('1 in progress')).toBeOnTheScreen();
});

test('tapping a card opens its map', async () => {
  await renderWithAirport();
  await pressButton(/Northmoor International/);
  expect(await screen.findByTestId('map')).toBeOnTheScreen();
});

test('the first download shows its progress in lights', async () => {
  const scenario = await renderWithTwoPageAirport();
  const resumeReplies = scenario.adapters.transport.pauseReplies(SECOND_LIGHT_PAGE);
  await addAirport(scenario);
  expect(await screen.findByText('900 of 1,200 lights')).toBeOnTheScreen();
  expect(screen.getByText('75 %')).toBeOnTheScreen();

  await act(resumeReplies);
  expect(await screen.findByText('EGXX · 1,200 lights')).toBeOnTheScreen();
});

test('an interrupted first download shows the cause, and completes on retry', async () => {
  const scenario = await renderWithTwoPageAirport();
  scenario.adapters.transport.dropRequests(SECOND_LIGHT_PAGE);
  await addAirport(scenario);
  expect(await screen.findByText("Can't reach server")).toBeOnTheScreen();

  scenario.adapters.transport.clearFailures();
  await pressButton('Retry syncing Northmoor International');
  expect(await screen.findByText('EGXX · 1,200 lights')).toBeOnTheScreen();
});

test('a downloaded airport shows no error after an offline restart', async () => {
  const scenario = await renderWithAirport();
  scenario.adapters.transport.setOffline(true);
  await restartApp(scenario);
  await screen.findByText('Offline – 0 changes waiting');
  expect(screen.getByText('EGXX · 3 lights')).toBeOnTheScreen();
  expect(screen.queryByText("Can't reach server")).toBeNull();
});

test("a downloaded airport shows the server's reason for refusing a sync", async () => {
  const scenario = await renderWithAirport();
  scenario.adapters.transport.failRequests({
    path: '/airports/',
    status: 404,
    code: 'airport_not_found',
    message: 'This airport was not found.',
  });
  await restartApp(scenario);
  expect(await screen.findByText('This airport was not found.')).toBeOnTheScreen();
});

describe('removing an airport', () => {
  async function pressRemoveInEditMode() {
    await pressButton('Edit list');
    await pressButton('Remove Northmoor International');
  }

  test('works from the button behind the card', async () => {
    await renderWithAirport();
    await fireEvent.press(screen.getByText('Remove', { includeHiddenElements: true }));
    await pressButton('Remove airport');
    expect(await screen.findByText('Scan an airport QR code')).toBeOnTheScreen();
  });

  test('keeps the airport unless confirmed', async () => {
    await renderWithAirport();
    await pressRemoveInEditMode();
    await pressButton('Keep airport');
    expect(screen.getByText('1 on this device')).toBeOnTheScreen();
  });

  test('works without a swipe, and keeps the unsent records', async () => {
    await renderWithQueuedTorque();
    await pressRemoveInEditMode();
    expect(screen.getByText(/^1 unsent change is kept/)).toBeOnTheScreen();
    await pressButton('Remove airport');
    await screen.findByText('Scan an airport QR code');
    expect(screen.getByText('Offline – 1 change waiting')).toBeOnTheScreen();
  });
});
