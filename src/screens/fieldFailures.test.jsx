import { fireEvent, screen } from '@testing-library/react-native';

import { createJpegBytes } from '@dev/fakes/createJpegBytes';
import { pressMapAtLight } from '@dev/testing/mapHelpers';
import { pressButton } from '@dev/testing/pressButton';
import { createScenario } from '@dev/testing/renderApp';
import { renderFaults } from '@dev/testing/renderFaults';
import { renderLightDetail } from '@dev/testing/renderLightDetail';
import { AppError } from '@services/AppError';

const PHOTO_KEY = '5f0c2a8e-3b1d-4c6f-9a7e-2d4b6c8e0f1a';

async function takePhoto() {
  await pressButton('Add photo');
  await pressButton('Take photo');
}

async function renderFilledInspection() {
  const scenario = await renderLightDetail(createScenario());
  await pressButton('Inspect');
  await fireEvent.changeText(await screen.findByLabelText('Note'), 'Cracked prism');
  await takePhoto();
  return scenario;
}

test("offline, a colleague's photo says that it is not downloaded", async () => {
  const { server, adapters } = await renderFaults([{ photoKeys: [PHOTO_KEY] }]);
  server.writePhoto(PHOTO_KEY, createJpegBytes());
  adapters.transport.setOffline(true);
  await pressButton(/^L-1/);
  expect(await screen.findByText('Photo not downloaded')).toBeOnTheScreen();
});

test('the first report, its author and its photo show after a reopen and a close', async () => {
  const report = { description: 'Flickers after rain', photoKeys: [PHOTO_KEY] };
  const { server, user, faults } = await renderFaults([report], { user: { isSupervisor: true } });
  server.writePhoto(PHOTO_KEY, createJpegBytes());
  await pressButton(/^L-1/);

  const { id: faultId, lightId } = faults[0];
  const repair = { lightId, faultId, type: 'repair', note: 'Dried out' };
  server.addRecord(user, 'action', repair);
  server.addRecord(user, 'action', { ...repair, resolvesFault: true });
  server.addRecord(user, 'fault_reopen', { faultId, note: 'Wet again' });
  server.addRecord(user, 'action', { ...repair, resolvesFault: true });
  server.addRecord(user, 'fault_close', { faultId, note: 'Checked dry' });

  await screen.findByText(/Checked dry/);
  expect(screen.getByText('Flickers after rain')).toBeOnTheScreen();
  expect(screen.getByText('Second Engineer')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  expect(screen.queryByText('Photo not downloaded')).toBeNull();
});

test("an unreadable photo leaves the form's text intact", async () => {
  const { adapters } = await renderFilledInspection();
  adapters.photoPicker.enqueueResult(new AppError('photo_unreadable', 'Empty file'));
  await takePhoto();
  await screen.findByText(/photo could not be read/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Cracked prism');
});

test.each(['L-001', 'L-002'])("after discarding L-001's form, the form of %s is empty", async (code) => {
  const scenario = await renderFilledInspection();
  await pressButton('Close');
  await pressButton('Discard');
  await pressButton('Back');
  await pressMapAtLight(scenario, code);
  await pressButton('Inspect');
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('');
  expect(screen.getByText('0 of 5')).toBeOnTheScreen();
});
