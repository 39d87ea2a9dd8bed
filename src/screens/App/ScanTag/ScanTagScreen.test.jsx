import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@dev/testing/pressButton';
import { createScenario, renderMap } from '@dev/testing/renderApp';

const LIGHTS = [{ serial: 'VX-204418' }, { serial: 'BATCH7' }, { serial: 'BATCH7' }, { serial: null }];

async function renderScanner(permission = 'granted') {
  const { adapters } = await renderMap(createScenario({ lights: LIGHTS }));
  adapters.camera.setPermission(permission);
  await pressButton('Scan light tag');
  return adapters.camera;
}

async function scanTag(text) {
  const camera = await renderScanner();
  await act(() => camera.scanCode(text));
}

test.each(['L-001', 'VX-204418', ' vx-204418\n'])('the tag %j opens its light', async (text) => {
  await scanTag(text);
  expect(await screen.findByRole('heading', { name: 'L-001' })).toBeOnTheScreen();
});

test.each(['VX204418', 'PN:88;SN:VX-204418', 'https://assets.example/lights/L-001'])(
  'the tag %j only suggests its light',
  async (text) => {
    await scanTag(text);
    expect(screen.getByText(/^No exact match/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /L-001/ })).toBeOnTheScreen();
  },
);

test('a serial number of two lights asks which one', async () => {
  await scanTag('BATCH7');
  expect(screen.getByText('2 lights have this tag')).toBeOnTheScreen();
  await pressButton(/L-003/);
  expect(await screen.findByRole('heading', { name: 'L-003' })).toBeOnTheScreen();
});

test('part of a serial number matches no light', async () => {
  await scanTag('VX-2044');
  expect(screen.getByText('No light has this tag')).toBeOnTheScreen();
});

test('a tag can be typed when the camera is denied', async () => {
  await renderScanner('denied');
  await fireEvent.changeText(screen.getByLabelText('Light ID or serial number'), 'l-004');
  await pressButton('Find light');
  expect(await screen.findByRole('heading', { name: 'L-004' })).toBeOnTheScreen();
});
