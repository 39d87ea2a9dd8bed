import { screen } from '@testing-library/react-native';

import { pressButton } from '@dev/testing/pressButton';
import { createScenario } from '@dev/testing/renderApp';
import { renderLightDetail } from '@dev/testing/renderLightDetail';
import { AppError } from '@services/AppError';

async function renderInspectionForm() {
  const { adapters } = await renderLightDetail(createScenario());
  await pressButton('Inspect');
  await screen.findByText('0 of 5');
  return adapters;
}

async function takePhotos(count) {
  for (let index = 0; index < count; index += 1) {
    await pressButton('Add photo');
    await pressButton('Take photo');
  }
}

test('offers no sixth photo', async () => {
  await renderInspectionForm();
  await takePhotos(5);
  expect(screen.getByText('5 of 5')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
});

test('adds nothing when the camera is cancelled', async () => {
  const { photoPicker } = await renderInspectionForm();
  photoPicker.enqueueResult(null);
  await takePhotos(1);
  expect(screen.getByText('0 of 5')).toBeOnTheScreen();
});

test('links to the system settings when the camera is denied', async () => {
  const { photoPicker, openSystemSettings } = await renderInspectionForm();
  photoPicker.enqueueResult(new AppError('camera_denied', 'Denied'));
  await takePhotos(1);
  await pressButton('Open settings');
  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

test('keeps the earlier photos when one is unreadable', async () => {
  const { photoPicker } = await renderInspectionForm();
  await takePhotos(1);
  photoPicker.enqueueResult(new AppError('photo_unreadable', 'Empty file'));
  await takePhotos(1);
  expect(screen.getByText(/photo could not be read/)).toBeOnTheScreen();
  expect(screen.getByText('1 of 5')).toBeOnTheScreen();
});

test.each([
  ['Remove', '1 of 5'],
  ['Keep photo', '2 of 5'],
])('answering %j to the removal question leaves %s photos', async (answer, expectedCounter) => {
  await renderInspectionForm();
  await takePhotos(2);
  await pressButton('Remove photo 1');
  await pressButton(answer);
  expect(screen.getByText(expectedCounter)).toBeOnTheScreen();
});

test('the viewer opens at the tapped photo and steps to the next', async () => {
  await renderInspectionForm();
  await takePhotos(3);
  await pressButton('Photo 2 of 3');
  await pressButton('Next photo');
  expect(screen.getByRole('heading', { name: 'Photo 3 of 3' })).toBeOnTheScreen();
});
