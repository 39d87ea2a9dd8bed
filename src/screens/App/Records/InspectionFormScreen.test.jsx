import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { enterText, openForm, pressRadio, waitForRecords } from '@dev/testing/formHelpers';
import { pressButton } from '@dev/testing/pressButton';
import { createScenario, restartApp } from '@dev/testing/renderApp';
import { renderLightDetail } from '@dev/testing/renderLightDetail';

async function openInspectionForm() {
  const scenario = await renderLightDetail(createScenario());
  await openForm('Inspect');
  return scenario;
}

async function completeChecklist() {
  await pressRadio('Pass', 'Lens clean');
  await pressRadio('Pass', 'No damage');
  await pressRadio('N/A', 'Lamp lit');
  await pressRadio('Fail', 'Fixing secure');
}

async function takePhoto() {
  await pressButton('Add photo');
  await userEvent.press(screen.getByRole('button', { name: 'Take photo' }));
}

describe('an inspection', () => {
  it('is uploaded with its checklist, note and photo', async () => {
    const { server } = await openInspectionForm();
    await completeChecklist();
    await enterText('Note', 'Two bolts turn by hand.');
    await takePhoto();
    await screen.findByText('1 of 5');

    await pressButton('Save inspection');

    const [inspection] = await waitForRecords(server, 'inspection');
    expect(inspection).toMatchObject({
      items: { lensClean: 'pass', noDamage: 'pass', lampLit: 'na', fixingSecure: 'fail' },
      note: 'Two bolts turn by hand.',
    });
    await waitFor(() => expect(server.readPhoto(inspection.photoKeys[0])).not.toBeNull());
  });

  it('needs a result for every item', async () => {
    await openInspectionForm();
    await pressRadio('Pass', 'Lens clean');

    await pressButton('Save inspection');

    expect(await screen.findAllByText('Choose Pass, Fail or N/A.')).toHaveLength(3);
    expect(screen.getByText('L-001 · 1 of 4 checked')).toBeOnTheScreen();
  });

  it('is kept while "Report fault now" reports the failed item', async () => {
    const { server } = await openInspectionForm();
    await completeChecklist();
    await enterText('Note', 'Two bolts turn by hand.');

    await openForm('Report fault now');
    await pressButton('Save fault');

    expect(await waitForRecords(server, 'fault')).toMatchObject([
      { category: 'loose', description: 'Two bolts turn by hand.' },
    ]);
    expect(await screen.findByText('L-001 · 4 of 4 checked')).toBeOnTheScreen();
    expect(screen.getByText('Fault reported: Loose')).toBeOnTheScreen();
    expect(screen.queryByText('Report fault now')).not.toBeOnTheScreen();
  });
});

describe('a form that Android killed behind the camera', () => {
  async function restartBehindCamera() {
    const scenario = await openInspectionForm();
    await completeChecklist();
    scenario.adapters.photoPicker.enqueueResult(new Promise(() => {}));
    await takePhoto();
    scenario.adapters.photoPicker.setPendingPhoto();
    await restartApp(scenario);
    await screen.findByText('Your unsaved entries are back. Check them before saving.');
  }

  it('returns with its values and the photo', async () => {
    await restartBehindCamera();

    expect(screen.getByText('L-001 · 4 of 4 checked')).toBeOnTheScreen();
    expect(screen.getByText('1 of 5')).toBeOnTheScreen();
  });

  it('is emptied by "Start again"', async () => {
    await restartBehindCamera();

    await pressButton('Start again');
    await pressButton('Discard');

    expect(await screen.findByText('L-001 · 0 of 4 checked')).toBeOnTheScreen();
    expect(screen.getByText('0 of 5')).toBeOnTheScreen();
  });
});
