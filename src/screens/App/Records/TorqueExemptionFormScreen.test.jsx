import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@dev/testing/pressButton';
import { createScenario } from '@dev/testing/renderApp';
import { renderLightDetail, selectTab } from '@dev/testing/renderLightDetail';

async function renderTorqueTab({ isSupervisor = true, torqueNever = false } = {}) {
  const scenario = await renderLightDetail(
    createScenario({ user: { isSupervisor }, lights: [{ torqueNever }] }),
  );
  await selectTab('Torque');
  return scenario;
}

it('is not offered to an engineer', async () => {
  await renderTorqueTab({ isSupervisor: false });
  expect(screen.queryByRole('button', { name: 'Mark as never torqued' })).not.toBeOnTheScreen();
});

it('needs a reason to mark a light', async () => {
  await renderTorqueTab();
  await pressButton('Mark as never torqued');
  await screen.findByLabelText('Reason');

  await pressButton('Mark as never torqued');

  expect(await screen.findByText('Give a reason.')).toBeOnTheScreen();
});

it('uploads the mark with its reason', async () => {
  const { server } = await renderTorqueTab();
  await pressButton('Mark as never torqued');
  await fireEvent.changeText(await screen.findByLabelText('Reason'), 'Elevated unit');

  await pressButton('Mark as never torqued');

  await waitFor(() =>
    expect(server.getRecords('torque_exemption')).toMatchObject([
      { torqueNever: true, note: 'Elevated unit' },
    ]),
  );
});

it('removes the mark while offline', async () => {
  const { adapters } = await renderTorqueTab({ torqueNever: true });
  adapters.transport.setOffline(true);
  await pressButton('Remove never-torqued mark');
  await screen.findByLabelText('Reason');

  await pressButton('Remove never-torqued mark');

  expect(await screen.findByLabelText('State: Needs torque')).toBeOnTheScreen();
});
