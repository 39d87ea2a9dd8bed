import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@dev/testing/pressButton';
import { createScenario } from '@dev/testing/renderApp';
import { renderLightDetail, selectTab } from '@dev/testing/renderLightDetail';

const VOID_BUTTON = /^Void the record/;
const STRUCK_THROUGH = { textDecorationLine: 'line-through' };

function addTorque({ server, user, lights }) {
  server.addRecord(user, 'action', { lightId: lights[0].id, type: 'torque', torqueNm: 41, boltsChecked: 6 });
}

function createFaultSeeder(status) {
  return ({ server, user, lights }) => server.addFault(user, { lightId: lights[0].id, status });
}

async function renderHistoryTab({ isSupervisor = true, addRecords = addTorque } = {}) {
  const scenario = createScenario({ user: { isSupervisor }, lights: 1 });
  const fault = addRecords(scenario);
  await renderLightDetail(scenario);
  await selectTab('History');
  await screen.findByText('Complete');
  return { ...scenario, fault };
}

async function voidRecord() {
  await pressButton(VOID_BUTTON);
  await fireEvent.changeText(await screen.findByLabelText('Reason'), ' Wrong light ');
  await pressButton('Void record');
}

it('is not offered to an engineer', async () => {
  await renderHistoryTab({ isSupervisor: false });
  expect(screen.queryByRole('button', { name: VOID_BUTTON })).not.toBeOnTheScreen();
});

it('needs a reason', async () => {
  await renderHistoryTab();
  await pressButton(VOID_BUTTON);
  await pressButton('Void record');
  expect(await screen.findByText('Give a reason.')).toBeOnTheScreen();
});

it('uploads the void, and leaves the original visible and struck through', async () => {
  const { server } = await renderHistoryTab();
  await voidRecord();
  await screen.findByText('Correction');
  expect(screen.getByText('41 N·m · 6 bolts')).toHaveStyle(STRUCK_THROUGH);
  expect(server.getRecords('record_void')).toMatchObject([{ recordKind: 'action', reason: 'Wrong light' }]);
});

it('cannot void a record twice while the void is queued', async () => {
  const { adapters } = await renderHistoryTab();
  adapters.transport.setOffline(true);
  await voidRecord();
  await screen.findByText('Correction');
  expect(screen.getByText('Voided by Demo Engineer: “Wrong light”')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: VOID_BUTTON })).not.toBeOnTheScreen();
});

it('takes the torque off the Torque tab, even offline', async () => {
  const { adapters } = await renderHistoryTab();
  adapters.transport.setOffline(true);
  await voidRecord();
  await screen.findByText('Correction');
  await selectTab('Torque');
  expect(await screen.findByLabelText('State: Needs torque')).toBeOnTheScreen();
  expect(screen.queryByText('41 N·m')).not.toBeOnTheScreen();
});

it('leaves the record standing when the server refuses the void', async () => {
  const { adapters } = await renderHistoryTab();
  adapters.transport.failRequests({
    path: '/record-voids',
    status: 403,
    message: 'Only a supervisor can do this.',
  });
  await voidRecord();
  await screen.findByText('Only a supervisor can do this.');
  expect(screen.getByText('41 N·m · 6 bolts')).not.toHaveStyle(STRUCK_THROUGH);
});

describe('voiding the action that resolved a fault', () => {
  it('leaves the fault resolved when the offer is declined', async () => {
    const { server, fault } = await renderHistoryTab({ addRecords: createFaultSeeder('resolved') });
    await voidRecord();
    await pressButton('Leave resolved');
    await screen.findByText('Correction');
    expect(server.getFault(fault.id).status).toBe('resolved');
  });

  it('offers to reopen it', async () => {
    const { server, fault } = await renderHistoryTab({ addRecords: createFaultSeeder('resolved') });
    await voidRecord();
    await pressButton('Reopen fault');
    await screen.findByLabelText('Note');
    await pressButton('Reopen fault');
    await waitFor(() => expect(server.getFault(fault.id).status).toBe('open'));
  });

  it('offers a new report when the fault is closed', async () => {
    await renderHistoryTab({ addRecords: createFaultSeeder('closed') });
    await voidRecord();
    await pressButton('Report as new fault');
    expect(await screen.findByRole('button', { name: 'Save fault' })).toBeOnTheScreen();
  });
});
