import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { pressButton } from '@dev/testing/pressButton';
import { renderFaults } from '@dev/testing/renderFaults';

const SUPERVISOR = { user: { isSupervisor: true } };

async function renderFaultDetail(faultFields, options) {
  const scenario = await renderFaults([faultFields], options);
  await fireEvent.press(screen.getByRole('radio', { name: /: 1$/ }));
  await pressButton(/^L-1/);
  await screen.findByRole('heading', { name: 'Status timeline' });
  return { ...scenario, fault: scenario.faults[0] };
}

/** Opens the close or reopen form with the button `openLabel`, and saves it with `saveLabel`. */
async function changeStatus({ openLabel, saveLabel, note }) {
  await pressButton(openLabel);
  await fireEvent.changeText(await screen.findByLabelText('Note'), note);
  await pressButton(saveLabel);
  await screen.findByRole('heading', { name: 'Status timeline' });
}

const reopenFault = (note) => changeStatus({ openLabel: 'Reopen', saveLabel: 'Reopen fault', note });
const getTimeline = () => within(screen.getByTestId('fault-timeline'));

test('the timeline lists each status in order, with the action that caused it', async () => {
  await renderFaultDetail({ status: 'resolved' });

  expect(screen.getByTestId('fault-timeline')).toHaveTextContent(
    /Open.*Fault reported.*Second Engineer.*Resolved.*Repair · Fitted a new lamp.*Ready to close/,
  );
});

test("a colleague's change appears while the fault is open", async () => {
  const { server, colleague, fault } = await renderFaultDetail({ status: 'resolved' });

  await act(() => server.addRecord(colleague, 'fault_close', { faultId: fault.id }));

  expect(await getTimeline().findByText('Closed')).toBeOnTheScreen();
});

test('an engineer has no Close button', async () => {
  await renderFaultDetail({ status: 'resolved' });

  expect(screen.queryByRole('button', { name: 'Close fault' })).toBeNull();
});

test('an unresolved fault can be neither closed nor reopened', async () => {
  await renderFaultDetail({ status: 'in_progress' }, SUPERVISOR);

  expect(screen.queryByRole('button', { name: /^(Close fault|Reopen)$/ })).toBeNull();
});

test('a supervisor closes a resolved fault', async () => {
  const { server, user, fault } = await renderFaultDetail({ status: 'resolved' }, SUPERVISOR);

  await changeStatus({ openLabel: 'Close fault', saveLabel: 'Confirm and close', note: 'Seen lit' });

  await waitFor(() =>
    expect(server.getFault(fault.id)).toMatchObject({ status: 'closed', closedBy: user.id }),
  );
});

test('a reopen saved offline shows at once as pending, under the first report', async () => {
  const { adapters } = await renderFaultDetail({ status: 'resolved', description: 'Dark on both sides' });
  await act(() => adapters.transport.setOffline(true));

  await reopenFault('Out again');

  expect(screen.getByTestId('fault-timeline')).toHaveTextContent(/Resolved.*Reopened.*Out again.*Pending$/);
  expect(screen.getByText('Dark on both sides')).toBeOnTheScreen();
});

test('a refused reopen offers a new fault with its note as the description', async () => {
  const { adapters, server, colleague, fault } = await renderFaultDetail({ status: 'resolved' });
  await act(() => adapters.transport.setOffline(true));
  await reopenFault('Out again');
  server.addRecord(colleague, 'fault_close', { faultId: fault.id });

  await act(() => {
    adapters.transport.setOffline(false);
    adapters.connectivity.emit();
  });
  await screen.findByText('Failed');
  await fireEvent.press(screen.getAllByRole('button', { name: 'Report as new fault' })[0]);

  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Out again');
});

test('Record action opens the Action Form linked to the fault', async () => {
  await renderFaultDetail({ status: 'open' });

  await pressButton('Record action');

  expect(await screen.findByRole('checkbox', { name: 'Mark fault as resolved' })).toBeOnTheScreen();
});

test('a closed fault can be reported again with its category', async () => {
  await renderFaultDetail({ status: 'closed', category: 'dim' });

  await pressButton('Report as new fault');

  expect(await screen.findByRole('radio', { name: 'Dim' })).toBeChecked();
});
