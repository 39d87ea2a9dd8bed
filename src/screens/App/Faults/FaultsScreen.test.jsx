import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressRadio } from '@dev/testing/formHelpers';
import { renderFaults } from '@dev/testing/renderFaults';

const FAULTS = [
  { category: 'lamp_out', severity: 'high', createdAt: '2025-03-01T12:00:00.000Z' },
  { category: 'water_ingress', severity: 'low', createdAt: '2025-03-02T12:00:00.000Z' },
  { category: 'dim', status: 'resolved' },
];

const getListedCodes = () => screen.queryAllByText(/^L-\d$/).map((element) => element.props.children);
const enterSearch = (text) => fireEvent.changeText(screen.getByLabelText('Light ID or category'), text);

test('starts with the open faults, newest first', async () => {
  await renderFaults(FAULTS);

  expect(screen.getByRole('radio', { name: 'Open: 2' })).toBeChecked();
  expect(getListedCodes()).toEqual(['L-2', 'L-1']);
});

test('lists only the chosen status', async () => {
  await renderFaults(FAULTS);

  await pressRadio('Resolved: 1');

  expect(getListedCodes()).toEqual(['L-3']);
});

test('explains a status without faults', async () => {
  await renderFaults(FAULTS);

  await pressRadio('In progress: 0');

  expect(screen.getByText('No faults in progress')).toBeOnTheScreen();
});

test('searches by category', async () => {
  await renderFaults(FAULTS);

  await enterSearch('water');

  expect(getListedCodes()).toEqual(['L-2']);
});

test('says when a search matches only another status', async () => {
  await renderFaults(FAULTS);

  await enterSearch('l 3');

  expect(screen.getByText('There are matches with another status. Choose it above.')).toBeOnTheScreen();
});

test("a decommissioned light's fault leaves the list and its count", async () => {
  const { server, lights } = await renderFaults(FAULTS);

  await act(() => server.decommissionLight(lights[0].id));

  await screen.findByRole('radio', { name: 'Open: 1' });
  expect(getListedCodes()).toEqual(['L-2']);
});
